import { DeviceError } from "../app/device/deviceError.js";
import { createEmitter } from "../app/utils/emitter.js";

const ONE_WAY_MS = 20;

// A DeviceLink with no Bluetooth in it. The simulated device at its far end
// acks, refuses, stays silent or sends events, as the test tells it to.
export function createFakeDeviceLink(devices) {
  const events = createEmitter();
  const losses = createEmitter();
  let current = null;

  const travel = () =>
    new Promise((resolve) => setTimeout(resolve, ONE_WAY_MS));
  const overTheAir = (frame) => JSON.parse(JSON.stringify(frame));

  function disconnect() {
    current?.detach();
    current = null;
  }

  for (const device of devices) {
    device.switches.subscribe(({ powered }) => {
      if (powered || device !== current) return;
      disconnect();
      losses.emit();
    });
  }

  return {
    async connect(id) {
      disconnect();
      const device = devices.find((each) => each.id === id);
      if (!device.isOn()) throw new DeviceError("lost", "It did not answer.");
      current = device;
      device.attach(async (frame) => {
        await travel();
        if (current === device) events.emit(overTheAir(frame));
      });
    },
    async send(...frames) {
      await travel();
      for (const frame of frames) current?.receive(overTheAir(frame));
    },
    disconnect,
    writeSize: () => 244,
    onEvent: events.on,
    onLost: losses.on,
    // Delivers anything at all, as a faulty device might.
    emit: events.emit,
  };
}
