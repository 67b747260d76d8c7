import { createStore } from "zustand/vanilla";
import { DeviceError } from "../device/deviceError.js";
import { createQueue } from "../utils/queue.js";
import { readSettings, settingCommand } from "../utils/receiverSettings.js";
import { setEntry } from "./setEntry.js";

// pending: choices that the receiver has yet to confirm, by setting key.
// errors: why the last choice for a key did not take.
export function createSettingsStore(client) {
  const enqueue = createQueue();
  const store = createStore(() => ({
    pending: {},
    errors: {},
    change,
    changeAll,
  }));

  async function write(key, value) {
    if (!(key in readSettings(client.getState()))) {
      throw new DeviceError("lost");
    }
    const { type, payload } = settingCommand(client.getState(), key, value);
    await client.command(type, payload);
    if (!(await client.confirm(() => isReported(key, value)))) {
      throw new DeviceError("refused", "The receiver did not keep this value");
    }
  }

  function isReported(key, value) {
    return readSettings(client.getState())[key] === value;
  }

  // Resolves to null, or to the error that kept the value from taking.
  function change(key, value) {
    setEntry(store, "pending", key, value);
    setEntry(store, "errors", key, undefined);
    const isNewest = () => store.getState().pending[key] === value;

    return enqueue(async () => {
      if (!isNewest()) return null;
      const error = await write(key, value).then(
        () => null,
        (reason) => reason,
      );
      if (isNewest()) {
        setEntry(store, "pending", key, undefined);
        setEntry(store, "errors", key, error?.message);
      }
      if (error?.kind !== "timeout") return error;

      // Perhaps only the answer was lost.
      const tookAfterAll = await client.readState().then(
        () => isReported(key, value),
        () => false,
      );
      if (!tookAfterAll) return error;
      setEntry(store, "errors", key, undefined);
      return null;
    });
  }

  // Resolves to a message for each key that did not take. A refusal concerns
  // one value. Any other failure would only repeat, so it ends the run.
  async function changeAll(values) {
    const failures = {};
    let fatal = null;
    for (const [key, value] of Object.entries(values)) {
      const error = fatal ?? (await change(key, value));
      if (!error) continue;
      failures[key] = error.message;
      if (error.kind !== "refused") fatal = error;
    }
    return failures;
  }

  return store;
}
