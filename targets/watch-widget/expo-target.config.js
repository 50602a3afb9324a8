// Do not rename this directory. The plugin embeds the complications in the watch app only if it
// reads targets/watch first.

/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  type: "watch-widget",
  name: "EbbskyComplications",
  displayName: "Ebbsky",
  bundleIdentifier: ".watchkitapp.complications",
  deploymentTarget: "10.0",
  frameworks: ["AppIntents"],
  entitlements: config.ios.entitlements,
});
