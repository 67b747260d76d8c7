import * as z from "zod";

const settingsSchema = z.object({
  DATABASE_URL: z
    .string("is not set.")
    .regex(/^postgres(ql)?:\/\//, "must start with postgres://."),
  SMTP_URL: z
    .string("is not set.")
    .regex(/^smtps?:\/\//, "must start with smtp:// or smtps://."),
  MAIL_FROM: z.string("is not set."),
  CODE_SECRET: z.string("is not set."),
  PORT: z.coerce
    .number("must be a port number.")
    .int()
    .min(0)
    .max(65535)
    .default(3000),
  HOST: z.string().default("0.0.0.0"),
  TRUST_PROXY: z
    .string()
    .regex(
      /[.:]|loopback|linklocal|uniquelocal/,
      "must list the proxies' addresses, such as 10.0.0.0/8.",
    )
    .optional(),
});

// Ends the process with a line for each setting that is missing or wrong.
export function readSettings(names = Object.keys(settingsSchema.shape)) {
  const settings = {};
  const faults = [];
  for (const name of names) {
    const { data, error } = settingsSchema.shape[name].safeParse(
      process.env[name] || undefined,
    );
    if (error) faults.push(`${name} ${error.issues[0].message}`);
    settings[name] = data;
  }
  if (faults.length > 0) stop(faults.join("\n"));
  return settings;
}

export function stop(message) {
  console.error(message);
  process.exit(1);
}
