import { screen } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { marksOf } from "../lenses.js";
import {
  addMarks,
  COOKE_ROW,
  editStoredMap,
  editWithMotor,
  IRIS,
  openLensMaps,
  startMap,
} from "./lensSteps.js";
import {
  control,
  openTab,
  press,
  restart,
  sees,
  seesNo,
  type,
} from "./user.jsx";

const savedMap = async ({ phone }) => (await phone.lensMaps.getAll())[0];
const savedValues = async (world) =>
  (await savedMap(world)).marks.map((mark) => mark.value);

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

  for (const name of [/^10′ 0″/, "From Knob", "Done", "Save"]) {
    await press(name);
  }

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

async function saveAMapInMetres() {
  await openLensMaps([{ unit: "m" }, { ...IRIS, name: "75mm" }]);
  await press(COOKE_ROW);
  await press("Save");
}

test("saving an iris map does not send the next map back to feet", async () => {
  await saveAMapInMetres();

  for (const name of [/^Cooke 75mm, iris/, "Save", "New"]) await press(name);

  expect(control("Unit: m")).toBeChecked();
});

test("another axis of a lens starts in the last distance unit", async () => {
  await saveAMapInMetres();

  await press("Actions for Cooke 75mm, iris");
  await press("Map another axis");

  sees("Focus · metres");
});
