import { createSimulatedDevice } from "./device.js";

const OPTIONS = {
  maxChannel: 14,
  cameraTypes: [
    "none",
    "ARRI",
    "Blackmagic",
    "Canon",
    "Panasonic",
    "RED",
    "Sony",
  ],
  inputModes: ["none", "Thumbwheel", "Zoom rocker", "Thumbwheel + rocker"],
};

const part = (id, name, productType, serial, firmware) => ({
  id,
  name,
  productType,
  serial,
  firmware,
});

const motor = (slot, motorDeviceId, motorClass) => ({
  slot,
  motorDeviceId,
  motorClass,
  response: "normal",
  flipped: false,
});

const INPUTS = [
  { index: 1, mode: "none", axis: "focus" },
  { index: 2, mode: "none", axis: "zoom" },
];

const HAND_UNIT = part(
  "h1",
  "Hand Unit",
  "handController",
  "HC-20871",
  "3.0.2",
);

const A_CAM = {
  devices: [
    part("r1", "A Cam", "receiver", "RX-10482", "3.1.0"),
    HAND_UNIT,
    part("m1", "Motor 1", "motor", "MT-30112", "2.4.1"),
    part("m2", "Motor 2", "motor", "MT-30113", "2.4.1"),
    part("m3", "Motor 3", "motor", "MT-30127", "2.4.1"),
  ],
  options: { ...OPTIONS, extraCommands: ["putLensMap", "calibrate"] },
  radio: { channel: 3, powerLevel: "mid" },
  cameraType: "ARRI",
  recording: false,
  inputs: INPUTS,
  motors: [
    motor(1, "m1", "focus"),
    motor(2, "m2", "iris"),
    motor(3, "m3", "zoom"),
  ],
  positions: [31000, 0, 20000],
  calibration: ["done", "done", "done"],
};

// An older kit: two motors on different firmware, and no extra commands.
const B_CAM = {
  devices: [
    part("r1", "B Cam", "receiver", "RX-09915", "2.8.4"),
    part("m1", "Motor 1", "motor", "MT-28840", "2.4.1"),
    part("m2", "Motor 2", "motor", "MT-21307", "2.2.0"),
  ],
  options: { ...OPTIONS, extraCommands: [] },
  radio: { channel: 9, powerLevel: "high" },
  cameraType: "RED",
  recording: false,
  inputs: INPUTS,
  motors: [
    motor(1, "m1", "focus"),
    motor(2, "m2", "iris"),
    motor(3, null, "zoom"),
  ],
  positions: [12000, 40000, null],
};

export function createKit() {
  return {
    aCam: createSimulatedDevice("C4:7F:51:00:00:0A", -48, A_CAM),
    bCam: createSimulatedDevice("C4:7F:51:00:00:0B", -66, B_CAM),
    handUnit: createSimulatedDevice("C4:7F:51:00:00:1C", -79, {
      devices: [HAND_UNIT],
    }),
  };
}
