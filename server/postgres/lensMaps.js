import { mapKey } from "../../common/lensIdentity.js";
import { sha256 } from "../sessions.js";

export function lensMapQueries(pool) {
  // The counter locks the user's row until commit, so versions become visible
  // in order and a cursor never passes a write that is still on its way.
  const putMap = (userId, map, shouldStore) =>
    pool.transaction(async (query) => {
      const [user] = await query(
        "UPDATE users SET version = version + 1 WHERE id = $1 RETURNING version",
        [userId],
      );
      if (!user) return null;

      const liveKey = map.deleted ? null : sha256(mapKey(map));
      const [library] = await query(
        `SELECT
           (SELECT body FROM lens_maps WHERE user_id = $1 AND id = $2) AS current,
           EXISTS (SELECT FROM lens_maps
             WHERE user_id = $1 AND live_key = $3 AND id <> $2) AS "nameTaken",
           (SELECT count(live_key)::integer FROM lens_maps
             WHERE user_id = $1) AS "liveCount"`,
        [userId, map.id, liveKey],
      );
      if (!shouldStore(library)) return library.current.remoteVersion;

      await query(
        `INSERT INTO lens_maps (user_id, id, version, live_key, body)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (user_id, id)
           DO UPDATE SET version = $3, live_key = $4, body = $5`,
        [
          userId,
          map.id,
          user.version,
          liveKey,
          { ...map, remoteVersion: user.version },
        ],
      );
      return user.version;
    });

  async function mapsSince(userId, since, limit) {
    const rows = await pool.query(
      `SELECT body FROM lens_maps WHERE user_id = $1 AND version > $2::bigint
       ORDER BY version LIMIT $3`,
      [userId, since, limit],
    );
    return rows.map((row) => row.body);
  }

  return { putMap, mapsSince };
}
