import assert from "node:assert/strict";
import test from "node:test";
import { formatDepth, formatEstimate } from "./valueFormat.js";

const SHALLOW = {
  nearMm: 1200,
  farMm: 1240,
  totalMm: 40,
  hyperfocalMm: 90_000,
};

test("inches that round to twelve carry into the feet", () => {
  assert.equal(formatEstimate(5.99, "ft"), "6′ 0″");
});

test("shallow depth shows a decimal on the inches", () => {
  assert.equal(formatDepth(SHALLOW, "ft").near, "3′ 11.2″");
});

test("shallow depth shows millimetres", () => {
  assert.equal(formatDepth(SHALLOW, "m").total, "0.040 m");
});
