import assert from "node:assert/strict";
import test from "node:test";
import { connectedRig } from "../../test/bluetoothRig.js";
import { readSettings } from "../utils/receiverSettings.js";

const confirmed = (rig) => readSettings(rig.connection().reported);

test("a write builds on the one before it", async () => {
  const rig = await connectedRig();

  rig.settings().change("radio.channel", 5);
  rig.settings().change("radio.powerLevel", "high");
  await rig.wait(1000);

  assert.deepEqual(rig.aCam.getState().radio, {
    channel: 5,
    powerLevel: "high",
  });
});

test("a write does not carry a refused value along", async () => {
  const rig = await connectedRig();
  rig.aCam.refuse("setRadio", "Channel is in use");

  rig.settings().change("radio.channel", 5);
  rig.settings().change("radio.powerLevel", "high");
  await rig.wait(1000);

  assert.deepEqual(rig.aCam.getState().radio, {
    channel: 3,
    powerLevel: "high",
  });
});

test("an old retry never overtakes a newer choice", async () => {
  const rig = await connectedRig();
  rig.radio.set({ loss: 1 });
  rig.settings().change("radio.channel", 5);
  await rig.wait(500);
  rig.radio.set({ loss: 0 });

  rig.settings().change("radio.channel", 6);
  await rig.wait(10_000);

  assert.equal(rig.aCam.getState().radio.channel, 6);
});

test("a value whose answers were all lost is found by reading again", async () => {
  const rig = await connectedRig();
  const { receive } = rig.aCam;
  rig.aCam.receive = (frame) => {
    rig.radio.set({ loss: frame.type === "setRadio" ? 1 : 0 });
    receive(frame);
    rig.radio.set({ loss: 0 });
  };

  rig.settings().change("radio.channel", 5);
  await rig.wait(5000);

  assert.equal(confirmed(rig)["radio.channel"], 5);
  assert.deepEqual(rig.settings().errors, {});
});

test("an acked value that the receiver did not keep is an error", async () => {
  const rig = await connectedRig();
  const { receive } = rig.aCam;
  rig.aCam.receive = (frame) =>
    receive({ ...frame, payload: { ...frame.payload, powerLevel: "mid" } });

  rig.settings().change("radio.powerLevel", "high");
  await rig.wait(1000);

  assert.match(rig.settings().errors["radio.powerLevel"], /did not keep/);
});

test("one refusal does not stop the rest of a preset", async () => {
  const rig = await connectedRig();

  const done = rig
    .settings()
    .changeAll({ "camera.cameraType": "Bolex", "motor1.response": "fast" });
  await rig.wait(1000);

  assert.deepEqual(await done, { "camera.cameraType": "Unknown camera type" });
  assert.equal(confirmed(rig)["motor1.response"], "fast");
});

test("a silent receiver ends a preset at its first value", async () => {
  const rig = await connectedRig();
  rig.aCam.set({ silent: true });

  const done = rig
    .settings()
    .changeAll({ "camera.cameraType": "RED", "motor1.response": "fast" });
  await rig.wait(8000);

  assert.equal((await done)["motor1.response"], "Device did not respond");
  assert.deepEqual(rig.aCam.received("setMotor"), []);
});

test("one receiver's errors do not follow to the next", async () => {
  const rig = await connectedRig();
  rig.settings().change("radio.channel", 99);
  await rig.wait(1000);

  rig.connection().connect(rig.bCam);

  assert.deepEqual(rig.settings().errors, {});
});
