import sqlite from "node-sqlite3-wasm";

// Real SQLite behind the calls that the app makes on expo-sqlite.
export function createSqlite(filename = ":memory:") {
  const database = new sqlite.Database(filename);
  return {
    execAsync: async (source) => database.exec(source),
    runAsync: async (source, params) => database.run(source, params),
    getFirstAsync: async (source, params) => database.get(source, params),
    getAllAsync: async (source, params) => database.all(source, params),
    closeAsync: async () => database.close(),
    async withTransactionAsync(task) {
      database.exec("BEGIN");
      try {
        await task();
        database.exec("COMMIT");
      } catch (error) {
        database.exec("ROLLBACK");
        throw error;
      }
    },
  };
}

// Past `roomFor` maps, writing marks fails as on a full disk.
export function fillDisk(sql, { roomFor = 0 } = {}) {
  return sql.execAsync(
    `CREATE TRIGGER full_disk BEFORE INSERT ON lens_marks
     WHEN (SELECT count(*) FROM lens_marks) >= ${roomFor}
     BEGIN SELECT raise(ABORT, 'database or disk is full'); END`,
  );
}
