import NetInfo from "@react-native-community/netinfo";
import { File } from "expo-file-system";
import * as Linking from "expo-linking";
import { setItemAsync } from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import { PermissionsAndroid, Platform } from "react-native";
import { bluetoothPermissions } from "../../app/device/bluetoothPermissions.js";
import { phoneServices } from "../../app/phoneServices.js";

jest.mock("expo-constants", () => ({
  expoConfig: require("../../app.json").expo,
}));
jest.mock("expo-linking", () => ({
  openSettings: jest.fn(),
  sendIntent: jest.fn(),
}));
jest.mock("expo-secure-store");
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-sqlite", () => ({}));
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock.js"),
);

test.each([
  [
    31,
    [
      "android.permission.BLUETOOTH_SCAN",
      "android.permission.BLUETOOTH_CONNECT",
    ],
  ],
  [30, ["android.permission.ACCESS_FINE_LOCATION"]],
])("at API %i, only Android asks for %p", async (version, names) => {
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
  jest.spyOn(PermissionsAndroid, "check").mockResolvedValue(false);
  const ask = jest
    .spyOn(PermissionsAndroid, "requestMultiple")
    .mockResolvedValue({});

  await bluetoothPermissions.request();

  expect(ask.mock.calls).toEqual(
    Platform.select({ android: [[names]], ios: [] }),
  );
});

test("Bluetooth off opens the nearest settings page", () => {
  phoneServices.openSystemSettings("bluetoothOff");
  expect(
    Platform.select({ android: Linking.sendIntent, ios: Linking.openSettings }),
  ).toHaveBeenCalled();
});

test("watching the network polls nobody", () => {
  phoneServices.watchNetwork(() => {});
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(
    false,
  );
});

test("the token goes into the secure store", async () => {
  await phoneServices.tokenVault.set("secret");
  expect(setItemAsync).toHaveBeenCalledWith("sessionToken", "secret");
});

test("sharing again under one name hands over the new text", async () => {
  await phoneServices.files.share("Cooke.json", "first");

  await phoneServices.files.share("Cooke.json", "second");

  expect(await new File(shareAsync.mock.calls[1][0]).text()).toBe("second");
});
