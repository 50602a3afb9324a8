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

const entryZone = { target: ["index.ts", "start.tsx", "AppRoot.tsx"], from: ["dev", "test"] };

const adapterZone = {
  target: ["start.tsx", "AppRoot.tsx", "contexts", "services/*.ts", "services/!(adapters)/**"],
  from: ["services/adapters", "modules"],
  message: "Only entry points import adapters.",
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
    files: PURE_DIRECTORIES.map((directory) => `${directory}/**`),
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ regex: "^(react|expo|axios|node:)", message: "This directory is pure." }] },
      ],
      "no-restricted-properties": [
        "error",
        { object: "Date", property: "now" },
        { object: "DateTime", property: "now" },
        { object: "Math", property: "random" },
      ],
      "no-restricted-syntax": ["error", "NewExpression[callee.name='Date'][arguments.length=0]"],
    },
  },
]);
