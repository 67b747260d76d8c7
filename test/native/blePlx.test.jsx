import * as library from "react-native-ble-plx";
import {
  BleErrorCode,
  ConnectionPriority,
  ScanMode,
} from "../../app/device/bleConstants.js";
import { createBleLink } from "../../app/device/bleLink.js";
import { createBleScanner } from "../../app/device/bleScanner.js";
import { createDeviceStores } from "../../app/stores/deviceStores.js";
import { createSimulatedRadio } from "../../dev/simulator/radio.js";
import { wait } from "../screens/user.jsx";
import { installRadio, nativeListenerCount } from "./nativeBleModule.js";

// The library looks up its native module once, as it loads.
jest.mock("react-native-ble-plx", () => {
  require("react-native").NativeModules.BlePlx = {};
  return jest.requireActual("react-native-ble-plx");
});

let stores = null;

function createRig() {
  const { aCam, radio } = installRadio();
  const manager = new library.BleManager();
  stores = createDeviceStores({
    scanner: createBleScanner(manager, radio.permissions),
    link: createBleLink(manager),
  });
  return { aCam, radio, ...stores };
}

async function connectedRig() {
  const rig = createRig();
  rig.connection.getState().connect(rig.aCam);
  await wait(1000);
  return rig;
}

afterEach(async () => {
  stores?.connection.getState().disconnect();
  await library.BleManager.sharedInstance?.destroy();
});

test("the app's constants equal the library's", () => {
  expect(library).toMatchObject({ BleErrorCode, ScanMode, ConnectionPriority });
});

test("the simulated radio has only calls that BleManager has", () => {
  const calls = Object.keys(createSimulatedRadio([]).manager);
  expect(Object.getOwnPropertyNames(library.BleManager.prototype)).toEqual(
    expect.arrayContaining(calls),
  );
});

test("a scan through the library lists the receiver", async () => {
  const { scan } = createRig();

  scan.getState().start();
  await wait(1000);
  scan.getState().stop();

  expect(scan.getState().devices).toMatchObject([
    { name: "A Cam", productType: "receiver" },
  ]);
});

test("the library's error code reaches the user as a reason", async () => {
  const { aCam, radio, connection } = createRig();
  radio.set({ adapter: "PoweredOff" });

  await connection.getState().connect(aCam);

  expect(connection.getState().error).toMatch(/Bluetooth is off/);
});

test("a command through the library is confirmed", async () => {
  const { connection, settings } = await connectedRig();

  settings.getState().change("radio.channel", 5);
  await wait(500);

  expect(connection.getState().reported.radio.channel).toBe(5);
});

test("a link lost under the library is made again", async () => {
  const { aCam, connection } = await connectedRig();

  aCam.set({ powered: false });
  expect(connection.getState().status).toBe("reconnecting");
  aCam.set({ powered: true });
  await wait(1000);

  expect(connection.getState().status).toBe("connected");
});

test("a disconnect leaves the library with no listener", async () => {
  const { connection } = await connectedRig();

  connection.getState().disconnect();
  await wait();

  expect(nativeListenerCount()).toBe(0);
});
