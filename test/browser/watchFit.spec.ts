import type { Locator } from "@playwright/test";
import { MIN_TEXT_SCALE } from "@/glance/layout";
import { HOUR_MS } from "@/utils/time";
import { COASTAL_PLACES } from "../support/coastalPlaces";
import { generateWeatherReport } from "../support/generatedReports";
import { buildTestState } from "../support/glance";
import { expect, START_TIME, test } from "./fixtures";

test.use({ viewport: { width: 1500, height: 1100 }, contextOptions: { reducedMotion: "reduce" } });

const LONG_NAME = "Llanfairpwllgwyngyll by the Western Seas";

// Each selects the next weather source: the snapshot, an hour's forecast, a day's, none, then expiry.
const CLOCK_STEPS = [
  { advanceHours: 0, expectedText: "−40°" },
  { advanceHours: 12, expectedText: "Forecast" },
  { advanceHours: 60, expectedText: "H −40°" },
  { advanceHours: 96, expectedText: "Weather unavailable offline" },
  { advanceHours: 48, expectedText: "Out of date" },
];

/** Anchorage's tides with the longest name and the widest readings. */
async function buildWidestSeed(clock24: boolean) {
  const place = { ...COASTAL_PLACES[0], name: LONG_NAME };
  const weather = generateWeatherReport(place, START_TIME, { conditionCode: "ScatteredShowers" });
  const reading = { tempC: -40, windKph: 120, humidityPct: 100, precipChancePct: 100 };
  for (const entry of [weather.current, ...weather.hourly]) Object.assign(entry, reading);
  for (const day of weather.daily) {
    Object.assign(day, { highC: -40, lowC: -48, precipChancePct: 100 });
  }
  const fixture = { places: [place], now: START_TIME, weather };
  const { places, weatherByLocation, tidesByStation } = await buildTestState(fixture);
  return { places, weatherByLocation, tidesByStation, preferences: { clock24, speedUnit: "km/h" } };
}

/** Lists the texts, other than the name, that overflow even at the smallest scale allowed. */
async function listTruncatedTexts(surfaces: Locator): Promise<string[]> {
  const texts = await surfaces
    .locator("[dir=auto]")
    .evaluateAll(
      (elements, minScale) =>
        elements
          .filter(
            (element) =>
              element.scrollWidth * minScale > element.clientWidth ||
              element.scrollHeight * minScale > element.clientHeight,
          )
          .map((element) => element.textContent),
      MIN_TEXT_SCALE,
    );
  return texts.filter((text) => text !== LONG_NAME);
}

test.beforeEach(({ backend }) => backend.updateControls({ weatherKit: { fault: "500" } }));

for (const { caseName, clock24 } of [
  { caseName: "40 mm", clock24: false },
  { caseName: "49 mm", clock24: true },
]) {
  test(`the widest values fit the ${caseName} watch`, async ({ page, app }) => {
    await app.open("/workbench#Watch", await buildWidestSeed(clock24));
    await expect(page.getByTestId("page.scene")).toContainText("−40°");
    await page.getByRole("radio", { name: caseName }).click();
    await page.getByRole("radio", { name: "Unreachable" }).click();

    for (const { advanceHours, expectedText } of CLOCK_STEPS) {
      await app.advanceClock(advanceHours * HOUR_MS);
      await expect(page.getByTestId("page.scene")).toContainText(expectedText);
      expect.soft(await listTruncatedTexts(page.getByTestId("watch-surfaces"))).toEqual([]);
    }
  });
}

test("the widest values fit every widget", async ({ page, app }) => {
  await app.open("/widgets/new", await buildWidestSeed(false));

  // A preview is rebuilt each day, so it never expires.
  for (const { advanceHours, expectedText } of CLOCK_STEPS.slice(0, -1)) {
    await app.advanceClock(advanceHours * HOUR_MS);
    await expect(page.getByTestId("widget-preview-large")).toContainText(expectedText);
    expect.soft(await listTruncatedTexts(page.getByTestId(/^widget-preview-/))).toEqual([]);
  }
});
