import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { createMemoryStore } from "../../dev/backend/memoryStore.js";
import { createServer } from "../createServer.js";
import { createSmtpMailer } from "../mailer.js";
import { migrate } from "../postgres/migrate.js";
import { createPostgresStore } from "../postgres/store.js";
import { createSessions } from "../sessions.js";
import { openInbox } from "./inbox.js";
import { createScratchDatabase } from "./scratchDatabase.js";

export const inbox = await openInbox();
export const database = await createScratchDatabase();
await migrate(database.url);
export const postgres = createPostgresStore(database.url);

after(async () => {
  await postgres.close();
  await database.drop();
  await inbox.close();
});

// A server with its own clock, and a user that no other test knows.
export function createApi(store) {
  const email = `${randomUUID()}@example.com`;
  const logLines = [];
  let time = Date.now();
  const now = () => new Date(time);
  const server = createServer({
    store,
    mailer: createSmtpMailer(inbox.url, "Barrelmark <codes@example.com>"),
    codeSecret: "test",
    logStream: { write: (line) => logLines.push(line) },
    now,
  });

  async function call(method, url, { token, ...options } = {}) {
    const headers = token ? { authorization: `Bearer ${token}` } : {};
    const reply = await server.inject({ method, url, headers, ...options });
    const isJson = reply.headers["content-type"]?.includes("json");
    return {
      status: reply.statusCode,
      body: isJson ? reply.json() : reply.body,
    };
  }

  async function signedIn(address = email) {
    const { token, userId } = await createSessions({ store, now }).start(
      address,
    );
    return {
      token,
      userId,
      put: (map) => call("PUT", `/lensmaps/${map.id}`, { token, body: map }),
      pull: (since = "") => call("GET", `/lensmaps?since=${since}`, { token }),
    };
  }

  return {
    store,
    email,
    logLines,
    call,
    signedIn,
    pass: (ms) => (time += ms),
    requestCode: (address = email) =>
      call("POST", "/auth/request-code", { body: { email: address } }),
    verify: (code) => call("POST", "/auth/verify", { body: { email, code } }),
  };
}

export function testBothStores(name, run) {
  test(`${name} (PostgreSQL)`, () => run(createApi(postgres)));
  test(`${name} (memory)`, () => run(createApi(createMemoryStore())));
}
