import { sortMarks } from "../../common/markRules.js";
import { isDistanceUnit } from "./distance.js";
import { formatEstimate, formatMark } from "./valueFormat.js";

const NOTABLE_GAP = 0.05;
const STEPS_PER_SEGMENT = 20;

const linear = (a, b, share) => a + (b - a) * share;
const reciprocal = (a, b, share) => 1 / linear(1 / a, 1 / b, share);
// Stops are a logarithm of the f-number, so iris and zoom share this.
const logarithmic = (a, b, share) => a * (b / a) ** share;

function between({ curve, unit }, a, b, share) {
  // A straight line to infinity has no meaning, whatever the map's curve.
  if (a === Infinity || b === Infinity) return reciprocal(a, b, share);
  if (curve !== "optical") return linear(a, b, share);
  return (isDistanceUnit(unit) ? reciprocal : logarithmic)(a, b, share);
}

// Gives null outside the first and last mark.
export function valueAtPosition(map, position) {
  const marks = sortMarks(map.marks);
  const index = marks.findIndex((mark) => mark.position >= position);
  if (marks[index]?.position === position) return marks[index].value;
  if (index < 1) return null;

  const [from, to] = [marks[index - 1], marks[index]];
  const share = (position - from.position) / (to.position - from.position);
  return between(map, from.value, to.value, share);
}

export function readingAtPosition(map, position) {
  const value = valueAtPosition(map, position);
  if (value === null) return null;
  return map.marks.some((mark) => mark.position === position)
    ? formatMark(value, map.unit)
    : `≈ ${formatEstimate(value, map.unit)}`;
}

// Where the linear and optical curves are furthest apart, if by over 5 %.
export function findCurveGap({ unit, marks }) {
  const sorted = sortMarks(marks);
  let widest = null;
  sorted.slice(1).forEach((to, index) => {
    for (let step = 1; step < STEPS_PER_SEGMENT; step += 1) {
      const gap = gapAt(
        unit,
        sorted[index].value,
        to.value,
        step / STEPS_PER_SEGMENT,
      );
      if (gap.share > (widest?.share ?? NOTABLE_GAP)) widest = gap;
    }
  });
  return widest;
}

function gapAt(unit, from, to, along) {
  const straight = between({ unit, curve: "linear" }, from, to, along);
  const optical = between({ unit, curve: "optical" }, from, to, along);
  const share = Math.abs(straight - optical) / optical;
  return { from, to, linear: straight, optical, share };
}
