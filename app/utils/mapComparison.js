import { AXIS_LABELS, settingValueLabel, timeLabel } from "./labels.js";
import { formatMark, formatPosition } from "./valueFormat.js";

const FACTS = {
  Changed: (map) => timeLabel(map.updatedAt),
  State: (map) => (map.deleted ? "Deleted" : "In use"),
  Maker: (map) => map.maker,
  Name: (map) => map.name,
  Axis: (map) => AXIS_LABELS[map.axis],
  "Focal length": (map) =>
    map.focalLengthMm && formatMark(map.focalLengthMm, "mm"),
  Curve: (map) => settingValueLabel(map.curve),
  Marks: (map) => String(map.marks.length),
};

// Rows of { label, local, remote, differs }: the facts, then each mark that
// the two versions do not agree on.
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

  return [
    ...Object.entries(FACTS).map(([label, describe]) => row(label, describe)),
    ...marks.filter((mark) => mark.differs),
  ];
}

function markAt(map, position) {
  const mark = map.marks.find((each) => each.position === position);
  return mark && formatMark(mark.value, map.unit);
}
