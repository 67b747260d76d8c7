import assert from "node:assert/strict";
import { after, test } from "node:test";
import { startPreview } from "./preview.js";

const LIMIT = { timeout: 90_000 };

const preview = await startPreview();
after(preview.close);

test(
  "a receiver is set up from scan to slider with no console error",
  LIMIT,
  async () => {
    const user = await preview.open();
    await user.press(/^A Cam/);

    await user.press(/^Device Settings/);
    await user.press("Channel, 3");
    await user.choose("5");
    await user.press("Back");
    await user.sees("Connected · Channel 5 · ARRI");

    await user.press("REC, Stopped");
    await user.sees("Recording");

    await user.press(/^Motor Control/);
    await user.dragUp("Focus", 400);
    await user.inSimulator(() =>
      user.sees('{"axis":"focus","position":65535}'),
    );

    assert.deepEqual(user.errors, []);
  },
);

test("a lens mapped with the knob is there after a reload", LIMIT, async () => {
  const user = await preview.open();
  await user.press(/^A Cam/);
  await user.press(/^Lens Maps, /);
  await user.press("New");
  await user.type("Maker", "Cooke");
  await user.type("Lens name", "S4/i 50mm");
  for (const value of ["5'6", "12", "inf"]) {
    await user.turn("Focus knob", 0.25);
    await user.type("Mark value", value);
    // A mark is refused until the motor has confirmed its position.
    while (await user.find("textbox", "Mark value").inputValue()) {
      await user.press("Add Mark");
    }
  }
  await user.sees("Marks · 3 of 64");
  await user.press("Save");
  await user.sees("Focus · 3 marks · feet");

  await user.page.reload();
  await user.openTab("Lens Maps");
  await user.press(/^Cooke S4\/i 50mm/);

  // The motor starts at 31 000, and a quarter turn is 8 192 positions.
  await user.find("button", /^5′ 6″, 39\s\d{3}$/).waitFor();
  await user.find("button", /^∞, 55\s\d{3}$/).waitFor();
  assert.deepEqual(user.errors, []);
});
