import assert from "node:assert/strict";
import test from "node:test";
import { connectedRig } from "../../test/bluetoothRig.js";

const actions = (rig) =>
  rig.aCam.received("calibrate").map((frame) => frame.payload.action);

async function endlesslyCalibratingRig() {
  const rig = await connectedRig();
  rig.aCam.set({ gearLoose: true });
  rig.calibration().start(1);
  await rig.wait(1000);
  return rig;
}

test("a calibration that ends in time is left alone", async () => {
  const rig = await connectedRig();

  rig.calibration().start(1);
  await rig.wait(40_000);

  assert.deepEqual(actions(rig), ["start"]);
});

test("a calibration is stopped after 30 s", async () => {
  const rig = await endlesslyCalibratingRig();

  await rig.wait(28_900);
  assert.deepEqual(actions(rig), ["start"]);
  await rig.wait(300);

  assert.deepEqual(actions(rig), ["start", "stop"]);
});

test("a calibration that ran out while the link was down is stopped on reconnect", async () => {
  const rig = await endlesslyCalibratingRig();
  await rig.wait(20_000);
  rig.aCam.set({ powered: false });
  await rig.wait(15_000);

  rig.aCam.set({ powered: true });
  await rig.wait(3000);

  assert.deepEqual(actions(rig), ["start", "stop"]);
});

test("going to the background stops a calibration", async () => {
  const rig = await endlesslyCalibratingRig();

  rig.stores.pause();
  await rig.wait(100);

  assert.deepEqual(actions(rig), ["start", "stop"]);
});

test("a calibrating motor is not driven", async () => {
  const rig = await endlesslyCalibratingRig();

  rig.motors().release("focus", 100);
  await rig.wait(500);

  assert.deepEqual(rig.aCam.received("motorPos"), []);
});

test("no calibration starts while recording", async () => {
  const rig = await connectedRig();
  rig.aCam.pressCameraRec();
  await rig.wait(100);

  rig.calibration().start(1);
  await rig.wait(500);

  assert.deepEqual(actions(rig), []);
});

test("a lost start is not retried after a stop", async () => {
  const rig = await connectedRig();
  rig.radio.set({ loss: 1 });
  rig.calibration().start(1);
  await rig.wait(500);
  rig.radio.set({ loss: 0 });

  rig.calibration().stop(1);
  await rig.wait(5000);

  assert.deepEqual(actions(rig), ["stop"]);
});
