export const SERVICE_UUID = "31c50001-d47d-4370-8fd2-4935969272c1";
export const WRITE_UUID = "31c50002-d47d-4370-8fd2-4935969272c1";
export const NOTIFY_UUID = "31c50003-d47d-4370-8fd2-4935969272c1";

// These repeat react-native-ble-plx's values, because importing the library
// needs its native module. A test holds them equal.
export const BleErrorCode = {
  OperationCancelled: 2,
  OperationTimedOut: 3,
  BluetoothUnsupported: 100,
  BluetoothUnauthorized: 101,
  BluetoothPoweredOff: 102,
  DeviceDisconnected: 201,
  DeviceNotConnected: 205,
  DeviceMTUChangeFailed: 206,
  ServiceNotFound: 302,
  ScanStartFailed: 600,
  LocationServicesDisabled: 601,
};
export const ScanMode = { LowLatency: 2 };
export const ConnectionPriority = { High: 1 };
