import { AXES } from "../../common/lensAxes.js";

// In the order of the advertisement's product type byte.
export const PRODUCT_TYPES = [
  "receiver",
  "handController",
  "wiredController",
  "motor",
];

const RECEIVER_KEYS = ["options", "radio", "cameraType", "inputs", "motors"];

export function isReceiver(state) {
  return RECEIVER_KEYS.every((key) => key in state);
}

export function findProduct(state, productType) {
  return state.devices?.find((device) => device.productType === productType);
}

export function offers(state, extraCommand) {
  return state.options?.extraCommands.includes(extraCommand) ?? false;
}

export function fittedMotors(state) {
  return state.motors?.filter((motor) => motor.motorDeviceId) ?? [];
}

export function motorsOn(state, axis) {
  return fittedMotors(state).filter((motor) => motor.motorClass === axis);
}

export function drivenAxes(state) {
  return AXES.filter((axis) => motorsOn(state, axis).length > 0);
}

// A receiver that cannot calibrate has nothing left to do.
export function slotCalibration(state, slot) {
  return state.calibration?.[slot - 1] ?? "done";
}

// With two motors on an axis, the one that is further from ready counts.
export function axisCalibration(state, axis) {
  const all = motorsOn(state, axis).map(({ slot }) =>
    slotCalibration(state, slot),
  );
  return ["running", "failed", "needed"].find((s) => all.includes(s)) ?? "done";
}

export function firmwareDiffers(device, devices) {
  return devices.some(
    (other) =>
      other.productType === device.productType &&
      other.firmware !== device.firmware,
  );
}

export function mayBeRecording(recordingStatus) {
  return ["starting", "recording", "stopping"].includes(recordingStatus);
}
