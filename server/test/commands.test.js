import assert from "node:assert/strict";
import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import test from "node:test";
import { fileURLToPath } from "node:url";
import { createApi, database, inbox, postgres } from "./harness.js";

const SETTINGS = {
  DATABASE_URL: database.url,
  SMTP_URL: inbox.url,
  MAIL_FROM: "codes@example.com",
  CODE_SECRET: "test",
};

function start(script, changes) {
  const path = fileURLToPath(new URL(`../${script}`, import.meta.url));
  const env = { ...SETTINGS, HOST: "127.0.0.1", PORT: "0", ...changes };
  return spawn(process.execPath, [path], { env });
}

async function finish(child) {
  const [out, err, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, "exit"),
  ]);
  return { out, err, code };
}

for (const name of Object.keys(SETTINGS)) {
  test(`a missing ${name} stops the server with one line`, async () => {
    const { err, code } = await finish(start("main.js", { [name]: undefined }));
    assert.deepEqual([code, err], [1, `${name} is not set.\n`]);
  });
}

test("SIGTERM lets a request in flight finish", async () => {
  const server = start("main.js");
  const [address] = /http:[^"]+/.exec(await once(server.stdout, "data"));
  const reply = fetch(`${address}/auth/request-code`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body: JSON.stringify({ email: "sam@example.com" }),
  });
  await once(server.stdout, "data");

  server.kill("SIGTERM");

  const [{ status }, [code]] = await Promise.all([reply, once(server, "exit")]);
  assert.deepEqual({ status, code }, { status: 204, code: 0 });
});

test("printed reports cannot steer the terminal", async () => {
  const body = {
    id: "0a1b2c3d-0000-4000-8000-000000000000",
    text: "Stalls\u001b[2J\nat the stop",
    appVersion: "1.0.0",
  };
  await createApi(postgres).call("POST", "/reports", { body });

  const { out } = await finish(start("printReports.js"));

  assert.match(
    out,
    /^0A1B2C3D .+ app 1\.0\.0\n {2}> Stalls\ufffd\[2J\n {2}> at the stop\n$/,
  );
});
