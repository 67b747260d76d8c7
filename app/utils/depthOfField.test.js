import assert from "node:assert/strict";
import test from "node:test";
import { depthOfField } from "./depthOfField.js";

const depth = (changes) =>
  depthOfField({
    focalLengthMm: 50,
    fNumber: 2,
    cocMm: 0.025,
    distanceMm: 10_050,
    ...changes,
  });

test("the hyperfocal distance is f²/(N·c) + f", () => {
  assert.equal(depth().hyperfocalMm, 50_050);
});

test("the near limit is s(H−f)/(H+s−2f)", () => {
  assert.equal(depth().nearMm, 8375);
});

test("the far limit is s(H−f)/(H−s)", () => {
  assert.equal(depth().farMm, 12_562.5);
});

test("the total is the far limit less the near", () => {
  assert.equal(depth().totalMm, 4187.5);
});

test("from the hyperfocal distance on, the far limit is infinite", () => {
  for (const distanceMm of [50_050, 60_000, Infinity]) {
    assert.equal(depth({ distanceMm }).farMm, Infinity);
  }
});

test("focus at infinity has a finite near limit", () => {
  assert.equal(depth({ distanceMm: Infinity }).nearMm, 50_000);
});

test("a distance within the focal length is refused", () => {
  assert.throws(() => depth({ distanceMm: 50 }), RangeError);
});

test("an input that is not positive is refused", () => {
  for (const name of ["focalLengthMm", "fNumber", "cocMm"]) {
    assert.throws(() => depth({ [name]: 0 }), RangeError);
  }
});
