import { screen } from "@testing-library/react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { marksOf } from "../lenses.js";
import { worldWith } from "./lensSteps.js";
import {
  control,
  openApp,
  openTab,
  press,
  restart,
  sees,
  type,
} from "./user.jsx";

async function openCalculator(maps = []) {
  const world = await openApp(await worldWith(maps));
  await openTab("Depth of Field");
  return world;
}

async function chooseCircle(name) {
  await press(/^Circle of confusion/);
  await press(name);
}

const seesReading = (name) =>
  expect(screen.getByLabelText(name)).toBeOnTheScreen();

test("50 mm at f/4, 10 ft shows all four figures in feet", async () => {
  await openCalculator();

  await press("Unit: ft");
  await type("Aperture", "4");
  await type("Focus distance", "10");

  seesReading("Near limit, 8′ 9″");
  seesReading("Far limit, 11′ 8″");
  seesReading("Total depth, 2′ 11″");
  seesReading("Hyperfocal, 68′ 6″");
});

test("switching the unit keeps the distance", async () => {
  await openCalculator();
  await press("Unit: ft");
  sees("Reads as 9′ 10.11″");
});

test("focus at ∞ has a near limit", async () => {
  await openCalculator();
  await press("Infinity");
  sees("Sharp from 29.76 m to ∞");
});

test.each([
  ["Focal length", "", "Enter millimetres, such as 50."],
  ["Aperture", "0", "Enter a stop, such as 2.8."],
  [
    "Focus distance",
    "5cm",
    "The distance must be longer than the focal length.",
  ],
  ["Custom circle", "0.004", "Enter 0.005 to 0.1 mm."],
  ["Custom circle", "0.11", "Enter 0.005 to 0.1 mm."],
])(
  "%s %p gets a message in place of a result",
  async (field, text, message) => {
    await openCalculator();
    await chooseCircle(/^Custom,/);

    await type(field, text);

    sees(message);
    seesReading("Near limit, none");
  },
);

test("a preset sets the circle of confusion", async () => {
  await openCalculator();
  await chooseCircle(/^16 mm cine, 0.015 mm/);
  seesReading("Hyperfocal, 59.57 m");
});

test("a custom circle is remembered with the unit", async () => {
  const world = await openCalculator();
  await press("Unit: ft");
  await chooseCircle(/^Custom,/);
  await type("Custom circle", "0,018");

  await restart(world);
  await openTab("Depth of Field");

  sees("Custom · 0.018");
  expect(control("Unit: ft")).toBeChecked();
});

test("a lens map gives its focal length", async () => {
  await openCalculator([{ focalLengthMm: 75 }]);

  await press("Lens map, None");
  await press(/^Cooke/);

  expect(screen.getByLabelText("Focal length")).toHaveDisplayValue("75");
});

test("a zoom map holds the focal length to its range", async () => {
  await openCalculator([
    { axis: "zoom", unit: "mm", marks: marksOf({ 0: 90, 60000: 30 }) },
  ]);
  await press("Lens map, None");
  await press(/^Cooke/);

  await type("Focal length", "100");

  sees("This lens covers 30 to 90 mm.");
});

test("the limits stay in view while the keyboard is up", async () => {
  await openCalculator();
  const keyboardUp = (select) => select({ isVisible: true, height: 300 });

  await useKeyboardState.withImplementation(keyboardUp, async () => {
    await type("Aperture", "4");
    seesReading("Near, 2.63 m");
  });
});
