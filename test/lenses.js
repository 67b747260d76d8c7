import { randomUUID } from "node:crypto";
import { toJsonForm } from "../common/lensMap.js";

// From { position: value }.
export function marksOf(values) {
  return Object.entries(values).map(([position, value]) => ({
    id: randomUUID(),
    position: Number(position),
    value,
  }));
}

export function lensContent(changes) {
  return {
    maker: "Cooke",
    name: "S4/i 50mm",
    axis: "focus",
    unit: "ft",
    focalLengthMm: 50,
    curve: "linear",
    marks: marksOf({ 0: 2, 40000: 10, 60000: Infinity }),
    ...changes,
  };
}

// A map as it travels to the server.
export function lensRecord(changes) {
  const time = "2027-01-07T10:00:00.000Z";
  return toJsonForm({
    id: randomUUID(),
    createdAt: time,
    updatedAt: time,
    deleted: false,
    remoteVersion: null,
    ...lensContent(changes),
  });
}

// What a user sees of a map: no ids, no times, no sync state.
export function contentOf({
  maker,
  name,
  axis,
  unit,
  focalLengthMm,
  curve,
  marks,
}) {
  const plainMarks = marks.map(({ position, value }) => ({ position, value }));
  return { maker, name, axis, unit, focalLengthMm, curve, marks: plainMarks };
}

// As the system's file picker gives it.
export function fileOf(textOrBytes) {
  const bytes = Uint8Array.from(Buffer.from(textOrBytes));
  return { size: bytes.length, bytes: async () => bytes };
}
