import assert from "node:assert/strict";
import { lensRecord, marksOf } from "../../test/lenses.js";
import { testBothStores as test } from "./harness.js";

async function userWithMap(api) {
  const user = await api.signedIn();
  const sent = lensRecord();
  const { remoteVersion } = (await user.put(sent)).body;
  return { ...user, sent, map: { ...sent, remoteVersion } };
}

const numbered = (length) =>
  Array.from({ length }, (_, index) => lensRecord({ name: `Lens ${index}` }));

test("a stored map comes back whole", async (api) => {
  const { pull, map } = await userWithMap(api);
  assert.deepEqual((await pull()).body, {
    maps: [map],
    cursor: 1,
    more: false,
  });
});

test("a map cannot be stored without a token", async (api) => {
  const body = lensRecord();
  const reply = await api.call("PUT", `/lensmaps/${body.id}`, { body });
  assert.equal(reply.status, 401);
});

test("another account's map with the same id is another map", async (api) => {
  const { pull, sent, map } = await userWithMap(api);
  const stranger = await api.signedIn(`other-${api.email}`);

  await stranger.put({ ...sent, name: "Theirs" });

  assert.deepEqual((await pull()).body.maps, [map]);
});

test("a pull from the cursor brings nothing twice", async (api) => {
  const { pull } = await userWithMap(api);
  assert.deepEqual((await pull(1)).body, { maps: [], cursor: 1, more: false });
});

test("a cursor that is not a number is refused", async (api) => {
  const { pull } = await api.signedIn();
  assert.equal((await pull("2027-01-07")).status, 400);
});

test("sending the same content again is a success", async (api) => {
  const { put, sent } = await userWithMap(api);
  assert.deepEqual(await put(sent), {
    status: 200,
    body: { remoteVersion: 1 },
  });
});

test("an edit of an older version is answered with the server's map", async (api) => {
  const { put, map } = await userWithMap(api);
  await put({ ...map, name: "First" });

  const { status, body } = await put({ ...map, name: "Second" });

  assert.deepEqual([status, body.remote.name], [409, "First"]);
});

test("of parallel edits of one version, one wins", async (api) => {
  const { put, map } = await userWithMap(api);
  const replies = await Promise.all(
    ["A", "B", "C"].map((name) => put({ ...map, name })),
  );
  assert.deepEqual(
    replies.map((reply) => reply.status).sort(),
    [200, 409, 409],
  );
});

test("a name is taken whatever its case", async (api) => {
  const { put } = await userWithMap(api);
  const { status, body } = await put(lensRecord({ maker: "COOKE" }));
  assert.deepEqual([status, body.error], [422, "name_taken"]);
});

test("a deleted map frees its name", async (api) => {
  const { put, map } = await userWithMap(api);
  await put({ ...map, deleted: true });
  assert.equal((await put(lensRecord())).status, 200);
});

test("a pull includes deleted maps", async (api) => {
  const { put, pull, map } = await userWithMap(api);
  await put({ ...map, deleted: true });
  assert.equal((await pull(1)).body.maps[0].deleted, true);
});

test("a map is held to the app's rules", async (api) => {
  const { put } = await api.signedIn();
  const { body } = await put(lensRecord({ marks: marksOf({ 0: 2 }) }));
  assert.deepEqual(body, {
    error: "invalid",
    message: "A lens map needs at least 2 marks.",
  });
});

test("a map under another map's address is refused", async (api) => {
  const { token, map } = await userWithMap(api);
  const reply = await api.call("PUT", `/lensmaps/${map.id}`, {
    token,
    body: lensRecord(),
  });
  assert.equal(reply.status, 400);
});

test("a body over 64 KB is refused", async (api) => {
  const { put } = await api.signedIn();
  const { body } = await put(lensRecord({ note: "x".repeat(65_536) }));
  assert.equal(body.error, "too_large");
});

test("a long library comes in pages", async (api) => {
  const { put, pull } = await api.signedIn();
  await Promise.all(numbered(201).map(put));

  const first = (await pull()).body;
  const second = (await pull(first.cursor)).body;

  assert.deepEqual([first.maps.length, first.more], [200, true]);
  assert.deepEqual([second.maps.length, second.more], [1, false]);
});

test("a cursor misses nothing that parallel writers store", async (api) => {
  const { put, pull } = await api.signedIn();
  const seen = new Set();
  let cursor = 0;
  async function pullOnce() {
    const { body } = await pull(cursor);
    for (const map of body.maps) seen.add(map.id);
    cursor = Math.max(cursor, body.cursor);
  }

  await Promise.all(numbered(100).map((map) => put(map).then(pullOnce)));

  assert.equal(seen.size, 100);
});
