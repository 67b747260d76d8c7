import assert from "node:assert/strict";
import test from "node:test";
import { createRig } from "../../test/bluetoothRig.js";

const MINUTE = 60_000;
const names = (rig) => rig.scan().devices.map((device) => device.name);

async function scanningRig(conditions) {
  const rig = createRig(conditions);
  rig.scan().start();
  await rig.wait(1000);
  return rig;
}

for (const adapter of ["Unknown", "Resetting"]) {
  test(`a radio that starts in ${adapter} is never called off`, async () => {
    const rig = createRig({ adapter });
    const statuses = new Set();
    rig.stores.scan.subscribe(({ status }) => statuses.add(status));
    rig.scan().start();
    await rig.wait(1000);

    rig.radio.set({ adapter: "PoweredOn" });

    assert.deepEqual([...statuses], ["starting", "scanning"]);
  });
}

test("switching Bluetooth on starts the scan", async () => {
  const rig = await scanningRig({ adapter: "PoweredOff" });
  assert.equal(rig.scan().status, "bluetoothOff");

  rig.radio.set({ adapter: "PoweredOn" });
  await rig.wait(1000);

  assert.ok(names(rig).includes("A Cam"));
});

for (const platform of ["ios", "android"]) {
  test(`a denied permission is reported on ${platform}`, async () => {
    const rig = await scanningRig({ platform, permitted: false });
    assert.equal(rig.scan().status, "denied");
  });

  test(`only our devices are listed on ${platform}, by advertised name`, async () => {
    const rig = await scanningRig({ platform });
    assert.deepEqual(names(rig), ["A Cam", "B Cam", "Hand Unit"]);
  });

  test(`a device that keeps advertising stays listed on ${platform}`, async () => {
    const rig = await scanningRig({ platform });
    await rig.wait(MINUTE);
    assert.equal(names(rig).length, 3);
  });
}

test("scan error 101 counts as a denied permission", async () => {
  const rig = createRig({ platform: "android", permitted: false });
  rig.radio.permissions.request = async () => true;

  rig.scan().start();
  await rig.wait(1000);

  assert.equal(rig.scan().status, "denied");
});

test("a permission granted in the settings is seen on foreground", async () => {
  const rig = await scanningRig({ platform: "android", permitted: false });

  rig.stores.pause();
  rig.radio.set({ permitted: true });
  rig.stores.resume();
  await rig.wait(1000);

  assert.equal(rig.scan().status, "scanning");
});

test("coming to the foreground does not ask for permission again", async (t) => {
  const rig = await scanningRig({ platform: "android", permitted: false });
  const request = t.mock.method(rig.radio.permissions, "request");

  rig.stores.resume();

  assert.equal(request.mock.callCount(), 0);
});

test("scan error 601 means that location services are off", async () => {
  const rig = await scanningRig({ platform: "android", locationOn: false });
  assert.equal(rig.scan().status, "locationOff");
});

test("a scan whose promise rejects is reported", async () => {
  const rig = createRig();
  rig.radio.manager.startDeviceScan = () => Promise.reject(new Error("No"));

  rig.scan().start();
  await rig.wait(1000);

  assert.equal(rig.scan().status, "failed");
});

test("starting twice leaks no scan", async () => {
  const rig = await scanningRig();
  rig.scan().start();
  await rig.wait(5 * MINUTE);

  rig.scan().stop();

  assert.equal(rig.radio.scanCount(), 0);
});

test("a sixth start within 30 s is retried until Android allows it", async () => {
  const rig = createRig({ platform: "android" });
  for (let start = 1; start <= 6; start += 1) {
    rig.scan().start();
    await rig.wait(100);
  }
  assert.equal(rig.radio.scanCount(), 0);

  await rig.wait(35_000);

  assert.ok(names(rig).includes("A Cam"));
});

test("a receiver powered on at minute 35 of a scan is listed", async () => {
  const rig = await scanningRig({ platform: "android" });
  rig.aCam.set({ powered: false });
  await rig.wait(35 * MINUTE);

  rig.aCam.set({ powered: true });
  await rig.wait(1000);

  assert.ok(names(rig).includes("A Cam"));
});

test("the periodic restart goes unseen", async () => {
  const rig = await scanningRig({ platform: "android" });
  const views = new Set();
  rig.stores.scan.subscribe(({ status, devices }) =>
    views.add(`${status} ${devices.length}`),
  );

  await rig.wait(5 * MINUTE);

  assert.deepEqual([...views], ["scanning 3"]);
});

test("the product type comes from the manufacturer data", async () => {
  const rig = await scanningRig();
  assert.equal(rig.scan().devices[2].productType, "handController");
});

test("a device that is gone drops off", async () => {
  const rig = await scanningRig();
  rig.bCam.set({ powered: false });

  await rig.wait(10_000);

  assert.deepEqual(names(rig), ["A Cam", "Hand Unit"]);
});

test("rows keep their place as the signal changes", async () => {
  const rig = await scanningRig();
  rig.aCam.rssi = -95;

  await rig.wait(1000);

  assert.equal(names(rig)[0], "A Cam");
  assert.ok(rig.scan().devices[0].rssi < -90);
});

test("an advertisement with no signal reading keeps the last one", async () => {
  const rig = await scanningRig();
  rig.aCam.rssi = 127;

  await rig.wait(1000);

  assert.ok(rig.scan().devices[0].rssi < 0);
});

test("a new scan does not list a device that an old one saw", async () => {
  const rig = await scanningRig();
  rig.scan().stop();
  await rig.wait(MINUTE);

  rig.scan().start();

  assert.deepEqual(names(rig), []);
});
