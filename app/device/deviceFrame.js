import * as z from "zod";
import { AXES, MAX_POSITION } from "../../common/lensAxes.js";
import {
  INPUTS,
  POWER_LEVELS,
  RESPONSES,
  SLOTS,
} from "../utils/receiverSettings.js";
import { PRODUCT_TYPES } from "../utils/receiverState.js";

const channel = z.int().min(1).max(255);
const names = z.array(z.string());
const listOf = (fields) => z.array(z.object(fields));
const bySlot = (value) => z.array(value.nullable());

const ackSchema = z.object({
  type: z.literal("ack"),
  seq: z.int(),
  ok: z.boolean(),
  error: z.string().nullish(),
});

const stateSchema = z
  .object({
    devices: listOf({
      id: z.string(),
      name: z.string(),
      productType: z.enum(PRODUCT_TYPES),
      serial: z.string(),
      firmware: z.string(),
    }),
    options: z.object({
      maxChannel: channel,
      cameraTypes: names,
      inputModes: names,
      extraCommands: names.default([]),
    }),
    radio: z.object({ channel, powerLevel: z.enum(POWER_LEVELS) }),
    cameraType: z.string(),
    recording: z.boolean().nullable(),
    inputs: listOf({
      index: z.literal(INPUTS),
      mode: z.string(),
      axis: z.enum(AXES),
    }),
    motors: listOf({
      slot: z.literal(SLOTS),
      motorDeviceId: z.string().nullish(),
      motorClass: z.enum(AXES),
      response: z.enum(RESPONSES),
      flipped: z.boolean(),
    }),
    positions: bySlot(z.int().min(0).max(MAX_POSITION)),
    calibration: bySlot(z.enum(["needed", "running", "done", "failed"])),
  })
  .partial()
  .extend({ type: z.literal("state") });

const frameSchema = z.discriminatedUnion("type", [ackSchema, stateSchema]);

// Gives the frame without its unknown fields, or null if any part is malformed.
export function readDeviceFrame(json) {
  return frameSchema.safeParse(json).data ?? null;
}
