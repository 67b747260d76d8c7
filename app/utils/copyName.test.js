import assert from "node:assert/strict";
import test from "node:test";
import { nextCopyName } from "./copyName.js";

test("a copy of a copy counts on", () => {
  assert.equal(nextCopyName(nextCopyName("50mm")), "50mm (3)");
});

test("a serial number in brackets is not taken for a count", () => {
  assert.equal(nextCopyName("50mm (4471)"), "50mm (4471) (2)");
});

test("a long name is cut to fit, between characters", () => {
  const stem = "x".repeat(55);
  assert.equal(nextCopyName(`${stem}🎥abc`), `${stem} (2)`);
});
