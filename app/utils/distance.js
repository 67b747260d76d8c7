const MM_PER_UNIT = { ft: 304.8, m: 1000 };
const MM_PER_INCH = 25.4;

// Removes the noise of binary fractions, as in 1.0000000000000002, and nothing
// more. That is what lets a mark go to the other unit and come back the same.
function tidy(number) {
  const short = Number(number.toPrecision(8));
  return Math.abs(short - number) < number * 1e-14 ? short : number;
}

export function toMm(value, unit) {
  return tidy(value * MM_PER_UNIT[unit]);
}

export function fromMm(mm, unit) {
  return unit === "ft"
    ? tidy(tidy(mm / MM_PER_INCH) / 12)
    : tidy(tidy(mm) / MM_PER_UNIT.m);
}

export function convertDistance(value, from, to) {
  return from === to ? value : fromMm(toMm(value, from), to);
}

export function isDistanceUnit(unit) {
  return unit in MM_PER_UNIT;
}
