import { createEmitter } from "../../app/utils/emitter.js";
import { bleError } from "./bleError.js";
import { createRadioConnection } from "./radioConnection.js";

const CONNECT_MS = 250;

export function createRadioConnecting({ devices, conditions, random }) {
  const connections = new Map();
  const attempts = new Map();
  const disconnections = createEmitter();
  let monitorCount = 0;

  function drop(id, error = bleError("OperationCancelled")) {
    const connection = connections.get(id);
    const failAttempt = attempts.get(id);
    if (!connection && !failAttempt) return false;
    connections.delete(id);
    attempts.delete(id);
    failAttempt?.(error);
    disconnections.emit(id);
    connection?.close();
    return true;
  }

  function connectToDevice(id, { timeout = Infinity } = {}) {
    return new Promise((resolve, reject) => {
      if (conditions.getState().adapter !== "PoweredOn") {
        throw bleError("BluetoothPoweredOff");
      }
      const device = devices.find((each) => each.id === id);
      const giveUpAt = Date.now() + timeout;
      const timer = setInterval(poll, CONNECT_MS);
      attempts.set(id, (error) => {
        clearInterval(timer);
        reject(error);
      });

      function poll() {
        const { connectFailures } = conditions.getState();
        if (connectFailures > 0) {
          conditions.setState({ connectFailures: connectFailures - 1 });
          drop(id, bleError("DeviceDisconnected", { androidErrorCode: 133 }));
        } else if (device.isOn()) {
          clearInterval(timer);
          attempts.delete(id);
          connections.set(
            id,
            createRadioConnection(device, { conditions, random }),
          );
          resolve(connected(id).describe());
        } else if (Date.now() >= giveUpAt) {
          drop(id);
        }
      }
    });
  }

  function connected(id) {
    if (!connections.has(id)) throw bleError("DeviceNotConnected");
    return connections.get(id);
  }

  for (const device of devices) {
    device.switches.subscribe(({ powered }) => {
      if (!powered && connections.has(device.id)) drop(device.id);
    });
  }
  conditions.subscribe(({ adapter }) => {
    if (adapter === "PoweredOn") return;
    for (const { id } of devices) drop(id, bleError("BluetoothPoweredOff"));
  });

  const calls = {
    connectToDevice,
    async cancelDeviceConnection(id) {
      if (!drop(id)) throw bleError("DeviceNotConnected");
      return { id };
    },
    onDeviceDisconnected(id, listener) {
      const remove = disconnections.on((dropped) => {
        if (dropped === id) listener(null, { id });
      });
      return { remove };
    },
    async discoverAllServicesAndCharacteristicsForDevice(id) {
      connected(id).discover();
      return connected(id).describe();
    },
    async requestMTUForDevice(id, mtu) {
      connected(id).requestMtu(mtu);
      return connected(id).describe();
    },
    async requestConnectionPriorityForDevice(id) {
      return connected(id).describe();
    },
    monitorCharacteristicForDevice(id, ...rest) {
      const subscription = connected(id).monitor(...rest);
      monitorCount += 1;
      return {
        remove() {
          monitorCount -= 1;
          subscription.remove();
        },
      };
    },
    async writeCharacteristicWithResponseForDevice(id, ...rest) {
      return connected(id).write(...rest);
    },
  };

  return { calls, listenerCount: () => disconnections.count() + monitorCount };
}
