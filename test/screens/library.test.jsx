import { fireEvent, screen } from "@testing-library/react-native";
import { writeLensFile } from "../../app/utils/lensFile.js";
import { fileOf, lensContent } from "../lenses.js";
import { COOKE_ROW, IRIS, openLensMaps, worldWith } from "./lensSteps.js";
import {
  control,
  openConnected,
  press,
  readerAction,
  sees,
  seesNo,
  type,
  wait,
} from "./user.jsx";

const ZOOM_LENS = { maker: "Angénieux", name: "EZ-1" };
const COOKE_MENU = "Actions for Cooke S4/i 50mm, focus";
const MAIN_MENU = "Import, share and account";
const SENDING = { flags: { sendToController: true } };

const library = async ({ phone }) =>
  (await phone.lensMaps.getAll()).map(
    (map) => `${map.name} at ${map.focalLengthMm}`,
  );

async function chooseFile(world, text) {
  world.services.files.pick.mockResolvedValue(fileOf(text));
  for (const name of [MAIN_MENU, "Import a file", "Choose a File"]) {
    await press(name);
  }
}

async function previewMixedFile() {
  const world = await openLensMaps([{}, ZOOM_LENS]);
  const maps = [{ focalLengthMm: 52 }, ZOOM_LENS, { name: "75mm" }];
  await chooseFile(world, writeLensFile(maps.map(lensContent)));
  return world;
}

test("a fresh install has no lens maps", async () => {
  await openLensMaps();
  sees("No lens maps yet. Create your first.");
});

test("maps are listed by maker, in natural order", async () => {
  await openLensMaps([{ name: "100mm" }, ZOOM_LENS, { name: "25mm" }]);

  const texts = screen.getAllByText(/mm$|EZ|Cooke|Angé/);

  expect(texts.map((text) => text.props.children)).toEqual([
    "Angénieux",
    "EZ-1",
    "Cooke",
    "25mm",
    "100mm",
  ]);
});

test("search narrows the list", async () => {
  await openLensMaps([{}, ZOOM_LENS]);

  await type("Search lens maps", "ANGENIEUX");

  sees("EZ-1");
  seesNo("Cooke");
});

test("a long list draws only its first rows", async () => {
  await openLensMaps(
    Array.from({ length: 100 }, (_, index) => ({ name: `${index}mm` })),
  );
  expect(screen.getAllByText(/^\d+mm$/).length).toBeLessThan(20);
});

test("the swipe's Delete asks first", async () => {
  const world = await openLensMaps([{}]);

  fireEvent.press(
    screen.getByLabelText("Delete", { includeHiddenElements: true }),
  );
  sees("Delete this lens map?");
  await press("Cancel");

  expect(await library(world)).toHaveLength(1);
});

test("a screen reader can delete a map", async () => {
  await openLensMaps([{}]);

  await readerAction(COOKE_ROW, "delete");
  await press("Delete Map");

  seesNo("S4/i 50mm");
});

test("Map another axis starts on the lens's next ring", async () => {
  await openLensMaps([{}, IRIS]);
  for (const name of [COOKE_MENU, "Map another axis"]) await press(name);
  expect(control("Cooke S4/i 50mm, Zoom · mm")).toBeOnTheScreen();
});

test("Duplicate starts a second copy", async () => {
  const world = await openLensMaps([{}]);
  for (const name of [COOKE_MENU, /^Duplicate/, "Save"]) await press(name);
  expect(await library(world)).toEqual([
    "S4/i 50mm at 50",
    "S4/i 50mm (2) at 50",
  ]);
});

test.each([
  [COOKE_MENU, "Share this map", 1],
  [COOKE_MENU, /^Share this lens/, 2],
  [MAIN_MENU, "Share all maps", 3],
])("%s, %s gives a file of %i", async (menu, item, count) => {
  const { services } = await openLensMaps([{}, IRIS, ZOOM_LENS]);

  await press(menu);
  await press(item);

  const [, text] = services.files.share.mock.calls[0];
  expect(JSON.parse(text).maps).toHaveLength(count);
});

test("an import shows its plan before it writes", async () => {
  const world = await previewMixedFile();

  for (const count of ["New, 1", "Identical, 1", "Clashing, 1"]) {
    expect(screen.getByLabelText(count)).toBeOnTheScreen();
  }
  expect(await library(world)).toHaveLength(2);
});

test.each([
  ["Mine", ["S4/i 50mm at 50"]],
  ["Both", ["S4/i 50mm at 50", "S4/i 50mm (2) at 52"]],
  ["File’s", ["S4/i 50mm at 52"]],
])("keeping %s in a clash gives %p", async (choice, kept) => {
  const world = await previewMixedFile();

  await press(`Keep for Cooke S4/i 50mm, focus: ${choice}`);
  await press(/^Import \d/);

  expect(await library(world)).toEqual(["EZ-1 at 50", "75mm at 50", ...kept]);
});

test("an import overwrites nothing unasked", async () => {
  const world = await previewMixedFile();
  await press("Import 1 Map");
  expect(await library(world)).toContain("S4/i 50mm at 50");
});

test("a broken file is refused with the place of its fault", async () => {
  const world = await openLensMaps();
  await chooseFile(world, writeLensFile([lensContent({ unit: "mm" })]));
  sees('Map 1 (Cooke S4/i 50mm), "unit": The unit for focus is ft or m.');
});

async function sendToController(world) {
  await openConnected("Lens Maps", world);
  await press(/^Send to controller/);
  await press("Cooke S4/i 50mm, Focus");
  await wait();
}

test("with its flag on, a map reaches the controller", async () => {
  const world = await worldWith([{}], SENDING);

  await sendToController(world);

  sees("Sent S4/i 50mm to the controller.");
  expect(world.aCam.received("putLensMap")[0].payload.marks[2]).toEqual({
    position: 60000,
    value: "inf",
  });
});

test("a map that the receiver refuses is reported", async () => {
  const world = await worldWith([{}], SENDING);
  world.aCam.refuse("putLensMap", "No hand controller");

  await sendToController(world);

  sees("Not sent: No hand controller");
});

test("nothing can be sent without a receiver", async () => {
  await openLensMaps([{}], SENDING);
  expect(
    control("Send to controller, Connect a receiver first"),
  ).toBeDisabled();
});
