import * as Haptics from "expo-haptics";
import { useEffect, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { withinTravel } from "./adjustable.js";

// A finger that wobbles less than this is tapping, and a tap moves nothing.
const TAP_SLOP = 4;

// What the sliders and the knob share: a relative drag on the UI thread.
// `travelOf` is a worklet that turns one pan event into motor positions.
export default function useDial({
  name,
  position,
  disabled,
  tickSpacing,
  travelOf,
  onMove,
  onRelease,
}) {
  const shown = useSharedValue(position);
  const moved = useSharedValue(false);
  const [held, setHeld] = useState(false);

  useEffect(() => {
    if (!held) shown.set(position);
  }, [held, position, shown]);

  function handleMove(next, passedTick) {
    onMove(next);
    setHeld(true);
    if (passedTick) Haptics.selectionAsync();
  }

  function handleRelease(last) {
    onRelease(last);
    setHeld(false);
  }

  // Starting at once wins the touch before a scroll view can.
  const gesture = Gesture.Pan()
    .withTestId(name)
    .enabled(!disabled)
    .minDistance(0)
    .maxPointers(1)
    .onChange((event) => {
      "worklet";
      const distance = Math.hypot(event.translationX, event.translationY);
      if (!moved.get() && distance <= TAP_SLOP) return;

      const before = shown.get();
      const next = withinTravel(before + travelOf(event));
      if (next === before) return;
      shown.set(next);
      moved.set(true);
      const passedTick =
        Math.floor(next / tickSpacing) !== Math.floor(before / tickSpacing);
      scheduleOnRN(handleMove, Math.round(next), passedTick);
    })
    .onFinalize(() => {
      "worklet";
      if (moved.get()) scheduleOnRN(handleRelease, Math.round(shown.get()));
      moved.set(false);
    });

  return { shown, gesture };
}
