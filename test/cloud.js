import { createMemoryStore } from "../dev/backend/memoryStore.js";
import { createServer } from "../server/createServer.js";
import { createSessions } from "../server/sessions.js";
import { createPhone } from "./phone.js";

// The real routes, reached through a `fetch` that needs no socket.
export function createCloud(store = createMemoryStore()) {
  const mails = [];
  const requests = [];
  const mailer = { sendMail: async (mail) => mails.push(mail) };
  const server = createServer({ store, mailer, codeSecret: "test" });
  const sessions = createSessions({ store, now: () => new Date() });

  async function fetch(url, { method, headers, body }) {
    requests.push({ url, method, headers, body });
    const reply = await server.inject({ url, method, headers, body });
    return { status: reply.statusCode, text: async () => reply.body };
  }

  // Skips the e-mailed code, and with it the limits on codes.
  async function signIn(phone, email) {
    const session = await sessions.start(email);
    await phone.storage.account.startSession({ ...session, email });
    return session;
  }

  // `phone.network` wraps each of its requests, to lose or delay it.
  async function signedInPhone(email = "sam@example.com") {
    const phone = createPhone({
      fetch: (url, options) =>
        phone.network(() => fetch(url, options), options),
    });
    phone.network = (send) => send();
    await signIn(phone, email);
    return phone;
  }

  async function mapsOf(email = "sam@example.com") {
    const { userId } = await sessions.start(email);
    return store.mapsSince(userId, 0, 10_000);
  }

  const lastCode = () => /\d{6}/.exec(mails.at(-1).text)[0];

  return {
    server,
    store,
    mails,
    requests,
    fetch,
    signIn,
    signedInPhone,
    mapsOf,
    lastCode,
  };
}
