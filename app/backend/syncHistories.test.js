import assert from "node:assert/strict";
import test from "node:test";
import * as fc from "fast-check";
import { createHistory, EMAILS } from "../../test/syncHistory.js";

const SEEDED = { seed: 2027, numRuns: Number(process.env.SYNC_RUNS ?? 100) };
const SETTLING_ROUNDS = 5;

const weighted = (weights) =>
  fc.oneof(
    ...Object.entries(weights).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  );

const step = fc.record({
  phone: fc.nat(2),
  pick: fc.nat(59),
  action: weighted({
    sync: 12,
    create: 3,
    edit: 6,
    slowEdit: 2,
    remove: 2,
    resolve: 3,
    switchAccount: 1,
    choose: 2,
  }),
  faults: fc.array(
    weighted({
      none: 4,
      loseRequest: 1,
      loseReply: 2,
      edit: 2,
      remove: 1,
      switchAccount: 1,
    }),
    { maxLength: 3 },
  ),
});

const outline = (maps) =>
  new Set(maps.map((map) => `${map.id} ${map.name} ${map.focalLengthMm}`));

async function settle({ phones, actions }) {
  for (let round = 0; round < SETTLING_ROUNDS; round += 1) {
    for (const phone of phones) {
      await actions.choose(phone, 0);
      await actions.sync(phone, 0);
      await actions.resolve(phone, round === 0 ? 1 : 0);
    }
  }
}

async function check({ cloud, phones, wanted, allowed }) {
  const inCloud = new Set();
  for (const email of EMAILS) {
    const maps = await cloud.mapsOf(email);
    const live = maps.filter((map) => !map.deleted);
    for (const map of live) inCloud.add(`${email} ${map.focalLengthMm}`);
    for (const map of maps) {
      assert.ok(
        allowed.has(`${email} ${map.focalLengthMm}`),
        "a map is in an account that its user did not choose",
      );
    }
    for (const phone of phones.filter((each) => each.chosenAccount === email)) {
      assert.deepEqual(outline(await phone.lensMaps.getAll()), outline(live));
    }
  }
  assert.deepEqual(
    [...wanted].filter((edit) => !inCloud.has(edit)),
    [],
    "an edit was lost",
  );
}

test("any history of three phones settles with every edit where its user put it", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { maxLength: 80, size: "max" }),
      async (steps) => {
        const history = await createHistory();
        for (const { phone, action, pick, faults } of steps) {
          await history.actions[action](history.phones[phone], pick, faults);
        }

        await settle(history);

        await check(history);
        for (const phone of history.phones) await phone.sql.closeAsync();
      },
    ),
    SEEDED,
  );
});
