import { motorsOn } from "../../app/utils/receiverState.js";

const CAMERA_DELAY_MS = { ARRI: 400, RED: 900, Sony: 600 };
const USUAL_CAMERA_DELAY_MS = 700;
const CALIBRATION_MS = 4000;

export const replaceAt = (list, index, value) =>
  list.map((old, at) => (at === index ? value : old));

// What a receiver does with each command. A handler that returns text refuses
// the command with it.
export function createCommands({ getState, getSwitches, change }) {
  const calibrationTimers = {};

  function setCalibration(slot, status) {
    change({
      calibration: replaceAt(getState().calibration, slot - 1, status),
    });
  }

  return {
    getInfo() {},

    setRadio({ channel, powerLevel }) {
      if (channel > getState().options.maxChannel) return "No such channel";
      change({ radio: { channel, powerLevel } });
    },

    setCamera({ cameraType }) {
      if (!getState().options.cameraTypes.includes(cameraType)) {
        return "Unknown camera type";
      }
      change({ cameraType, recording: cameraType === "none" ? null : false });
    },

    setInput({ index, mode, axis }) {
      const { inputs, options } = getState();
      if (!options.inputModes.includes(mode)) return "Unknown input mode";
      change({ inputs: replaceAt(inputs, index - 1, { index, mode, axis }) });
    },

    setMotor({ slot, motorClass, response, flipped }) {
      const { motors } = getState();
      const motor = { ...motors[slot - 1], motorClass, response, flipped };
      change({ motors: replaceAt(motors, slot - 1, motor) });
    },

    motorPos({ axis, position, slot }) {
      const slots = motorsOn(getState(), axis)
        .map((motor) => motor.slot)
        .filter((each) => slot === undefined || each === slot);
      if (slots.length === 0) return "No motor on that axis";
      const positions = getState().positions.map((old, index) =>
        slots.includes(index + 1) ? position : old,
      );
      change({ positions });
    },

    rec({ action }) {
      const { cameraType } = getState();
      if (cameraType === "none") return "No camera type is set";
      if (getSwitches().cameraSilent) return;
      setTimeout(
        () => change({ recording: action === "start" }),
        CAMERA_DELAY_MS[cameraType] ?? USUAL_CAMERA_DELAY_MS,
      );
    },

    // The hand controller's screen is not simulated.
    putLensMap() {},

    calibrate({ slot, action }) {
      clearTimeout(calibrationTimers[slot]);
      if (action === "stop") {
        const running = getState().calibration[slot - 1] === "running";
        if (running) setCalibration(slot, "needed");
        return;
      }
      setCalibration(slot, "running");
      const { gearLoose, lensJammed } = getSwitches();
      if (gearLoose) return;
      calibrationTimers[slot] = setTimeout(
        () => setCalibration(slot, lensJammed ? "failed" : "done"),
        CALIBRATION_MS,
      );
    },
  };
}
