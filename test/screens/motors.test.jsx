import { screen } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import { marksOf } from "../lenses.js";
import { backSwipeIsOn, dragSlider, touchSlider } from "./gestures.js";
import { IRIS, mountLens } from "./lensSteps.js";
import {
  connect,
  control,
  meanwhile,
  openApp,
  openConnected,
  press,
  readerAction,
  restart,
  sees,
  seesNo,
  setAppState,
  wait,
} from "./user.jsx";

const ZOOM = {
  axis: "zoom",
  unit: "mm",
  marks: marksOf({ 0: 50, 40000: 150 }),
};
const positions = (receiver) => receiver.getState().positions;

test("Motor Control says that it is for testing", async () => {
  await openConnected("Motor Control");
  sees("For setup and testing, not for precise pulls.");
});

test("opening Motor Control with a lens moves no motor", async () => {
  const { aCam } = await mountLens();
  await wait();
  expect(aCam.received("motorPos")).toEqual([]);
});

test("a tap on a slider moves no motor", async () => {
  const { aCam } = await openConnected("Motor Control");

  const finger = await touchSlider("Focus");
  await finger.moveTo(1, -2);
  await finger.lift();

  expect(aCam.received("motorPos")).toEqual([]);
});

test("a sideways swipe over a slider sends nothing", async () => {
  const { aCam } = await openConnected("Motor Control");

  const finger = await touchSlider("Focus");
  await finger.moveTo(80, 0);
  await finger.lift();

  expect(aCam.received("motorPos")).toEqual([]);
});

test("a drag moves on from the reported position", async () => {
  const { aCam } = await openConnected("Motor Control");
  await meanwhile(() => aCam.turnHandController("focus", 1000));

  await dragSlider("Focus", 0.2);

  expect(positions(aCam)[0]).toBe(1000 + 13107);
});

test("two sliders stream at once, before either is released", async () => {
  const { aCam } = await openConnected("Motor Control");
  const [left, right] = [await touchSlider("Focus"), await touchSlider("Zoom")];

  await left.moveTo(0, -400);
  await right.moveTo(0, 400);
  await wait();

  expect(positions(aCam)).toEqual([65535, 0, 0]);
});

test("a drag past a tick is felt", async () => {
  await openConnected("Motor Control");
  await dragSlider("Focus", 0.2);
  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test("a slider goes back to the motor when its release fails", async () => {
  const { aCam } = await openConnected("Motor Control");
  aCam.set({ silent: true });

  await dragSlider("Focus", 0.5);
  await wait(4000);

  sees("Focus: Device did not respond");
  expect(control("Focus")).toHaveAccessibilityValue({ text: "47 %" });
});

test("a drag moves nothing while the app is in the background", async () => {
  const { aCam } = await openConnected("Motor Control");
  const finger = await touchSlider("Focus");

  await setAppState("background");
  await finger.moveTo(0, -100);
  await finger.lift();
  await setAppState("active");

  expect(aCam.received("motorPos")).toEqual([]);
});

test("the back swipe cannot take over a slider", async () => {
  await openConnected("Motor Control");
  expect(backSwipeIsOn("Focus")).toBe(false);
});

test("a screen reader can step a slider", async () => {
  const { aCam } = await openConnected("Motor Control");
  await readerAction("Iris", "increment");
  expect(positions(aCam)[1]).toBe(1311);
});

test("an axis with no motor has no slider", async () => {
  await openApp();
  await connect("B Cam");
  await press(/^Motor Control/);

  sees("Iris");
  seesNo("Zoom");
});

test("a mounted lens reads in its own values", async () => {
  await mountLens();
  expect(control("Focus")).toHaveAccessibilityValue({ text: "≈ 8′ 2″" });
  expect(control("Iris")).toHaveAccessibilityValue({ text: "f/4" });
});

test("a mounted lens's marks are on the ruler", async () => {
  await mountLens();
  await dragSlider("Focus", 0);
  expect(control("Focus")).toHaveTextContent("2′10′∞");
});

test("choosing a mark drives the motor to it", async () => {
  const { aCam } = await mountLens();

  await press("Go to focus mark");
  await press("10′ 0″");
  await wait();

  expect(positions(aCam)[0]).toBe(40000);
});

test("the near limit follows the hand controller", async () => {
  const { aCam } = await mountLens();
  await meanwhile(() => aCam.turnHandController("focus", 40000));
  expect(screen.getByLabelText("Near, 8′ 9″")).toBeOnTheScreen();
});

test("a zoom's depth uses the zoom motor's focal length", async () => {
  const { aCam } = await mountLens([{}, IRIS, ZOOM]);
  await meanwhile(() => aCam.turnHandController("focus", 40000));
  expect(screen.getByLabelText("Near, 9′ 7.9″")).toBeOnTheScreen();
});

test.each([
  ["A Cam", "Lens, Cooke S4/i 50mm"],
  ["B Cam", "Lens, None"],
])("after a restart, %s has %s", async (receiver, row) => {
  const world = await mountLens();

  await restart(world);
  await connect(receiver);
  await press(/^Motor Control/);

  expect(control(row)).toBeOnTheScreen();
});
