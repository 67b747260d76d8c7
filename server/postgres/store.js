import { accountQueries } from "./accounts.js";
import { codeQueries } from "./codes.js";
import { lensMapQueries } from "./lensMaps.js";
import { createPool } from "./pool.js";
import { reportQueries } from "./reports.js";

export function createPostgresStore(databaseUrl) {
  const pool = createPool(databaseUrl);
  return {
    ...codeQueries(pool),
    ...accountQueries(pool),
    ...lensMapQueries(pool),
    ...reportQueries(pool),
    ping: () => pool.query("SELECT 1"),
    close: pool.close,
  };
}
