// Only a mark's `value` can be infinite, and JSON would turn it into null.
const replacer = (key, value) => (value === Infinity ? "inf" : value);
const reviver = (key, value) =>
  key === "value" && value === "inf" ? Infinity : value;
const parse = (row) => JSON.parse(row.json, reviver);

// For things that are only ever read and written whole.
function jsonTable(name) {
  return {
    async get(sql, key) {
      const row = await sql.getFirstAsync(
        `SELECT json FROM ${name} WHERE key = ?`,
        [key],
      );
      return row && parse(row);
    },
    async all(sql) {
      const rows = await sql.getAllAsync(
        `SELECT json FROM ${name} ORDER BY rowid`,
      );
      return rows.map(parse);
    },
    async put(sql, key, value) {
      await sql.runAsync(
        `INSERT INTO ${name} VALUES (?, ?) ON CONFLICT DO UPDATE SET json = excluded.json`,
        [key, JSON.stringify(value, replacer)],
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
