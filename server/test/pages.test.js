import assert from "node:assert/strict";
import { testBothStores as test } from "./harness.js";

test("the help centre covers the messages that the app shows", async (api) => {
  const { body } = await api.call("GET", "/help");
  for (const topic of [
    "not found",
    "permission",
    "Device did not respond",
    "Check camera",
    "wrong way",
    "Mapping a lens",
    "Sync conflicts",
  ]) {
    assert.ok(body.includes(topic), topic);
  }
});

test("health says that the database answers", async (api) => {
  assert.deepEqual((await api.call("GET", "/health")).body, { database: "up" });
});

test("an unknown route gets an error in the usual shape", async (api) => {
  assert.equal((await api.call("GET", "/simulator")).body.error, "not_found");
});
