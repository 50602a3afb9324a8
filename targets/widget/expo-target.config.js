/** @type {import("@bacons/apple-targets/app.plugin").ConfigFunction} */
module.exports = (config) => ({
  type: "widget",
  name: "EbbskyWidgets",
  displayName: "Ebbsky",
  bundleIdentifier: ".widget",
  deploymentTarget: config.ios.deploymentTarget,
  entitlements: config.ios.entitlements,
});
