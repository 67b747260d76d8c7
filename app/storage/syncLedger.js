import { sameVersion } from "../../common/lensIdentity.js";
import { nextCopyName } from "../utils/copyName.js";
import { selectAccount } from "./account.js";
import { conflictTable, outboxTable } from "./jsonTables.js";
import {
  edited,
  freeName,
  placeholders,
  selectMap,
  selectMaps,
  writeMap,
  writeMaps,
} from "./lensMapRows.js";

// A map that was deleted before it was ever sent has nothing to tell the cloud.
export const UNSENT = `sync_state = 'pending'
  AND (NOT deleted OR remote_version IS NOT NULL OR id IN (SELECT key FROM outbox))`;

export async function adoptRemotes(sql, remotes) {
  const ids = remotes.map((remote) => remote.id);
  await writeMaps(
    sql,
    remotes.map((remote) => ({ ...remote, syncState: "synced" })),
  );
  await sql.runAsync(
    `DELETE FROM conflicts WHERE key IN ${placeholders(ids)}`,
    ids,
  );
}

// Each meeting is { local, remote }. The remote version wins, unless that would
// overwrite an edit made here.
async function meetRemotes(sql, meetings) {
  const winners = [];
  for (const { local, remote } of meetings) {
    if (!local || local.syncState === "synced" || sameVersion(local, remote)) {
      winners.push(remote);
      continue;
    }
    await conflictTable.put(sql, remote.id, remote);
    await sql.runAsync(
      "UPDATE lens_maps SET sync_state = 'conflict' WHERE id = ?",
      [remote.id],
    );
  }
  await adoptRemotes(sql, winners);
}

// What one sync run writes down. Each step is a transaction, and throws if the
// account is no longer the one that the run began with.
export function createSyncLedger(database, epoch) {
  const step = (work) =>
    database.write(async (sql) => {
      const account = await selectAccount(sql);
      if (account.epoch !== epoch) throw new Error("The account changed.");
      return work(sql);
    });

  // `work` is told whether the user has changed the map since it was sent.
  const answer = (sent, work) =>
    step(async (sql) => {
      await outboxTable.remove(sql, sent.id);
      const local = await selectMap(sql, sent.id);
      await work(sql, local, !sameVersion(local, sent));
    });

  return {
    // Deletes and renames go first, to free the names that new maps want.
    waitingIds: () =>
      step(async (sql) => {
        const rows = await sql.getAllAsync(
          `SELECT id FROM lens_maps WHERE ${UNSENT}
           ORDER BY deleted DESC, remote_version IS NULL, updated_at`,
        );
        return rows.map((row) => row.id);
      }),

    // The body to send, or null. It stays the same until it is answered.
    stage: (id) =>
      step(async (sql) => {
        const unanswered = await outboxTable.get(sql, id);
        if (unanswered) return unanswered;
        const waiting = await sql.getFirstAsync(
          `SELECT 1 FROM lens_maps WHERE id = ? AND refusal IS NULL AND ${UNSENT}`,
          [id],
        );
        if (!waiting) return null;
        const { syncState, ...body } = await selectMap(sql, id);
        await outboxTable.put(sql, id, body);
        return body;
      }),

    accepted: (sent, remoteVersion) =>
      answer(sent, (sql, local, changed) =>
        sql.runAsync(
          "UPDATE lens_maps SET remote_version = ?, sync_state = ? WHERE id = ?",
          [remoteVersion, changed ? "pending" : "synced", sent.id],
        ),
      ),

    conflicted: (sent, remote) =>
      answer(sent, (sql, local) => meetRemotes(sql, [{ local, remote }])),

    nameTaken: (sent) =>
      answer(sent, async (sql, local, changed) => {
        if (changed) return;
        const name = await freeName(sql, {
          ...local,
          name: nextCopyName(local.name),
        });
        await writeMap(sql, edited(local, { name, renamedFrom: local.name }));
      }),

    refused: (sent, message) =>
      answer(sent, async (sql, local, changed) => {
        if (changed) return;
        await sql.runAsync("UPDATE lens_maps SET refusal = ? WHERE id = ?", [
          message,
          sent.id,
        ]);
      }),

    pulled: ({ maps, cursor, more }) =>
      step(async (sql) => {
        const ids = maps.map((map) => map.id);
        const locals = await selectMaps(sql, `id IN ${placeholders(ids)}`, ids);
        const news = maps
          .map((remote) => ({
            remote,
            local: locals.find(({ id }) => id === remote.id),
          }))
          .filter(
            ({ local, remote }) =>
              remote.remoteVersion > (local?.remoteVersion ?? 0),
          );
        await meetRemotes(sql, news);
        await sql.runAsync(
          "UPDATE account SET cursor = ?, last_sync_at = coalesce(?, last_sync_at)",
          [cursor, more ? null : new Date().toISOString()],
        );
      }),
  };
}
