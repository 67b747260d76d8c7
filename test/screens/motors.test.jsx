import { screen } from "@testing-library/react-native";
import { selectionAsync } from "expo-haptics";
import { marksOf } from "../lenses.js";
import { dragSlider, touchSlider } from "./gestures.js";
import { worldWith } from "./lensSteps.js";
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

const IRIS = {
  axis: "iris",
  unit: "fstop",
  marks: marksOf({ 0: 4, 60000: 16 }),
};
const ZOOM = {
  axis: "zoom",
  unit: "mm",
  marks: marksOf({ 0: 50, 40000: 150 }),
};
const positions = (receiver) => receiver.getState().positions;
const actions = (receiver) =>
  receiver.received("calibrate").map((frame) => frame.payload.action);

async function mountLens(maps = [{}, IRIS]) {
  const world = await openConnected("Motor Control", await worldWith(maps));
  await press("Lens, None");
  await press(/^Cooke S4/);
  return world;
}

async function startCalibration(switches) {
  const world = await mountLens();
  world.aCam.set(switches);
  for (const name of ["Calibrate", "Calibrate Motor 1", "Start Calibration"])
    await press(name);
  await wait();
  return world;
}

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

test("a screen reader can step a slider", async () => {
  const { aCam } = await openConnected("Motor Control");
  await readerAction("Iris", "increment");
  expect(positions(aCam)[1]).toBe(1311);
});

async function openBCamMotors() {
  await openApp();
  await connect("B Cam");
  await press(/^Motor Control/);
}

test("an axis with no motor has no slider", async () => {
  await openBCamMotors();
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

test("a slipped gear hides the lens readings", async () => {
  const { aCam } = await mountLens();

  await meanwhile(() => aCam.slipGear(1));

  sees(/The focus motor needs calibration/);
  seesNo(/′/);
});

test("a receiver without the extra offers no calibration", async () => {
  await openBCamMotors();
  seesNo("Calibrate");
});

test("calibration asks first", async () => {
  const { aCam } = await openConnected("Motor Control");

  for (const name of ["Calibrate", "Calibrate Motor 1", "Cancel"])
    await press(name);
  await wait();

  expect(actions(aCam)).toEqual([]);
});

test("calibration is off while recording", async () => {
  const { aCam } = await openConnected("Motor Control");
  await press("Calibrate");
  await meanwhile(aCam.pressCameraRec);
  expect(control("Calibrate Motor 1")).toBeDisabled();
});

test("a finished calibration brings the readings back", async () => {
  await startCalibration({});
  await press("Back");
  seesNo("≈ 8′ 2″");

  await wait(4000);

  sees("≈ 8′ 2″");
});

test("a failed calibration keeps the readings hidden", async () => {
  await startCalibration({ lensJammed: true });
  await press("Back");

  await wait(4000);

  sees(/The focus motor failed its calibration/);
  seesNo(/′/);
});

test("a calibration can be stopped", async () => {
  const { aCam } = await startCalibration({});

  await press("Stop Motor 1");
  await wait();

  expect(actions(aCam)).toEqual(["start", "stop"]);
});

test("Disconnect stops a calibration first", async () => {
  const { aCam } = await startCalibration({ gearLoose: true });

  for (const name of ["Back", "Back", "Disconnect"]) await press(name);
  await wait();

  expect(actions(aCam)).toEqual(["start", "stop"]);
});

test("a calibration that the app stops says why", async () => {
  await startCalibration({ gearLoose: true });
  await wait(30_000);
  sees(/no end stops found in 30 s/);
});
