import { useCallback, useEffect } from "react";
import { axisCalibration } from "../utils/receiverState.js";
import useDevice from "./useDevice.js";
import useServices from "./useServices.js";

// One axis's motor. `position` is null when there is no motor to drive.
export default function useAxis(axis) {
  const { move, release, letGo } = useServices().device.motors.getState();
  const position = useDevice(
    "motors",
    (state) => state.targets[axis] ?? state.positions[axis],
  );
  const calibration = useDevice("connection", (state) =>
    axisCalibration(state.reported, axis),
  );

  // A control that leaves the screen mid-drag never gets its release.
  useEffect(() => () => letGo(axis), [axis, letGo]);

  const onMove = useCallback((next) => move(axis, next), [axis, move]);
  const onRelease = useCallback((last) => release(axis, last), [axis, release]);
  const drivable = position !== null && calibration !== "running";
  return { position, calibration, drivable, onMove, onRelease };
}
