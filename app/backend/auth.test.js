import assert from "node:assert/strict";
import test from "node:test";
import { createCloud } from "../../test/cloud.js";
import { createPhone } from "../../test/phone.js";

const OTHER = "kim@example.com";
const isSignedIn = async (phone) =>
  (await phone.storage.account.get()).signedIn;

async function phoneWithSyncedMap() {
  const cloud = createCloud();
  const phone = await cloud.signedInPhone();
  await phone.add();
  await phone.sync();
  return { cloud, phone };
}

test("signing out keeps the maps", async () => {
  const { phone } = await phoneWithSyncedMap();
  await phone.auth.signOut();
  assert.deepEqual(await phone.names(), ["S4/i 50mm"]);
});

test("signing out offline still removes the token", async () => {
  const { phone } = await phoneWithSyncedMap();
  phone.network = () => Promise.reject(new Error("Offline"));

  await phone.auth.signOut();

  assert.equal(await phone.tokenVault.get(), null);
});

test("a 401 signs out without hiding a map", async () => {
  const { phone } = await phoneWithSyncedMap();
  await phone.tokenVault.set("lapsed");

  await assert.rejects(phone.sync(), /signed out/);

  assert.equal(await isSignedIn(phone), false);
  assert.deepEqual(await phone.names(), ["S4/i 50mm"]);
});

test("a token that outlived a reinstall is removed unused", async () => {
  const { cloud, phone } = await phoneWithSyncedMap();
  const reinstalled = createPhone({
    fetch: cloud.fetch,
    tokenVault: phone.tokenVault,
  });

  await reinstalled.sync();

  assert.equal(await reinstalled.tokenVault.get(), null);
  assert.deepEqual(await reinstalled.names(), []);
});

test("nothing goes to a different account before the user chooses", async () => {
  const { cloud, phone } = await phoneWithSyncedMap();
  await cloud.signIn(phone, OTHER);
  await phone.add({ name: "75mm" });

  await phone.sync();

  assert.deepEqual(await cloud.mapsOf(OTHER), []);
});

test("after an account is deleted, the next one is asked about the maps", async () => {
  const { cloud, phone } = await phoneWithSyncedMap();
  await phone.auth.deleteAccount();

  await cloud.signIn(phone, OTHER);

  assert.equal((await phone.storage.account.get()).mustChoose, true);
});

test("a reply for the old account is dropped", async () => {
  const { cloud } = await phoneWithSyncedMap();
  const phone = await cloud.signedInPhone();
  phone.network = (send) => cloud.signIn(phone, OTHER).then(send);

  await phone.sync();

  assert.deepEqual(await phone.names(), []);
});

test("a 401 for the old token leaves the new account signed in", async () => {
  const { cloud, phone } = await phoneWithSyncedMap();
  await phone.tokenVault.set("lapsed");
  phone.network = (send) => cloud.signIn(phone, OTHER).then(send);

  await phone.sync();

  assert.equal(await isSignedIn(phone), true);
});

test("a call that gets no answer times out", async (t) => {
  t.mock.method(AbortSignal, "timeout", () => AbortSignal.abort());
  const phone = createPhone({
    fetch: async (url, { signal }) => signal.throwIfAborted(),
  });

  await assert.rejects(phone.auth.requestCode(OTHER), /took too long/);
});
