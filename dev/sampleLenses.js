const TRAVEL = 63600;
const FEET = [2, 2.5, 3, 3.5, 4, 5, 6, 8, 12, 30, Infinity];
const METRES = [0.45, 0.5, 0.6, 0.8, 1, 1.5, 2, 4, Infinity];
const STOPS = [2, 2.8, 4, 5.6, 8, 11, 16, 22];
const MANY_FEET = [
  ...Array.from({ length: 63 }, (_, index) => (48 + index * 2) / 12),
  Infinity,
];

// Spreads the values over the travel as a real ring does.
function engrave(values, scale) {
  const [first, last] = [values[0], values.at(-1)].map(scale);
  return values.map((value) => ({
    position: Math.round(
      Math.abs((scale(value) - first) / (last - first)) * TRAVEL,
    ),
    value,
  }));
}

const focus = (unit, values) => ({
  axis: "focus",
  unit,
  marks: engrave(values, (value) => 1 / value),
});
const iris = { axis: "iris", unit: "fstop", marks: engrave(STOPS, Math.log) };
const zoom = (values) => ({
  axis: "zoom",
  unit: "mm",
  marks: engrave(values, Math.log),
});

const lens = (maker, name, focalLengthMm, ...rings) =>
  rings.map((ring) => ({
    maker,
    name,
    focalLengthMm,
    curve: "linear",
    ...ring,
  }));

// Real names, with invented marks.
export const SAMPLE_LENSES = [
  lens("Cooke", "S4/i 25mm", 25, focus("ft", FEET)),
  lens("Cooke", "S4/i 50mm", 50, focus("ft", FEET), iris),
  lens("Cooke", "S4/i 100mm", 100, focus("ft", FEET.slice(2))),
  lens("ZEISS", "Supreme Prime 35mm", 35, focus("m", METRES)),
  lens(
    "Angénieux",
    "EZ-1",
    null,
    focus("ft", FEET),
    iris,
    zoom([30, 35, 40, 50, 60, 70, 90]),
  ),
  lens(
    "Schneider-Kreuznach (rehoused in London)",
    "Cine-Xenar III 95mm T2.0, second unit’s spare, serial 144071",
    95,
    focus("ft", MANY_FEET),
  ),
].flat();
