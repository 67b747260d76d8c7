export const KNOB_TICKS = 60;

// Near the centre, a hair of movement would be a large angle.
const DEAD_CENTRE = 0.25;

// How far one pan event turns a knob, in turns, clockwise.
export function turnsOf({ x, y, changeX, changeY }, radius) {
  "worklet";
  const toX = x - radius;
  const toY = y - radius;
  const fromX = toX - changeX;
  const fromY = toY - changeY;
  const nearest = Math.min(Math.hypot(fromX, fromY), Math.hypot(toX, toY));
  if (nearest < radius * DEAD_CENTRE) return 0;

  const cross = fromX * toY - fromY * toX;
  const dot = fromX * toX + fromY * toY;
  return Math.atan2(cross, dot) / (2 * Math.PI);
}

// SVG paths for a dial of radius 100 around the origin.
export function knobTicks() {
  const paths = { major: "", minor: "" };
  for (let tick = 0; tick < KNOB_TICKS; tick += 1) {
    const angle = (tick / KNOB_TICKS) * 2 * Math.PI;
    const at = (radius) =>
      [Math.sin(angle), -Math.cos(angle)].map((part) =>
        (part * radius).toFixed(2),
      );
    if (tick % 5 === 0) paths.major += `M${at(94)}L${at(79)}`;
    else paths.minor += `M${at(94)}L${at(86)}`;
  }
  return paths;
}
