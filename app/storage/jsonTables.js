import { fromStored, toStored } from "./storedJson.js";

// For things that are only ever read and written whole.
function jsonTable(name) {
  return {
    async get(sql, key) {
      const row = await sql.getFirstAsync(
        `SELECT json FROM ${name} WHERE key = ?`,
        [key],
      );
      return row && fromStored(row.json);
    },
    async all(sql) {
      const rows = await sql.getAllAsync(
        `SELECT json FROM ${name} ORDER BY rowid`,
      );
      return rows.map((row) => fromStored(row.json));
    },
    async put(sql, key, value) {
      await sql.runAsync(
        `INSERT INTO ${name} VALUES (?, ?) ON CONFLICT DO UPDATE SET json = excluded.json`,
        [key, toStored(value)],
      );
    },
    async remove(sql, key) {
      await sql.runAsync(`DELETE FROM ${name} WHERE key = ?`, [key]);
    },
  };
}

export const draftTable = jsonTable("drafts");
export const preferenceTable = jsonTable("preferences");
export const outboxTable = jsonTable("outbox");
export const conflictTable = jsonTable("conflicts");
export const reportTable = jsonTable("reports");
export const presetTable = jsonTable("kit_presets");

export function createCollection(database, table) {
  return {
    get: (key) => database.read((sql) => table.get(sql, key)),
    all: () => database.read(table.all),
    put: (key, value) => database.write((sql) => table.put(sql, key, value)),
    remove: (key) => database.write((sql) => table.remove(sql, key)),
  };
}
