import assert from "node:assert/strict";
import test from "node:test";
import * as fc from "fast-check";
import { lensContent, marksOf } from "../../test/lenses.js";
import {
  draftOf,
  newDraft,
  placeMark,
  readDraft,
  withDistanceUnit,
  withName,
} from "./lensDraft.js";
import { parseTypedValue } from "./typedValue.js";

const draftWith = (changes) => ({ ...draftOf(lensContent()), ...changes });

test("switching the unit converts the marks", () => {
  const { marks } = withDistanceUnit(draftWith(), "m");
  assert.deepEqual(
    marks.map((mark) => mark.value),
    [0.6096, 3.048, Infinity],
  );
});

test("switching the unit back gives the same marks", () => {
  const typed = fc.oneof(
    fc.integer({ min: 1, max: 999_999 }).map((count) => String(count / 1000)),
    fc.integer({ min: 1, max: 9999 }).map((count) => `${count}cm`),
    fc
      .tuple(fc.nat(200), fc.integer({ min: 1, max: 47 }))
      .map(([feet, quarters]) => `${feet}'${quarters / 4}"`),
  );
  const units = fc.constantFrom(["ft", "m"], ["m", "ft"]);
  fc.assert(
    fc.property(typed, units, (text, [unit, other]) => {
      const draft = draftWith({
        distanceUnit: unit,
        marks: [{ value: parseTypedValue(text, unit) }],
      });
      assert.deepEqual(
        withDistanceUnit(withDistanceUnit(draft, other), unit),
        draft,
      );
    }),
    { seed: 2027, numRuns: 3000 },
  );
});

test("a prime's name fills in its focal length", () => {
  assert.equal(withName(newDraft("id"), "S4/i 32mm T2").focalLengthText, "32");
});

test("a zoom's name fills in no focal length", () => {
  assert.equal(withName(newDraft("id"), "Optimo 24-290mm").focalLengthText, "");
});

test("a typed focal length is not overwritten by the name", () => {
  const draft = draftWith({ focalLengthText: "51" });
  assert.equal(withName(draft, "S4/i 75mm").focalLengthText, "51");
});

test("a second mark at one position is refused by name", () => {
  const { error } = placeMark(draftWith(), {
    id: "new",
    position: 0,
    value: 3,
  });
  assert.equal(error, "The 2′ 0″ mark already has this position.");
});

test("a 65th mark is refused", () => {
  const marks = marksOf(Array.from({ length: 64 }, (_, index) => index + 1));
  const { error } = placeMark(draftWith({ marks }), {
    id: "new",
    position: 999,
    value: 99,
  });
  assert.match(error, /at most 64/);
});

test("a mark out of order is named by its value", () => {
  const { fault } = readDraft(draftWith({ marks: marksOf([2, 3, 40, 5, 6]) }));
  assert.match(fault.message, /Check the 40′ 0″ mark/);
});

test("an unreadable focal length is not saved as none", () => {
  const { fault } = readDraft(draftWith({ focalLengthText: "fifty" }));
  assert.equal(fault.field, "focalLengthMm");
});
