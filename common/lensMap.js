import * as z from "zod";
import { AXES, AXIS_UNITS, MAX_POSITION } from "./lensAxes.js";
import { findMarkFault, sortMarks } from "./markRules.js";

export const CURVES = ["linear", "optical"];
const MAX_MAKER_LENGTH = 40;
export const MAX_NAME_LENGTH = 60;
export const MIN_VALUE = 0.01;
export const MAX_VALUE = 100_000;
export const MAX_LIBRARY_SIZE = 10_000;
const MAX_FOCAL_LENGTH_MM = 5000;

function textLine(label, maxLength) {
  return z
    .string(`Enter the ${label}.`)
    .trim()
    .normalize("NFC")
    .overwrite((text) => text.replace(/\s+/g, " "))
    .min(1, `Enter the ${label}.`)
    .max(maxLength, `The ${label} takes at most ${maxLength} characters.`)
    .regex(
      /^[^\p{Cc}\p{Cs}]*$/u,
      `The ${label} has a character that cannot be shown.`,
    );
}

function oneOf(words, message) {
  return z.string(message).trim().toLowerCase().pipe(z.enum(words, message));
}

const markSchema = z.object({
  position: z
    .int(`A position is a whole number from 0 to ${MAX_POSITION}.`)
    .min(0)
    .max(MAX_POSITION),
  value: z.custom(
    (value) =>
      value === "inf" ||
      (typeof value === "number" && value >= MIN_VALUE && value <= MAX_VALUE),
    `A value is a number from ${MIN_VALUE} to ${MAX_VALUE}, or "inf".`,
  ),
});

const contentFields = {
  maker: textLine("maker", MAX_MAKER_LENGTH),
  name: textLine("lens name", MAX_NAME_LENGTH),
  axis: oneOf(AXES, "The axis is focus, iris or zoom."),
  unit: oneOf(
    Object.values(AXIS_UNITS).flat(),
    "The unit is ft, m, fstop or mm.",
  ),
  focalLengthMm: z
    .number(`The focal length is a number from 1 to ${MAX_FOCAL_LENGTH_MM}.`)
    .min(1)
    .max(MAX_FOCAL_LENGTH_MM)
    .nullable()
    .default(null),
  curve: oneOf(CURVES, "The curve is linear or optical.").default("linear"),
  marks: z.array(markSchema, "The marks are missing."),
};

const id = z.guid("An id is a UUID.").toLowerCase();
const timestamp = z.iso.datetime("A time is written in ISO 8601, in UTC.");

const recordFields = {
  ...contentFields,
  id,
  marks: z.array(markSchema.extend({ id }), "The marks are missing."),
  createdAt: timestamp,
  updatedAt: timestamp,
  deleted: z.boolean("deleted is true or false.").default(false),
  remoteVersion: z
    .int("remoteVersion is a whole number above 0, or null.")
    .positive()
    .nullable()
    .default(null),
};

const contentSchema = z.object(contentFields);
const recordSchema = z.object(recordFields);

// What a user edits and a file carries: no ids, no times. Takes the JSON form
// and gives { map } or { fault: { field, markIndex?, message } }.
export function readLensContent(json) {
  return read(contentSchema, json);
}

// The same for a whole map, as it travels between phone and server.
export function readLensRecord(json) {
  return read(recordSchema, json);
}

// JSON has no Infinity, so there an ∞ mark is "inf".
export function toJsonForm(map) {
  return replaceValue(map, Infinity, "inf");
}

export function fromJsonForm(map) {
  return replaceValue(map, "inf", Infinity);
}

function replaceValue(map, old, value) {
  const marks = map.marks.map((mark) =>
    mark.value === old ? { ...mark, value } : mark,
  );
  return { ...map, marks };
}

function read(schema, json) {
  const { data, error } = schema.safeParse(json);
  if (error) return { fault: toFault(error.issues[0]) };
  const map = fromJsonForm({ ...data, marks: sortMarks(data.marks) });
  const fault = findRuleFault(map);
  return fault ? { fault } : { map };
}

function toFault({ path: [field, markIndex], message }) {
  if (!field) return { message: "A lens map is a JSON object." };
  return { field, markIndex, message };
}

function findRuleFault({ axis, unit, marks }) {
  if (!AXIS_UNITS[axis].includes(unit)) {
    const units = AXIS_UNITS[axis].join(" or ");
    return { field: "unit", message: `The unit for ${axis} is ${units}.` };
  }
  if (axis !== "focus" && marks.some((mark) => mark.value === Infinity)) {
    return { field: "marks", message: "Only a focus map can have an ∞ mark." };
  }
  const fault = findMarkFault(marks);
  return fault && { field: "marks", message: fault.message };
}
