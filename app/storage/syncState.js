import { conflictTable } from "./jsonTables.js";
import { selectMap } from "./lensMapRows.js";
import { adoptRemotes, createSyncLedger, UNSENT } from "./syncLedger.js";

export function createSyncState(database) {
  return {
    ledgerFor: (epoch) => createSyncLedger(database, epoch),

    counts: () =>
      database.read((sql) =>
        sql.getFirstAsync(
          `SELECT count(*) FILTER (WHERE NOT deleted) AS maps,
             count(*) FILTER (WHERE ${UNSENT}) AS waiting,
             count(*) FILTER (WHERE sync_state = 'conflict') AS conflicts
           FROM lens_maps`,
        ),
      ),

    retryRefused: () =>
      database.write((sql) =>
        sql.runAsync(
          "UPDATE lens_maps SET refusal = NULL WHERE refusal IS NOT NULL",
        ),
      ),

    getConflict: (id) =>
      database.read(async (sql) => {
        const remote = await conflictTable.get(sql, id);
        return remote && { local: await selectMap(sql, id), remote };
      }),

    // The map is then sent against the version that the user saw. If the cloud
    // has moved on again, that is a new conflict, not an overwrite.
    keepLocal: (seenRemote) =>
      database.write(async (sql) => {
        await conflictTable.remove(sql, seenRemote.id);
        await sql.runAsync(
          `UPDATE lens_maps SET sync_state = 'pending', remote_version = ?
           WHERE id = ? AND sync_state = 'conflict'`,
          [seenRemote.remoteVersion, seenRemote.id],
        );
      }),

    keepRemote: ({ id }) =>
      database.write(async (sql) => {
        const remote = await conflictTable.get(sql, id);
        if (remote) await adoptRemotes(sql, [remote]);
      }),
  };
}
