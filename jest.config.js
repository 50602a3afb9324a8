function createProject(platform) {
  const babelOptions = {
    presets: ["babel-preset-expo"],
    // Metro implements `require.context` and `import()`; Jest does not.
    plugins: ["require-context-hook", "@babel/plugin-transform-dynamic-import"],
    caller: { name: "metro", bundler: "jest", platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ["<rootDir>/test/native"],
    setupFiles: ["<rootDir>/test/native/setup.js"],
    // They advance in real time, and none of the app's timers outlives its test file.
    fakeTimers: { enableGlobally: true, advanceTimers: true },
    transform: { "\\.m?[jt]sx?$": ["babel-jest", babelOptions] },
    // Like Metro, transforms all packages, since many ship only Flow or ES modules.
    transformIgnorePatterns: [
      "/node_modules/(@babel|@react-native/babel-preset|react-test-renderer)/",
    ],
  };
}

module.exports = {
  projects: ["ios", "android"].map(createProject),
  // With a cold cache, the first test transforms the whole app.
  testTimeout: 300_000,
};
