import { DeviceEventEmitter, NativeModules, Platform } from "react-native";
import { createKit } from "../../dev/simulator/kit.js";
import { createSimulatedRadio } from "../../dev/simulator/radio.js";

const EVENTS = [
  "ScanEvent",
  "ReadEvent",
  "StateChangeEvent",
  "DisconnectionEvent",
];

const emit = (name, payload) => DeviceEventEmitter.emit(name, payload);
// Native code hands errors over as JSON.
const encode = (error) => error && JSON.stringify(error);
const native =
  (call) =>
  (...values) =>
    call(...values).catch((error) => Promise.reject(new Error(encode(error))));

// What react-native-ble-plx's JavaScript expects of its native half, answered
// by the simulated radio.
function createNativeBleModule({ manager, conditions }) {
  const monitors = new Map();
  conditions.subscribe((now, before) => {
    if (now.adapter !== before.adapter) emit("StateChangeEvent", now.adapter);
  });

  function connectToDevice(id, options) {
    const subscription = manager.onDeviceDisconnected(id, (error, device) => {
      subscription.remove();
      emit("DisconnectionEvent", [encode(error), device]);
    });
    return manager.connectToDevice(id, options);
  }

  function monitor(id, service, characteristic, transactionId) {
    return new Promise((resolve, reject) => {
      const subscription = manager.monitorCharacteristicForDevice(
        id,
        service,
        characteristic,
        (error, value) => {
          if (error) reject(error);
          else emit("ReadEvent", [null, value, transactionId]);
        },
      );
      monitors.set(transactionId, subscription);
    });
  }

  return {
    ...Object.fromEntries(EVENTS.map((name) => [name, name])),
    addListener() {},
    removeListeners() {},
    createClient() {},
    async destroyClient() {},
    state: async () => conditions.getState().adapter,
    startDeviceScan: (uuids, options) =>
      manager.startDeviceScan(uuids, options, (error, device) =>
        emit("ScanEvent", [encode(error), device]),
      ),
    stopDeviceScan: manager.stopDeviceScan,
    isDeviceConnected: async () => false,
    servicesForDevice: async () => [],
    connectToDevice: native(connectToDevice),
    cancelDeviceConnection: native(manager.cancelDeviceConnection),
    discoverAllServicesAndCharacteristicsForDevice: native(
      manager.discoverAllServicesAndCharacteristicsForDevice,
    ),
    requestMTUForDevice: native(manager.requestMTUForDevice),
    requestConnectionPriorityForDevice: native(
      manager.requestConnectionPriorityForDevice,
    ),
    writeCharacteristicForDevice: native(
      manager.writeCharacteristicWithResponseForDevice,
    ),
    monitorCharacteristicForDevice: native(monitor),
    cancelTransaction: async (id) => monitors.get(id).remove(),
  };
}

export function nativeListenerCount() {
  return EVENTS.reduce(
    (sum, name) => sum + DeviceEventEmitter.listenerCount(name),
    0,
  );
}

export function installRadio() {
  const { aCam } = createKit();
  const radio = createSimulatedRadio([aCam], { platform: Platform.OS });
  Object.assign(NativeModules.BlePlx, createNativeBleModule(radio));
  return { aCam, radio };
}
