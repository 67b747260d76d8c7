// Going through upper case folds ß and ss together, which lower case alone
// does not.
function fold(text) {
  return text.normalize("NFKC").trim().toUpperCase().toLowerCase();
}

export function makerKey({ maker }) {
  return fold(maker);
}

// The focus, iris and zoom maps of one lens share this key.
export function lensKey({ maker, name }) {
  return `${fold(maker)}\n${fold(name)}`;
}

// No two live maps may share this key.
export function mapKey(map) {
  return `${lensKey(map)}\n${map.axis}`;
}

const CONTENT_FIELDS = [
  "maker",
  "name",
  "axis",
  "unit",
  "focalLengthMm",
  "curve",
];

// Compares what a user sees. Both maps have their marks in position order.
export function sameContent(a, b) {
  return (
    CONTENT_FIELDS.every((field) => a[field] === b[field]) &&
    a.marks.length === b.marks.length &&
    a.marks.every(
      (mark, index) =>
        mark.position === b.marks[index].position &&
        mark.value === b.marks[index].value,
    )
  );
}

// Whether sync has anything to settle between two states of one map.
export function sameVersion(a, b) {
  if (a.deleted || b.deleted) return a.deleted && b.deleted;
  return sameContent(a, b);
}
