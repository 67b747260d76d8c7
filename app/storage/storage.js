import { createAccount } from "./account.js";
import { createDatabase } from "./database.js";
import {
  createCollection,
  draftTable,
  preferenceTable,
  presetTable,
  reportTable,
} from "./jsonTables.js";
import { createLensMaps } from "./lensMaps.js";
import { createSyncState } from "./syncState.js";

export function createStorage({ openSqlite, tokenVault, newId }) {
  const database = createDatabase(openSqlite);
  return {
    lensMaps: createLensMaps(database, newId),
    account: createAccount(database, tokenVault),
    sync: createSyncState(database),
    drafts: createCollection(database, draftTable),
    preferences: createCollection(database, preferenceTable),
    presets: createCollection(database, presetTable),
    reports: createCollection(database, reportTable),
  };
}
