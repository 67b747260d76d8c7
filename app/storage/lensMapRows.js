import { mapKey } from "../../common/lensIdentity.js";
import { nextCopyName } from "../utils/copyName.js";

// `where` is SQL written in this folder, never a user's text.
export async function selectMaps(sql, where, params = []) {
  const rows = await sql.getAllAsync(
    `SELECT id, maker, name, axis, unit, focal_length_mm AS focalLengthMm,
       curve, created_at AS createdAt, updated_at AS updatedAt, deleted,
       sync_state AS syncState, remote_version AS remoteVersion
     FROM lens_maps WHERE ${where} ORDER BY map_key`,
    params,
  );
  if (rows.length === 0) return [];
  const marks = await sql.getAllAsync(
    `SELECT lens_map_id AS mapId, id, position, value FROM lens_marks
     WHERE lens_map_id IN (SELECT id FROM lens_maps WHERE ${where})
     ORDER BY lens_map_id, sort_order`,
    params,
  );

  const maps = new Map(
    rows.map((row) => [
      row.id,
      { ...row, deleted: Boolean(row.deleted), marks: [] },
    ]),
  );
  for (const { mapId, id, position, value } of marks) {
    maps.get(mapId).marks.push({ id, position, value: value ?? Infinity });
  }
  return [...maps.values()];
}

export async function selectMap(sql, id) {
  const [map = null] = await selectMaps(sql, "id = ?", [id]);
  return map;
}

function toRow(map) {
  return {
    id: map.id,
    map_key: mapKey(map),
    maker: map.maker,
    name: map.name,
    axis: map.axis,
    unit: map.unit,
    focal_length_mm: map.focalLengthMm,
    curve: map.curve,
    mark_count: map.marks.length,
    created_at: map.createdAt,
    updated_at: map.updatedAt,
    deleted: Number(map.deleted),
    sync_state: map.syncState,
    remote_version: map.remoteVersion,
    refusal: null,
    renamed_from: map.renamedFrom ?? null,
  };
}

export function placeholders(values) {
  return `(${values.map(() => "?")})`;
}

// Each statement is a round trip to native code, so many maps share three.
// SQLite takes 32,766 values in one, which this many full maps stay under.
const MAPS_PER_BATCH = 100;

export async function writeMaps(sql, maps, onProgress = () => {}) {
  // In key order, a batch fills a few pages instead of touching them all.
  const sorted = [...maps].sort((a, b) => (a.id < b.id ? -1 : 1));
  for (let done = 0; done < maps.length; done += MAPS_PER_BATCH) {
    onProgress(done / maps.length);
    await writeBatch(sql, sorted.slice(done, done + MAPS_PER_BATCH));
  }
}

async function writeBatch(sql, maps) {
  const rows = maps.map(toRow);
  const columns = Object.keys(rows[0]);
  await sql.runAsync(
    `INSERT INTO lens_maps (${columns})
     VALUES ${rows.map(() => placeholders(columns))}
     ON CONFLICT DO UPDATE
     SET ${columns.map((name) => `${name} = excluded.${name}`)}`,
    rows.flatMap(Object.values),
  );

  const ids = maps.map((map) => map.id);
  await sql.runAsync(
    `DELETE FROM lens_marks WHERE lens_map_id IN ${placeholders(ids)}`,
    ids,
  );

  const marks = maps.flatMap((map) =>
    map.marks.map(({ id, position, value }, order) => [
      map.id,
      order,
      id,
      position,
      value === Infinity ? null : value,
    ]),
  );
  await sql.runAsync(
    `INSERT INTO lens_marks VALUES ${marks.map(placeholders)}`,
    marks.flat(),
  );
}

export function writeMap(sql, map) {
  return writeMaps(sql, [map]);
}

// A change made on this phone. It waits for sync, unless a conflict does first.
export function edited(map, changes) {
  return {
    ...map,
    ...changes,
    updatedAt: new Date().toISOString(),
    syncState: map.syncState === "conflict" ? "conflict" : "pending",
  };
}

export async function isNameTaken(sql, map) {
  const row = await sql.getFirstAsync(
    "SELECT 1 FROM lens_maps WHERE map_key = ? AND id <> ? AND NOT deleted",
    [mapKey(map), map.id],
  );
  return Boolean(row);
}

// The map's own name if that is free, or else "name (2)" and so on.
export async function freeName(sql, map) {
  let { name } = map;
  while (await isNameTaken(sql, { ...map, name })) name = nextCopyName(name);
  return name;
}
