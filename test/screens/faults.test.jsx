import FocusDiagram from "../../app/components/FocusDiagram.jsx";
import {
  control,
  openApp,
  openConnected,
  openTab,
  press,
  sees,
} from "./user.jsx";
import { createWorld } from "./world.js";

jest.mock("../../app/components/FocusDiagram.jsx");

async function crash() {
  const world = await openConnected();
  FocusDiagram.mockImplementation(() => {
    throw new TypeError("Cannot draw Cooke S4/i");
  });
  // React logs each error that a boundary catches.
  const log = jest.spyOn(console, "error").mockImplementation(() => {});
  await openTab("Depth of Field");
  log.mockRestore();
  return world;
}

function worldWithBrokenStorage() {
  const world = createWorld();
  const open = jest
    .spyOn(world.services, "openSqlite")
    .mockRejectedValue(new Error("disk I/O error"));
  return { ...world, mend: () => open.mockResolvedValue(world.phone.sql) };
}

test("Try Again after a crash keeps the connection", async () => {
  await crash();
  await press("Try Again");
  expect(control(/^A Cam, connected/)).toBeOnTheScreen();
});

test("a crash is reported without the error's own words", async () => {
  const { phone } = await crash();

  await press("Report the Fault");
  await press("Send Report");

  const [{ text }] = await phone.storage.reports.all();
  expect(text).toMatch(/^The app stopped with TypeError\.\nat /);
  expect(text).not.toContain("Cooke");
});

test("the receiver works when storage cannot be opened", async () => {
  await openConnected("Motor Control", worldWithBrokenStorage());
  expect(control("Focus")).toBeEnabled();
});

test("storage that cannot be opened can be tried again", async () => {
  const { mend } = await openApp(worldWithBrokenStorage());
  await openTab("Lens Maps");
  sees("disk I/O error");

  mend();
  await press("Try Again");

  sees("No lens maps yet. Create your first.");
});
