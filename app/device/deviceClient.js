import { createEmitter } from "../utils/emitter.js";
import { DeviceError } from "./deviceError.js";
import { readDeviceFrame } from "./deviceFrame.js";
import { encodeFrames } from "./framing.js";
import { positionPayloads, reportedPositions } from "./motorPositions.js";
import { acksFor, createReplies, REPLY_TIMEOUT_MS } from "./replies.js";
import { createSender } from "./sender.js";

const WRITES_WITHIN_TIMEOUT = 15;
const SLOWEST_WRITE_MS = 100;

// Speaks the device protocol over a DeviceLink. Its state changes only when
// the device sends a state frame, and is empty while there is no link.
export function createDeviceClient(link) {
  const sender = createSender(link);
  const replies = createReplies();
  const stateChanges = createEmitter();
  const resets = createEmitter();
  let state = {};
  let seq = 0;
  let linked = false;

  link.onLost(reset);
  link.onEvent((json) => {
    const frame = readDeviceFrame(json);
    if (!frame) return;
    const { type, ...changes } = frame;
    if (type === "state") {
      state = { ...state, ...changes };
      stateChanges.emit(changes);
    }
    replies.hear(frame);
  });

  function reset() {
    linked = false;
    state = {};
    abandon("lost");
    resets.emit();
  }

  function abandon(kind) {
    sender.clear();
    replies.failAll(kind);
  }

  function toParcel(type, payloads) {
    return payloads.map((payload) => ({ type, seq: ++seq, payload }));
  }

  // A lens map on a slow link takes longer than 2 s just to write.
  function timeoutFor(parcel) {
    const writes = Math.ceil(encodeFrames(parcel).length / link.writeSize());
    const extraWrites = Math.max(0, writes - WRITES_WITHIN_TIMEOUT);
    return REPLY_TIMEOUT_MS + extraWrites * SLOWEST_WRITE_MS;
  }

  async function request(parcel, options) {
    if (!linked) throw new DeviceError("lost");
    if (options.topic) replies.supersede(options.topic);
    await replies.expect({
      send: () => sender.sendCommand(parcel),
      isAnswer: acksFor(parcel),
      onEnd: () => sender.withdraw(parcel),
      timeoutMs: timeoutFor(parcel),
      ...options,
    });
  }

  // The answer to getInfo is the state that follows its ack. A device need not
  // act on a repeat, so an ack with no state leads to one fresh request.
  async function readState({ mayAskAgain = true } = {}) {
    const parcel = toParcel("getInfo", [{}]);
    const isAck = acksFor(parcel);
    let acked = false;
    try {
      await request(parcel, {
        isAnswer(frame) {
          acked ||= isAck(frame);
          return "devices" in frame;
        },
      });
    } catch (error) {
      if (!(acked && mayAskAgain && error.kind === "timeout")) throw error;
      await readState({ mayAskAgain: false });
    }
  }

  // An ack says that a command arrived, not what the device now holds.
  async function confirm(holds) {
    if (!holds(state)) await readState();
    return holds(state);
  }

  function positionParcel(axis, position) {
    return toParcel("motorPos", positionPayloads(state, axis, position));
  }

  return {
    async connect(deviceId) {
      reset();
      await link.connect(deviceId);
      linked = true;
      await readState();
    },
    disconnect() {
      link.disconnect();
      reset();
    },
    command(type, payload, topic) {
      return request(toParcel(type, [payload]), { topic });
    },
    move(axis, position) {
      replies.supersede(axis);
      sender.sendPosition(axis, positionParcel(axis, position));
    },
    async release(axis, position) {
      const parcel = positionParcel(axis, position);
      const send = () => sender.sendPosition(axis, parcel);
      await request(parcel, { send, topic: axis });
      await confirm((now) => reportedPositions(now)[axis] === position);
    },
    interrupt: () => abandon("interrupted"),
    readState,
    confirm,
    getState: () => state,
    onState: stateChanges.on,
    onReset: resets.on,
    onLost: link.onLost,
  };
}
