import assert from "node:assert/strict";
import test from "node:test";
import { mapKey } from "./lensIdentity.js";

const zoom = { maker: "Angénieux", name: "EZ-1", axis: "zoom" };
const keyWith = (changes) => mapKey({ ...zoom, ...changes });

test("case does not tell two maps apart", () => {
  assert.equal(keyWith({ maker: "ANGÉNIEUX" }), mapKey(zoom));
});

test("outer spaces do not tell two maps apart", () => {
  assert.equal(keyWith({ name: " EZ-1\u00a0" }), mapKey(zoom));
});

test("Unicode form does not tell two maps apart", () => {
  assert.equal(keyWith({ maker: "Ange\u0301nieux" }), mapKey(zoom));
});

test("the axis tells two maps apart", () => {
  assert.notEqual(keyWith({ axis: "focus" }), mapKey(zoom));
});
