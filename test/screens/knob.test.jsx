import { fireEvent, screen } from "@testing-library/react-native";
import { backSwipeIsOn, touchKnob, turnKnobAQuarter } from "./gestures.js";
import {
  addMarks,
  COOKE_ROW,
  editStoredMap,
  editWithMotor,
} from "./lensSteps.js";
import { meanwhile, press, readerAction, sees, wait } from "./user.jsx";

const focusOf = (receiver) => receiver.getState().positions[0];

async function slideFine(...values) {
  const slider = screen.getByTestId("fine slider", {
    includeHiddenElements: true,
  });
  fireEvent(slider, "slidingStart");
  for (const value of values) fireEvent(slider, "valueChange", value);
  fireEvent(slider, "slidingComplete");
  await wait();
}

test("the editor opens at the motor's position without moving it", async () => {
  const { aCam } = await editWithMotor();
  await wait();

  sees("Position 31 000");
  expect(aCam.received("motorPos")).toEqual([]);
});

test("the knob drives the motor", async () => {
  const { aCam } = await editWithMotor();
  await turnKnobAQuarter();
  expect(focusOf(aCam)).toBe(31000 + 8192);
});

test("the fine control moves by a single position", async () => {
  const { aCam } = await editWithMotor();
  await slideFine(65, 66);
  expect(focusOf(aCam)).toBe(31001);
});

test("a tap on the fine control's track moves no motor", async () => {
  const { aCam } = await editWithMotor();
  await slideFine(120);
  expect(aCam.received("motorPos")).toEqual([]);
});

test("a screen reader can turn the knob", async () => {
  const { aCam } = await editWithMotor();
  await readerAction("Focus knob", "decrement");
  expect(focusOf(aCam)).toBe(31000 - 546);
});

test("with no receiver, the editor says that no motor is moving", async () => {
  await editStoredMap();
  sees(/^No motor is moving/);
});

test("a knob turned during a lost link does not move the motor on reconnect", async () => {
  const { aCam } = await editWithMotor();
  await meanwhile(() => aCam.set({ powered: false }));
  const finger = touchKnob();
  await finger.toHour(3);

  aCam.set({ powered: true });
  await wait(2000);
  await finger.toHour(4);
  await finger.lift();

  expect(aCam.received("motorPos")).toEqual([]);
});

test("no mark is added at a position that the motor never confirmed", async () => {
  const { aCam } = await editWithMotor();
  aCam.set({ silent: true });

  await addMarks("9");

  sees("The motor has not confirmed this position yet.");
  sees("Marks · 3 of 64");
});

test("no mark is added while the motor needs calibration", async () => {
  const { aCam } = await editWithMotor();
  await meanwhile(() => aCam.slipGear(1));

  await addMarks("9");

  sees("Marks · 3 of 64");
});

test("leaving the editor mid-drag lets go of the motor", async () => {
  const { aCam } = await editWithMotor();
  await touchKnob().toHour(3);
  await press("Back");
  await wait();

  await meanwhile(() => aCam.turnHandController("focus", 500));
  await press(COOKE_ROW);

  sees("Position 500");
});

test("the back swipe cannot take over the knob", async () => {
  await editStoredMap();
  expect(backSwipeIsOn("Focus knob")).toBe(false);
});
