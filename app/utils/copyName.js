import { MAX_NAME_LENGTH } from "../../common/lensMap.js";

// "50mm" is followed by "50mm (2)", and that by "50mm (3)".
export function nextCopyName(name) {
  const [, stem = name, number = 1] = /^(.+) \((\d{1,3})\)$/.exec(name) ?? [];
  const suffix = ` (${Number(number) + 1})`;
  const shortened = stem
    .slice(0, MAX_NAME_LENGTH - suffix.length)
    // The cut must not leave half an emoji.
    .replace(/[\ud800-\udbff]$/, "");
  return shortened.trimEnd() + suffix;
}
