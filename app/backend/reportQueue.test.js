import assert from "node:assert/strict";
import test from "node:test";
import { createCloud } from "../../test/cloud.js";
import { createPhone } from "../../test/phone.js";

const REPORT = {
  text: "Motor 2 stalls near the end stop",
  appVersion: "1.0.0",
};
const firstReport = async (phone) => (await phone.storage.reports.all())[0];

for (const status of [401, 429, 500, 503]) {
  test(`a ${status} leaves a report queued`, async () => {
    const text = async () =>
      JSON.stringify({ error: "later", message: "Later." });
    const phone = createPhone({ fetch: async () => ({ status, text }) });
    await phone.reports.add(REPORT);

    await assert.rejects(phone.reports.flush());

    assert.equal((await firstReport(phone)).state, "queued");
  });
}

test("a report that is refused for good keeps its text", async () => {
  const phone = createPhone({ fetch: createCloud().fetch });
  await phone.reports.add({ ...REPORT, appVersion: "" });

  await phone.reports.flush();

  const { state, text } = await firstReport(phone);
  assert.deepEqual({ state, text }, { state: "failed", text: REPORT.text });
});

test("a report whose reply was lost arrives once", async () => {
  const cloud = createCloud();
  const phone = await cloud.signedInPhone();
  await phone.reports.add(REPORT);
  phone.network = (send) =>
    send().then(() => Promise.reject(new Error("Lost")));
  await assert.rejects(phone.reports.flush());

  phone.network = (send) => send();
  await phone.reports.flush();

  assert.equal((await cloud.store.newestReports(10)).length, 1);
});
