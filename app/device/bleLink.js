import { createEmitter } from "../utils/emitter.js";
import { createBleConnection } from "./bleConnection.js";
import { BleErrorCode } from "./bleConstants.js";
import { DeviceError } from "./deviceError.js";
import { createFrameReader, cutBytes, encodeFrames } from "./framing.js";

const NO_ANSWER = "It did not answer. Check that it is on and near.";
const CONNECT_FAILURES = {
  [BleErrorCode.OperationCancelled]: NO_ANSWER,
  [BleErrorCode.OperationTimedOut]: NO_ANSWER,
  [BleErrorCode.BluetoothPoweredOff]: "Bluetooth is off.",
  [BleErrorCode.BluetoothUnauthorized]: "Bluetooth permission is denied.",
};
const OTHER_FAILURE = "The Bluetooth link failed. Move closer and try again.";

// The DeviceLink over Bluetooth. It carries frames and knows nothing of what
// they mean. Callers wait for one send to end before they start the next.
export function createBleLink(manager) {
  const events = createEmitter();
  const losses = createEmitter();
  let current = null;
  let allClosed = Promise.resolve();

  async function connect(deviceId) {
    disconnect();
    const connection = createBleConnection(manager, deviceId, {
      onBytes: createFrameReader(events.emit),
      onLost() {
        disconnect();
        losses.emit();
      },
    });
    current = connection;
    await allClosed;
    try {
      await connection.open();
    } catch (error) {
      if (current === connection) disconnect();
      const reason = CONNECT_FAILURES[error.errorCode] ?? OTHER_FAILURE;
      throw new DeviceError("lost", reason);
    }
  }

  function disconnect() {
    const closed = current?.close();
    current = null;
    allClosed = allClosed.then(() => closed);
  }

  async function send(...frames) {
    const connection = current;
    const chunks = cutBytes(encodeFrames(frames), connection.writeSize());
    for (const chunk of chunks) await connection.write(chunk);
  }

  return {
    connect,
    disconnect,
    send,
    writeSize: () => current.writeSize(),
    onEvent: events.on,
    onLost: losses.on,
  };
}
