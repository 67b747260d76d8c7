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
  const indexed = summaries.map((summary) => {
    const group = makerKey(summary);
    const [maker, name] = [summary.maker, summary.name].map(foldForSearch);
    const order = [maker, group, naturalKey(name), AXES.indexOf(summary.axis)];
    return {
      ...summary,
      group,
      searchText: `${maker} ${name} ${summary.axis}`,
      sortKey: order.join("\n"),
    };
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
