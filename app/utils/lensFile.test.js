import assert from "node:assert/strict";
import test from "node:test";
import { contentOf, fileOf, lensContent } from "../../test/lenses.js";
import { lensFileName, readLensFile, writeLensFile } from "./lensFile.js";

const MAP = contentOf(lensContent({ maker: "Angénieux", curve: "optical" }));
const TEXT = writeLensFile([MAP]);

function edited(change) {
  const json = JSON.parse(TEXT);
  change(json);
  return JSON.stringify(json);
}

const reverseKeys = (key, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

const SAME = {
  "a byte-order mark": `\ufeff${TEXT}`,
  "CRLF line ends": TEXT.replaceAll("\n", "\r\n"),
  "reordered keys": JSON.stringify(JSON.parse(TEXT), reverseKeys, "\t"),
  "reordered marks": edited((json) => json.maps[0].marks.reverse()),
  "words in capitals": edited((json) => (json.maps[0].curve = " Optical")),
  "a tab for a space": edited((json) => (json.maps[0].name = "S4/i\t50mm")),
  "unknown fields": edited((json) => (json.maps[0].serial = "4471")),
};
for (const [what, text] of Object.entries(SAME)) {
  test(`a file with ${what} reads the same`, async () => {
    assert.deepEqual(await readLensFile(fileOf(text)), [MAP]);
  });
}

const REFUSED = [
  ["is cut short", TEXT.slice(0, -20), /not valid JSON/],
  [
    "is UTF-16",
    Buffer.from(`\ufeff${TEXT}`, "utf16le"),
    /save it again as UTF-8/,
  ],
  ["is Latin-1", Buffer.from(TEXT, "latin1"), /save it again as UTF-8/],
  ["is other JSON", "[1, 2]", /not a Barrelmark file/],
  [
    "has a newer version",
    edited((json) => (json.version = 2)),
    /Update the app/,
  ],
  [
    "has one name 11 times",
    writeLensFile(Array(11).fill(MAP)),
    /^Error: Map 11 .+ share this name/,
  ],
  ["has no maps", edited((json) => (json.maps = [])), /no lens maps/],
  [
    "has a null map",
    edited((json) => json.maps.push(null)),
    /Map 2: A lens map is/,
  ],
  [
    "has a wrong field",
    edited((json) => (json.maps[0].axis = "tilt")),
    /Map 1 \(Angénieux S4\/i 50mm\), "axis": /,
  ],
  [
    "has a wrong mark",
    edited((json) => (json.maps[0].marks[1].value = -3)),
    /50mm\), mark 2: A value is/,
  ],
];
for (const [what, text, message] of REFUSED) {
  test(`a file that ${what} is refused with the cause`, async () => {
    await assert.rejects(readLensFile(fileOf(text)), message);
  });
}

test("a file over 20 MB is refused before it is read", async () => {
  const file = { size: 20 * 1024 * 1024 + 1, bytes: () => assert.fail("read") };
  await assert.rejects(readLensFile(file), /over 20 MB/);
});

test("a lens name cannot steer the file's path", () => {
  assert.equal(lensFileName("../Cooke S4/i 50mm"), "Cooke S4 i 50mm.json");
});
