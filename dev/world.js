import { Platform } from "react-native";
import { createStore } from "zustand/vanilla";
import { createBleLink } from "../app/device/bleLink.js";
import { createBleScanner } from "../app/device/bleScanner.js";
import { phoneServices } from "../app/phoneServices.js";
import { browserServices } from "./browserServices.js";
import { createKit } from "./simulator/kit.js";
import { createSimulatedNetwork } from "./simulator/network.js";
import { createSimulatedRadio } from "./simulator/radio.js";
import { STAND_IN_URL } from "./standInAddress.js";

// The stand-ins, and the services that hand them to the app.
export function createWorld() {
  const kit = createKit();
  const radio = createSimulatedRadio(Object.values(kit));
  const network = createSimulatedNetwork(phoneServices.fetch);
  const flags = createStore(() => ({
    cloudSync: false,
    sendToController: false,
  }));

  const services = {
    ...phoneServices,
    ...(Platform.OS === "web" && browserServices),
    ...network.services,
    scanner: createBleScanner(radio.manager, radio.permissions),
    link: createBleLink(radio.manager),
    backendUrl: STAND_IN_URL,
    // As if the user had gone there and put it right.
    openSystemSettings: () =>
      radio.set({ adapter: "PoweredOn", permitted: true }),
  };

  return { kit, radio, network, flags, services };
}
