import assert from "node:assert/strict";
import test from "node:test";
import * as fc from "fast-check";
import { soundLensContent } from "../../test/arbitraries.js";
import { marksOf } from "../../test/lenses.js";
import {
  findCurveGap,
  readingAtPosition,
  valueAtPosition,
} from "./lensCurve.js";

const SEEDED = { seed: 2027, numRuns: 300 };
const span = (from, to, changes) => ({
  unit: "ft",
  marks: marksOf({ 1000: from, 3000: to }),
  ...changes,
});
const halfway = (map) => Number(valueAtPosition(map, 2000).toFixed(9));

test("a map reads linearly by default", () => {
  assert.equal(halfway(span(2, 6)), 4);
});

test("halfway from 30 ft to ∞ is 60 ft", () => {
  assert.equal(halfway(span(30, Infinity)), 60);
});

test("optical focus is linear in 1/distance", () => {
  assert.equal(halfway(span(2, 6, { curve: "optical" })), 3);
});

test("an optical iris is linear in stops", () => {
  assert.equal(halfway(span(2, 8, { unit: "fstop", curve: "optical" })), 4);
});

test("an optical zoom is linear in the logarithm", () => {
  assert.equal(halfway(span(25, 100, { unit: "mm", curve: "optical" })), 50);
});

test("there is no reading outside the marks", () => {
  for (const position of [999, 3001]) {
    assert.equal(valueAtPosition(span(2, 6), position), null);
  }
});

test("only a reading between marks carries ≈", () => {
  assert.equal(readingAtPosition(span(2, 6), 1000), "2′ 0″");
  assert.equal(readingAtPosition(span(2, 6), 2000), "≈ 4′ 0″");
});

test("curves 4.9 % apart have no gap to show", () => {
  assert.equal(findCurveGap(span(10, 15.5)), null);
});

test("curves 5.6 % apart have a gap to show", () => {
  assert.equal(findCurveGap(span(10, 16)).share.toFixed(3), "0.056");
});

test("any curve passes through its marks", () => {
  fc.assert(
    fc.property(soundLensContent, (map) => {
      for (const { position, value } of map.marks) {
        assert.equal(valueAtPosition(map, position), value);
      }
    }),
    SEEDED,
  );
});

test("any curve runs in the direction of its marks", () => {
  fc.assert(
    fc.property(soundLensContent, fc.nat(), (map, pick) => {
      const [first, last] = [map.marks[0], map.marks.at(-1)];
      const position =
        first.position + (pick % (last.position - first.position));
      const step =
        valueAtPosition(map, position + 1) - valueAtPosition(map, position);
      assert.equal(Math.sign(step), Math.sign(last.value - first.value));
    }),
    SEEDED,
  );
});
