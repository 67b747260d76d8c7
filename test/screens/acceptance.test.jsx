import { screen } from "@testing-library/react-native";
import { createCloud } from "../cloud.js";
import { dragSlider } from "./gestures.js";
import { addMarks, COOKE_ROW, openLensMaps, startMap } from "./lensSteps.js";
import {
  connect,
  control,
  meanwhile,
  openApp,
  openConnected,
  openTab,
  press,
  readerAction,
  sees,
  seesNo,
  type,
  wait,
} from "./user.jsx";
import { createWorld } from "./world.js";

test("check 1: a powered receiver appears", async () => {
  await openApp();
  await wait(500);
  sees("A Cam");
});

test("check 1: the scan still runs after 60 s", async () => {
  const { aCam } = await openApp();
  aCam.set({ powered: false });
  await wait(60_000);

  aCam.set({ powered: true });
  await wait(1000);

  sees("A Cam");
});

test("check 2: a denied permission is explained in place of the list", async () => {
  const world = createWorld();
  world.radio.set({ permitted: false });
  await openApp(world);
  await wait(1000);

  await press("Open Settings");

  sees("Bluetooth permission is needed");
  seesNo("A Cam");
  expect(world.services.openSystemSettings).toHaveBeenCalledWith("denied");
});

test("check 3: Device Info shows type, serial, firmware of each device", async () => {
  await openConnected("Device Info");

  sees("Receiver Serial RX-10482 Firmware 3.1.0");
  sees("Hand controller Serial HC-20871 Firmware 3.0.2");
  expect(
    screen.getAllByText(/^Motor Serial MT-\d+ Firmware 2.4.1$/),
  ).toHaveLength(3);
});

test("check 4: a new channel shows a spinner until it is confirmed", async () => {
  await openConnected("Device Settings");

  await press("Channel, 3");
  await press("5");

  expect(control("Waiting for Channel")).toBeOnTheScreen();
  await wait();
  expect(control("Channel, 5")).not.toBeBusy();
});

test("check 4: a new channel persists after a reconnect", async () => {
  await openConnected("Device Settings");
  await press("Channel, 3");
  await press("5");
  await wait();

  await press("Back");
  await press("Disconnect");
  await connect();

  sees("Connected · Channel 5 · ARRI");
});

test("check 5: a refused flip puts the switch back", async () => {
  const { aCam } = await openConnected("Device Settings");
  aCam.refuse("setMotor", "Motor is busy");

  await press("Motor 2 flipped");
  expect(control("Motor 2 flipped")).toBeChecked();
  await wait();

  sees("Motor is busy");
  expect(control("Motor 2 flipped")).not.toBeChecked();
});

test("check 6: slider 0 reaches a flipped motor as 65535", async () => {
  const { aCam } = await openConnected("Device Settings");
  await press("Motor 1 flipped");
  await wait();
  await press("Back");
  await press(/^Motor Control/);

  await dragSlider("Focus", -1);

  expect(control("Focus")).toHaveAccessibilityValue({ text: "0 %" });
  expect(aCam.received("motorPos").at(-1).payload).toEqual({
    axis: "focus",
    position: 65535,
  });
});

test("check 7: REC shows recording only after the camera's event", async () => {
  const { aCam } = await openConnected();
  aCam.set({ cameraSilent: true });

  await press("REC, Stopped");
  await wait(3000);
  sees("Starting…");
  await meanwhile(aCam.pressCameraRec);

  sees("Recording");
});

test("check 7: with no event, Check camera appears after 5 s", async () => {
  const { aCam } = await openConnected();
  aCam.set({ cameraSilent: true });

  await press("REC, Stopped");
  await wait(4900);
  seesNo("Check camera");
  await wait(100);

  sees("Check camera");
});

test("check 8: a map saves from its second mark on", async () => {
  await openLensMaps();
  await startMap();
  await addMarks("3");
  await press("Save");
  sees("A lens map needs at least 2 marks.");

  await addMarks("6");
  await press("Save");

  expect(control(COOKE_ROW)).toHaveTextContent(/2 marks/);
});

test("check 9: a duplicate saves only once the first map is deleted", async () => {
  await openLensMaps([{}]);
  await startMap(" cooke ", "S4/I 50MM");
  await addMarks("3", "6");
  await press("Save");
  sees("A map with this maker, name and axis already exists.");

  await press("Back");
  await readerAction(COOKE_ROW, "delete");
  await press("Delete Map");
  await press(/Unsaved/);
  await press("Save");

  expect(control(/^cooke S4\/I 50MM, focus/)).toBeOnTheScreen();
});

test("check 10: 50 mm at f/2.8, 3 m is sharp from 2.73 m to 3.33 m", async () => {
  await openApp();
  await openTab("Depth of Field");

  await type("Focal length", "50 mm");
  await type("Aperture", "f/2.8");
  await type("Focus distance", "3 m");

  sees("Full frame · 0.030");
  sees("Sharp from 2.73 m to 3.33 m");
});

test("check 11: a report queued offline is sent on reconnect", async () => {
  const world = createWorld({ cloud: createCloud() });
  world.network.set({ offline: true });
  await openApp(world);
  await openTab("Support");
  await press(/^Report Error/);
  await type("What went wrong?", "Motor 2 stalls near the end stop");
  await press("Send Report");
  sees("Queued");

  await meanwhile(() => world.network.set({ offline: false }));

  await screen.findByText("Sent");
  expect(await world.cloud.store.newestReports(5)).toHaveLength(1);
});

test("check 12: with the flags off, both buttons read Coming soon", async () => {
  await openLensMaps([{}]);

  expect(control("Cloud sync, Coming soon")).toBeDisabled();
  expect(control("Send to controller, Coming soon")).toBeDisabled();
});
