import assert from "node:assert/strict";
import { lensRecord } from "../../test/lenses.js";
import { inbox, testBothStores as test } from "./harness.js";

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const wrongCode = () => (inbox.lastCode() === "000000" ? "000001" : "000000");
const inParallel = (length, run) => Promise.all(Array.from({ length }, run));
const countStatus = (replies, status) =>
  replies.filter((reply) => reply.status === status).length;

test("the mailed code gives a token that works", async (api) => {
  await api.requestCode();

  const { token } = (await api.verify(inbox.lastCode())).body;

  assert.equal((await api.call("GET", "/lensmaps", { token })).status, 200);
});

test("an address is cleaned before use", async (api) => {
  await api.requestCode(`  ${api.email.toUpperCase()} `);
  assert.deepEqual(inbox.mails.at(-1).to, [api.email]);
});

test("an address cannot carry a mail header", async (api) => {
  const reply = await api.requestCode("a@example.com\r\nBcc: b@example.com");
  assert.equal(reply.status, 400);
});

test("a known address gets the same answer as an unknown one", async (api) => {
  await api.signedIn();
  assert.deepEqual(
    await api.requestCode(),
    await api.requestCode(`new-${api.email}`),
  );
});

test("signing in again gives the same user", async (api) => {
  const { userId } = await api.signedIn();
  await api.requestCode();
  assert.equal((await api.verify(inbox.lastCode())).body.userId, userId);
});

test("a wrong code is refused", async (api) => {
  await api.requestCode();
  assert.equal((await api.verify(wrongCode())).status, 401);
});

test("a code works once, even in parallel", async (api) => {
  await api.requestCode();
  const replies = await inParallel(4, () => api.verify(inbox.lastCode()));
  assert.equal(countStatus(replies, 200), 1);
});

test("a code works just before its 10 minutes end", async (api) => {
  await api.requestCode();
  api.pass(10 * MINUTE - 1);
  assert.equal((await api.verify(inbox.lastCode())).status, 200);
});

test("a code expires after 10 minutes", async (api) => {
  await api.requestCode();
  api.pass(10 * MINUTE);
  assert.equal((await api.verify(inbox.lastCode())).status, 401);
});

test("a new code ends the one before", async (api) => {
  await api.requestCode();
  const first = inbox.lastCode();
  api.pass(MINUTE);
  await api.requestCode();
  assert.equal((await api.verify(first)).status, 401);
});

test("only five of 200 parallel guesses are looked at", async (api) => {
  await api.requestCode();
  const replies = await inParallel(200, () => api.verify(wrongCode()));
  assert.equal(countStatus(replies, 401), 5);
});

test("the right code is refused after five wrong ones", async (api) => {
  await api.requestCode();
  await inParallel(5, () => api.verify(wrongCode()));
  assert.equal((await api.verify(inbox.lastCode())).status, 429);
});

test("an address gets one code a minute, even in parallel", async (api) => {
  const replies = await inParallel(10, () => api.requestCode());
  assert.equal(countStatus(replies, 204), 1);
});

test("an address gets ten codes a day", async (api) => {
  const replies = [];
  for (const pause of [...Array(11).fill(MINUTE), DAY]) {
    api.pass(pause);
    replies.push((await api.requestCode()).status);
  }
  assert.deepEqual(replies, [...Array(10).fill(204), 429, 204]);
});

test("one network gets 200 code requests an hour", async (api) => {
  const replies = await inParallel(201, () => api.requestCode("no address"));
  assert.equal(countStatus(replies, 429), 1);
});

async function requestWhileMailIsDown(api) {
  inbox.refusing = true;
  const reply = await api.requestCode();
  inbox.refusing = false;
  return reply;
}

test("a mail outage is named in the answer", async (api) => {
  const { status, body } = await requestWhileMailIsDown(api);
  assert.deepEqual([status, body.error], [503, "mail_down"]);
});

test("a code that was never mailed does not count", async (api) => {
  await requestWhileMailIsDown(api);
  assert.equal((await api.requestCode()).status, 204);
});

test("signing out ends the token", async (api) => {
  const { token, pull } = await api.signedIn();
  await api.call("POST", "/auth/signout", { token });
  assert.equal((await pull()).status, 401);
});

test("a token lapses after 90 days unused", async (api) => {
  const { pull } = await api.signedIn();
  api.pass(90 * DAY + 1);
  assert.equal((await pull()).status, 401);
});

test("using a token keeps it alive", async (api) => {
  const { pull } = await api.signedIn();
  api.pass(89 * DAY);
  await pull();
  api.pass(89 * DAY);
  assert.equal((await pull()).status, 200);
});

test("deleting an account removes its maps", async (api) => {
  const { token, put } = await api.signedIn();
  await put(lensRecord());

  await api.call("DELETE", "/account", { token });

  const { pull } = await api.signedIn();
  assert.deepEqual((await pull()).body.maps, []);
});

test("deleting an account signs out its other phones", async (api) => {
  const [phone, tablet] = [await api.signedIn(), await api.signedIn()];
  await api.call("DELETE", "/account", { token: phone.token });
  assert.equal((await tablet.pull()).status, 401);
});
