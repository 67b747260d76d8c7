import { mapKey } from "../../common/lensIdentity.js";
import { nextCopyName } from "../utils/copyName.js";
import { fromStored, toStored } from "./storedJson.js";

// `where` is SQL written in this folder, never a user's text.
export async function selectMaps(sql, where, params = []) {
  const rows = await sql.getAllAsync(
    `SELECT id, maker, name, axis, unit, focal_length_mm AS focalLengthMm,
       curve, created_at AS createdAt, updated_at AS updatedAt, deleted,
       sync_state AS syncState, remote_version AS remoteVersion, json
     FROM lens_maps JOIN lens_marks ON key = id
     WHERE ${where} ORDER BY map_key`,
    params,
  );
  return rows.map(({ json, ...row }) => ({
    ...row,
    ...fromStored(json),
    deleted: Boolean(row.deleted),
  }));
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

function toMarksRow({ id, marks }) {
  return { key: id, json: toStored({ marks }) };
}

export function placeholders(values) {
  return `(${values.map(() => "?")})`;
}

// Each statement is a round trip to native code, so many maps share two.
const MAPS_PER_BATCH = 100;

export async function writeMaps(sql, maps, onProgress = () => {}) {
  for (let done = 0; done < maps.length; done += MAPS_PER_BATCH) {
    onProgress(done / maps.length);
    const batch = maps.slice(done, done + MAPS_PER_BATCH);
    await upsert(sql, "lens_maps", batch.map(toRow));
    await upsert(sql, "lens_marks", batch.map(toMarksRow));
  }
}

async function upsert(sql, table, rows) {
  const columns = Object.keys(rows[0]);
  await sql.runAsync(
    `INSERT INTO ${table} (${columns})
     VALUES ${rows.map(() => placeholders(columns))}
     ON CONFLICT DO UPDATE
     SET ${columns.map((name) => `${name} = excluded.${name}`)}`,
    rows.flatMap(Object.values),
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
