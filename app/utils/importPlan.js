import { mapKey, sameContent } from "../../common/lensIdentity.js";

// Sorts a file's maps against the library, without changing either.
export function planImport(incoming, library) {
  const stored = new Map(library.map((map) => [mapKey(map), map]));
  const plan = { fresh: [], identical: [], clashes: [] };
  for (const content of incoming) {
    const existing = stored.get(mapKey(content));
    if (!existing) plan.fresh.push(content);
    else if (sameContent(content, existing)) plan.identical.push(content);
    else plan.clashes.push({ content, existing });
  }
  return plan;
}

// `choices` says "replace" or "both" by the index of a clash. Any other clash
// is skipped, so nothing is overwritten unasked.
export function importWrites(plan, choices) {
  const chosen = plan.clashes.flatMap(({ content, existing }, index) => {
    if (choices[index] === "replace") return { content, replaces: existing };
    return choices[index] === "both" ? { content } : [];
  });
  return [...plan.fresh.map((content) => ({ content })), ...chosen];
}
