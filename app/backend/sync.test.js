import assert from "node:assert/strict";
import test from "node:test";
import { createCloud } from "../../test/cloud.js";

const stateOf = async (phone) => (await phone.lensMaps.list())[0].syncState;
const focalLengths = (maps) => maps.map((map) => map.focalLengthMm);

async function loseReply(send) {
  await send();
  throw new Error("Lost");
}

async function twoPhonesWithOneMap() {
  const cloud = createCloud();
  const [phone, other] = [
    await cloud.signedInPhone(),
    await cloud.signedInPhone(),
  ];
  const { id } = await phone.add();
  await phone.sync();
  await other.sync();
  return { cloud, phone, other, id };
}

async function phoneInConflict() {
  const world = await twoPhonesWithOneMap();
  await world.other.edit(world.id, { focalLengthMm: 51 });
  await world.other.sync();
  await world.phone.edit(world.id, { focalLengthMm: 52 });
  await world.phone.sync();
  const { remote } = await world.phone.storage.sync.getConflict(world.id);
  return { ...world, remote };
}

test("a map reaches a second phone whole", async () => {
  const { phone, other, id } = await twoPhonesWithOneMap();
  await phone.edit(id, { curve: "optical" });

  await phone.sync();
  await other.sync();

  assert.deepEqual(await other.lensMaps.get(id), await phone.lensMaps.get(id));
});

test("a sync with nothing to do is one request", async () => {
  const { cloud, phone } = await twoPhonesWithOneMap();
  cloud.requests.length = 0;

  await phone.sync();

  assert.equal(cloud.requests.length, 1);
});

test("an edit after a lost reply does not conflict with itself", async () => {
  const { cloud, phone, id } = await twoPhonesWithOneMap();
  await phone.edit(id, { focalLengthMm: 51 });
  phone.network = loseReply;
  await assert.rejects(phone.sync());
  phone.network = (send) => send();

  await phone.edit(id, { focalLengthMm: 52 });
  await phone.sync();

  assert.deepEqual(focalLengths(await cloud.mapsOf()), [52]);
});

test("an edit made while the map is in flight is sent too", async () => {
  const { cloud, phone, id } = await twoPhonesWithOneMap();
  await phone.edit(id, { focalLengthMm: 51 });
  phone.network = (send) => phone.edit(id, { focalLengthMm: 52 }).then(send);

  await phone.sync();

  assert.deepEqual(focalLengths(await cloud.mapsOf()), [52]);
});

test("the same edit on two phones is no conflict", async () => {
  const { phone, other, id } = await twoPhonesWithOneMap();
  for (const each of [other, phone]) {
    await each.edit(id, { focalLengthMm: 51 });
    await each.sync();
  }
  assert.equal(await stateOf(phone), "synced");
});

test("keep-local does not overwrite a version that the user never saw", async () => {
  const { cloud, phone, other, id, remote } = await phoneInConflict();
  await other.edit(id, { focalLengthMm: 53 });
  await other.sync();
  await phone.sync();

  await phone.storage.sync.keepLocal(remote);
  await phone.sync();

  assert.deepEqual(focalLengths(await cloud.mapsOf()), [53]);
  assert.equal(await stateOf(phone), "conflict");
});

test("a deleted map in conflict is listed", async () => {
  const { phone, other, id } = await twoPhonesWithOneMap();
  await other.edit(id, { focalLengthMm: 51 });
  await other.sync();

  await phone.lensMaps.remove(id);
  await phone.sync();

  assert.equal(await stateOf(phone), "conflict");
});

test("a name that another phone took gets (2)", async () => {
  const { phone, other } = await twoPhonesWithOneMap();
  await other.add({ name: "75mm" });
  await other.sync();

  await phone.add({ name: "75mm" });
  await phone.sync();

  assert.deepEqual(await phone.names(), ["75mm", "75mm (2)", "S4/i 50mm"]);
});

test("a map made again after its delete keeps its name", async () => {
  const { phone, id } = await twoPhonesWithOneMap();
  await phone.lensMaps.remove(id);
  await phone.add();

  await phone.sync();

  assert.deepEqual(await phone.names(), ["S4/i 50mm"]);
});

test("a map that is refused for good does not hold up the next", async () => {
  const phone = await createCloud().signedInPhone();
  await phone.add({ name: "Refused", focalLengthMm: -1 });
  await phone.add({ name: "Sound" });

  await phone.sync();

  const [refused, sound] = await phone.lensMaps.list();
  assert.match(refused.refusal, /focal length/);
  assert.equal(sound.syncState, "synced");
});

test("a Wi-Fi login page does not pass for a stored map", async () => {
  const phone = await createCloud().signedInPhone();
  await phone.add();
  phone.network = async () => ({ status: 200, text: async () => "<html>" });

  await assert.rejects(phone.sync(), /unexpected answer/);

  assert.equal(await stateOf(phone), "pending");
});
