import assert from "node:assert/strict";
import test from "node:test";
import { createStandIn } from "./standIn.js";

for (const status of [401, 500]) {
  test(`the ${status} switch changes every answer`, async () => {
    const server = createStandIn();
    await server.inject({
      method: "PUT",
      url: "/simulator",
      body: { [`fail${status}`]: true },
    });
    assert.equal((await server.inject("/health")).statusCode, status);
  });
}

test("the code that the simulator shows signs in", async () => {
  const server = createStandIn();
  const email = "sam@example.com";
  await server.inject({
    method: "POST",
    url: "/auth/request-code",
    body: { email },
  });
  const { lastCode: code } = (await server.inject("/simulator")).json();

  const reply = await server.inject({
    method: "POST",
    url: "/auth/verify",
    body: { email, code },
  });

  assert.equal(reply.statusCode, 200);
});
