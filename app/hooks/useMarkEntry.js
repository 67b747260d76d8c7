import { useState } from "react";
import { placeMark, unitOf } from "../utils/lensDraft.js";
import { axisCalibration } from "../utils/receiverState.js";
import { parseTypedValue } from "../utils/typedValue.js";
import useServices from "./useServices.js";

// The text of a mark's value, on its way into the draft.
export default function useMarkEntry(draft, onChange, initialText = "") {
  const { motors, connection } = useServices().device;
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);

  function type(next) {
    setText(next);
    setError(null);
  }

  // Gives whether the mark was taken.
  function place(mark) {
    const result = placeMark(draft, {
      value: parseTypedValue(text, unitOf(draft)),
      ...mark,
    });
    setError(result.error);
    if (result.draft) onChange(result.draft);
    return !result.error;
  }

  // A mark at a position that the motor is not at would be wrong for good.
  function checkKnob() {
    const { targets, positions } = motors.getState();
    const { axis } = draft;
    if (axisCalibration(connection.getState().reported, axis) !== "done") {
      setError("Calibrate the motor first, in Motor Control.");
      return false;
    }
    if (axis in targets && targets[axis] !== positions[axis]) {
      setError("The motor has not confirmed this position yet.");
      return false;
    }
    return true;
  }

  return { text, error, type, place, checkKnob };
}
