import assert from "node:assert/strict";
import test from "node:test";
import { createPhone } from "../../test/phone.js";
import { createSqlite } from "../../test/sqlite.js";
import { MIGRATIONS } from "./migrations.js";

const STORED_BY_STEP = [
  `INSERT INTO lens_maps VALUES ('m1', 'cooke\ns4\nfocus', 'Cooke', 'S4', 'focus', 'ft',
     50, 2, '2027-01-01T00:00:00.000Z', '2027-01-02T00:00:00.000Z', 0);
   INSERT INTO lens_marks VALUES ('m1', '{"marks":[
     {"id":"a","position":0,"value":2.5},
     {"id":"b","position":60000,"value":"inf"}]}');
   INSERT INTO drafts VALUES ('d1', '{"marks":[{"value":"inf"}]}');`,
  `UPDATE lens_maps SET sync_state = 'synced', remote_version = 7;
   INSERT INTO reports VALUES ('r1', '{"state":"queued"}');`,
];

async function phoneStoredAt(version) {
  const sql = createSqlite();
  for (let step = 0; step < version; step += 1) {
    await sql.execAsync(MIGRATIONS[step] + STORED_BY_STEP[step]);
  }
  await sql.execAsync(`PRAGMA user_version = ${version}`);
  return createPhone({ sql });
}

const SYNC_BY_VERSION = {
  1: { syncState: "pending", remoteVersion: null },
  2: { syncState: "synced", remoteVersion: 7 },
};
for (const [version, sync] of Object.entries(SYNC_BY_VERSION)) {
  test(`a map stored at version ${version} opens whole`, async () => {
    const phone = await phoneStoredAt(version);
    assert.deepEqual(
      await phone.lensMaps.getLens({ maker: "Cooke", name: "S4" }),
      [
        {
          id: "m1",
          maker: "Cooke",
          name: "S4",
          axis: "focus",
          unit: "ft",
          focalLengthMm: 50,
          curve: "linear",
          createdAt: "2027-01-01T00:00:00.000Z",
          updatedAt: "2027-01-02T00:00:00.000Z",
          deleted: false,
          marks: [
            { id: "a", position: 0, value: 2.5 },
            { id: "b", position: 60000, value: Infinity },
          ],
          ...sync,
        },
      ],
    );
  });
}

test("a draft stored at version 1 opens whole", async () => {
  const { storage } = await phoneStoredAt(1);
  assert.deepEqual(await storage.drafts.all(), [
    { marks: [{ value: Infinity }] },
  ]);
});

test("a report stored at version 2 opens whole", async () => {
  const { storage } = await phoneStoredAt(2);
  assert.deepEqual(await storage.reports.all(), [{ state: "queued" }]);
});

test("data from a newer release is left untouched", async () => {
  const sql = createSqlite();
  await sql.execAsync("PRAGMA user_version = 99");
  await assert.rejects(createPhone({ sql }).add(), /newer Barrelmark/);
});
