import { randomUUID } from "node:crypto";
import { createBackend } from "../app/backend/backend.js";
import { createStorage } from "../app/storage/storage.js";
import { lensContent } from "./lenses.js";
import { createSqlite } from "./sqlite.js";

function createTokenVault() {
  let stored = null;
  return {
    get: async () => stored,
    async set(token) {
      stored = token;
    },
    async remove() {
      stored = null;
    },
  };
}

// The app's storage and backend code, without its screens.
export function createPhone({
  fetch,
  backendUrl = "http://backend.test",
  sql = createSqlite(),
  tokenVault = createTokenVault(),
} = {}) {
  const newId = randomUUID;
  const storage = createStorage({
    openSqlite: async () => sql,
    tokenVault,
    newId,
  });
  const backend = createBackend({ backendUrl, fetch, storage, newId });
  const { lensMaps } = storage;

  return {
    ...backend,
    sql,
    tokenVault,
    storage,
    lensMaps,
    async add(changes) {
      const { map } = await lensMaps.save({
        id: newId(),
        base: null,
        content: lensContent(changes),
      });
      return map;
    },
    async edit(id, changes) {
      const base = await lensMaps.get(id);
      const { map } = await lensMaps.save({
        id,
        base,
        content: { ...base, ...changes },
      });
      return map;
    },
    async names() {
      return (await lensMaps.getAll()).map((map) => map.name);
    },
  };
}
