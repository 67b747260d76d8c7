import closeWithGrace from "close-with-grace";
import { createServer } from "./createServer.js";
import { createSmtpMailer } from "./mailer.js";
import { migrate } from "./postgres/migrate.js";
import { createPostgresStore } from "./postgres/store.js";
import { readSettings, stop } from "./settings.js";

const settings = readSettings();

await migrate(settings.DATABASE_URL).catch((error) =>
  stop(
    `Could not prepare the database at DATABASE_URL: ${error.message || error.code}`,
  ),
);

const store = createPostgresStore(settings.DATABASE_URL);
const server = createServer({
  store,
  mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
  codeSecret: settings.CODE_SECRET,
  trustProxy: settings.TRUST_PROXY,
  logStream: process.stdout,
});

// A keep-alive connection that was busy at shutdown would hold the server open.
server.addHook("onSend", async (request, reply) => {
  if (!server.server.listening) reply.header("connection", "close");
});

closeWithGrace(async ({ err }) => {
  if (err) server.log.error({ err });
  await server.close();
  await store.close();
});

await server.listen({ port: settings.PORT, host: settings.HOST });
