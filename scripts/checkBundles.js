import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";

const MAX_BYTES = 5_000_000;

const readJson = (path) => JSON.parse(readFileSync(path, "utf8"));
const { fileMetadata } = readJson("dist/metadata.json");

for (const platform of ["ios", "android"]) {
  const path = `dist/${fileMetadata[platform].bundle}`;
  const { size } = statSync(path);
  const { sources } = readJson(`${path}.map`);
  const strays = sources.filter((source) =>
    /^\/(dev|test|bench|server)\/|\.test\.js/.test(source),
  );

  assert.ok(
    sources.includes("/index.js"),
    `${platform}: the entry is not index.js`,
  );
  assert.ok(
    sources.some((source) => source.includes("/react-native-ble-plx/")),
    `${platform}: react-native-ble-plx is missing`,
  );
  assert.deepEqual(strays, [], `${platform}: holds ${strays}`);
  assert.ok(size <= MAX_BYTES, `${platform}: ${size} bytes is over 5 MB`);
  console.log(
    `${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode, with no stand-in`,
  );
}
