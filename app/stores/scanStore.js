import { createStore } from "zustand/vanilla";

// Devices advertise many times a second. The list needs far fewer redraws.
const PUBLISH_MS = 500;
const GONE_AFTER_MS = 8000;

// status: idle, starting, scanning, or what stands in the way: bluetoothOff,
// denied, locationOff, unsupported, failed.
export function createScanStore(scanner) {
  // A Map keeps the order of first sighting, so rows keep their place.
  const seen = new Map();
  let wanted = false;
  let stopScan = null;
  let publisher = null;

  return createStore((set) => {
    function publish() {
      for (const { id, lastSeen } of seen.values()) {
        if (Date.now() - lastSeen > GONE_AFTER_MS) seen.delete(id);
      }
      set({ devices: [...seen.values()] });
    }

    function run({ mayAsk }) {
      halt();
      publish();
      publisher = setInterval(publish, PUBLISH_MS);
      stopScan = scanner.scan({
        mayAsk,
        onStatus: (status) => set({ status }),
        onDevice: (device) => seen.set(device.id, device),
      });
    }

    function halt() {
      clearInterval(publisher);
      stopScan?.();
      stopScan = null;
    }

    return {
      status: "starting",
      devices: [],

      start() {
        wanted = true;
        set({ status: "starting" });
        run({ mayAsk: true });
      },
      stop() {
        wanted = false;
        halt();
        set({ status: "idle" });
      },
      pause: halt,
      // Android's permission dialog itself takes the app off the screen, so
      // asking on every return would never end.
      resume() {
        if (wanted) run({ mayAsk: false });
      },
    };
  });
}
