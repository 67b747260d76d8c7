import { randomBytes } from "node:crypto";
import { Client } from "pg";

export const TEST_DATABASE_URL =
  process.env.DATABASE_URL ||
  "postgres://barrelmark:barrelmark@localhost:5432/barrelmark";

export async function runSql(connectionString, text, values) {
  const client = new Client({
    connectionString,
    connectionTimeoutMillis: 5000,
  });
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

// A schema of its own, and an address whose connections see nothing else.
export async function createScratchDatabase() {
  const schema = `barrelmark_test_${randomBytes(6).toString("hex")}`;
  await runSql(TEST_DATABASE_URL, `CREATE SCHEMA ${schema}`);

  const url = new URL(TEST_DATABASE_URL);
  url.searchParams.set("options", `-c search_path=${schema}`);
  return {
    url: url.href,
    drop: () => runSql(TEST_DATABASE_URL, `DROP SCHEMA ${schema} CASCADE`),
  };
}
