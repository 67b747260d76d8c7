import { AXIS_UNITS } from "../../common/lensAxes.js";
import {
  readLensContent,
  toJsonForm,
  MAX_VALUE,
  MIN_VALUE,
} from "../../common/lensMap.js";
import {
  findMarkFault,
  MAX_MARKS,
  sortMarks,
  TOO_MANY_MARKS,
} from "../../common/markRules.js";
import { convertDistance, isDistanceUnit } from "./distance.js";
import { parseTypedValue, TYPING_HINTS } from "./typedValue.js";
import { formatMark } from "./valueFormat.js";

// A draft is a map as the editor holds it, so it may be incomplete or wrong.
// `base` is the stored map that it started from, or null for a new one.
export function newDraft(id, { maker = "", distanceUnit = "ft" } = {}) {
  return {
    id,
    base: null,
    maker,
    name: "",
    axis: "focus",
    distanceUnit,
    focalLengthText: "",
    curve: "linear",
    marks: [],
  };
}

export function draftOf(map) {
  const { id, maker, name, axis, unit, focalLengthMm, curve, marks } = map;
  return {
    id,
    base: map,
    maker,
    name,
    axis,
    distanceUnit: isDistanceUnit(unit) ? unit : "ft",
    focalLengthText: String(focalLengthMm ?? ""),
    curve,
    marks,
  };
}

export function unitOf({ axis, distanceUnit }) {
  return axis === "focus" ? distanceUnit : AXIS_UNITS[axis][0];
}

// A prime's name holds its focal length. The field follows the name until the
// user types something else into it.
export function withName(draft, name) {
  const follows = draft.focalLengthText === focalLengthIn(draft.name);
  const focalLengthText = follows ? focalLengthIn(name) : draft.focalLengthText;
  return { ...draft, name, focalLengthText };
}

function focalLengthIn(name) {
  const isZoom = /\d ?(mm)? ?([-–]|to) ?[\d.,]+ ?mm/i.test(name);
  return isZoom ? "" : (/(\d+(?:[.,]\d+)?) ?mm/i.exec(name)?.[1] ?? "");
}

export function withDistanceUnit(draft, distanceUnit) {
  const marks = draft.marks.map((mark) => ({
    ...mark,
    value: convertDistance(mark.value, draft.distanceUnit, distanceUnit),
  }));
  return { ...draft, distanceUnit, marks };
}

export function withoutMark(draft, id) {
  return { ...draft, marks: draft.marks.filter((mark) => mark.id !== id) };
}

// Adds a mark, or replaces the one with its id. Gives { draft } or { error }.
// A value out of order is let in, since the slip may be in an earlier mark.
export function placeMark(draft, mark) {
  const unit = unitOf(draft);
  const others = withoutMark(draft, mark.id).marks;
  const twin = others.find(({ position }) => position === mark.position);

  if (mark.value === null) return { error: TYPING_HINTS[unit] };
  if (
    mark.value < MIN_VALUE ||
    (mark.value > MAX_VALUE && mark.value < Infinity)
  ) {
    return { error: `A value is from ${MIN_VALUE} to ${MAX_VALUE}.` };
  }
  if (others.length >= MAX_MARKS) {
    return { error: TOO_MANY_MARKS };
  }
  if (twin) {
    return {
      error: `The ${formatMark(twin.value, unit)} mark already has this position.`,
    };
  }
  return { draft: { ...draft, marks: sortMarks([...others, mark]) } };
}

export function findDraftMarkFault(draft) {
  const describe = ({ value }) =>
    `the ${formatMark(value, unitOf(draft))} mark`;
  return findMarkFault(draft.marks, describe);
}

// Gives { content } to save, or { fault: { field, message } }.
export function readDraft(draft) {
  const focalLengthMm = parseTypedValue(draft.focalLengthText, "mm");
  if (focalLengthMm === null && draft.focalLengthText.trim()) {
    return { fault: { field: "focalLengthMm", message: TYPING_HINTS.mm } };
  }

  const json = toJsonForm({ ...draft, unit: unitOf(draft), focalLengthMm });
  const { map, fault } = readLensContent(json);
  if (map) return { content: { ...map, marks: draft.marks } };

  const markFault = fault.field === "marks" && findDraftMarkFault(draft);
  return {
    fault: markFault ? { ...fault, message: markFault.message } : fault,
  };
}
