import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { testBothStores as test } from "./harness.js";

const report = (changes) => ({
  id: randomUUID(),
  text: "Motor 2 stalls near the end stop",
  appVersion: "1.0.0",
  ...changes,
});
const post = (api, body, options) =>
  api.call("POST", "/reports", { body, ...options });

async function stored(api, { id }) {
  const all = await api.store.newestReports(1000);
  return all.filter((each) => each.id === id).map((each) => each.body);
}

test("a report sent twice is stored once", async (api) => {
  const body = report();
  await post(api, body);

  assert.equal((await post(api, body)).status, 201);
  assert.equal((await stored(api, body)).length, 1);
});

test("a report with no id is given one", async (api) => {
  const reply = await post(api, report({ id: undefined }));
  assert.equal((await stored(api, reply.body)).length, 1);
});

for (const [length, status] of [
  [9, 400],
  [10, 201],
  [2000, 201],
  [2001, 400],
]) {
  test(`a text of ${length} characters gets ${status}`, async (api) => {
    assert.equal(
      (await post(api, report({ text: "x".repeat(length) }))).status,
      status,
    );
  });
}

test("characters that PostgreSQL's text refuses are kept", async (api) => {
  const body = report({ text: "Pasted \u0000 from a log \ud83d'); --" });
  await post(api, body);
  assert.equal((await stored(api, body))[0].text, body.text);
});

test("a snapshot is cut down to the allow-list", async (api) => {
  const device = { productType: "motor", serial: "MT-1", firmware: "2.4.1" };
  const body = report({
    deviceSnapshot: {
      userId: "u1",
      devices: [{ ...device, id: "C4:7F", name: "Sam's" }],
    },
  });

  await post(api, body);

  assert.deepEqual((await stored(api, body))[0].deviceSnapshot, {
    devices: [device],
  });
});

test("the log holds nothing about a report's sender", async (api) => {
  await post(api, report(), {
    remoteAddress: "127.9.8.7",
    headers: { "user-agent": "SamsPhone" },
  });

  assert.match(api.logLines.join(""), /\/reports/);
  assert.doesNotMatch(api.logLines.join(""), /127\.9\.8\.7|SamsPhone/);
});

test("one network gets 120 reports an hour", async (api) => {
  await Promise.all(Array.from({ length: 120 }, () => post(api, {})));
  assert.equal((await post(api, report())).body.error, "too_many");
});

test("a body that is not JSON gets an error in the usual shape", async (api) => {
  const { status, body } = await post(api, "{", {
    headers: { "content-type": "application/json" },
  });
  assert.deepEqual([status, Object.keys(body)], [400, ["error", "message"]]);
});
