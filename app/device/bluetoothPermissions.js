import { PermissionsAndroid, Platform } from "react-native";

const ANDROID_12 = 31;

// iOS asks by itself, when the BleManager is created.
function needed() {
  if (Platform.OS !== "android") return [];
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}

async function check() {
  const answers = needed().map((name) => PermissionsAndroid.check(name));
  return (await Promise.all(answers)).every(Boolean);
}

async function request() {
  if (await check()) return true;
  await PermissionsAndroid.requestMultiple(needed());
  return check();
}

export const bluetoothPermissions = { check, request };
