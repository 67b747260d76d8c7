import { AXES } from "../../common/lensAxes.js";
import { lensKey, makerKey } from "../../common/lensIdentity.js";

const NUMBER_WIDTH = 12;

export function foldForSearch(text) {
  return text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();
}

// Items carry a folded `searchText`. Every typed word has to be in it.
export function search(items, query) {
  const words = foldForSearch(query).split(/\s+/);
  return items.filter(({ searchText }) =>
    words.every((word) => searchText.includes(word)),
  );
}

// Padding its numbers lets plain comparison put 25mm before 100mm. On Android
// each call of a Collator crosses into Java, which is too slow for a long list.
function naturalKey(folded) {
  return folded.replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, "0"));
}

// Does once what a search keystroke would otherwise do for every map.
export function indexMaps(summaries) {
  const makers = new Map(
    [...new Set(summaries.map(({ maker }) => maker))].map((maker) => [
      maker,
      { group: makerKey({ maker }), folded: foldForSearch(maker) },
    ]),
  );
  const indexed = summaries.map((summary) => {
    const { group, folded } = makers.get(summary.maker);
    const name = foldForSearch(summary.name);
    const order = [folded, group, naturalKey(name), AXES.indexOf(summary.axis)];
    const searchText = `${folded} ${name} ${summary.axis}`;
    return { group, searchText, sortKey: order.join("\n"), ...summary };
  });
  return indexed.sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1));
}

export function groupByMaker(indexed) {
  const sections = [];
  for (const map of indexed) {
    if (sections.at(-1)?.key !== map.group) {
      sections.push({ key: map.group, title: map.maker, data: [] });
    }
    sections.at(-1).data.push(map);
  }
  return sections;
}

// A lens is the maps that share a maker and a name.
export function listLenses(indexed) {
  const lenses = new Map();
  for (const { maker, name, axis } of indexed) {
    const key = lensKey({ maker, name });
    if (!lenses.has(key)) lenses.set(key, { key, maker, name, axes: [] });
    lenses.get(key).axes.push(axis);
  }
  return [...lenses.values()];
}
