import { fireEvent, screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { marksOf } from "../lenses.js";
import { fillDisk } from "../sqlite.js";
import { touchKnob, turnKnobAQuarter } from "./gestures.js";
import {
  addMarks,
  COOKE_ROW,
  openLensMaps,
  startMap,
  worldWith,
} from "./lensSteps.js";
import {
  control,
  meanwhile,
  openConnected,
  openTab,
  press,
  readerAction,
  restart,
  sees,
  seesNo,
  type,
  wait,
} from "./user.jsx";

const focusOf = (receiver) => receiver.getState().positions[0];
const savedMap = async ({ phone }) => (await phone.lensMaps.getAll())[0];
const savedValues = async (world) =>
  (await savedMap(world)).marks.map((mark) => mark.value);

async function editStoredMap(changes = {}) {
  const world = await openLensMaps([changes]);
  await press(COOKE_ROW);
  return world;
}

async function editWithMotor() {
  const world = await openConnected("Lens Maps", await worldWith([{}]));
  await press(COOKE_ROW);
  return world;
}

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

test("a mark typed 1,23 is 1.23", async () => {
  const world = await openLensMaps();
  await startMap();

  await addMarks("1,23", "2");
  await press("Save");

  expect(await savedValues(world)).toEqual([1.23, 2]);
});

test("an ∞ mark is still ∞ after a restart", async () => {
  const world = await openLensMaps();
  await startMap();
  await press("Infinity");
  await press("Add Mark");
  await addMarks("30");
  await press("Save");

  await restart(world);
  await openTab("Lens Maps");
  await press(COOKE_ROW);

  expect(control("∞, 0")).toBeOnTheScreen();
});

test("the field shows how it reads the text", async () => {
  await editStoredMap();
  await type("Mark value", "66");
  await press("Inches sign");
  sees("Reads as 5′ 6″");
});

test("after Add Mark the field is ready for the next value", async () => {
  await editStoredMap();

  await addMarks("3");

  expect(screen.getByLabelText("Mark value")).toHaveDisplayValue("");
  expect(TextInput.prototype.focus).toHaveBeenCalled();
});

test("an unreadable value stays in the field, with a message", async () => {
  await editStoredMap();

  await addMarks(`5'14"`);

  sees(/^Enter a distance/);
  expect(screen.getByLabelText("Mark value")).toHaveDisplayValue(`5'14"`);
});

test("a mark out of order blocks Save by name", async () => {
  const world = await editStoredMap({
    marks: marksOf({ 0: 2, 20000: 5, 40000: 10 }),
  });

  await addMarks("30");
  await press("Save");

  sees("Values must change in one direction. Check the 30′ 0″ mark.");
  expect(await savedValues(world)).toEqual([2, 5, 10]);
});

test("a mark's value can be edited", async () => {
  const world = await editStoredMap();

  await press(/^10′ 0″/);
  await type("Value", "12");
  await press("Done");
  await press("Save");

  expect(await savedValues(world)).toEqual([2, 12, Infinity]);
});

test("a mark can be moved to the knob's position", async () => {
  const world = await editWithMotor();

  for (const name of [/^10′ 0″/, "From Knob", "Done", "Save"])
    await press(name);

  expect((await savedMap(world)).marks[1]).toMatchObject({
    position: 31000,
    value: 10,
  });
});

test("a mark can be removed", async () => {
  const world = await editStoredMap();
  for (const name of [/^10′ 0″/, "Remove Mark", "Save"]) await press(name);
  expect(await savedValues(world)).toEqual([2, Infinity]);
});

test("a saved map cannot be turned into another ring's", async () => {
  await editStoredMap();

  await press("Cooke S4/i 50mm, Focus · feet");

  sees("Axis");
  seesNo("Iris");
});

test("a maker can be picked from the list", async () => {
  await openLensMaps();
  for (const name of ["New", "Choose a maker", "Angénieux"]) await press(name);
  expect(screen.getByLabelText("Maker")).toHaveDisplayValue("Angénieux");
});

test("the next new map starts with the last maker", async () => {
  await editStoredMap();
  await press("Save");

  await press("New");

  expect(screen.getByLabelText("Maker")).toHaveDisplayValue("Cooke");
});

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

  for (const name of ["Back", COOKE_ROW, "Discard", "Discard Draft", COOKE_ROW])
    await press(name);

  sees("Marks · 3 of 64");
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

test("the optical curve is offered with the gap that it closes", async () => {
  const world = await editStoredMap();
  sees(/80 % apart: linear reads 6′ 0″, optical 3′ 4″/);

  await press("Use Optical Curve");
  await press("Save");

  expect((await savedMap(world)).curve).toBe("optical");
});

test("the knob's reading follows the curve", async () => {
  await editWithMotor();
  await press("Curve: Optical");
  sees("≈ 5′ 3″");
});
