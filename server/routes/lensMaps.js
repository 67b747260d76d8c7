import { sameVersion } from "../../common/lensIdentity.js";
import {
  MAX_LIBRARY_SIZE,
  readLensRecord,
  toJsonForm,
} from "../../common/lensMap.js";
import { invalid, Refusal, signedOut } from "../refusal.js";
import { createSessions } from "../sessions.js";

const PAGE_SIZE = 200;

export async function lensMapRoutes(server, services) {
  const { store } = services;
  const sessions = createSessions(services);

  server.get("/lensmaps", async (request) => {
    const userId = await sessions.userIdOf(request);
    const since = cursorOf(request);
    const found = await store.mapsSince(userId, since, PAGE_SIZE + 1);
    const maps = found.slice(0, PAGE_SIZE);
    return {
      maps,
      cursor: maps.at(-1)?.remoteVersion ?? since,
      more: found.length > PAGE_SIZE,
    };
  });

  server.put("/lensmaps/:id", async (request) => {
    const userId = await sessions.userIdOf(request);
    const map = mapOf(request);
    const remoteVersion = await store.putMap(userId, map, (library) =>
      shouldStore(map, library),
    );
    // The account was deleted while this request ran.
    if (remoteVersion === null) throw signedOut();
    return { remoteVersion };
  });
}

// The store calls this while no other write to the account can run.
function shouldStore(map, { current, nameTaken, liveCount }) {
  if (current && sameVersion(current, map)) return false;
  if (current && current.remoteVersion !== map.remoteVersion) {
    throw new Refusal(
      409,
      "conflict",
      "This map was changed on another device.",
      { remote: current },
    );
  }
  if (map.deleted) return true;

  if (nameTaken) {
    throw new Refusal(
      422,
      "name_taken",
      "Another map has this maker, name and axis.",
    );
  }
  const addsOne = !current || current.deleted;
  if (addsOne && liveCount >= MAX_LIBRARY_SIZE) {
    throw new Refusal(
      422,
      "account_full",
      `An account holds at most ${MAX_LIBRARY_SIZE} lens maps.`,
    );
  }
  return true;
}

function cursorOf(request) {
  const since = request.query.since || "0";
  if (!/^\d{1,15}$/.test(since)) {
    throw invalid("since is the cursor of an earlier answer.");
  }
  return Number(since);
}

function mapOf(request) {
  const { map, fault } = readLensRecord(request.body);
  if (fault) throw invalid(fault.message);
  if (map.id !== request.params.id.toLowerCase()) {
    throw invalid("The map's id differs from the one in the address.");
  }
  return toJsonForm(map);
}
