import assert from "node:assert/strict";
import { once } from "node:events";
import { connect, createServer } from "node:net";
import { pipeline } from "node:stream";
import test from "node:test";
import { lensRecord } from "../../test/lenses.js";
import { migrate } from "../postgres/migrate.js";
import { createPostgresStore } from "../postgres/store.js";
import { createApi, database, postgres } from "./harness.js";
import { createScratchDatabase, runSql } from "./scratchDatabase.js";

// Reaches the database through a relay that the test can cut.
async function apiBehindRelay(t) {
  const url = new URL(database.url);
  const target = { host: url.hostname, port: url.port || 5432 };
  const sockets = [];
  let up = true;
  const relay = createServer((socket) => {
    if (!up) return socket.destroy();
    sockets.push(socket);
    pipeline(socket, connect(target), socket, () => {});
  });
  await once(relay.listen(0, "127.0.0.1"), "listening");
  url.host = `127.0.0.1:${relay.address().port}`;

  const store = createPostgresStore(url.href);
  t.after(() => store.close().then(() => relay.close()));
  function setUp(value) {
    up = value;
    for (const socket of sockets.splice(0)) socket.destroy();
  }
  return { ...createApi(store), setUp };
}

test("a database outage is named in the answer", async (t) => {
  const api = await apiBehindRelay(t);
  await api.call("GET", "/health");

  api.setUp(false);

  const { status, body } = await api.call("GET", "/health");
  assert.deepEqual([status, body.error], [503, "database_down"]);
});

test("the server recovers from a database outage by itself", async (t) => {
  const api = await apiBehindRelay(t);
  const { put } = await api.signedIn();
  api.setUp(false);
  await put(lensRecord());

  api.setUp(true);

  assert.equal((await put(lensRecord())).status, 200);
});

test("copies that start together migrate once", async (t) => {
  const fresh = await createScratchDatabase();
  t.after(fresh.drop);

  await Promise.all([1, 2, 3].map(() => migrate(fresh.url)));

  const rows = await runSql(
    fresh.url,
    "SELECT count(*) FROM migrations GROUP BY name",
  );
  assert.deepEqual(new Set(rows.map((row) => row.count)), new Set(["1"]));
});

test("the database holds no usable code", async () => {
  await createApi(postgres).requestCode();
  const [row] = await runSql(
    database.url,
    "SELECT code_hash FROM sign_in_codes",
  );
  assert.match(row.code_hash, /^[0-9a-f]{64}$/);
});

test("the database holds no usable token", async () => {
  const { token } = await createApi(postgres).signedIn();
  const rows = await runSql(database.url, "SELECT * FROM sessions");
  assert.ok(!JSON.stringify(rows).includes(token));
});

test("an account takes its 10,000th map but no more", async () => {
  const { userId, put } = await createApi(postgres).signedIn();
  await runSql(
    database.url,
    `INSERT INTO lens_maps SELECT $1, gen_random_uuid(), -n, n, '{}'
     FROM generate_series(1, 9999) AS n`,
    [userId],
  );

  assert.equal((await put(lensRecord({ name: "Last" }))).status, 200);
  assert.equal((await put(lensRecord())).body.error, "account_full");
});
