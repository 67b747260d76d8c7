import assert from "node:assert/strict";
import test from "node:test";
import { connectedRig, createRig } from "../../test/bluetoothRig.js";
import { fromBase64 } from "./base64.js";
import { ConnectionPriority } from "./bleConstants.js";
import { encodeFrames } from "./framing.js";

const WRITE = "writeCharacteristicWithResponseForDevice";
const LONG_MAP = {
  maker: "Angénieux",
  name: "Optimo",
  axis: "focus",
  unit: "ft",
  marks: Array.from({ length: 64 }, (_, index) => ({
    position: index * 1000,
    value: index + 1.25,
  })),
};

test("connecting to a device that never answers ends with the reason", async () => {
  const rig = createRig();
  rig.aCam.set({ powered: false });

  rig.connection().connect(rig.aCam);
  await rig.wait(8500);

  assert.match(rig.connection().error, /A Cam\. It did not answer/);
});

test("status 133 is retried", async () => {
  const rig = await connectedRig({ platform: "android", connectFailures: 2 });
  assert.equal(rig.connection().status, "connected");
});

test("status 133 is given up on after three attempts", async () => {
  const rig = await connectedRig({ platform: "android", connectFailures: 3 });
  assert.equal(rig.connection().status, "disconnected");
});

test("services are discovered on every connection", async () => {
  const rig = await connectedRig();
  rig.connection().disconnect();

  rig.connection().connect(rig.aCam);
  await rig.wait(2000);

  assert.equal(rig.connection().status, "connected");
});

for (const [maxMtu, size] of [
  [23, 20],
  [185, 182],
  [517, 512],
]) {
  test(`MTU ${maxMtu} gives writes of ${size} bytes`, async (t) => {
    const rig = await connectedRig({ maxMtu });
    const { mock } = t.mock.method(rig.radio.manager, WRITE);

    rig.stores.sendLensMap(LONG_MAP);

    assert.equal(fromBase64(mock.calls[0].arguments[3]).length, size);
  });
}

test("a failed MTU request still connects", async () => {
  const rig = await connectedRig({ mtuRequestFails: true });
  assert.equal(rig.connection().reported.radio.channel, 3);
});

test("a connection asks for high priority", async (t) => {
  const rig = createRig();
  const { mock } = t.mock.method(
    rig.radio.manager,
    "requestConnectionPriorityForDevice",
  );

  rig.connection().connect(rig.aCam);
  await rig.wait(2000);

  assert.equal(mock.calls[0].arguments[1], ConnectionPriority.High);
});

test("a 64-mark lens map gets through the slowest link", async () => {
  const rig = await connectedRig({ maxMtu: 23, intervalMs: 50 });

  await Promise.all([rig.stores.sendLensMap(LONG_MAP), rig.wait(15_000)]);

  assert.deepEqual(
    rig.aCam.received("putLensMap").map((frame) => frame.payload),
    [LONG_MAP],
  );
});

test("the retried getInfo catches a subscription that goes live late", async () => {
  const rig = await connectedRig({ subscribeDelayMs: 1000 });
  await rig.wait(1000);
  assert.equal(rig.connection().status, "connected");
});

test("our own disconnect starts no reconnect", async () => {
  const rig = await connectedRig();

  rig.connection().disconnect();
  await rig.wait(5000);

  assert.equal(rig.aCam.isLinked(), false);
});

test("a late value from an earlier connection is ignored", async () => {
  const lateValue = encodeFrames([{ type: "state", cameraType: "Sony" }]);
  const rig = await connectedRig({ lateValue, lateCallbackMs: 3000 });

  rig.connection().connect(rig.bCam);
  await rig.wait(4000);

  assert.equal(rig.connection().reported.cameraType, "RED");
});

test("a late error from an earlier connection is ignored", async () => {
  const rig = await connectedRig({ lateCallbackMs: 3000 });

  rig.connection().connect(rig.bCam);
  await rig.wait(3001);

  assert.equal(rig.connection().status, "connected");
});

test("a cancel that rejects counts as done", async () => {
  const rig = await connectedRig();

  rig.aCam.set({ powered: false });
  rig.aCam.set({ powered: true });
  await rig.wait(1000);

  assert.equal(rig.connection().status, "connected");
});

test("a connection that opens after its cancel is closed again", async () => {
  const rig = createRig({ platform: "android" });
  const { connectToDevice } = rig.radio.manager;
  rig.radio.manager.connectToDevice = async (...values) => {
    await new Promise((resolve) => setTimeout(resolve, 20));
    return connectToDevice(...values);
  };
  rig.connection().connect(rig.aCam);
  await rig.wait(10);

  rig.connection().disconnect();
  await rig.wait(2000);

  assert.equal(rig.aCam.isLinked(), false);
});

test("only one write is in flight", async (t) => {
  const rig = await connectedRig();
  const { mock } = t.mock.method(rig.radio.manager, WRITE);
  rig.radio.set({ stalled: true });

  rig.motors().move("focus", 1);
  rig.motors().move("iris", 2);
  rig.recording().request("start");
  await rig.wait(3000);

  assert.equal(mock.callCount(), 1);
});

test("a hung write fails its command after 4 s", async () => {
  const rig = await connectedRig();
  rig.radio.set({ writesHang: true });

  rig.settings().change("radio.channel", 5);
  await rig.wait(4000);

  assert.equal(
    rig.settings().errors["radio.channel"],
    "Device did not respond",
  );
});

test("a write that hangs for good leads to a new link", async () => {
  const rig = await connectedRig();
  rig.radio.set({ writesHang: true });
  rig.motors().move("focus", 1);
  rig.radio.set({ writesHang: false });
  await rig.wait(12_000);

  rig.settings().change("radio.channel", 5);
  await rig.wait(500);

  assert.equal(rig.aCam.getState().radio.channel, 5);
});
