import { AXES } from "../../common/lensAxes.js";
import { fittedMotors, isReceiver } from "./receiverState.js";

export const INPUTS = [1, 2];
export const SLOTS = [1, 2, 3];
export const POWER_LEVELS = ["low", "mid", "high"];
export const RESPONSES = ["normal", "slow", "fast", "auto"];

// One command writes a whole group. `current` is the payload that would leave
// the group as it is.
const GROUPS = [
  {
    name: "radio",
    command: "setRadio",
    fields: ["channel", "powerLevel"],
    current: (state) => state.radio,
  },
  {
    name: "camera",
    command: "setCamera",
    fields: ["cameraType"],
    current: ({ cameraType }) => ({ cameraType }),
  },
  ...INPUTS.map((index) => ({
    name: `input${index}`,
    command: "setInput",
    fields: ["mode", "axis"],
    current: (state) => state.inputs.find((input) => input.index === index),
  })),
  ...SLOTS.map((slot) => ({
    name: `motor${slot}`,
    command: "setMotor",
    fields: ["motorClass", "response", "flipped"],
    current(state) {
      const motor = state.motors.find((each) => each.slot === slot);
      if (!motor) return undefined;
      const { motorClass, response, flipped } = motor;
      return { slot, motorClass, response, flipped };
    },
  })),
];

// A receiver's 16 settings as one flat object, under keys such as
// "radio.channel" and "motor2.flipped". Kit presets are stored in this form.
export function readSettings(state) {
  const settings = {};
  if (!isReceiver(state)) return settings;
  for (const { name, fields, current } of GROUPS) {
    const values = current(state);
    if (!values) continue;
    for (const field of fields) settings[`${name}.${field}`] = values[field];
  }
  return settings;
}

export function settingCommand(state, key, value) {
  const [name, field] = key.split(".");
  const { command, current } = GROUPS.find((group) => group.name === name);
  return { type: command, payload: { ...current(state), [field]: value } };
}

// With three slots, at most one axis can have more than one motor.
export function sharedAxis(state, settings) {
  const slots = fittedMotors(state).map((motor) => motor.slot);
  return AXES.map((axis) => ({
    axis,
    slots: slots.filter((slot) => settings[`motor${slot}.motorClass`] === axis),
  })).find((shared) => shared.slots.length > 1);
}
