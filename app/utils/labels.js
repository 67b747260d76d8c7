import { format } from "date-fns/format";

export const AXIS_LABELS = { focus: "Focus", iris: "Iris", zoom: "Zoom" };

export const UNIT_LABELS = {
  ft: "feet",
  m: "metres",
  fstop: "stops",
  mm: "mm",
};

const PRODUCTS = {
  receiver: { label: "Receiver", icon: "radio-outline" },
  handController: { label: "Hand controller", icon: "disc-outline" },
  wiredController: { label: "Wired controller", icon: "git-commit-outline" },
  motor: { label: "Motor", icon: "cog-outline" },
};

export function product(productType) {
  return (
    PRODUCTS[productType] ?? { label: "Device", icon: "bluetooth-outline" }
  );
}

export const CALIBRATION_LABELS = {
  needed: "Needs calibration",
  running: "Calibrating…",
  done: "Calibrated",
  failed: "Calibration failed",
};

const FIELD_LABELS = {
  channel: "Channel",
  powerLevel: "Power",
  cameraType: "Camera type",
  mode: "mode",
  axis: "axis",
  motorClass: "class",
  response: "response",
  flipped: "flipped",
};

// "motor2.flipped" is "Motor 2 flipped", and "radio.channel" is "Channel".
export function settingLabel(key) {
  const [, group, number, field] = /^([a-z]+)(\d?)\.(\w+)$/.exec(key);
  const label = FIELD_LABELS[field];
  return number ? `${capitalise(group)} ${number} ${label}` : label;
}

export function settingValueLabel(value) {
  if (typeof value === "boolean") return value ? "On" : "Off";
  return capitalise(String(value));
}

export function lensLabel({ maker, name }) {
  return `${maker} ${name}`.trim();
}

export function mapLabel(map) {
  return `${lensLabel(map)}, ${map.axis}`;
}

export function mapOption(map) {
  return { value: map.id, label: lensLabel(map), note: AXIS_LABELS[map.axis] };
}

export function countOf(count, noun) {
  return `${count} ${noun}${count === 1 ? "" : "s"}`;
}

export function timeLabel(isoTime) {
  return format(isoTime, "d MMM, HH:mm");
}

export function toOptions(values) {
  return values.map((value) => ({ value, label: settingValueLabel(value) }));
}

export const DISTANCE_UNIT_OPTIONS = [
  { value: "ft", label: "ft" },
  { value: "m", label: "m" },
];

function capitalise(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
