import { useEffect } from "react";
import { useStore } from "zustand";
import useAxis from "./useAxis.js";

// The editor's knob. It drives the axis's motor when there is one. Otherwise it
// turns freely, from where the motor last was, and `freeKnob` holds its place.
export default function useKnob(axis, freeKnob) {
  const motor = useAxis(axis);
  const { drivable, position } = motor;
  const freePosition = useStore(freeKnob, (state) =>
    drivable ? null : state.position,
  );
  const { turnTo } = freeKnob.getState();

  useEffect(() => {
    if (drivable) turnTo(position);
  }, [drivable, position, turnTo]);

  if (drivable) return motor;
  return {
    ...motor,
    position: freePosition,
    onMove: turnTo,
    onRelease: turnTo,
  };
}
