import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import test from "node:test";

const config = JSON.parse(execSync("npx expo config --type introspect --json"));
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

const attributesOf = (tag) => manifest[tag].map((entry) => entry.$);
const nameOf = (entry) =>
  entry["android:name"].replace("android.permission.", "");

test("Android is asked only for what the app uses", () => {
  const asked = attributesOf("uses-permission").filter(
    (entry) => entry["tools:node"] !== "remove",
  );
  assert.deepEqual(asked.map(nameOf).sort(), [
    "BLUETOOTH",
    "BLUETOOTH_ADMIN",
    "BLUETOOTH_CONNECT",
    "BLUETOOTH_SCAN",
    "INTERNET",
    "VIBRATE",
  ]);
});

test("location is asked for only up to Android 11", () => {
  const limits = attributesOf("uses-permission-sdk-23").map((entry) => [
    nameOf(entry),
    entry["android:maxSdkVersion"],
  ]);
  assert.deepEqual(limits, [
    ["ACCESS_COARSE_LOCATION", "30"],
    ["ACCESS_FINE_LOCATION", "30"],
  ]);
});

test("the scan is declared as never for location", () => {
  const scan = attributesOf("uses-permission").find(
    (entry) => nameOf(entry) === "BLUETOOTH_SCAN",
  );
  assert.equal(scan["android:usesPermissionFlags"], "neverForLocation");
});

// expo-secure-store's own rules would back up nothing but shared preferences.
test("no backup rule keeps the lens maps out of an Android backup", () => {
  const [application] = attributesOf("application");
  assert.equal(application["android:allowBackup"], "true");
  assert.equal(application["android:fullBackupContent"], undefined);
  assert.equal(application["android:dataExtractionRules"], undefined);
});

// The development client strips its own text from a release build.
test("a release for iOS asks only for Bluetooth, with its reason", () => {
  const texts = Object.entries(ios.infoPlist).filter(
    ([key, text]) =>
      key.endsWith("UsageDescription") && !text.includes("Expo Dev Launcher"),
  );
  assert.deepEqual(
    texts.map(([key]) => key),
    ["NSBluetoothAlwaysUsageDescription"],
  );
  assert.match(texts[0][1], /find your lens control receiver/);
});

test("iOS allows no plain HTTP to the internet", () => {
  assert.equal(
    ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads,
    false,
  );
});
