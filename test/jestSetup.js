import { format } from "node:util";
import { Dimensions } from "react-native";

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-haptics");
jest.mock("expo-keep-awake");
jest.mock("expo-web-browser", () => ({
  openBrowserAsync: jest.fn(async () => {}),
}));

beforeEach(() => {
  const phone = { width: 390, height: 844, scale: 3, fontScale: 1 };
  Dimensions.set({ window: phone, screen: phone });
});

// The simulated devices of one test must not go on talking in the next.
afterEach(() => jest.clearAllTimers());

// A warning fails its test, so none goes unread.
const warnings = [];
console.warn = console.error = (...parts) => warnings.push(format(...parts));
afterEach(() => expect(warnings.splice(0)).toEqual([]));
