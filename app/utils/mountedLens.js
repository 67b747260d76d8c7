import { depthOfField } from "./depthOfField.js";
import { toMm } from "./distance.js";
import { valueAtPosition } from "./lensCurve.js";

// `maps` and `positions` go by axis. Gives null unless focus, iris and the
// focal length are all known.
export function liveDepth(maps, positions, cocMm) {
  const valueOf = (axis) =>
    maps[axis] && positions[axis] !== null
      ? valueAtPosition(maps[axis], positions[axis])
      : null;

  const distance = valueOf("focus");
  const fNumber = valueOf("iris");
  if (distance === null || fNumber === null) return null;

  const focalLengthMm = maps.zoom
    ? valueOf("zoom")
    : (maps.focus.focalLengthMm ?? maps.iris.focalLengthMm);
  const distanceMm = toMm(distance, maps.focus.unit);
  if (focalLengthMm === null || distanceMm <= focalLengthMm) return null;
  return depthOfField({ focalLengthMm, fNumber, cocMm, distanceMm });
}
