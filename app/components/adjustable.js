import { MAX_POSITION } from "../../common/lensAxes.js";

export function withinTravel(position) {
  "worklet";
  return Math.min(MAX_POSITION, Math.max(0, position));
}

// The props that let a screen reader step a motor position up and down.
export function adjustable({
  name,
  position,
  text,
  step,
  disabled = false,
  onRelease,
}) {
  return {
    accessible: true,
    accessibilityRole: "adjustable",
    "aria-label": name,
    "aria-disabled": disabled,
    "aria-valuetext": text,
    accessibilityActions: [{ name: "increment" }, { name: "decrement" }],
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      const direction = { increment: 1, decrement: -1 }[actionName];
      if (direction && !disabled) {
        onRelease(withinTravel(position + direction * step));
      }
    },
  };
}
