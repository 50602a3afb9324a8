import { defineConfig } from "@playwright/test";
import { PHONE_OPTIONS } from "./test/support/browser/chromium";

// Workers inherit the id. Concurrent runs would otherwise delete each other's output directory.
process.env.TEST_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: "test/browser",
  outputDir: `test-results/${process.env.TEST_RUN_ID}`,
  globalSetup: "./test/support/browser/globalSetup.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs its own server, which takes about 500 MB with the stand-ins.
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: { ...PHONE_OPTIONS, actionTimeout: 20_000, screenshot: "only-on-failure" },
});
