import assert from "node:assert/strict";
import test from "node:test";
import { contentOf, lensContent, marksOf } from "../../test/lenses.js";
import { createPhone } from "../../test/phone.js";
import { fillDisk } from "../../test/sqlite.js";

test("a saved map opens whole after a restart", async () => {
  const phone = createPhone();
  const saved = await phone.add({ curve: "optical" });

  const restarted = createPhone({ sql: phone.sql });

  assert.deepEqual(await restarted.lensMaps.get(saved.id), saved);
});

test("the list reads no mark", async () => {
  const phone = createPhone();
  await phone.add();
  await phone.sql.execAsync("DROP TABLE lens_marks");

  assert.equal((await phone.lensMaps.list())[0].markCount, 3);
});

test("a name is taken whatever its case or Unicode form", async () => {
  const phone = createPhone();
  await phone.add({ maker: "Angénieux" });

  const content = lensContent({ maker: "ANGE\u0301NIEUX" });
  const { outcome } = await phone.lensMaps.save({
    id: "new",
    base: null,
    content,
  });

  assert.equal(outcome, "nameTaken");
});

test("a failed save leaves the stored map whole", async () => {
  const phone = createPhone();
  const saved = await phone.add();
  await fillDisk(phone.sql);

  await assert.rejects(
    phone.edit(saved.id, { name: "Renamed" }),
    /disk is full/,
  );

  assert.deepEqual(await phone.lensMaps.get(saved.id), saved);
});

test("a failed save does not take a concurrent write with it", async () => {
  const phone = createPhone();
  await phone.lensMaps.list();
  await fillDisk(phone.sql);

  await Promise.allSettled([
    phone.add(),
    phone.storage.drafts.put("other", { name: "Kept" }),
  ]);

  assert.deepEqual(await phone.storage.drafts.all(), [{ name: "Kept" }]);
});

test("a draft keeps its ∞ mark", async () => {
  const { drafts } = createPhone().storage;
  const draft = { name: "inf", marks: marksOf({ 0: Infinity }) };
  await drafts.put("id", draft);
  assert.deepEqual(await drafts.get("id"), draft);
});

test("saving over a map that changed meanwhile keeps both", async () => {
  const phone = createPhone();
  const base = await phone.add();
  await phone.edit(base.id, { focalLengthMm: 51 });

  await phone.lensMaps.save({
    id: base.id,
    base,
    content: lensContent({ focalLengthMm: 52 }),
  });

  assert.deepEqual(
    (await phone.lensMaps.getAll()).map((map) => [map.name, map.focalLengthMm]),
    [
      ["S4/i 50mm", 51],
      ["S4/i 50mm (2)", 52],
    ],
  );
});

test("saving over a map that was deleted meanwhile keeps the edit", async () => {
  const phone = createPhone();
  const base = await phone.add();
  await phone.lensMaps.remove(base.id);

  const content = lensContent({ focalLengthMm: 52 });
  await phone.lensMaps.save({ id: base.id, base, content });

  assert.deepEqual((await phone.lensMaps.getAll()).map(contentOf), [
    contentOf(content),
  ]);
});
