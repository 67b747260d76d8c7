import { createStore } from "zustand/vanilla";
import { createEmitter } from "../../app/utils/emitter.js";
import { createRadioConnecting } from "./radioConnecting.js";
import { createRadioScanning } from "./radioScanning.js";
import { seededRandom } from "./random.js";

const FAIR_CONDITIONS = {
  platform: "ios",
  adapter: "PoweredOn",
  permitted: true,
  locationOn: true,
  intervalMs: 30,
  maxMtu: 185,
  loss: 0,
  stalled: false,
  connectFailures: 0,
  mtuRequestFails: false,
  subscribeDelayMs: 0,
  writesHang: false,
  // A removed monitor hears this value, then an error, after this long.
  lateValue: null,
  lateCallbackMs: 0,
};

// `manager` has the shape and the quirks of react-native-ble-plx's BleManager.
// docs/bluetooth.md lists them.
export function createSimulatedRadio(devices, { seed = 1, ...initial } = {}) {
  const conditions = createStore(() => ({ ...FAIR_CONDITIONS, ...initial }));
  const world = { devices, conditions, random: seededRandom(seed) };
  const scanning = createRadioScanning(world);
  const connecting = createRadioConnecting(world);
  const stateChanges = createEmitter();

  // Only iOS reports a denied permission as a state.
  const stateOf = ({ platform, permitted, adapter }) =>
    platform === "ios" && !permitted ? "Unauthorized" : adapter;

  conditions.subscribe((now, before) => {
    if (stateOf(now) !== stateOf(before)) stateChanges.emit(stateOf(now));
  });

  function onStateChange(listener, emitCurrentState) {
    const stopListening = stateChanges.on(listener);
    const first = emitCurrentState
      ? setTimeout(() => listener(stateOf(conditions.getState())))
      : null;
    return {
      remove() {
        clearTimeout(first);
        stopListening();
      },
    };
  }

  async function isPermitted() {
    const { platform, permitted } = conditions.getState();
    return platform === "ios" || permitted;
  }

  return {
    manager: { onStateChange, ...scanning.calls, ...connecting.calls },
    permissions: { request: isPermitted, check: isPermitted },
    conditions,
    set: conditions.setState,
    scanCount: scanning.scanCount,
    listenerCount: () => stateChanges.count() + connecting.listenerCount(),
  };
}
