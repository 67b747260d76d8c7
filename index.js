import { registerRootComponent } from "expo";
import { BleManager } from "react-native-ble-plx";
import App from "./app/App.jsx";
import { createBleLink } from "./app/device/bleLink.js";
import { createBleScanner } from "./app/device/bleScanner.js";
import { bluetoothPermissions } from "./app/device/bluetoothPermissions.js";
import { phoneServices } from "./app/phoneServices.js";

// Creating a manager raises the iOS permission prompt, so there is only one.
const manager = new BleManager();

const services = {
  ...phoneServices,
  scanner: createBleScanner(manager, bluetoothPermissions),
  link: createBleLink(manager),
  backendUrl: process.env.EXPO_PUBLIC_BACKEND_URL,
};

const flags = {
  cloudSync: process.env.EXPO_PUBLIC_CLOUD_SYNC === "true",
  sendToController: process.env.EXPO_PUBLIC_SEND_TO_CONTROLLER === "true",
};

function Barrelmark() {
  return <App services={services} flags={flags} />;
}

registerRootComponent(Barrelmark);
