import { screen } from "@testing-library/react-native";
import { openBrowserAsync } from "expo-web-browser";
import { createCloud } from "../cloud.js";
import { worldWith } from "./lensSteps.js";
import {
  openApp,
  openConnected,
  openTab,
  press,
  restart,
  sees,
  type,
  wait,
} from "./user.jsx";
import { createWorld } from "./world.js";

const TEXT = "Motor 2 stalls near the end stop";
const reportRequest = ({ cloud }) =>
  cloud.requests.find(({ url }) => url.endsWith("/reports"));

async function openSupport(world = createWorld({ cloud: createCloud() })) {
  await openApp(world);
  await openTab("Support");
  return world;
}

async function writeReport(text = TEXT) {
  await press(/^Report Error/);
  await type("What went wrong?", text);
}

async function send() {
  await press("Send Report");
  await screen.findByText("Sent");
}

test("the help centre opens in the in-app browser", async () => {
  await openSupport();
  await press(/^Help Centre/);
  expect(openBrowserAsync.mock.calls[0][0]).toBe("http://backend.test/help");
});

test("Support shows the version", async () => {
  await openSupport();
  sees("1.0.0");
});

test("the privacy page opens with no backend", async () => {
  await openSupport(createWorld());
  await press("Privacy");
  sees(/no advertising and no analytics/);
});

test("a report of nine characters is refused at its field", async () => {
  await openSupport();
  await writeReport("123456789");
  await press("Send Report");
  sees("Describe the fault in at least 10 characters.");
});

test("an unsent description survives leaving the form", async () => {
  await openSupport();
  await writeReport();

  await press("Back");
  await press(/^Report Error/);

  expect(screen.getByLabelText("What went wrong?")).toHaveDisplayValue(TEXT);
});

test("a report carries no token, account id, device name or lens map", async () => {
  const world = await worldWith([{}], { cloud: createCloud() });
  const { token, userId } = await world.cloud.signIn(
    world.phone,
    "sam@example.com",
  );
  await openConnected("Support", world);
  await writeReport();

  await send();

  const sent = JSON.stringify(reportRequest(world));
  expect(sent).toContain("RX-10482");
  for (const secret of [
    token,
    userId,
    "sam@",
    "Cooke",
    "A Cam",
    world.aCam.id,
    "motorDeviceId",
  ]) {
    expect(sent).not.toContain(secret);
  }
});

test("the form shows the device info that will be sent", async () => {
  await openConnected("Support");
  await writeReport();
  sees(/serial RX-10482.*Channel: 3/);
});

test("with the switch off, a report carries no device info", async () => {
  const world = await openConnected(
    "Support",
    createWorld({ cloud: createCloud() }),
  );
  await writeReport();

  await press("Include device info");
  await send();

  expect(JSON.parse(reportRequest(world).body).deviceSnapshot).toBeNull();
});

test("a report's reference is the start of its id on the server", async () => {
  const { cloud } = await openSupport();
  await writeReport();

  await send();

  const [{ id }] = await cloud.store.newestReports(1);
  sees(`Reference ${id.slice(0, 8).toUpperCase()}`);
});

async function queueReportWhileServerIsDown() {
  const cloud = createCloud();
  const fetch = jest
    .spyOn(cloud, "fetch")
    .mockRejectedValueOnce(new Error("Down"));
  const world = await openSupport(createWorld({ cloud }));
  await writeReport();
  await press("Send Report");
  expect(fetch).toHaveBeenCalledTimes(1);
  sees("Queued");
  return world;
}

test("a queued report is sent after a restart", async () => {
  const world = await queueReportWhileServerIsDown();

  await restart(world);
  await openTab("Support");

  expect(await screen.findByText("Sent")).toBeOnTheScreen();
});

test("a queued report is retried on a timer", async () => {
  await queueReportWhileServerIsDown();
  await wait(30_000);
  expect(await screen.findByText("Sent")).toBeOnTheScreen();
});
