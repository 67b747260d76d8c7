import { AXIS_LABELS, settingValueLabel, timeLabel } from "./labels.js";
import { formatMark, formatPosition } from "./valueFormat.js";

const ALWAYS_SHOWN = {
  Changed: (map) => timeLabel(map.updatedAt),
  Name: (map) => map.name,
  Marks: (map) => String(map.marks.length),
};

const SHOWN_IF_DIFFERENT = {
  State: (map) => (map.deleted ? "Deleted" : "In use"),
  Maker: (map) => map.maker,
  Axis: (map) => AXIS_LABELS[map.axis],
  "Focal length": (map) =>
    map.focalLengthMm && formatMark(map.focalLengthMm, "mm"),
  Curve: (map) => settingValueLabel(map.curve),
};

// Rows of { label, local, remote, differs }: the main facts, then all that the
// two versions do not agree on.
export function compareMaps(local, remote) {
  function row(label, describe) {
    const [mine, theirs] = [local, remote].map(
      (map) => describe(map) ?? "none",
    );
    return { label, local: mine, remote: theirs, differs: mine !== theirs };
  }

  const positions = new Set(
    [...local.marks, ...remote.marks].map((mark) => mark.position),
  );
  const marks = [...positions]
    .sort((a, b) => a - b)
    .map((position) =>
      row(`At ${formatPosition(position)}`, (map) => markAt(map, position)),
    );

  const rowsOf = (facts) => Object.entries(facts).map((fact) => row(...fact));
  const details = [...rowsOf(SHOWN_IF_DIFFERENT), ...marks];
  return [...rowsOf(ALWAYS_SHOWN), ...details.filter(({ differs }) => differs)];
}

function markAt(map, position) {
  const mark = map.marks.find((each) => each.position === position);
  return mark && formatMark(mark.value, map.unit);
}
