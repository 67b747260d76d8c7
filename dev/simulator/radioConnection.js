import { fromBase64, toBase64 } from "../../app/device/base64.js";
import {
  NOTIFY_UUID,
  SERVICE_UUID,
  WRITE_UUID,
} from "../../app/device/bleConstants.js";
import { createAir } from "./air.js";
import { bleError } from "./bleError.js";

// One open connection, as the phone's Bluetooth stack sees it.
export function createRadioConnection(device, { conditions, random }) {
  const monitors = new Set();
  const writes = new Set();
  let discovered = false;
  let mtu = 23;

  const air = createAir(device, {
    intervalMs: conditions.getState().intervalMs,
    getMtu: () => mtu,
    isLost: () => random() < conditions.getState().loss,
    isStalled: () => conditions.getState().stalled,
    onValue(bytes) {
      for (const { listener, liveAt } of [...monitors]) {
        if (Date.now() >= liveAt) listener(null, { value: toBase64(bytes) });
      }
    },
  });

  const knows = (service) => discovered && service === SERVICE_UUID;

  function monitor(service, characteristic, listener) {
    if (!knows(service) || characteristic !== NOTIFY_UUID) {
      throw bleError("ServiceNotFound");
    }
    const liveAt = Date.now() + conditions.getState().subscribeDelayMs;
    const entry = { listener, liveAt };
    monitors.add(entry);
    return {
      remove() {
        monitors.delete(entry);
        setTimeout(() => {
          const { lateValue } = conditions.getState();
          if (lateValue) listener(null, { value: toBase64(lateValue) });
          listener(bleError("OperationCancelled"), null);
        }, conditions.getState().lateCallbackMs);
      },
    };
  }

  // iOS cannot tell whose response it is, and resolves every open write.
  function respond(write) {
    const ios = conditions.getState().platform === "ios";
    for (const each of ios ? [...writes] : [write]) {
      writes.delete(each);
      each.resolve({});
    }
  }

  function write(service, characteristic, base64) {
    if (!knows(service) || characteristic !== WRITE_UUID) {
      throw bleError("ServiceNotFound");
    }
    return new Promise((resolve, reject) => {
      if (conditions.getState().writesHang) return;
      const entry = { resolve, reject };
      writes.add(entry);
      air.write(fromBase64(base64), () => respond(entry));
    });
  }

  return {
    monitor,
    write,
    describe: () => ({ id: device.id, mtu }),
    discover() {
      discovered = true;
    },
    requestMtu(wanted) {
      const { platform, mtuRequestFails, maxMtu } = conditions.getState();
      if (mtuRequestFails) throw bleError("DeviceMTUChangeFailed");
      if (platform === "android" || discovered) mtu = Math.min(wanted, maxMtu);
    },
    close() {
      air.close();
      const error = bleError("DeviceDisconnected");
      for (const { reject } of writes) reject(error);
      for (const { listener } of [...monitors]) listener(error, null);
    },
  };
}
