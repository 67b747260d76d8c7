import { createStore } from "zustand/vanilla";
import { offers } from "../../app/utils/receiverState.js";
import { createCommands, replaceAt } from "./commands.js";

const REMEMBERED_ACKS = 256;
const REMEMBERED_FRAMES = 200;
const EXTRA_COMMANDS = ["putLensMap", "calibrate"];
const THUMBWHEEL = {
  id: "w1",
  name: "Thumbwheel",
  productType: "wiredController",
  serial: "TW-40233",
  firmware: "1.2.0",
};

// The firmware's side of the protocol, in frames. The simulated radio and the
// fake DeviceLink both put this at their far end.
export function createSimulatedDevice(id, rssi, initialState) {
  const switches = createStore(() => ({
    powered: true,
    silent: false,
    cameraSilent: false,
    wiredController: false,
    gearLoose: false,
    lensJammed: false,
    refusal: null,
  }));
  const log = createStore(() => ({ frames: [] }));
  const acks = new Map();
  let state = initialState;
  let notify = null;

  const getState = () => state;
  const commands = createCommands({
    getState,
    getSwitches: switches.getState,
    change,
  });

  function send(frame) {
    if (!switches.getState().silent) notify?.(frame);
  }

  function change(changes) {
    state = { ...state, ...changes };
    send({ type: "state", ...changes });
  }

  function knows(type) {
    if (EXTRA_COMMANDS.includes(type)) return offers(state, type);
    return type === "getInfo" || ("radio" in state && type in commands);
  }

  function act({ type, payload }) {
    const { refusal } = switches.getState();
    if (refusal && [type, "any"].includes(refusal.type)) {
      switches.setState({ refusal: null });
      return refusal.message;
    }
    return knows(type) ? commands[type](payload) : "Unknown command";
  }

  function receive(frame) {
    log.setState(({ frames }) => ({
      frames: [...frames, frame].slice(-REMEMBERED_FRAMES),
    }));
    if (switches.getState().silent) return;

    const { type, seq } = frame;
    if (!acks.has(seq)) {
      const error = act(frame);
      acks.set(seq, { type: "ack", seq, ok: !error, error });
      if (acks.size > REMEMBERED_ACKS) acks.delete(acks.keys().next().value);
    }
    const ack = acks.get(seq);
    send(ack);
    if (type === "getInfo" && ack.ok) send({ type: "state", ...state });
  }

  switches.subscribe((now, before) => {
    if (now.wiredController === before.wiredController) return;
    const others = state.devices.filter((part) => part !== THUMBWHEEL);
    change({ devices: now.wiredController ? [...others, THUMBWHEEL] : others });
  });

  const [{ name, productType }] = state.devices;

  return {
    id,
    name,
    productType,
    rssi,
    switches,
    log,
    getState,
    receive,
    // A change made on the device itself, not through the app.
    change,
    set: switches.setState,
    isOn: () => switches.getState().powered,
    isLinked: () => notify !== null,
    attach(listener) {
      acks.clear();
      notify = listener;
    },
    detach() {
      notify = null;
    },
    refuse: (type, message) =>
      switches.setState({ refusal: { type, message } }),
    received: (type) =>
      log.getState().frames.filter((frame) => frame.type === type),
    pressCameraRec: () => change({ recording: !state.recording }),
    turnHandController: (axis, position) =>
      commands.motorPos({ axis, position }),
    slipGear: (slot) =>
      change({ calibration: replaceAt(state.calibration, slot - 1, "needed") }),
  };
}
