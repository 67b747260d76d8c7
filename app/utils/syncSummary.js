import { countOf, timeLabel } from "./labels.js";

// Where sync stands, in a few words.
export function summariseSync(account, { running, offline, error }) {
  if (!account?.signedIn) return "Sign in to sync";
  if (account.mustChoose) return "Needs your choice";
  if (running) return "Syncing…";

  const { conflicts, waiting } = account.counts;
  if (conflicts > 0) return countOf(conflicts, "conflict");
  if (offline) return waiting > 0 ? `Offline · ${waiting} waiting` : "Offline";
  if (error) return "Failed · tap to retry";
  if (waiting > 0) return `${countOf(waiting, "map")} waiting`;
  return account.lastSyncAt
    ? `Synced ${timeLabel(account.lastSyncAt)}`
    : "Not synced yet";
}
