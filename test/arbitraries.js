import * as fc from "fast-check";
import { AXES, AXIS_UNITS, MAX_POSITION } from "../common/lensAxes.js";

const ascending = (numbers) => [...numbers].sort((a, b) => a - b);

// Marks that keep every rule, in position order, rising or falling.
export function soundMarks({ minLength = 2, infinity = false } = {}) {
  return fc.integer({ min: minLength, max: 64 }).chain((length) => {
    const distinct = (min, max) =>
      fc
        .uniqueArray(fc.integer({ min, max }), {
          minLength: length,
          maxLength: length,
        })
        .map(ascending);
    return fc
      .tuple(distinct(0, MAX_POSITION), distinct(20, 50_000), fc.boolean())
      .map(([positions, hundredths, falling]) => {
        const values = hundredths.map((value) => value / 100);
        if (infinity) values[length - 1] = Infinity;
        if (falling) values.reverse();
        return positions.map((position, i) => ({ position, value: values[i] }));
      });
  });
}

const label = (...words) => fc.constantFrom(...words);

export const soundLensContent = fc
  .tuple(fc.constantFrom(...AXES), fc.boolean())
  .chain(([axis, infinity]) =>
    fc.record(
      {
        maker: label(
          "Cooke",
          "Angénieux",
          "ZEISS",
          "中一光学",
          'O\'Neil "&" <b>',
        ),
        name: fc.integer({ min: 8, max: 300 }).map((mm) => `S4/i ${mm}mm`),
        axis: fc.constant(axis),
        unit: fc.constantFrom(...AXIS_UNITS[axis]),
        focalLengthMm: fc.option(fc.integer({ min: 8, max: 300 })),
        curve: label("linear", "optical"),
        marks: soundMarks({ infinity: infinity && axis === "focus" }),
      },
      { noNullPrototype: true },
    ),
  );
