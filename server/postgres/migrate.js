import { fileURLToPath } from "node:url";
import { runner } from "node-pg-migrate";
import { Client } from "pg";

// Works in the connection's current schema, and touches no other.
export async function migrate(connectionString) {
  const dbClient = new Client({
    connectionString,
    connectionTimeoutMillis: 5000,
  });
  await dbClient.connect();
  try {
    const { rows } = await dbClient.query("SELECT current_schema()");
    await runner({
      dbClient,
      schema: rows[0].current_schema,
      dir: fileURLToPath(new URL("../migrations", import.meta.url)),
      direction: "up",
      migrationsTable: "migrations",
      // Several copies of the server may start at once.
      advisoryLockMode: "wait",
      log: () => {},
    });
  } finally {
    await dbClient.end();
  }
}
