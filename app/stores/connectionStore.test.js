import assert from "node:assert/strict";
import test from "node:test";
import { connectedRig } from "../../test/bluetoothRig.js";

async function rigWithLostLink() {
  const rig = await connectedRig();
  rig.aCam.set({ powered: false });
  return rig;
}

test("a lost link is retried for 30 s", async () => {
  const rig = await rigWithLostLink();

  await rig.wait(29_999);
  assert.equal(rig.connection().status, "reconnecting");
  await rig.wait(1);

  assert.equal(rig.connection().status, "disconnected");
});

test("nothing that the device said outlives the link", async () => {
  const rig = await rigWithLostLink();
  assert.deepEqual(rig.connection().reported, {});
});

test("reconnecting reads everything afresh", async () => {
  const rig = await rigWithLostLink();
  rig.aCam.change({ cameraType: "Sony" });
  await rig.wait(25_000);

  rig.aCam.set({ powered: true });
  await rig.wait(10_000);

  assert.equal(rig.connection().reported.cameraType, "Sony");
});

test("a reconnect replays nothing", async () => {
  const rig = await connectedRig();
  rig.settings().change("radio.channel", 5);
  rig.settings().change("camera.cameraType", "RED");
  rig.recording().request("start");
  rig.motors().release("focus", 5);

  rig.aCam.set({ powered: false });
  rig.aCam.set({ powered: true });
  await rig.wait(10_000);

  const types = rig.aCam.log.getState().frames.map((frame) => frame.type);
  assert.deepEqual(types, ["getInfo", "getInfo"]);
});

test("Disconnect while reconnecting ends the attempts", async () => {
  const rig = await rigWithLostLink();
  await rig.wait(3000);

  rig.connection().disconnect();
  rig.aCam.set({ powered: true });
  await rig.wait(40_000);

  assert.equal(rig.aCam.isLinked(), false);
  assert.equal(rig.connection().error, null);
});

test("Bluetooth switched off mid-command fails the command at once", async () => {
  const rig = await connectedRig();
  rig.settings().change("radio.channel", 5);
  await rig.wait(1);

  rig.radio.set({ adapter: "PoweredOff" });
  await rig.wait(1);

  assert.equal(
    rig.settings().errors["radio.channel"],
    "The connection was lost",
  );
});

test("choosing a second device while connecting ends on the second", async () => {
  const rig = await connectedRig();
  rig.connection().connect(rig.handUnit);
  await rig.wait(100);

  rig.connection().connect(rig.bCam);
  await rig.wait(2000);

  assert.equal(rig.connection().reported.devices[0].name, "B Cam");
  assert.equal(rig.handUnit.isLinked(), false);
});

test("coming back to the foreground reads the device again", async () => {
  const rig = await connectedRig();
  rig.stores.pause();
  rig.radio.set({ loss: 1 });
  rig.aCam.pressCameraRec();
  rig.radio.set({ loss: 0 });

  rig.stores.resume();
  await rig.wait(500);

  assert.equal(rig.recording().status, "recording");
});

test("a device that is silent on foreground is no longer shown as connected", async () => {
  const rig = await connectedRig();
  rig.aCam.set({ silent: true });

  rig.stores.resume();
  await rig.wait(4100);

  assert.equal(rig.connection().status, "reconnecting");
});

test("200 dropped links leave no listener or timer behind", async () => {
  const rig = await connectedRig();
  for (let cycle = 0; cycle < 200; cycle += 1) {
    rig.motors().release("focus", cycle);
    rig.aCam.set({ powered: false });
    rig.aCam.set({ powered: true });
    await rig.wait(600);
    assert.equal(rig.connection().status, "connected");
  }

  rig.connection().disconnect();
  await rig.wait(1);

  assert.equal(rig.radio.listenerCount(), 0);
  assert.equal(rig.clock.countTimers(), 0);
});
