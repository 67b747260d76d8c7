import { act } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { END_INSET } from "../../app/components/RulerSlider.styles.js";
import { control, layOut, wait } from "./user.jsx";

const RULER_LENGTH = 400;
const FRAME_MS = 16;

// A finger on a dial, sent as the native events that gesture-handler hears.
export function touch(name, [startX, startY] = [0, 0]) {
  const { handlerTag } = getByGestureTestId(name);
  const emit = (type, event) =>
    act(() => DeviceEventEmitter.emit(type, { handlerTag, ...event }));
  const change = (oldState, state) =>
    emit("onGestureHandlerStateChange", {
      oldState,
      state,
      translationX: 0,
      translationY: 0,
    });

  change(State.UNDETERMINED, State.BEGAN);
  change(State.BEGAN, State.ACTIVE);
  return {
    async moveTo(x, y) {
      emit("onGestureHandlerEvent", {
        state: State.ACTIVE,
        x,
        y,
        translationX: x - startX,
        translationY: y - startY,
      });
      await wait(FRAME_MS);
    },
    async lift() {
      change(State.ACTIVE, State.END);
      await wait();
    },
  };
}

export async function touchSlider(name) {
  layOut(name, { width: 100, height: RULER_LENGTH + 2 * END_INSET });
  await wait(FRAME_MS);
  return touch(name);
}

// `share` is of the ruler's length. Up is positive.
export async function dragSlider(name, share) {
  const finger = await touchSlider(name);
  await finger.moveTo(0, -share * RULER_LENGTH);
  await finger.lift();
}

// From twelve o'clock. `toHour` moves the finger on around the dial.
export function touchKnob(name = "Focus knob") {
  const radius = control(name).props.style.at(-1).width / 2;
  const finger = touch(name, [radius, 0]);
  function toHour(hour) {
    const angle = (hour / 12) * 2 * Math.PI;
    return finger.moveTo(
      radius * (1 + Math.sin(angle)),
      radius * (1 - Math.cos(angle)),
    );
  }
  return { toHour, lift: finger.lift };
}

export async function turnKnobAQuarter() {
  const finger = touchKnob();
  await finger.toHour(3);
  await finger.lift();
}

// Asks the native screen that holds the control.
export function backSwipeIsOn(name) {
  let element = control(name);
  while (element.type !== "RNSScreen") element = element.parent;
  return element.props.gestureEnabled ?? true;
}
