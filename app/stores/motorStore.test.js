import assert from "node:assert/strict";
import test from "node:test";
import { connectedRig } from "../../test/bluetoothRig.js";

const payloads = (rig) =>
  rig.aCam.received("motorPos").map((frame) => frame.payload);
const positions = (rig) => payloads(rig).map((payload) => payload.position);

async function rigWith(settings) {
  const rig = await connectedRig();
  rig.settings().changeAll(settings);
  await rig.wait(1000);
  return rig;
}

test("a flipped motor is sent the inverted position", async () => {
  const rig = await rigWith({ "motor1.flipped": true });

  rig.motors().release("focus", 535);
  await rig.wait(500);

  assert.deepEqual(payloads(rig), [{ axis: "focus", position: 65000 }]);
});

test("a flipped motor's reported position is shown unflipped", async () => {
  const rig = await rigWith({ "motor1.flipped": true });
  assert.equal(rig.motors().positions.focus, 65535 - 31000);
});

test("two motors that agree in flip share one frame", async () => {
  const rig = await rigWith({ "motor2.motorClass": "focus" });

  rig.motors().release("focus", 535);
  await rig.wait(500);

  assert.deepEqual(payloads(rig), [{ axis: "focus", position: 535 }]);
});

test("two motors that differ in flip get a frame each", async () => {
  const rig = await rigWith({
    "motor2.motorClass": "focus",
    "motor2.flipped": true,
  });

  rig.motors().release("focus", 535);
  await rig.wait(500);

  assert.deepEqual(payloads(rig), [
    { axis: "focus", position: 535, slot: 1 },
    { axis: "focus", position: 65000, slot: 2 },
  ]);
});

test("an axis gets at most 30 updates a second", async () => {
  const rig = await connectedRig({ intervalMs: 1 });

  for (let ms = 0; ms < 1000; ms += 2) {
    rig.motors().move("focus", ms);
    await rig.wait(2);
  }

  assert.equal(positions(rig).length, 30);
});

test("a superseded position is never sent", async () => {
  const rig = await connectedRig();

  for (const position of [1, 2, 3]) rig.motors().move("focus", position);
  rig.motors().release("focus", 4);
  await rig.wait(500);

  assert.deepEqual(positions(rig), [1, 4]);
});

async function rigWithLostRelease() {
  const rig = await connectedRig();
  rig.radio.set({ loss: 1 });
  rig.motors().release("focus", 100);
  await rig.wait(500);
  rig.radio.set({ loss: 0 });
  return rig;
}

test("a lost release is retried", async () => {
  const rig = await rigWithLostRelease();
  await rig.wait(2000);
  assert.deepEqual(positions(rig), [100]);
});

test("a lost release is not retried once a new drag began", async () => {
  const rig = await rigWithLostRelease();

  rig.motors().move("focus", 200);
  await rig.wait(5000);

  assert.deepEqual(positions(rig), [200]);
});

test("a release that is never answered is an error", async () => {
  const rig = await connectedRig();
  rig.aCam.set({ silent: true });

  rig.motors().release("focus", 100);
  await rig.wait(4000);

  assert.equal(rig.motors().errors.focus, "Device did not respond");
});

test("a reported position does not fight the finger", async () => {
  const rig = await connectedRig();
  rig.motors().move("focus", 100);
  await rig.wait(200);

  rig.aCam.turnHandController("focus", 50000);
  await rig.wait(200);

  assert.equal(rig.motors().targets.focus, 100);
});

test("an axis with no motor is never driven", async () => {
  const rig = await rigWith({ "motor3.motorClass": "iris" });

  rig.motors().release("zoom", 100);
  await rig.wait(500);

  assert.deepEqual(positions(rig), []);
});

test("a drag cut off by the background moves nothing on return", async () => {
  const rig = await connectedRig();
  rig.motors().move("focus", 1);
  rig.motors().move("focus", 2);

  rig.stores.pause();
  rig.motors().release("focus", 3);
  rig.clock.jump(60_000);
  rig.stores.resume();
  await rig.wait(5000);

  assert.deepEqual(positions(rig), [1]);
  assert.deepEqual(rig.motors().targets, {});
});
