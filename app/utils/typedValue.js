import { MAX_POSITION } from "../../common/lensAxes.js";
import { fromMm, isDistanceUnit, toMm } from "./distance.js";

const MAX_TYPED_LENGTH = 32;

export const TYPING_HINTS = {
  ft: "Enter a distance, such as 5.5 or 5′ 6″.",
  m: "Enter a distance, such as 1.5 or 45 cm.",
  fstop: "Enter a stop, such as 2.8.",
  mm: "Enter millimetres, such as 50.",
};

const NUMBER = String.raw`(\d+\.?\d*|\.\d+)`;
const FOOT = "(?:'|ft\\.?|feet|foot)";
const INCH = '(?:"|in\\.?|inch|inches)';
const METRE = "m|meters?|metres?";
const whole = (source) => new RegExp(`^${source}$`);

const PLAIN = whole(NUMBER);
const INFINITY = whole("(?:∞|inf\\.?|infinity)");
const FEET_AND_INCHES = whole(
  `${NUMBER} ?${FOOT}(?: ?-? ?${NUMBER} ?${INCH}?)?`,
);
const INCHES = whole(`${NUMBER} ?${INCH}`);
const METRIC = whole(`${NUMBER} ?(mm|cm|${METRE})`);
const SIMPLE_UNITS = {
  fstop: whole(`(?:[tfƒ] ?[/:]? ?)?${NUMBER}`),
  mm: whole(`${NUMBER}(?: ?mm)?`),
};

// Gives a number above 0 in `unit`, Infinity for a distance, or null.
export function parseTypedValue(text, unit) {
  if (text.length > MAX_TYPED_LENGTH) return null;
  const plain = simplify(text);
  const value = isDistanceUnit(unit)
    ? parseDistance(plain, unit)
    : Number(SIMPLE_UNITS[unit].exec(plain)?.[1]);
  return value > 0 ? value : null;
}

// Gives a motor position, or null. Spaces may group the digits.
export function parsePosition(text) {
  const digits = simplify(text).replaceAll(" ", "");
  const position = /^\d{1,5}$/.test(digits) ? Number(digits) : Infinity;
  return position <= MAX_POSITION ? position : null;
}

// Number pads follow the phone's language. Their digits may be Arabic, Persian
// or full-width, and in each of those the last four bits give the digit.
function simplify(text) {
  return text
    .trim()
    .toLowerCase()
    .replace(/[٠-٩۰-۹０-９]/g, (digit) => digit.charCodeAt(0) % 16)
    .replace(/[,٫．]/g, ".")
    .replace(/[′’‘´`]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/\s+/g, " ");
}

function parseDistance(text, unit) {
  if (PLAIN.test(text)) return Number(text);
  if (INFINITY.test(text)) return Infinity;
  const mm = parseMetric(text) ?? parseImperial(text);
  return mm === null ? null : fromMm(mm, unit);
}

function parseMetric(text) {
  const [, number, suffix] = METRIC.exec(text) ?? [];
  if (!number) return null;
  return Number(number) * ({ mm: 1, cm: 10 }[suffix] ?? 1000);
}

function parseImperial(text) {
  const [, onlyInches] = INCHES.exec(text) ?? [];
  if (onlyInches) return toMm(Number(onlyInches) / 12, "ft");

  const [, feet, inches = 0] = FEET_AND_INCHES.exec(text) ?? [];
  if (!feet || Number(inches) >= 12) return null;
  return toMm(Number(feet) + Number(inches) / 12, "ft");
}
