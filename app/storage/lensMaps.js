import { AXES } from "../../common/lensAxes.js";
import { mapKey, sameContent } from "../../common/lensIdentity.js";
import { nextCopyName } from "../utils/copyName.js";
import { draftTable } from "./jsonTables.js";
import {
  edited,
  freeName,
  isNameTaken,
  selectMap,
  selectMaps,
  writeMap,
  writeMaps,
} from "./lensMapRows.js";

// With nobody signed in, a map is not waiting for anything: it is just local.
const LIST = `
  SELECT id, maker, name, axis, unit, focal_length_mm AS focalLengthMm,
    mark_count AS markCount, deleted, refusal, renamed_from AS renamedFrom,
    iif(sync_state = 'pending' AND user_id IS NULL, 'local', sync_state)
      AS syncState
  FROM lens_maps, account
  WHERE NOT deleted OR sync_state = 'conflict'`;

export function createLensMaps(database, newId) {
  function newMap(id, content) {
    const createdAt = new Date().toISOString();
    return edited(
      { id, createdAt, deleted: false, remoteVersion: null },
      content,
    );
  }

  const isAsSeen = (stored, seen) =>
    Boolean(stored && seen) && !stored.deleted && sameContent(stored, seen);

  async function saveContent(sql, { id, base, content }) {
    const stored = await selectMap(sql, id);
    if (stored && !isAsSeen(stored, base)) {
      const copy = newMap(newId(), content);
      copy.name = await freeName(sql, copy);
      await writeMap(sql, copy);
      return { outcome: "copied", map: copy };
    }
    if (isAsSeen(stored, content)) return { outcome: "saved", map: stored };

    const map = stored ? edited(stored, content) : newMap(id, content);
    if (await isNameTaken(sql, map)) return { outcome: "nameTaken" };
    await writeMap(sql, map);
    return { outcome: "saved", map };
  }

  async function importAll(sql, writes, onProgress) {
    const rows = await sql.getAllAsync(
      "SELECT map_key FROM lens_maps WHERE NOT deleted",
    );
    const taken = new Set(rows.map((row) => row.map_key));
    const maps = [];
    for (const write of writes) maps.push(await toImported(sql, write, taken));
    await writeMaps(sql, maps, onProgress);
  }

  async function toImported(sql, { content, replaces }, taken) {
    const marks = content.marks.map((mark) => ({ ...mark, id: newId() }));
    const stored = replaces && (await selectMap(sql, replaces.id));
    if (isAsSeen(stored, replaces)) {
      return edited(stored, { ...content, marks });
    }

    const map = newMap(newId(), { ...content, marks });
    while (taken.has(mapKey(map))) map.name = nextCopyName(map.name);
    taken.add(mapKey(map));
    return map;
  }

  return {
    list: () => database.read((sql) => sql.getAllAsync(LIST)),
    get: (id) => database.read((sql) => selectMap(sql, id)),
    getAll: () => database.read((sql) => selectMaps(sql, "NOT deleted")),
    getLens(lens) {
      const keys = AXES.map((axis) => mapKey({ ...lens, axis }));
      const where = "map_key IN (?, ?, ?) AND NOT deleted";
      return database.read((sql) => selectMaps(sql, where, keys));
    },
    freeName: (map) => database.read((sql) => freeName(sql, map)),

    // `base` is the map as the editor opened it. If the stored one has changed
    // since, both are kept: the outcome is "copied" instead of "saved".
    save: (edit) =>
      database.write(async (sql) => {
        const result = await saveContent(sql, edit);
        if (result.map) await draftTable.remove(sql, edit.id);
        return result;
      }),

    remove: (id) =>
      database.write(async (sql) => {
        await writeMap(
          sql,
          edited(await selectMap(sql, id), { deleted: true }),
        );
        await draftTable.remove(sql, id);
      }),

    importAll: (writes, onProgress) =>
      database.write((sql) => importAll(sql, writes, onProgress)),
  };
}
