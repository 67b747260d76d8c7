import { mapKey } from "../../common/lensIdentity.js";
import {
  MAX_LIBRARY_SIZE,
  readLensContent,
  toJsonForm,
} from "../../common/lensMap.js";

const FORMAT = "barrelmark-lens-maps";
const VERSION = 1;
const MAX_FILE_MB = 20;
const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
// Each namesake needs a free "(n)", and finding one gets slower with each.
const MAX_NAMESAKES = 10;
const MAPS_PER_BATCH = 100;

export function writeLensFile(maps) {
  const lines = maps.map((map) => JSON.stringify(toFileForm(map)));
  const head = `"format":"${FORMAT}","version":${VERSION}`;
  const text = `{${head},"maps":[\n${lines.join(",\n")}\n]}\n`;

  const tooLarge = new TextEncoder().encode(text).length > MAX_FILE_BYTES;
  if (tooLarge || maps.length > MAX_LIBRARY_SIZE) {
    throw new Error(
      "These maps are too many for one file. Share them lens by lens.",
    );
  }
  return text;
}

export function toFileForm(map) {
  const { maker, name, axis, unit, focalLengthMm, curve } = map;
  const marks = toJsonForm(map).marks.map(({ position, value }) => ({
    position,
    value,
  }));
  return { maker, name, axis, unit, focalLengthMm, curve, marks };
}

export function lensFileName(title) {
  const safe = title.replace(/[\s/\\:*?"<>|.#%[\]{}^`]+/g, " ").trim();
  return `${[...safe].slice(0, 50).join("") || "Lens maps"}.json`;
}

// `file` has a `size` and an async `bytes()`. Resolves to the file's maps, or
// rejects with a message that names what is wrong with it.
export async function readLensFile(file, onProgress = () => {}) {
  if (file.size > MAX_FILE_BYTES) {
    throw new Error(
      `This file is over ${MAX_FILE_MB} MB, the most that a lens map file can be.`,
    );
  }
  const entries = readEnvelope(parseJson(decode(await file.bytes())));

  const maps = [];
  for (const [index, entry] of entries.entries()) {
    const { map, fault } = readLensContent(entry);
    if (fault) throw new Error(describeFault(entry, index, fault));
    maps.push(map);
    if (maps.length % MAPS_PER_BATCH === 0) {
      onProgress(maps.length / entries.length);
      // Lets the screen draw the progress.
      await new Promise((resolve) => setTimeout(resolve));
    }
  }
  refuseNamesakes(maps);
  return maps;
}

function refuseNamesakes(maps) {
  const counts = new Map();
  for (const [index, map] of maps.entries()) {
    const key = mapKey(map);
    counts.set(key, (counts.get(key) ?? 0) + 1);
    if (counts.get(key) > MAX_NAMESAKES) {
      const message = `Over ${MAX_NAMESAKES} maps share this name and axis.`;
      throw new Error(describeFault(map, index, { field: "name", message }));
    }
  }
}

function decode(bytes) {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new Error(
      "This file is not UTF-8 text. If you edited it, save it again as UTF-8.",
    );
  }
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`This file is not valid JSON. ${error.message}`);
  }
}

function readEnvelope(json) {
  if (json?.format !== FORMAT) {
    throw new Error(
      `This is not a Barrelmark file: its "format" is not "${FORMAT}".`,
    );
  }
  if (json.version > VERSION) {
    throw new Error(
      "This file is from a newer Barrelmark. Update the app to read it.",
    );
  }
  if (json.version !== VERSION) {
    throw new Error(`This file's "version" must be the number ${VERSION}.`);
  }
  if (!Array.isArray(json.maps) || json.maps.length === 0) {
    throw new Error('This file has no lens maps under "maps".');
  }
  if (json.maps.length > MAX_LIBRARY_SIZE) {
    throw new Error(`A file holds at most ${MAX_LIBRARY_SIZE} maps.`);
  }
  return json.maps;
}

function describeFault(entry, index, { field, markIndex, message }) {
  const name = [entry?.maker, entry?.name]
    .filter((part) => typeof part === "string")
    .join(" ")
    .slice(0, 100);
  const place = [
    name ? `Map ${index + 1} (${name})` : `Map ${index + 1}`,
    markIndex === undefined ? field && `"${field}"` : `mark ${markIndex + 1}`,
  ];
  return `${place.filter(Boolean).join(", ")}: ${message}`;
}
