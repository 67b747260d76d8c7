import { createHmac, randomInt } from "node:crypto";
import { CODE_LENGTH, CODE_PAUSE_MS } from "../common/signIn.js";
import { Refusal } from "./refusal.js";

const LIFE_MINUTES = 10;
const MAX_TRIES = 5;
const MAX_PER_DAY = 10;
const DAY_MS = 86_400_000;

export function createSignInCodes({ store, mailer, codeSecret, now }) {
  const hash = (email, code) =>
    createHmac("sha256", codeSecret).update(`${email}\n${code}`).digest("hex");
  const fromNow = (ms) => new Date(now().getTime() + ms);

  async function send(email) {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
      CODE_LENGTH,
      "0",
    );
    const codeHash = hash(email, code);

    await store.forgetCodesExpiredBefore(fromNow(-DAY_MS));
    const issued = await store.issueCode({
      email,
      codeHash,
      sentAt: now(),
      expiresAt: fromNow(LIFE_MINUTES * 60_000),
      pauseStart: fromNow(-CODE_PAUSE_MS),
      dayStart: fromNow(-DAY_MS),
      maxPerDay: MAX_PER_DAY,
    });
    if (!issued) {
      throw new Refusal(
        429,
        "too_many",
        `An address gets one code a minute and ${MAX_PER_DAY} a day. Try again later.`,
      );
    }

    try {
      await mailer.sendMail(codeMail(email, code));
    } catch (cause) {
      await store.refundCode(email, codeHash);
      throw new Refusal(
        503,
        "mail_down",
        "The e-mail could not be sent. Check the address, or try again later.",
        { cause },
      );
    }
  }

  async function spend(email, code) {
    const outcome = await store.spendTry({
      email,
      codeHash: hash(email, code),
      now: now(),
      maxTries: MAX_TRIES,
    });
    if (outcome === "exhausted") {
      throw new Refusal(
        429,
        "too_many",
        "Too many wrong tries. Ask for a new code.",
      );
    }
    if (outcome !== "matched") {
      throw new Refusal(
        401,
        "wrong_code",
        "That code is wrong or has expired.",
      );
    }
  }

  return { send, spend };
}

function codeMail(to, code) {
  return {
    to,
    subject: `${code} is your Barrelmark code`,
    text: [
      `Your Barrelmark sign-in code is ${code}`,
      "",
      `It works once, within ${LIFE_MINUTES} minutes.`,
      "If you did not ask for it, ignore this e-mail.",
    ].join("\n"),
  };
}
