import { install } from "@sinonjs/fake-timers";
import { createBleLink } from "../app/device/bleLink.js";
import { createBleScanner } from "../app/device/bleScanner.js";
import { createDeviceStores } from "../app/stores/deviceStores.js";
import { createKit } from "../dev/simulator/kit.js";
import { createSimulatedRadio } from "../dev/simulator/radio.js";

const FAKED = [
  "setTimeout",
  "clearTimeout",
  "setInterval",
  "clearInterval",
  "Date",
];
let clock = null;

// The app's whole device side over the simulated radio, in virtual time. Each
// rig gets a new clock, and the previous rig's timers never fire again.
export function createRig(conditions) {
  clock?.uninstall();
  clock = install({ toFake: FAKED });

  const kit = createKit();
  const radio = createSimulatedRadio(Object.values(kit), conditions);
  const stores = createDeviceStores({
    scanner: createBleScanner(radio.manager, radio.permissions),
    link: createBleLink(radio.manager),
  });

  return {
    ...kit,
    radio,
    stores,
    clock,
    wait: clock.tickAsync,
    scan: stores.scan.getState,
    connection: stores.connection.getState,
    settings: stores.settings.getState,
    recording: stores.recording.getState,
    motors: stores.motors.getState,
    calibration: stores.calibration.getState,
  };
}

export async function connectedRig(conditions) {
  const rig = createRig(conditions);
  rig.connection().connect(rig.aCam);
  await rig.wait(2000);
  return rig;
}
