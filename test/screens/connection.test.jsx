import { fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { useKeepAwake } from "expo-keep-awake";
import { AccessibilityInfo, RefreshControl } from "react-native";
import {
  connect,
  control,
  meanwhile,
  openApp,
  openConnected,
  openTab,
  press,
  sees,
  seesNo,
  wait,
} from "./user.jsx";

test("an empty scan says what to do", async () => {
  const { aCam, bCam, handUnit } = await openApp();
  for (const device of [aCam, bCam, handUnit]) device.set({ powered: false });
  await wait(1000);
  sees("No devices found. Power on the receiver and keep it near.");
});

test("Stop ends the scan", async () => {
  const { radio } = await openApp();
  await press("Stop");
  expect(radio.scanCount()).toBe(0);
});

test("leaving Device Browser ends the scan", async () => {
  const { radio } = await openApp();
  await openTab("Support");
  expect(radio.scanCount()).toBe(0);
});

test("Bluetooth off leads to the system settings", async () => {
  const { radio, services } = await openApp();
  await meanwhile(() => radio.set({ adapter: "PoweredOff" }));

  await press("Open Settings");

  expect(services.openSystemSettings).toHaveBeenCalledWith("bluetoothOff");
});

test("a failed connection says why", async () => {
  const { aCam } = await openApp();
  aCam.set({ silent: true });

  await connect();
  await wait(4000);

  sees("Could not connect to A Cam. Device did not respond");
});

test("the connected device carries a badge in the list", async () => {
  await openConnected();
  await press("Back");
  expect(control(/^A Cam/)).toHaveTextContent(/Connected/);
});

test("the phone stays awake only once connected", async () => {
  await openApp();
  expect(useKeepAwake).not.toHaveBeenCalled();
  await connect();
  expect(useKeepAwake).toHaveBeenCalled();
});

test("a device that is not a receiver offers Device Info only", async () => {
  await openApp();
  await connect("Hand Unit");

  sees(/This device is not a receiver/);
  expect(control(/^Device Info/)).toBeEnabled();
  expect(control(/^Motor Control/)).toBeDisabled();
});

test("the lost-link banner is on every tab", async () => {
  const { aCam } = await openConnected();
  await meanwhile(() => aCam.set({ powered: false }));

  for (const tab of ["Lens Maps", "Depth of Field", "Support", "Receiver"]) {
    await openTab(tab);
    sees("Connection lost. Reconnecting…");
  }
});

test("a link that stays lost for 30 s leads to Device Browser", async () => {
  const { aCam } = await openConnected("Device Settings");
  await meanwhile(() => aCam.set({ powered: false }));

  await wait(30_000);

  sees("Scanning for devices…");
  sees("Lost the connection to A Cam.");
});

test("a link that comes back leaves the screen open", async () => {
  const { aCam } = await openConnected("Device Settings");
  await meanwhile(() => aCam.set({ powered: false }));
  seesNo("Channel");

  aCam.set({ powered: true });
  await wait(2000);

  expect(control("Channel, 3")).toBeEnabled();
});

test("malformed frames change nothing on screen", async () => {
  const { services } = await openConnected();
  const junk = [
    null,
    5,
    {},
    { type: "state", radio: 7 },
    { type: "ack", seq: 99, ok: false },
  ];

  await meanwhile(() => junk.forEach((frame) => services.link.emit(frame)));

  sees("Connected · Channel 3 · ARRI");
});

test("REC stops a recording that was started on the camera", async () => {
  const { aCam } = await openConnected();
  await meanwhile(aCam.pressCameraRec);

  await press("REC, Recording");
  sees("Stopping…");
  await wait(1000);

  sees("Stopped");
});

test("a REC change is announced", async () => {
  const { aCam } = await openConnected();
  await meanwhile(aCam.pressCameraRec);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "REC, Recording",
  );
});

test("REC is disabled when the camera type is none", async () => {
  const { aCam } = await openConnected();
  await meanwhile(() => aCam.change({ cameraType: "none" }));
  expect(control(/^REC/)).toBeDisabled();
});

test.each([
  ["Start", "start"],
  ["Stop", "stop"],
])("Check camera offers %s", async (label, action) => {
  const { aCam } = await openConnected();
  await meanwhile(() => aCam.change({ recording: null }));

  await press(`${label} recording`);
  await wait();

  expect(aCam.received("rec")[0].payload).toEqual({ action });
});

test("pulling Device Info down reads the device again", async () => {
  const { aCam } = await openConnected("Device Info");

  fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");
  await wait();

  expect(aCam.received("getInfo")).toHaveLength(2);
});

test("Copy All copies a line for each device", async () => {
  await openConnected("Device Info");

  await press("Copy All");

  const lines = setStringAsync.mock.calls[0][0].split("\n");
  expect(lines).toHaveLength(5);
  expect(lines[0]).toBe("Receiver: serial RX-10482, firmware 3.1.0");
});

test("Device Info points out motors whose firmware differs", async () => {
  await openApp();
  await connect("B Cam");
  await press(/^Device Info/);
  expect(screen.getAllByText("Firmware differs")).toHaveLength(2);
});
