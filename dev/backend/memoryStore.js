import { randomUUID } from "node:crypto";
import { mapKey } from "../../common/lensIdentity.js";
import { memoryCodes } from "./memoryCodes.js";

// The same calls as server/postgres/store.js. None of them awaits anything, so
// each is atomic, as a transaction is there.
export function createMemoryStore() {
  const users = new Map();
  const sessions = new Map();
  const reports = new Map();

  return {
    ...memoryCodes(),

    async createSession(email, tokenHash, now) {
      const known = [...users.values()].find((user) => user.email === email);
      const user = known ?? {
        id: randomUUID(),
        email,
        version: 0,
        maps: new Map(),
      };
      users.set(user.id, user);
      sessions.set(tokenHash, { userId: user.id, lastUsedAt: now });
      return user.id;
    },
    async findSession(tokenHash) {
      const session = sessions.get(tokenHash);
      return users.has(session?.userId) ? session : undefined;
    },
    async touchSession(tokenHash, now) {
      sessions.get(tokenHash).lastUsedAt = now;
    },
    async deleteSession(tokenHash) {
      sessions.delete(tokenHash);
    },
    async deleteUser(userId) {
      users.delete(userId);
    },

    async putMap(userId, map, shouldStore) {
      const user = users.get(userId);
      if (!user) return null;
      const current = user.maps.get(map.id);
      const live = [...user.maps.values()].filter(({ deleted }) => !deleted);
      const key = mapKey(map);
      const nameTaken = live.some(
        (other) => other.id !== map.id && mapKey(other) === key,
      );
      if (!shouldStore({ current, nameTaken, liveCount: live.length })) {
        return current.remoteVersion;
      }
      user.version += 1;
      user.maps.set(map.id, { ...map, remoteVersion: user.version });
      return user.version;
    },
    async mapsSince(userId, since, limit) {
      return [...users.get(userId).maps.values()]
        .filter((map) => map.remoteVersion > since)
        .sort((a, b) => a.remoteVersion - b.remoteVersion)
        .slice(0, limit);
    },

    async addReport(report) {
      if (!reports.has(report.id)) reports.set(report.id, report);
    },
    async newestReports(limit) {
      return [...reports.values()].reverse().slice(0, limit);
    },

    async ping() {},
    async close() {},
  };
}
