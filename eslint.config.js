import expoConfig from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const TESTS = ["**/*.test.*", "server/test/**"];
const NOT_SHIPPED = ["dev", "test", "bench"];

// Imports run one way. Each folder of app/ may import only these others.
const LAYERS = {
  screens: ["components", "hooks", "utils"],
  components: ["utils"],
  hooks: ["context", "stores", "device", "storage", "backend", "utils"],
  context: [],
  stores: ["device", "storage", "backend", "utils"],
  device: ["utils"],
  storage: ["utils"],
  backend: ["utils"],
  utils: [],
};

function forbidFolders(files, folders) {
  const pattern = {
    regex: `^\\.[./]*/(${folders.join("|")})/`,
    message: "This import crosses a layer. See docs/architecture.md.",
  };
  return {
    files,
    ignores: TESTS,
    rules: { "no-restricted-imports": ["error", { patterns: [pattern] }] },
  };
}

const layerRules = Object.entries(LAYERS).map(([layer, allowed]) => {
  const others = Object.keys(LAYERS).filter((name) => !allowed.includes(name));
  return forbidFolders(
    [`app/${layer}/**`],
    [...others, "server", ...NOT_SHIPPED],
  );
});

// Node and browsers have these, so no test would notice that the phone has not.
const message = "Hermes, the phone's JavaScript engine, lacks this.";
const hermesRules = {
  files: ["index.js", "app/**", "common/**", "dev/**"],
  ignores: [...TESTS, "dev/backend/**"],
  rules: {
    "no-restricted-globals": [
      "error",
      { name: "Buffer", message },
      { name: "crypto", message },
    ],
    "no-restricted-properties": [
      "error",
      { property: "toSorted", message },
      { object: "Object", property: "groupBy", message },
      { object: "Map", property: "groupBy", message },
    ],
  },
};

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios"]),
  expoConfig,
  { rules: { curly: ["error", "multi-line"] } },
  {
    files: [
      "server/**",
      "dev/backend/**",
      "test/**",
      "bench/**",
      "scripts/**",
      "**/*.cjs",
      ...TESTS,
    ],
    languageOptions: { globals: globals.node },
  },
  { files: ["test/**"], languageOptions: { globals: globals.jest } },
  forbidFolders(["index.js", "app/*.*"], ["server", ...NOT_SHIPPED]),
  forbidFolders(["common/**"], ["app", "server", ...NOT_SHIPPED]),
  forbidFolders(["server/**"], ["app", ...NOT_SHIPPED]),
  layerRules,
  hermesRules,
]);
