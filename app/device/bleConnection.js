import { fromBase64, toBase64 } from "./base64.js";
import {
  ConnectionPriority,
  NOTIFY_UUID,
  SERVICE_UUID,
  WRITE_UUID,
} from "./bleConstants.js";
import { DeviceError } from "./deviceError.js";

const CONNECT_TIMEOUT_MS = 8000;
const CONNECT_ATTEMPTS = 3;
const CALL_TIMEOUT_MS = 10_000;
const ANDROID_RANDOM_FAILURE = 133;
const DEFAULT_MTU = 23;
const WANTED_MTU = 517;
const ATT_HEADER_BYTES = 3;
const MAX_VALUE_BYTES = 512;

// One Bluetooth connection, used once. The library keeps calling listeners
// after they are removed, so everything here goes quiet once `closed` is set.
export function createBleConnection(manager, deviceId, { onBytes, onLost }) {
  const subscriptions = [];
  let closed = false;
  let mtu = DEFAULT_MTU;
  let connecting = null;
  let abortCall = null;

  // A call into the library can hang. This one ends on a time-out or on close.
  function call(start) {
    if (closed) return Promise.reject(new DeviceError("lost"));
    let timer;
    return new Promise((resolve, reject) => {
      abortCall = reject;
      timer = setTimeout(
        () => reject(new DeviceError("timeout")),
        CALL_TIMEOUT_MS,
      );
      start().then(resolve, reject);
    }).finally(() => clearTimeout(timer));
  }

  async function connect(attempt = 1) {
    try {
      await call(() => {
        const options = { timeout: CONNECT_TIMEOUT_MS };
        connecting = manager.connectToDevice(deviceId, options);
        return connecting;
      });
      connecting = null;
    } catch (error) {
      const byChance = error.androidErrorCode === ANDROID_RANDOM_FAILURE;
      if (!byChance || attempt === CONNECT_ATTEMPTS) throw error;
      await connect(attempt + 1);
    }
  }

  // Either request may be refused. The link then works all the same, slower.
  async function speedUp() {
    const device = await call(() =>
      manager.requestMTUForDevice(deviceId, WANTED_MTU),
    ).catch(() => null);
    mtu = device?.mtu ?? DEFAULT_MTU;
    await call(() =>
      manager.requestConnectionPriorityForDevice(
        deviceId,
        ConnectionPriority.High,
      ),
    ).catch(() => null);
  }

  function handleValue(error, characteristic) {
    if (error) lose();
    else if (!closed) onBytes(fromBase64(characteristic.value ?? ""));
  }

  async function open() {
    await connect();
    await call(() => {
      subscriptions.push(manager.onDeviceDisconnected(deviceId, lose));
      return manager.discoverAllServicesAndCharacteristicsForDevice(deviceId);
    });
    await speedUp();
    if (closed) throw new DeviceError("lost");
    subscriptions.push(
      manager.monitorCharacteristicForDevice(
        deviceId,
        SERVICE_UUID,
        NOTIFY_UUID,
        handleValue,
      ),
    );
  }

  // After a failed write the device may hold half a line, so the link ends.
  async function write(bytes) {
    try {
      await call(() =>
        manager.writeCharacteristicWithResponseForDevice(
          deviceId,
          SERVICE_UUID,
          WRITE_UUID,
          toBase64(bytes),
        ),
      );
    } catch {
      lose();
      throw new DeviceError("lost");
    }
  }

  function lose() {
    if (!closed) onLost();
  }

  // Cancelling rejects when there is nothing to cancel, which is just as good.
  function cancel() {
    return manager.cancelDeviceConnection(deviceId).catch(() => {});
  }

  async function close() {
    closed = true;
    abortCall?.(new DeviceError("lost"));
    for (const subscription of subscriptions) subscription.remove();
    await cancel();
    // Android misses a cancel that comes in the first moment of connecting.
    await connecting?.then(cancel, () => {});
  }

  const writeSize = () => Math.min(mtu - ATT_HEADER_BYTES, MAX_VALUE_BYTES);

  return { open, write, close, writeSize };
}
