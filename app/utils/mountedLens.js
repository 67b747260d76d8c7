import { depthOfField } from "./depthOfField.js";
import { toMm } from "./distance.js";
import { valueAtPosition } from "./lensCurve.js";
import { axisCalibration } from "./receiverState.js";

// Positions mean something only between a motor's end stops.
export function calibratedMaps(maps, state) {
  const entries = Object.entries(maps).filter(
    ([axis]) => axisCalibration(state, axis) === "done",
  );
  return Object.fromEntries(entries);
}

export function givesDepth({ focus, iris, zoom }) {
  return Boolean(
    focus && iris && (zoom || focus.focalLengthMm || iris.focalLengthMm),
  );
}

// `maps`, the `trusted` ones among them and `positions` all go by axis. Gives
// null unless focus, iris and the focal length are all known.
export function liveDepth({ maps, trusted, positions, cocMm }) {
  const valueOf = (axis) =>
    trusted[axis] && positions[axis] !== null
      ? valueAtPosition(maps[axis], positions[axis])
      : null;

  const distance = valueOf("focus");
  const fNumber = valueOf("iris");
  if (distance === null || fNumber === null) return null;

  const focalLengthMm = maps.zoom
    ? valueOf("zoom")
    : (maps.focus.focalLengthMm ?? maps.iris.focalLengthMm);
  const distanceMm = toMm(distance, maps.focus.unit);
  if (focalLengthMm === null || distanceMm <= focalLengthMm) return null;
  return depthOfField({ focalLengthMm, fNumber, cocMm, distanceMm });
}
