const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const PURE_DIRECTORIES = ["utils", "almanac", "scenes", "glance"];

// Each source directory and the other directories that it may import.
const ALLOWED_IMPORTS = {
  utils: [],
  almanac: ["utils"],
  scenes: ["almanac", "utils"],
  glance: ["scenes", "almanac", "utils"],
  services: [...PURE_DIRECTORIES, "modules"],
  contexts: [...PURE_DIRECTORIES, "services"],
  components: [...PURE_DIRECTORIES, "contexts"],
  app: [...PURE_DIRECTORIES, "components", "contexts"],
  server: ["almanac", "utils"],
  modules: [],
  plugins: PURE_DIRECTORIES,
  scripts: PURE_DIRECTORIES,
};

const SOURCE_DIRECTORIES = Object.keys(ALLOWED_IMPORTS);

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowed]) => ({
  target,
  from: [...SOURCE_DIRECTORIES, "dev", "test"].filter(
    (directory) => directory !== target && !allowed.includes(directory),
  ),
}));

const entryZone = { target: ["index.ts", "start.tsx"], from: ["dev", "test"] };

const adapterZone = {
  target: ["start.tsx", "contexts", "services/*.ts", "services/!(adapters)/**"],
  from: ["services/adapters", "modules"],
  message: "Only entry points import adapters.",
};

const PHONE_FILES = [...PURE_DIRECTORIES, "services", "contexts", "components", "app"]
  .map((directory) => `${directory}/**`)
  .concat(entryZone.target);

// Chromium and Node have all of these, so no test would notice their use.
const HERMES_MESSAGE = "Hermes on the phone lacks it.";
const MISSING_GLOBALS = [
  ...["window", "document", "navigator", "location", "localStorage", "crypto", "Buffer"],
  ...["Iterator", "FinalizationRegistry", "Temporal"],
].map((name) => ({ name, message: HERMES_MESSAGE }));
const MISSING_PROPERTIES = [
  { property: "toSorted" },
  { property: "groupBy" },
  { object: "Array", property: "fromAsync" },
  { object: "RegExp", property: "escape" },
  { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"] },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));
const MISSING_SYNTAX = {
  // An iterator helper, as in `map.values().filter(...)`.
  selector:
    "MemberExpression[property.name!='next'] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]",
  message: "Hermes on the phone lacks iterator helpers. Spread the iterator into an array.",
};

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "build", "ios", "android", "dev/ios", "dev/android"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: true } },
    rules: {
      "import/no-restricted-paths": ["error", { zones: [...layerZones, entryZone, adapterZone] }],
      "no-restricted-globals": ["error", "__DEV__"],
    },
  },
  {
    files: ["**/*.js"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: PHONE_FILES,
    rules: {
      "no-restricted-globals": ["error", "__DEV__", ...MISSING_GLOBALS],
      "no-restricted-properties": ["error", ...MISSING_PROPERTIES],
      "no-restricted-syntax": ["error", MISSING_SYNTAX],
    },
  },
  {
    files: PURE_DIRECTORIES.map((directory) => `${directory}/**`),
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^(react|expo|axios|node:)", message: "This directory is pure." }] },
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_PROPERTIES,
        { object: "Date", property: "now" },
        { object: "DateTime", property: "now" },
        { object: "Math", property: "random" },
      ],
      "no-restricted-syntax": [
        "error",
        MISSING_SYNTAX,
        "NewExpression[callee.name='Date'][arguments.length=0]",
      ],
    },
  },
]);
