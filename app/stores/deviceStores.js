import { createDeviceClient } from "../device/deviceClient.js";
import { toFileForm } from "../utils/lensFile.js";
import { createCalibrationStore } from "./calibrationStore.js";
import { createConnectionStore } from "./connectionStore.js";
import { createMotorStore } from "./motorStore.js";
import { createRecordingStore } from "./recordingStore.js";
import { createScanStore } from "./scanStore.js";
import { createSettingsStore } from "./settingsStore.js";

export function createDeviceStores({ scanner, link }) {
  const client = createDeviceClient(link);
  const scan = createScanStore(scanner);
  const connection = createConnectionStore(client);
  const settings = createSettingsStore(client);
  const recording = createRecordingStore(client);
  const motors = createMotorStore(client);
  const calibration = createCalibrationStore(client, recording);

  // One receiver's errors mean nothing on the next.
  connection.subscribe((now, before) => {
    if (now.device === before.device) return;
    for (const store of [settings, motors, calibration]) {
      store.setState({ errors: {} });
    }
  });

  // Timers stand still in the background and all fire on return. Whatever is
  // waiting to be sent or retried would then act long after it was asked for,
  // and a calibration would run with nobody watching its 30 s.
  function pause() {
    scan.getState().pause();
    motors.getState().pause();
    client.interrupt();
    calibration.getState().stopAll();
  }

  function resume() {
    scan.getState().resume();
    motors.getState().resume();
    connection.getState().verify();
  }

  // Once the link is gone, nobody could stop a calibration.
  async function connect(device) {
    await calibration.getState().stopAll();
    return connection.getState().connect(device);
  }

  async function disconnect() {
    await calibration.getState().stopAll();
    connection.getState().disconnect();
  }

  function sendLensMap(map) {
    const { maker, name, axis, unit, marks } = toFileForm(map);
    return client.command("putLensMap", { maker, name, axis, unit, marks });
  }

  return {
    scan,
    connection,
    settings,
    recording,
    motors,
    calibration,
    connect,
    disconnect,
    pause,
    resume,
    sendLensMap,
  };
}
