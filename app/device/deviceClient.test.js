import assert from "node:assert/strict";
import test from "node:test";
import { connectedRig } from "../../test/bluetoothRig.js";

const seqsOf = (frames) => frames.map((frame) => frame.seq);

test("a command is not retried before 2 s", async () => {
  const rig = await connectedRig();
  rig.aCam.set({ silent: true });

  rig.settings().change("radio.channel", 5);
  await rig.wait(1999);

  assert.equal(rig.aCam.received("setRadio").length, 1);
});

test("an unanswered command is retried once, under the same seq", async () => {
  const rig = await connectedRig();
  rig.aCam.set({ silent: true });

  rig.settings().change("radio.channel", 5);
  await rig.wait(20_000);

  assert.deepEqual(seqsOf(rig.aCam.received("setRadio")), [2, 2]);
});

test("seq runs on across connections", async () => {
  const rig = await connectedRig();

  rig.connection().connect(rig.aCam);
  await rig.wait(2000);

  assert.deepEqual(seqsOf(rig.aCam.received("getInfo")), [1, 2]);
});

const MALFORMED = {
  "a channel that is text": { radio: { channel: "5", powerLevel: "mid" } },
  "a radio that is null": { radio: null },
  "a motor with no slot": { motors: [{ motorClass: "focus" }] },
  "devices that are not a list": { devices: {} },
  "a position past the end": { positions: [70000, 0, 0] },
  "a recording that is text": { recording: "yes" },
};
for (const [what, changes] of Object.entries(MALFORMED)) {
  test(`a state frame with ${what} changes nothing`, async () => {
    const rig = await connectedRig();
    const before = rig.connection().reported;

    rig.aCam.change({ ...changes, cameraType: "Sony" });
    await rig.wait(500);

    assert.equal(rig.connection().reported, before);
  });
}

test("unknown fields are ignored", async () => {
  const rig = await connectedRig();

  rig.aCam.change({
    battery: 80,
    radio: { channel: 7, powerLevel: "low", band: 2 },
  });
  await rig.wait(500);

  assert.deepEqual(rig.connection().reported.radio, {
    channel: 7,
    powerLevel: "low",
  });
});
