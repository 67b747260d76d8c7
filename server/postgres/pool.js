import { DatabaseError, Pool } from "pg";
import { Refusal } from "../refusal.js";

const TIMEOUT_MS = 5000;
// SQLSTATE classes for a broken connection, exhausted resources and shutdown.
const OUTAGE_CODES = /^(08|53|57)/;

export function createPool(connectionString) {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  // Unheard, a broken connection would end the process. Its query fails by
  // itself, and the pool opens a new connection for the next.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  const queryOn = (client) => (text, values) =>
    client.query(text, values).then((result) => result.rows, explainOutage);

  async function transaction(work) {
    const client = await pool.connect().catch(explainOutage);
    const query = queryOn(client);
    let broken = false;
    try {
      await query("BEGIN");
      const result = await work(query);
      await query("COMMIT");
      return result;
    } catch (error) {
      await query("ROLLBACK").catch(() => (broken = true));
      throw error;
    } finally {
      client.release(broken);
    }
  }

  return { query: queryOn(pool), transaction, close: () => pool.end() };
}

function explainOutage(cause) {
  if (cause instanceof DatabaseError && !OUTAGE_CODES.test(cause.code)) {
    throw cause;
  }
  throw new Refusal(
    503,
    "database_down",
    "The server cannot reach its database. Try again later.",
    { cause },
  );
}
