import assert from "node:assert/strict";
import test from "node:test";
import { readLensContent, toJsonForm } from "./lensMap.js";

const cooke = {
  maker: "Cooke",
  name: "S4/i 50mm",
  axis: "focus",
  unit: "ft",
  marks: [
    { position: 0, value: 2 },
    { position: 63600, value: "inf" },
  ],
};
const read = (changes) => readLensContent({ ...cooke, ...changes });

test("an ∞ mark survives JSON", () => {
  const json = JSON.stringify(toJsonForm(read().map));
  assert.equal(readLensContent(JSON.parse(json)).map.marks[1].value, Infinity);
});

test("a map is linear unless it says otherwise", () => {
  assert.equal(read().map.curve, "linear");
});

test("marks come out in position order", () => {
  const { map } = read({ marks: [...cooke.marks].reverse() });
  assert.deepEqual(
    map.marks.map((mark) => mark.position),
    [0, 63600],
  );
});

test("outer spaces leave the name", () => {
  assert.equal(read({ name: "  50mm " }).map.name, "50mm");
});

const withFirstMark = (mark) => ({ marks: [mark, cooke.marks[1]] });
const REFUSED = [
  ["a blank maker", "maker", { maker: "  " }],
  ["a maker of 41 characters", "maker", { maker: "x".repeat(41) }],
  ["a name of 61 characters", "name", { name: "x".repeat(61) }],
  ["a name with a NUL", "name", { name: "50\u0000mm" }],
  ["a name with half a surrogate pair", "name", { name: "50\ud83d" }],
  ["an unknown axis", "axis", { axis: "tilt" }],
  ["a unit of another axis", "unit", { unit: "mm" }],
  ["∞ on a zoom map", "marks", { axis: "zoom", unit: "mm" }],
  ["a focal length of 0", "focalLengthMm", { focalLengthMm: 0 }],
  ["position 65536", "marks", withFirstMark({ position: 65536, value: 2 })],
  ["a value of 0", "marks", withFirstMark({ position: 0, value: 0 })],
  ["a null value", "marks", withFirstMark({ position: 0, value: null })],
];
for (const [what, field, changes] of REFUSED) {
  test(`${what} is refused at its field`, () => {
    assert.equal(read(changes).fault.field, field);
  });
}
