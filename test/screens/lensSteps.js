import { marksOf } from "../lenses.js";
import { turnKnobAQuarter } from "./gestures.js";
import { openApp, openConnected, openTab, press, type } from "./user.jsx";
import { createWorld } from "./world.js";

export const COOKE_ROW = /^Cooke S4\/i 50mm, focus/;
export const IRIS = {
  axis: "iris",
  unit: "fstop",
  marks: marksOf({ 0: 4, 60000: 16 }),
};

// Each of `maps` says how one stored map differs from the usual Cooke.
export async function worldWith(maps, options) {
  const world = createWorld(options);
  for (const changes of maps) await world.phone.add(changes);
  return world;
}

export async function openLensMaps(maps = [], options) {
  const world = await openApp(await worldWith(maps, options));
  await openTab("Lens Maps");
  return world;
}

export async function startMap(maker = "Cooke", name = "S4/i 50mm") {
  await press("New");
  await type("Maker", maker);
  await type("Lens name", name);
}

export async function addMarks(...texts) {
  for (const text of texts) {
    await turnKnobAQuarter();
    await type("Mark value", text);
    await press("Add Mark");
  }
}

export async function editStoredMap(changes = {}) {
  const world = await openLensMaps([changes]);
  await press(COOKE_ROW);
  return world;
}

export async function editWithMotor() {
  const world = await openConnected("Lens Maps", await worldWith([{}]));
  await press(COOKE_ROW);
  return world;
}

export async function mountLens(maps = [{}, IRIS]) {
  const world = await openConnected("Motor Control", await worldWith(maps));
  await press("Lens, None");
  await press(/^Cooke S4/);
  return world;
}
