import { randomUUID } from "node:crypto";
import { Platform } from "react-native";
import { createBleScanner } from "../../app/device/bleScanner.js";
import { createKit } from "../../dev/simulator/kit.js";
import { createSimulatedNetwork } from "../../dev/simulator/network.js";
import { createSimulatedRadio } from "../../dev/simulator/radio.js";
import { createFakeDeviceLink } from "../fakeDeviceLink.js";
import { createPhone } from "../phone.js";

// Everything around the app. `phone` reaches the same database as the app does,
// to set a test up or to check what was stored. With no `cloud`, there is no
// backend at all.
export function createWorld({ cloud, flags, otherDevices = [] } = {}) {
  const kit = createKit();
  const devices = [...Object.values(kit), ...otherDevices];
  const radio = createSimulatedRadio(devices, { platform: Platform.OS });
  const network = createSimulatedNetwork(cloud?.fetch);
  const phone = createPhone({ fetch: cloud?.fetch });

  const services = {
    ...network.services,
    scanner: createBleScanner(radio.manager, radio.permissions),
    link: createFakeDeviceLink(devices),
    backendUrl: cloud && "http://backend.test",
    appVersion: "1.0.0",
    newId: randomUUID,
    openSqlite: async () => phone.sql,
    tokenVault: phone.tokenVault,
    files: { share: jest.fn(), pick: jest.fn() },
    openSystemSettings: jest.fn(),
  };

  return {
    ...kit,
    radio,
    network,
    phone,
    cloud,
    services,
    flags: { cloudSync: false, sendToController: false, ...flags },
  };
}
