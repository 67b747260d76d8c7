import { mountLens } from "./lensSteps.js";
import {
  connect,
  control,
  meanwhile,
  openApp,
  openConnected,
  press,
  sees,
  seesNo,
  wait,
} from "./user.jsx";

const actions = (receiver) =>
  receiver.received("calibrate").map((frame) => frame.payload.action);

async function startCalibration(switches) {
  const world = await mountLens();
  world.aCam.set(switches);
  for (const name of ["Calibrate", "Calibrate Motor 1", "Start Calibration"]) {
    await press(name);
  }
  await wait();
  return world;
}

test("a slipped gear hides the lens readings", async () => {
  const { aCam } = await mountLens();

  await meanwhile(() => aCam.slipGear(1));

  sees(/The focus motor needs calibration/);
  seesNo(/′/);
});

test("a receiver without the extra offers no calibration", async () => {
  await openApp();
  await connect("B Cam");
  await press(/^Motor Control/);

  seesNo("Calibrate");
});

test("calibration asks first", async () => {
  const { aCam } = await openConnected("Motor Control");

  for (const name of ["Calibrate", "Calibrate Motor 1", "Cancel"]) {
    await press(name);
  }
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

test("a list of marks that a slipped gear closed stays closed", async () => {
  const { aCam } = await mountLens();
  await press("Go to focus mark");
  await meanwhile(() => aCam.slipGear(1));

  await meanwhile(() => aCam.change({ calibration: ["done", "done", "done"] }));

  seesNo("Drive focus to");
});

test("a calibration question that a lost link closed stays closed", async () => {
  const { aCam } = await openConnected("Motor Control");
  for (const name of ["Calibrate", "Calibrate Motor 1"]) await press(name);
  await meanwhile(() => aCam.set({ powered: false }));

  aCam.set({ powered: true });
  await wait(2000);

  seesNo("Start Calibration");
  sees("Motor 1 · Focus");
});
