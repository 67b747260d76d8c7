import { createTransport } from "nodemailer";

// Shorter than the app's own time-out, so that the user hears the real cause.
const TIMEOUT_MS = 8000;

export function createSmtpMailer(smtpUrl, from) {
  const url = new URL(smtpUrl);
  for (const name of [
    "connectionTimeout",
    "greetingTimeout",
    "socketTimeout",
  ]) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, TIMEOUT_MS);
  }
  return createTransport(url.href, { from });
}
