import { createQueue } from "../utils/queue.js";
import { MIGRATIONS } from "./migrations.js";

// expo-sqlite has one connection, on which any query joins whatever transaction
// is open. So all work goes through one queue.
export function createDatabase(openSqlite) {
  const enqueue = createQueue();
  let sql = null;

  function read(work) {
    return enqueue(async () => {
      sql ??= await migrate(await openSqlite());
      return work(sql);
    });
  }

  function write(work) {
    return read(() => inTransaction(sql, work));
  }

  return { read, write };
}

async function inTransaction(sql, work) {
  let result;
  await sql.withTransactionAsync(async () => {
    result = await work(sql);
  });
  return result;
}

async function migrate(sql) {
  await sql.execAsync("PRAGMA foreign_keys = ON");
  const { user_version: done } = await sql.getFirstAsync("PRAGMA user_version");
  if (done > MIGRATIONS.length) {
    throw new Error(
      "This data was stored by a newer Barrelmark. Update the app.",
    );
  }
  for (let step = done; step < MIGRATIONS.length; step += 1) {
    const script = `${MIGRATIONS[step]} PRAGMA user_version = ${step + 1};`;
    await inTransaction(sql, () => sql.execAsync(script));
  }
  return sql;
}
