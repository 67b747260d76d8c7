import { createHash, randomBytes } from "node:crypto";
import { signedOut } from "./refusal.js";

const HOUR_MS = 3_600_000;
const LAPSES_AFTER_MS = 90 * 24 * HOUR_MS;

export function sha256(text) {
  return createHash("sha256").update(text).digest("hex");
}

export function createSessions({ store, now }) {
  const tokenHashOf = (request) =>
    sha256(/^Bearer (.+)$/i.exec(request.headers.authorization)?.[1] ?? "");

  return {
    async start(email) {
      const token = randomBytes(32).toString("base64url");
      const userId = await store.createSession(email, sha256(token), now());
      return { token, userId };
    },

    async userIdOf(request) {
      const tokenHash = tokenHashOf(request);
      const session = await store.findSession(tokenHash);
      const unusedMs = session ? now() - session.lastUsedAt : Infinity;
      if (unusedMs > LAPSES_AFTER_MS) throw signedOut();
      // Noting every use would make each read a write.
      if (unusedMs > HOUR_MS) await store.touchSession(tokenHash, now());
      return session.userId;
    },

    end: (request) => store.deleteSession(tokenHashOf(request)),
  };
}
