const { getDefaultConfig } = require("expo/metro-config");

if (process.env.NODE_ENV === "production" && !process.env.EXPO_PUBLIC_SERVER_URL) {
  throw new Error("A release bundle requires EXPO_PUBLIC_SERVER_URL. See docs/devices.md.");
}

const config = getDefaultConfig(__dirname);

// Metro inlines the EXPO_PUBLIC_* values but omits them from its cache keys, so without this a
// bundle could keep the server address of an earlier one.
const inlinedVariables = Object.entries(process.env).filter(([name]) =>
  name.startsWith("EXPO_PUBLIC_"),
);
config.cacheVersion = JSON.stringify(inlinedVariables.sort());

// Evaluates each module on first use, which keeps other screens' code off the start-up path.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
