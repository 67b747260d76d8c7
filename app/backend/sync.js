import { readLensRecord, toJsonForm } from "../../common/lensMap.js";
import { createQueue } from "../utils/queue.js";
import { BackendError } from "./api.js";

// Gives a function that runs one sync: push what waits, then pull. Runs never
// overlap, and a failure ends a run with everything still waiting.
export function createSync(api, storage) {
  const enqueue = createQueue();

  async function run() {
    const session = await storage.account.getSession();
    if (!session || session.mustChoose) return;

    const ledger = storage.sync.ledgerFor(session.epoch);
    const call = (method, path, body) =>
      api(method, path, { token: session.token, body });
    try {
      for (const id of await ledger.waitingIds()) await push(call, ledger, id);
      await pull(call, ledger, session.cursor);
    } catch (error) {
      // The run belonged to an account that has left since.
      if ((await storage.account.get()).epoch !== session.epoch) return;
      if (error.status === 401) await storage.account.endSession(session.epoch);
      throw error;
    }
  }

  return () => enqueue(run);
}

// Goes round again if the map was renamed, or edited while it was in flight.
async function push(call, ledger, id) {
  const sent = await ledger.stage(id);
  if (!sent) return;
  await call("PUT", `/lensmaps/${id}`, toJsonForm(sent)).then(
    ({ remoteVersion }) => ledger.accepted(sent, remoteVersion),
    (error) => {
      if (error.status === 409) {
        return ledger.conflicted(sent, readRemote(error.body.remote));
      }
      if (error.body?.error === "name_taken") return ledger.nameTaken(sent);
      if (error.isFinal) return ledger.refused(sent, error.message);
      throw error;
    },
  );
  await push(call, ledger, id);
}

async function pull(call, ledger, since) {
  const { maps, cursor, more } = await call("GET", `/lensmaps?since=${since}`);
  await ledger.pulled({ maps: maps.map(readRemote), cursor, more });
  if (more) await pull(call, ledger, cursor);
}

function readRemote(json) {
  const { map } = readLensRecord(json);
  if (map) return map;
  throw new BackendError(
    "The cloud holds a map that this app cannot read. Update the app.",
  );
}
