import assert from "node:assert/strict";
import test from "node:test";
import { groupByMaker, indexMaps, search } from "./lensList.js";

const listOf = (...lenses) =>
  indexMaps(lenses.map(([maker, name]) => ({ maker, name, axis: "focus" })));
const names = (maps) => maps.map((map) => map.name);

test("25mm comes before 100mm", () => {
  const list = listOf(
    ["Cooke", "S4 100mm"],
    ["Cooke", "S4 25mm"],
    ["Cooke", "S4 9.5mm"],
  );
  assert.deepEqual(names(list), ["S4 9.5mm", "S4 25mm", "S4 100mm"]);
});

test("a maker typed in two cases is one group", () => {
  const list = listOf(["Zeiss", "A"], ["Cooke", "B"], ["ZEISS", "C"]);
  assert.deepEqual(
    groupByMaker(list).map((group) => names(group.data)),
    [["B"], ["A", "C"]],
  );
});

for (const [what, query] of [
  ["case", "ANGÉ"],
  ["accents", "angenieux"],
  ["word order", " ez  angé"],
]) {
  test(`search ignores ${what}`, () => {
    const list = listOf(["Angénieux", "EZ-1"], ["Cooke", "S4"]);
    assert.deepEqual(names(search(list, query)), ["EZ-1"]);
  });
}
