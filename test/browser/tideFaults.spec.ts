import { NOAA_FAULTS } from "@/dev/providers/controls";
import { DAY_MS, MINUTE_MS } from "@/utils/time";
import { locateDialogs } from "../support/browser/controls";
import { NOAA_ORIGIN } from "../support/browser/origins";
import { locateOnToday } from "../support/browser/todayPage";
import { buildTideReport } from "../support/reportFixtures";
import { NEWPORT } from "../support/seedPlaces";
import { expect, START_TIME, test } from "./fixtures";

const NOAA_FAILURES = [
  { delayMs: 30_000 },
  ...NOAA_FAULTS.filter((fault) => fault !== "missingCurve").map((fault) => ({ fault })),
];

// The cache ends in one day, so a refresh is due. Its tide is rising; NOAA's is falling.
const EXPIRING_CACHE_SEED = {
  places: [NEWPORT],
  tidesByStation: { [NEWPORT.tideStation.id]: buildTideReport(START_TIME - 7 * DAY_MS) },
};
const CACHED_TIDE_TEXT = "Tide rising";
const FRESH_TIDE_TEXT = "Tide falling";

/** A retry proves that the app has finished handling the first failure. */
async function openAndWaitForRetry(page, app) {
  let attemptCount = 0;
  page.on("request", (request) => {
    if (request.url().includes("interval=hilo")) attemptCount++;
  });
  await app.open("/", EXPIRING_CACHE_SEED);
  await advanceClockUntil(app, () => expect(attemptCount).toBeGreaterThan(1));
}

async function advanceClockUntil(app, assertCondition) {
  await expect(async () => {
    await app.advanceClock(MINUTE_MS);
    await assertCondition();
  }).toPass({ timeout: 40_000 });
}

async function expectAutomaticRecovery(page, app) {
  await advanceClockUntil(app, () =>
    expect(locateOnToday(page, "tide-line")).toContainText(FRESH_TIDE_TEXT, { timeout: 500 }),
  );
}

for (const failure of NOAA_FAILURES) {
  test(`the cache stays until NOAA recovers from ${JSON.stringify(failure)}`, async ({
    page,
    app,
    backend,
  }) => {
    await backend.updateControls({ noaa: failure });
    await openAndWaitForRetry(page, app);
    await expect(locateOnToday(page, "tide-line")).toContainText(CACHED_TIDE_TEXT);
    await expect(locateDialogs(page)).toHaveCount(0);

    await backend.updateControls({ noaa: { fault: null, delayMs: 0 } });
    await expectAutomaticRecovery(page, app);
  });
}

test("the cache stays while NOAA refuses the connection", async ({ page, app }) => {
  await page.route(`${NOAA_ORIGIN}/**`, (route) => route.abort("connectionrefused"));
  await openAndWaitForRetry(page, app);
  await expect(locateOnToday(page, "tide-line")).toContainText(CACHED_TIDE_TEXT);

  await page.unrouteAll({ behavior: "wait" });
  await expectAutomaticRecovery(page, app);
});

test("an outage with no cache is reported, and the station stays linked", async ({
  page,
  app,
  backend,
}) => {
  await backend.updateControls({ noaa: { fault: "errorAs200" } });
  await app.open("/", { places: [NEWPORT] });

  await expect(locateOnToday(page, "tide-line")).toHaveText("Tide predictions unavailable");
  await expect(locateOnToday(page, "scene-coastal-day")).toBeVisible();
});

test("the tide shows when only the curve request fails", async ({ page, app, backend }) => {
  await backend.updateControls({ noaa: { fault: "missingCurve" } });
  await app.open("/", { places: [NEWPORT] });

  await expect(locateOnToday(page, "tide-line")).toContainText(FRESH_TIDE_TEXT);
});

test("a place saved while the station list is unavailable is linked later", async ({
  page,
  app,
  backend,
}) => {
  await backend.updateControls({ noaa: { fault: "500" } });
  const failedResponse = page.waitForResponse(/stations\.json/);
  await app.open("/", { places: [{ ...NEWPORT, tideStation: null, isStationPending: true }] });
  await failedResponse;

  await backend.updateControls({ noaa: { fault: null } });
  await expectAutomaticRecovery(page, app);
});
