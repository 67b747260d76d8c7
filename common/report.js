import * as z from "zod";

const MIN_REPORT_LENGTH = 10;
export const MAX_REPORT_LENGTH = 2000;

const word = z.string();
const listOf = (fields) => z.array(z.object(fields));

// This is the allow-list: parsing drops every field that it does not name, so
// no Bluetooth id or device name gets into a report.
const snapshotSchema = z
  .object({
    devices: listOf({ productType: word, serial: word, firmware: word }),
    radio: z.object({ channel: z.int(), powerLevel: word }),
    cameraType: word,
    inputs: listOf({ index: z.int(), mode: word, axis: word }),
    motors: listOf({
      slot: z.int(),
      motorClass: word,
      response: word,
      flipped: z.boolean(),
    }),
  })
  .partial();

const reportSchema = z.object(
  {
    id: z.guid("A report's id is a UUID.").optional(),
    text: z
      .string(`Describe the fault in at least ${MIN_REPORT_LENGTH} characters.`)
      .trim()
      .min(MIN_REPORT_LENGTH)
      .max(
        MAX_REPORT_LENGTH,
        `A report takes at most ${MAX_REPORT_LENGTH} characters.`,
      ),
    appVersion: z.string("appVersion takes 1 to 40 characters.").min(1).max(40),
    deviceSnapshot: snapshotSchema.nullable().default(null),
  },
  "A report is a JSON object.",
);

export function snapshotOf(deviceState) {
  return snapshotSchema.parse(deviceState);
}

// Gives { report } or { fault: { field, message } }.
export function readReport(json) {
  const { data, error } = reportSchema.safeParse(json);
  if (!error) return { report: data };
  const [{ path, message }] = error.issues;
  return { fault: { field: path[0], message } };
}

// Short enough to read out on the phone to the maker's support.
export function reportReference(id) {
  return id.slice(0, 8).toUpperCase();
}
