import { stop } from "../settings.js";
import { runSql, TEST_DATABASE_URL } from "./scratchDatabase.js";

await runSql(TEST_DATABASE_URL, "SELECT 1").catch((error) =>
  stop(
    `Set DATABASE_URL to a PostgreSQL database in which a scratch schema may be made (${error.message || error.code}).`,
  ),
);
