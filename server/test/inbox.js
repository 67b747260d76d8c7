import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";

// A real SMTP listener on loopback.
export async function openInbox() {
  const inbox = { mails: [], refusing: false };
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onConnect: (session, done) =>
      done(inbox.refusing ? new Error("Down") : null),
    async onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address);
      inbox.mails.push({ to, text: await text(stream) });
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");

  inbox.url = `smtp://127.0.0.1:${smtp.server.address().port}`;
  inbox.lastCode = () => /code is (\d{6})/.exec(inbox.mails.at(-1).text)[1];
  inbox.close = () => new Promise((resolve) => smtp.close(resolve));
  return inbox;
}
