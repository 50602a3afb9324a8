import { expect, type Page } from "@playwright/test";
import { buildStorageEntries, type StorageSeed } from "../storageSeed";
import type { Backend } from "./backend";
import { APP_ORIGIN } from "./origins";

const SEED_TIMEOUT_MS = 20_000;

/** Controls the simulated device around the app: its storage, clock and connection. */
export function createAppDriver(page: Page, backend: Backend) {
  const context = page.context();

  async function seedStorage(seed: StorageSeed) {
    const localStorage = buildStorageEntries(seed).map(([name, value]) => ({ name, value }));
    // Playwright writes from a temporary page, and Chromium commits those writes asynchronously.
    await expect(async () => {
      await context.setStorageState({
        cookies: [],
        origins: [{ origin: APP_ORIGIN, localStorage }],
      });
      const { origins } = await context.storageState();
      expect(origins.flatMap((origin) => origin.localStorage)).toHaveLength(localStorage.length);
    }).toPass({ timeout: SEED_TIMEOUT_MS });
  }

  return {
    seedStorage,

    /** Starts the app at `path`. A `seed` first replaces the storage; without one it is kept. */
    async open(path = "/", seed?: StorageSeed) {
      if (seed) await seedStorage(seed);
      await page.goto(path);
    },

    /** Sets the page's and the backend's clocks, which keep running. Fires no timer. */
    async setClock(time: string | number) {
      const now = new Date(time).getTime();
      await backend.updateControls({ now });
      await page.clock.setSystemTime(now);
    },

    /** Moves both clocks forward. Each page timer that falls due fires once. */
    async advanceClock(durationMs: number) {
      const pageNow = await page.evaluate(() => Date.now());
      await backend.updateControls({ now: pageNow + durationMs });
      await page.clock.fastForward(durationMs);
    },

    /** Sends the app to the background and back, without a restart. */
    async returnToForeground() {
      await page.evaluate(() => {
        for (const value of ["hidden", "visible"]) {
          Object.defineProperty(document, "visibilityState", { value, configurable: true });
          document.dispatchEvent(new Event("visibilitychange"));
        }
      });
    },

    /** Airplane mode. The app's own files still load, as they do from a phone's storage. */
    async goOffline() {
      await context.route(`${APP_ORIGIN}/**`, async (route) => {
        const response = await fetch(route.request().url().replace(APP_ORIGIN, backend.appUrl));
        await route.fulfill({
          status: response.status,
          headers: Object.fromEntries(response.headers),
          body: Buffer.from(await response.arrayBuffer()),
        });
      });
      await context.setOffline(true);
    },

    async goOnline() {
      await context.setOffline(false);
    },
  };
}

export type AppDriver = ReturnType<typeof createAppDriver>;
