import { AccessibilityInfo } from "react-native";
import { readSettings } from "../../app/utils/receiverSettings.js";
import {
  connect,
  control,
  meanwhile,
  openApp,
  openConnected,
  press,
  restart,
  sees,
  seesNo,
  type,
  wait,
} from "./user.jsx";

test("every kind of setting reaches the receiver", async () => {
  const { aCam } = await openConnected("Device Settings");
  await meanwhile(() => aCam.set({ wiredController: true }));

  const taps = [
    "Power: High",
    /^Camera type/,
    "Sony",
    /^Input 2 mode/,
    "Thumbwheel",
    "Input 1 axis: Iris",
    "Motor 3 class: Iris",
    /^Motor 2 response/,
    "Auto",
  ];
  for (const name of taps) await press(name);
  await wait(500);

  expect(readSettings(aCam.getState())).toMatchObject({
    "radio.powerLevel": "high",
    "camera.cameraType": "Sony",
    "input2.mode": "Thumbwheel",
    "input1.axis": "iris",
    "motor3.motorClass": "iris",
    "motor2.response": "auto",
  });
});

test("a silent receiver reverts the control after one retry", async () => {
  const { aCam } = await openConnected("Device Settings");
  aCam.set({ silent: true });

  await press("Power: High");
  await wait(4000);

  sees("Device did not respond");
  expect(control("Power: Mid")).toBeChecked();
  expect(aCam.received("setRadio")).toHaveLength(2);
});

test("an error is announced", async () => {
  const { aCam } = await openConnected("Device Settings");
  aCam.refuse("setRadio", "Too hot");

  await press("Power: High");
  await wait();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Too hot",
  );
});

test("an input's mode is off without a wired controller", async () => {
  await openConnected("Device Settings");
  expect(
    control("Input 1 mode, None, No wired controller detected"),
  ).toBeDisabled();
});

test("an input's mode is sent even while its picker is off", async () => {
  const { aCam } = await openConnected("Device Settings");

  await press("Input 1 axis: Zoom");
  await wait();

  expect(aCam.received("setInput")[0].payload).toEqual({
    index: 1,
    mode: "none",
    axis: "zoom",
  });
});

test("two motors may share a class, with a warning", async () => {
  const { aCam } = await openConnected("Device Settings");
  seesNo(/motors on/);

  await press("Motor 2 class: Focus");
  await wait();

  sees("Two motors on Focus");
  expect(aCam.getState().motors[1].motorClass).toBe("focus");
});

test("an empty slot does not count as a second motor", async () => {
  await openApp();
  await connect("B Cam");
  await press(/^Device Settings/);

  await press("Motor 3 class: Focus");

  seesNo(/motors on/);
});

test("a change made on the receiver shows up", async () => {
  const { aCam } = await openConnected("Device Settings");
  await meanwhile(() =>
    aCam.change({ radio: { channel: 11, powerLevel: "mid" } }),
  );
  expect(control("Channel, 11")).toBeOnTheScreen();
});

async function savePreset(name) {
  await press("Save These Settings");
  await type("Preset name", name);
  await press("Save Preset");
}

async function openACamPresetOnBCam() {
  const world = await openConnected("Device Settings");
  await press("Presets");
  await savePreset("Studio");

  await restart(world);
  await connect("B Cam");
  for (const name of [/^Device Settings/, "Presets", /^Studio/]) {
    await press(name);
  }
  return world;
}

test("a preset shows what it would change before it sends anything", async () => {
  const { bCam } = await openACamPresetOnBCam();

  sees("High → Mid");
  sees("RED → ARRI");
  expect(bCam.log.getState().frames).toHaveLength(1);
});

test("a preset sets everything but the channel", async () => {
  const { aCam, bCam } = await openACamPresetOnBCam();

  await press("Apply 2 Changes");
  await wait();

  sees("The receiver reports every value of this preset.");
  expect(readSettings(bCam.getState())).toEqual({
    ...readSettings(aCam.getState()),
    "radio.channel": 9,
  });
});

test("a refusal names the preset value that did not take", async () => {
  const { bCam } = await openACamPresetOnBCam();
  bCam.refuse("setCamera", "No cable");

  await press("Apply 2 Changes");
  await wait();

  sees("Did not take: Camera type.");
  sees("No cable");
});

test("a preset's name cannot be used twice", async () => {
  await openConnected("Device Settings");
  await press("Presets");
  await savePreset("Studio");

  await savePreset(" studio");

  sees("A preset with this name already exists.");
});

test("a deleted preset leaves the list", async () => {
  await openACamPresetOnBCam();

  await press("Delete");
  await press("Delete Preset");

  sees(/No presets yet/);
});
