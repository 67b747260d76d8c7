import { render } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { NativeModules, PermissionsAndroid } from "react-native";
import "react-native-ble-plx";
import { connect, control, openTab, sees, wait } from "../screens/user.jsx";
import { installRadio } from "./nativeBleModule.js";

// The library looks up its native module once, as it loads.
jest.mock("react-native-ble-plx", () => {
  require("react-native").NativeModules.BlePlx = {};
  return jest.requireActual("react-native-ble-plx");
});
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
}));
jest.mock("expo-constants", () => ({
  expoConfig: require("../../app.json").expo,
}));
jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: async () => require("../sqlite.js").createSqlite(),
}));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock.js"),
);

let Root;
let clientCount = 0;

beforeAll(() => {
  installRadio();
  NativeModules.BlePlx.createClient = () => (clientCount += 1);
  jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(true);
  require("../../index.js");
  [[Root]] = registerRootComponent.mock.calls;
});

test("the shipped entry connects through react-native-ble-plx", async () => {
  render(<Root />);
  await wait();

  await connect();
  await wait(500);

  sees("Connected · Channel 3 · ARRI");
});

test("the shipped entry has both flags off by default", async () => {
  render(<Root />);
  await wait();

  await openTab("Lens Maps");

  expect(control("Cloud sync, Coming soon")).toBeDisabled();
  expect(control("Send to controller, Coming soon")).toBeDisabled();
});

test("the shipped entry creates one Bluetooth client", async () => {
  render(<Root />);
  await wait();
  expect(clientCount).toBe(1);
});
