import { test as base, expect } from "@playwright/test";
import { createAppDriver, type AppDriver } from "../support/browser/appDriver";
import { prepareWebExport } from "../support/browser/appExport";
import { startBackend, type Backend } from "../support/browser/backend";
import { buildLaunchOptions } from "../support/browser/chromium";
import { collectPageErrors } from "../support/browser/pageErrors";

/** Where both clocks start in each test: Thursday noon on the U.S. west coast. */
export const START_TIME = Date.parse("2027-01-07T20:00:00Z");

interface TestFixtures {
  app: AppDriver;
  /** Must be empty when the test ends. */
  pageErrors: string[];
}

export const test = base.extend<TestFixtures, { backend: Backend }>({
  backend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern.
    async ({}, provideFixture) => {
      const backend = await startBackend(await prepareWebExport());
      await provideFixture(backend);
      backend.close();
    },
    { scope: "worker", timeout: 120_000 },
  ],

  launchOptions: [
    ({ backend }, provideFixture) => provideFixture(buildLaunchOptions(backend)),
    { scope: "worker" },
  ],

  app: [
    async ({ page, backend }, provideFixture) => {
      await backend.reset();
      await backend.updateControls({ now: START_TIME });
      await page.clock.install({ time: START_TIME });
      await provideFixture(createAppDriver(page, backend));
    },
    { auto: true },
  ],

  pageErrors: [
    async ({ page }, provideFixture) => {
      const errors = collectPageErrors(page);
      await provideFixture(errors);
      expect(errors, "console errors, uncaught exceptions and dialogs").toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
