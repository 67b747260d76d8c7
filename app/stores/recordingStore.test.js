import assert from "node:assert/strict";
import test from "node:test";
import { connectedRig } from "../../test/bluetoothRig.js";

async function startingRig() {
  const rig = await connectedRig();
  rig.aCam.set({ cameraSilent: true });
  rig.recording().request("start");
  await rig.wait(1000);
  return rig;
}

test("an ack alone does not complete a start", async () => {
  const rig = await startingRig();
  assert.equal(rig.recording().status, "starting");
});

test("only the awaited value completes a transition", async () => {
  const rig = await startingRig();

  rig.aCam.change({ recording: false });
  await rig.wait(500);

  assert.equal(rig.recording().status, "starting");
});

test("a tap during a transition sends nothing", async () => {
  const rig = await startingRig();

  rig.recording().request("stop");
  await rig.wait(500);

  assert.equal(rig.aCam.received("rec").length, 1);
});

test("the 5 s run from the tap", async () => {
  const rig = await startingRig();

  await rig.wait(3999);
  assert.equal(rig.recording().status, "starting");
  await rig.wait(1);

  assert.equal(rig.recording().status, "unknown");
});

test("a late camera event wins", async () => {
  const rig = await startingRig();
  await rig.wait(10_000);

  rig.aCam.pressCameraRec();
  await rig.wait(100);

  assert.equal(rig.recording().status, "recording");
});

test("a camera that says nothing is unknown", async () => {
  const rig = await connectedRig();

  rig.aCam.change({ recording: null });
  await rig.wait(100);

  assert.equal(rig.recording().status, "unknown");
});

test("a refused start goes back to stopped", async () => {
  const rig = await connectedRig();
  rig.aCam.refuse("rec", "No card");

  rig.recording().request("start");
  await rig.wait(500);

  assert.equal(rig.recording().status, "stopped");
});

test("a lost link makes REC unknown", async () => {
  const rig = await connectedRig();
  rig.aCam.set({ powered: false });
  assert.equal(rig.recording().status, "unknown");
});

test("a lost start is not retried after a stop", async () => {
  const rig = await connectedRig();
  rig.radio.set({ loss: 1 });
  rig.recording().request("start");
  await rig.wait(200);
  rig.radio.set({ loss: 0 });
  rig.aCam.pressCameraRec();
  await rig.wait(200);

  rig.recording().request("stop");
  await rig.wait(10_000);

  assert.equal(rig.aCam.getState().recording, false);
});

test("REC goes ahead of waiting positions", async () => {
  const rig = await connectedRig({ maxMtu: 23 });
  for (const axis of ["focus", "iris", "zoom"]) rig.motors().move(axis, 100);

  rig.recording().request("start");
  await rig.wait(2000);

  const types = rig.aCam.log.getState().frames.map((frame) => frame.type);
  assert.deepEqual(types.slice(1), ["motorPos", "rec", "motorPos", "motorPos"]);
});

test("nothing is sent when the camera type is none", async () => {
  const rig = await connectedRig();
  rig.aCam.change({ cameraType: "none" });
  await rig.wait(100);

  rig.recording().request("start");
  await rig.wait(500);

  assert.deepEqual(rig.aCam.received("rec"), []);
});
