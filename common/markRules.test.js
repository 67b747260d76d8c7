import assert from "node:assert/strict";
import test from "node:test";
import * as fc from "fast-check";
import { soundMarks } from "../test/arbitraries.js";
import { findMarkFault } from "./markRules.js";

const SEEDED = { seed: 2027 };
const marksOf = (...values) =>
  values.map((value, index) => ({ position: index * 100, value }));
const countUpTo = (length) => Array.from({ length }, (_, index) => index + 1);

test("one mark is too few", () => {
  assert.match(findMarkFault(marksOf(2)).message, /at least 2 marks/);
});

test("64 marks are allowed", () => {
  assert.equal(findMarkFault(marksOf(...countUpTo(64))), null);
});

test("65 marks are too many", () => {
  const fault = findMarkFault(marksOf(...countUpTo(65)));
  assert.match(fault.message, /at most 64 marks/);
});

test("a repeated value does not count as a change", () => {
  assert.match(findMarkFault(marksOf(2, 3, 3)).message, /one direction/);
});

test("two ∞ marks are refused", () => {
  const fault = findMarkFault(marksOf(Infinity, Infinity));
  assert.match(fault.message, /one direction/);
});

test("the mistyped mark is blamed, not the one after it", () => {
  assert.equal(findMarkFault(marksOf(2, 3, 40, 5, 6)).mark.value, 40);
});

test("a mistyped first mark is blamed", () => {
  assert.equal(findMarkFault(marksOf(20, 3, 4, 5, 6)).mark.value, 20);
});

test("sound marks pass in any order", () => {
  const shuffled = soundMarks().chain((marks) =>
    fc.shuffledSubarray(marks, { minLength: marks.length }),
  );
  fc.assert(
    fc.property(shuffled, (marks) => {
      assert.equal(findMarkFault(marks), null);
    }),
    SEEDED,
  );
});

test("any shared position is refused", () => {
  fc.assert(
    fc.property(soundMarks(), fc.nat(), ([first, ...rest], pick) => {
      const moved = { ...first, position: rest[pick % rest.length].position };
      assert.match(findMarkFault([moved, ...rest]).message, /own position/);
    }),
    SEEDED,
  );
});

test("swapping the values of any two neighbours is refused", () => {
  fc.assert(
    fc.property(soundMarks({ minLength: 3 }), fc.nat(), (marks, pick) => {
      const at = pick % (marks.length - 1);
      const swapped = marks
        .with(at, { ...marks[at], value: marks[at + 1].value })
        .with(at + 1, { ...marks[at + 1], value: marks[at].value });
      assert.match(findMarkFault(swapped).message, /one direction/);
    }),
    SEEDED,
  );
});
