import { defineConfig } from "@playwright/test";
import baseConfig from "../../playwright.config";

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  outputDir: `../../${baseConfig.outputDir}`,
  globalSetup: undefined,
  workers: 1,
});
