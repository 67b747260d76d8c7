import { PRODUCT_TYPES } from "../utils/receiverState.js";
import { fromBase64 } from "./base64.js";
import { BleErrorCode, ScanMode, SERVICE_UUID } from "./bleConstants.js";

// Android weakens a scan that has run for five minutes.
const RESTART_MS = 4 * 60_000;
const THROTTLE_RETRY_MS = 3000;
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
const COMPANY_ID_BYTES = 2;

const STATUS_BY_STATE = {
  PoweredOff: "bluetoothOff",
  Unauthorized: "denied",
  Unsupported: "unsupported",
};
const STATUS_BY_ERROR = {
  [BleErrorCode.BluetoothPoweredOff]: "bluetoothOff",
  [BleErrorCode.BluetoothUnauthorized]: "denied",
  [BleErrorCode.BluetoothUnsupported]: "unsupported",
  [BleErrorCode.LocationServicesDisabled]: "locationOff",
};

export function createBleScanner(manager, permissions) {
  // Scans whenever the radio allows it, until the returned function is called.
  function scan({ mayAsk, onStatus, onDevice }) {
    let stopped = false;
    let stateSubscription = null;
    let timer = null;

    function halt() {
      clearTimeout(timer);
      manager.stopDeviceScan().catch(() => {});
    }

    function start() {
      halt();
      timer = setTimeout(start, RESTART_MS);
      onStatus("scanning");
      manager
        .startDeviceScan([SERVICE_UUID], SCAN_OPTIONS, handleResult)
        .catch(handleResult);
    }

    function handleResult(error, device) {
      if (stopped) return;
      if (!error) {
        // iOS gives 127 when it has no reading.
        if (device.rssi < 0) onDevice(describe(device));
        return;
      }
      halt();
      if (isThrottled(error)) timer = setTimeout(start, THROTTLE_RETRY_MS);
      else onStatus(STATUS_BY_ERROR[error.errorCode] ?? "failed");
    }

    // Unknown and Resetting pass by themselves, so they count as starting.
    function handleState(state) {
      if (state === "PoweredOn") return start();
      halt();
      onStatus(STATUS_BY_STATE[state] ?? "starting");
    }

    function handlePermission(granted) {
      if (stopped) return;
      if (!granted) return onStatus("denied");
      stateSubscription = manager.onStateChange(handleState, true);
    }

    const permission = mayAsk ? permissions.request() : permissions.check();
    permission.then(handlePermission, handleResult);

    return function stop() {
      stopped = true;
      if (!stateSubscription) return;
      stateSubscription.remove();
      halt();
    };
  }

  return { scan };
}

// Android refuses a sixth start within 30 s.
function isThrottled({ errorCode, reason }) {
  return (
    errorCode === BleErrorCode.ScanStartFailed &&
    /throttle|frequent/i.test(reason)
  );
}

function describe({ id, localName, name, manufacturerData, rssi }) {
  const typeByte = fromBase64(manufacturerData ?? "")[COMPANY_ID_BYTES];
  return {
    id,
    // The phone caches `name`, so it can be out of date.
    name: localName || name || "Unnamed device",
    productType: PRODUCT_TYPES[typeByte] ?? null,
    rssi,
    lastSeen: Date.now(),
  };
}
