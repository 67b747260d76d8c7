import { fromMm } from "./distance.js";

const SHALLOW_MM = { ft: 304.8, m: 100 };

const round = (number, decimals) => Number(number.toFixed(decimals));

function feetAndInches(feet, decimals) {
  const inches = round(feet * 12, decimals);
  return `${Math.floor(inches / 12)}′ ${round(inches % 12, decimals)}″`;
}

function format(value, unit, decimals) {
  if (value === Infinity) return "∞";
  if (unit === "ft") return feetAndInches(value, decimals.ft);
  const number = round(value, decimals[unit]);
  return unit === "fstop" ? `f/${number}` : `${number} ${unit}`;
}

// parseTypedValue reads this back.
export function formatMark(value, unit) {
  return format(value, unit, { ft: 2, m: 4, fstop: 3, mm: 3 });
}

// The same, cut to what fits beside a tick or a point of the chart.
export function formatTick(value, unit) {
  return format(value, unit, { ft: 1, m: 2, fstop: 2, mm: 1 }).replace(
    /^f\/|^0′ | 0″$| m+$/,
    "",
  );
}

// A value between marks, so only as fine as it can be trusted.
export function formatEstimate(value, unit) {
  return format(value, unit, { ft: 0, m: 2, fstop: 1, mm: 0 });
}

export function formatPosition(position) {
  return String(position).replace(/\B(?=\d{3}$)/, "\u00a0");
}

// Where depth is shallow, one more decimal keeps near and far apart.
export function formatDepth(depth, unit) {
  const extra = depth.totalMm < SHALLOW_MM[unit] ? 1 : 0;
  return {
    near: formatLength(depth.nearMm, unit, extra),
    far: formatLength(depth.farMm, unit, extra),
    total: formatLength(depth.totalMm, unit, extra),
    hyperfocal: formatLength(depth.hyperfocalMm, unit, 0),
  };
}

function formatLength(mm, unit, extraDecimals) {
  if (mm === Infinity) return "∞";
  const value = fromMm(mm, unit);
  return unit === "ft"
    ? feetAndInches(value, extraDecimals)
    : `${value.toFixed(2 + extraDecimals)} m`;
}

// How a field tells the user what it made of the typed text.
export function readsAs(value, unit) {
  return value === null ? null : `Reads as ${formatMark(value, unit)}`;
}
