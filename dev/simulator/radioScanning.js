import { toBase64 } from "../../app/device/base64.js";
import { ScanMode, SERVICE_UUID } from "../../app/device/bleConstants.js";
import { PRODUCT_TYPES } from "../../app/utils/receiverState.js";
import { bleError } from "./bleError.js";

const ADVERTISING_MS = 100;
const LOW_POWER_MS = 5000;
const WEAKENS_AFTER_MS = 5 * 60_000;
const MAX_STARTS = 5;
const STARTS_WINDOW_MS = 30_000;
const STRANGER = { id: "00:11:22:33:44:55", name: "Headphones", rssi: -60 };

export function createRadioScanning({ devices, conditions, random }) {
  const running = new Set();
  let newest = null;
  let starts = [];

  function refusal() {
    const { platform, adapter, permitted, locationOn } = conditions.getState();
    if (adapter !== "PoweredOn") return bleError("BluetoothPoweredOff");
    if (!permitted) return bleError("BluetoothUnauthorized");
    if (platform === "ios") return null;
    if (!locationOn) return bleError("LocationServicesDisabled");
    starts = starts.filter((time) => Date.now() - time < STARTS_WINDOW_MS);
    if (starts.length < MAX_STARTS) return null;
    return bleError("ScanStartFailed", {
      reason: "Undocumented scan throttle",
    });
  }

  function advertisement({ id, name, productType, rssi }) {
    return {
      id,
      name: "Name from the phone's cache",
      localName: name,
      manufacturerData: toBase64([
        0xff,
        0xff,
        PRODUCT_TYPES.indexOf(productType),
      ]),
      rssi: rssi + Math.round(random() * 4 - 2),
    };
  }

  function advertisements(serviceUuids) {
    const ours = devices
      .filter((device) => device.isOn() && !device.isLinked())
      .map(advertisement);
    if (!serviceUuids) return [...ours, STRANGER];
    return serviceUuids.includes(SERVICE_UUID) ? ours : [];
  }

  async function startDeviceScan(serviceUuids, options, listener) {
    const error = refusal();
    if (error) {
      setTimeout(() => listener(error, null));
      return;
    }

    const android = conditions.getState().platform === "android";
    const lowPower = android && options?.scanMode !== ScanMode.LowLatency;
    const reportsOnce = !android && !options?.allowDuplicates;
    const startedAt = Date.now();
    const reported = new Set();

    function report() {
      if (android && Date.now() - startedAt > WEAKENS_AFTER_MS) return;
      for (const found of advertisements(serviceUuids)) {
        if (reportsOnce && reported.has(found.id)) continue;
        reported.add(found.id);
        listener(null, found);
      }
    }

    starts.push(startedAt);
    newest = setInterval(report, lowPower ? LOW_POWER_MS : ADVERTISING_MS);
    running.add(newest);
  }

  // As in the library, only the newest scan can be stopped.
  async function stopDeviceScan() {
    clearInterval(newest);
    running.delete(newest);
  }

  return {
    calls: { startDeviceScan, stopDeviceScan },
    scanCount: () => running.size,
  };
}
