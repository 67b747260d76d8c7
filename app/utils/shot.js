import { MAX_COC_MM, MIN_COC_MM, parseCoc } from "./circleOfConfusion.js";
import { depthOfField } from "./depthOfField.js";
import { toMm } from "./distance.js";
import { parseTypedValue, TYPING_HINTS } from "./typedValue.js";

export function zoomRange(map) {
  if (map?.axis !== "zoom") return null;
  const values = map.marks.map((mark) => mark.value);
  return { min: Math.min(...values), max: Math.max(...values) };
}

// Reads the Depth of Field form. `depth` is null while any field has an error.
export function readShot(texts, { unit, range }) {
  const values = {
    focalLength: parseTypedValue(texts.focalLength, "mm"),
    aperture: parseTypedValue(texts.aperture, "fstop"),
    distance: parseTypedValue(texts.distance, unit),
    coc: parseCoc(texts.coc),
  };
  const errors = findErrors(values, unit, range);
  if (Object.keys(errors).length > 0) return { values, errors, depth: null };

  const depth = depthOfField({
    focalLengthMm: values.focalLength,
    fNumber: values.aperture,
    cocMm: values.coc,
    distanceMm: toMm(values.distance, unit),
  });
  return { values, errors, depth };
}

function findErrors({ focalLength, aperture, distance, coc }, unit, range) {
  const errors = {};
  if (focalLength === null) {
    errors.focalLength = TYPING_HINTS.mm;
  } else if (range && (focalLength < range.min || focalLength > range.max)) {
    errors.focalLength = `This lens covers ${range.min} to ${range.max} mm.`;
  }
  if (aperture === null) errors.aperture = TYPING_HINTS.fstop;
  if (distance === null) {
    errors.distance = TYPING_HINTS[unit];
  } else if (toMm(distance, unit) <= focalLength) {
    errors.distance = "The distance must be longer than the focal length.";
  }
  if (coc === null) errors.coc = `Enter ${MIN_COC_MM} to ${MAX_COC_MM} mm.`;
  return errors;
}
