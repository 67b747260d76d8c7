import assert from "node:assert/strict";
import test from "node:test";
import * as fc from "fast-check";
import { mapKey } from "../../common/lensIdentity.js";
import { soundLensContent } from "../../test/arbitraries.js";
import { contentOf, fileOf, lensContent } from "../../test/lenses.js";
import { createPhone } from "../../test/phone.js";
import { fillDisk } from "../../test/sqlite.js";
import { importWrites, planImport } from "../utils/importPlan.js";
import { readLensFile, writeLensFile } from "../utils/lensFile.js";

const MANY = Array.from({ length: 201 }, (_, index) =>
  lensContent({ name: `No. ${100 + index}` }),
);

const library = async (phone) => (await phone.lensMaps.getAll()).map(contentOf);

async function plan(phone, maps) {
  const incoming = await readLensFile(fileOf(writeLensFile(maps)));
  return planImport(incoming, await phone.lensMaps.getAll());
}

async function importMaps(phone, maps, choices = {}) {
  await phone.lensMaps.importAll(
    importWrites(await plan(phone, maps), choices),
  );
}

test("export then import gives back the same library", async () => {
  const anyLibrary = fc.uniqueArray(soundLensContent, {
    minLength: 1,
    selector: mapKey,
  });
  await fc.assert(
    fc.asyncProperty(anyLibrary, async (maps) => {
      const [sender, receiver] = [createPhone(), createPhone()];
      await importMaps(sender, maps);

      await importMaps(receiver, await sender.lensMaps.getAll());

      assert.deepEqual(new Set(await library(receiver)), new Set(maps));
    }),
    { seed: 2027, numRuns: 40 },
  );
});

test("an import that fails halfway writes nothing", async () => {
  const phone = createPhone();
  await phone.lensMaps.list();
  await fillDisk(phone.sql, { roomFor: 150 });

  await assert.rejects(importMaps(phone, MANY), /disk is full/);

  assert.deepEqual(await library(phone), []);
});

test("a map that changed after the preview is not replaced", async () => {
  const phone = createPhone();
  const { id } = await phone.add();
  const previewed = await plan(phone, [lensContent({ focalLengthMm: 52 })]);
  await phone.edit(id, { focalLengthMm: 51 });

  await phone.lensMaps.importAll(importWrites(previewed, ["replace"]));

  assert.deepEqual(
    (await library(phone)).map((map) => map.focalLengthMm),
    [51, 52],
  );
});

test("two maps of one name in a file are both kept", async () => {
  const phone = createPhone();
  await importMaps(phone, [lensContent(), lensContent({ focalLengthMm: 52 })]);
  assert.deepEqual(await phone.names(), ["S4/i 50mm", "S4/i 50mm (2)"]);
});

test("more maps than fit one batch are all imported", async () => {
  const phone = createPhone();
  await importMaps(phone, MANY);
  assert.deepEqual(await library(phone), MANY.map(contentOf));
});
