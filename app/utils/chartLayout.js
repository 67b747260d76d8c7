import { MAX_POSITION } from "../../common/lensAxes.js";

// The share of the chart's height that is kept for an ∞ mark.
const INFINITY_BAND = 0.25;

// Keeps the labels that do not collide, with both ends of the scale first.
export function thinOut(items, collide) {
  const kept = [];
  for (const item of [...items.slice(-1), ...items]) {
    if (!kept.some((other) => collide(item, other))) kept.push(item);
  }
  return kept;
}

// Gives each mark an `across` and an `up`, both from 0 to 1. Values are drawn
// on a logarithmic scale, or the close marks of a lens would lie on one line.
export function plotMarks(marks) {
  const logs = marks
    .map((mark) => Math.log(mark.value))
    .filter(Number.isFinite);
  const low = Math.min(...logs);
  const span = Math.max(...logs) - low || 1;
  const top = logs.length < marks.length ? 1 - INFINITY_BAND : 1;
  return marks.map((mark) => ({
    ...mark,
    across: mark.position / MAX_POSITION,
    up:
      mark.value === Infinity ? 1 : ((Math.log(mark.value) - low) / span) * top,
  }));
}

// Where the near and far limits lie across a diagram, from 0 to 1, with the
// subject at a half. The square root keeps a shallow zone visible.
export function sharpZone({ nearMm, farMm }, distanceMm) {
  if (distanceMm === Infinity) return { near: 0.4, subject: 0.85, far: 1 };
  const offset = (ratio) => Math.sqrt(1 - ratio) * 0.35;
  return {
    near: 0.5 - offset(nearMm / distanceMm),
    subject: 0.5,
    far: farMm === Infinity ? 1 : 0.5 + offset(distanceMm / farMm),
  };
}
