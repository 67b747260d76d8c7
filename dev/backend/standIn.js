import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import cors from "@fastify/cors";
import { createServer } from "../../server/createServer.js";
import { signedOut } from "../../server/refusal.js";
import { createMemoryStore } from "./memoryStore.js";

const DELAY_MS = 3000;
const LOCAL_PAGES = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

// The real routes over an in-memory store. /simulator reads and sets the
// switches, and shows the last sign-in code in place of an inbox.
export function createStandIn() {
  const switches = { delay: false, fail500: false, fail401: false };
  let lastCode = null;

  const mailer = {
    async sendMail({ text }) {
      [lastCode] = /\d{6}/.exec(text);
    },
  };
  const server = createServer({
    store: createMemoryStore(),
    mailer,
    codeSecret: randomUUID(),
  });

  server.register(cors, {
    origin: LOCAL_PAGES,
    methods: ["GET", "POST", "PUT", "DELETE"],
  });

  server.addHook("preHandler", async (request) => {
    if (request.url === "/simulator") return;
    if (switches.delay) await sleep(DELAY_MS);
    if (switches.fail500) throw new Error("The 500 switch is on.");
    if (switches.fail401) throw signedOut();
  });

  server.get("/simulator", () => ({ ...switches, lastCode }));
  server.put("/simulator", (request) => Object.assign(switches, request.body));

  return server;
}
