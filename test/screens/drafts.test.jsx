import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { fillDisk } from "../sqlite.js";
import {
  addMarks,
  COOKE_ROW,
  editStoredMap,
  editWithMotor,
} from "./lensSteps.js";
import {
  control,
  meanwhile,
  openTab,
  press,
  restart,
  sees,
  seesNo,
  type,
  wait,
} from "./user.jsx";

test("a draft is offered back after the app was killed", async () => {
  const world = await editStoredMap();
  await addMarks("3");

  await restart(world);
  await openTab("Lens Maps");
  await press(/Unsaved · Focus · 4 marks/);

  expect(control(/^3′ 0″/)).toBeOnTheScreen();
});

test("a draft survives a link that is lost for good", async () => {
  const { aCam } = await editWithMotor();
  await addMarks("9");

  await meanwhile(() => aCam.set({ powered: false }));
  await wait(30_000);
  await openTab("Lens Maps");

  sees("Marks · 4 of 64");
});

test("discarding a draft leaves the saved map as it was", async () => {
  await editStoredMap();
  await addMarks("3");

  for (const name of [
    "Back",
    COOKE_ROW,
    "Discard",
    "Discard Draft",
    COOKE_ROW,
  ]) {
    await press(name);
  }

  sees("Marks · 3 of 64");
});

test("a discarded draft leaves the list", async () => {
  await editStoredMap();
  await addMarks("3");

  for (const name of ["Back", /Unsaved/, "Discard", "Discard Draft"]) {
    await press(name);
  }

  sees("Cooke");
  seesNo("Drafts");
});

test("a saved map leaves no draft", async () => {
  await editStoredMap();
  await addMarks("3");
  await press("Save");
  seesNo("Drafts");
});

test("a failed save keeps the draft", async () => {
  const { phone } = await editStoredMap();
  await addMarks("3");
  await fillDisk(phone.sql);

  await press("Save");

  sees(/^Could not save. Your draft is kept/);
  expect((await phone.storage.drafts.all())[0].marks).toHaveLength(4);
});

test("turning to two columns keeps a half-typed mark", async () => {
  await editStoredMap();
  await type("Mark value", "4.5");
  const window = { ...Dimensions.get("window"), width: 1180, height: 820 };

  await meanwhile(() => Dimensions.set({ window }));

  expect(screen.getByLabelText("Mark value")).toHaveDisplayValue("4.5");
});
