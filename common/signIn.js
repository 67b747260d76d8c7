import * as z from "zod";

export const CODE_LENGTH = 6;
export const CODE_PAUSE_MS = 60_000;
export const EMAIL_HINT = "Enter an e-mail address, such as sam@example.com.";
export const CODE_HINT = `Enter the ${CODE_LENGTH}-digit code from the e-mail.`;

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

// Each gives the clean form, or null.
export function readEmail(input) {
  return emailSchema.safeParse(input).data ?? null;
}

export function readCode(input) {
  if (typeof input !== "string") return null;
  const code = input.replace(/[\s-]/g, "");
  return code.length === CODE_LENGTH && /^\d+$/.test(code) ? code : null;
}
