import { createStore } from "zustand/vanilla";
import { SLOTS } from "../utils/receiverSettings.js";
import { mayBeRecording, slotCalibration } from "../utils/receiverState.js";
import { setEntry } from "./setEntry.js";

const LIMIT_MS = 30_000;
const OVERDUE = "Stopped: no end stops found in 30 s. Check the gear.";

// starting and errors go by slot. How far a motor is comes from the receiver.
export function createCalibrationStore(client, recording) {
  const watches = new Map();
  const store = createStore(() => ({
    starting: {},
    errors: {},
    start,
    stop,
    stopAll,
  }));

  const isRunning = (slot) =>
    slotCalibration(client.getState(), slot) === "running";

  async function send(slot, action) {
    try {
      await client.command("calibrate", { slot, action }, `calibrate${slot}`);
      await client.confirm(() => isRunning(slot) === (action === "start"));
    } catch (error) {
      if (error.kind === "superseded") return;
      setEntry(store, "errors", slot, error.message);
      // If only the answer was lost, the motor is turning and must be watched.
      if (error.kind === "timeout") await client.readState().catch(() => {});
    }
  }

  async function start(slot) {
    if (mayBeRecording(recording.getState().status)) return;
    setEntry(store, "errors", slot, undefined);
    setEntry(store, "starting", slot, true);
    await send(slot, "start");
    setEntry(store, "starting", slot, undefined);
  }

  function stop(slot) {
    return send(slot, "stop");
  }

  function stopAll() {
    const { starting } = store.getState();
    const busy = SLOTS.filter((slot) => starting[slot] || isRunning(slot));
    return Promise.all(busy.map(stop));
  }

  function stopOverdue(slot) {
    watches.get(slot).overdue = true;
    if (!isRunning(slot)) return;
    setEntry(store, "errors", slot, OVERDUE);
    stop(slot);
  }

  // A watch outlives a lost link, so a reconnect does not restart the 30 s.
  function watch(slot) {
    if (!isRunning(slot)) {
      clearTimeout(watches.get(slot)?.timer);
      watches.delete(slot);
    } else if (!watches.has(slot)) {
      const timer = setTimeout(() => stopOverdue(slot), LIMIT_MS);
      watches.set(slot, { timer, overdue: false });
    }
  }

  let justReconnected = false;
  client.onReset(() => {
    justReconnected = true;
  });
  client.onState(({ calibration }) => {
    if (!calibration) return;
    for (const slot of SLOTS) {
      watch(slot);
      if (justReconnected && watches.get(slot)?.overdue) stopOverdue(slot);
    }
    justReconnected = false;
  });

  return store;
}
