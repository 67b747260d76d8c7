import NetInfo from "@react-native-community/netinfo";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import * as Linking from "expo-linking";
import { openDatabaseAsync } from "expo-sqlite";
import { Platform } from "react-native";
import { secureTokenVault } from "./storage/secureTokenVault.js";
import { systemFiles } from "./storage/systemFiles.js";

// iOS lets an app open only its own page of the settings.
const ANDROID_SETTINGS = {
  bluetoothOff: "android.settings.BLUETOOTH_SETTINGS",
  locationOff: "android.settings.LOCATION_SOURCE_SETTINGS",
};

function openSystemSettings(obstacle) {
  const intent = Platform.OS === "android" && ANDROID_SETTINGS[obstacle];
  return intent ? Linking.sendIntent(intent) : Linking.openSettings();
}

function watchNetwork(onChange) {
  // Left alone, NetInfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) =>
    onChange(isConnected !== false),
  );
}

// What the app needs from the phone, apart from Bluetooth.
export const phoneServices = {
  appVersion: Constants.expoConfig.version,
  newId: randomUUID,
  openSqlite: () => openDatabaseAsync("barrelmark.db"),
  tokenVault: secureTokenVault,
  files: systemFiles,
  fetch: (url, options) => fetch(url, options),
  watchNetwork,
  openSystemSettings,
};
