import { CURRENT_LOCATION_ID } from "@/almanac/places/placeRules";
import { getLocationKey } from "@/services/store/selectors";
import { DAY_MS, MINUTE_MS } from "@/utils/time";
import { locateSearchField, openTab, pressButton } from "../support/browser/controls";
import { readPublishedDocument } from "../support/browser/glanceDocument";
import { SERVER_ORIGIN } from "../support/browser/origins";
import { locateOnToday } from "../support/browser/todayPage";
import { buildWeatherReport } from "../support/reportFixtures";
import { DENVER } from "../support/seedPlaces";
import { expect, START_TIME, test } from "./fixtures";

const LISBON = {
  ...DENVER,
  id: CURRENT_LOCATION_ID,
  isCurrentLocation: true,
  name: "Lisbon",
  countryCode: "PT",
  lat: 38.72,
  lon: -9.14,
  timezone: "Europe/Lisbon",
};
const BOSTON_POSITION = { latitude: 42.36, longitude: -71.06 };
const PERMITTED = { locationPermission: "granted" };

// The cached temperature is 72 °F.
const LISBON_SEED = {
  places: [LISBON, DENVER],
  preferences: PERMITTED,
  weatherByLocation: { [getLocationKey(LISBON)]: buildWeatherReport(START_TIME, LISBON.timezone) },
};

test.use({
  permissions: ["geolocation"],
  geolocation: { latitude: LISBON.lat, longitude: LISBON.lon },
});

async function readPublishedPlaces(page) {
  return (await readPublishedDocument(page))?.places ?? [];
}

async function readPublishedNames(page) {
  return (await readPublishedPlaces(page)).map(({ name }) => name);
}

async function revokePermission(page, app) {
  await page.context().clearPermissions();
  await app.returnToForeground();
}

test.describe("revoking the location permission", () => {
  test.beforeEach(async ({ page, app }) => {
    await app.open("/", LISBON_SEED);
    await expect.poll(() => readPublishedNames(page)).toEqual(["Lisbon", "Denver"]);
    await revokePermission(page, app);
  });

  test("leaves the saved city on Today", async ({ page }) => {
    await expect(page.getByRole("heading", { name: "Denver" })).toBeInViewport();
  });

  test("removes the current location from the watch and the widgets", async ({ page }) => {
    await expect.poll(() => readPublishedNames(page)).toEqual(["Denver"]);
  });

  test("removes its name and position from storage", async ({ page }) => {
    const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
    await expect.poll(readStorage).not.toMatch(/Lisbon|38\.72/);
  });
});

test("revoking the permission with no saved city opens Place search", async ({ page, app }) => {
  await app.open("/", { ...LISBON_SEED, places: [LISBON] });
  await locateOnToday(page, "temperature").waitFor();

  await revokePermission(page, app);

  await expect(locateSearchField(page)).toBeVisible();
});

test.describe("a fix in another city whose refresh fails", () => {
  test.beforeEach(async ({ page, app }) => {
    await app.open("/", LISBON_SEED);
    await expect.poll(() => readPublishedNames(page)).toContain("Lisbon");
    await page.route(`${SERVER_ORIGIN}/**`, (route) => route.abort());
    await page.context().setGeolocation(BOSTON_POSITION);
    // The browser's location module caches a fix until the page unloads.
    await page.reload();
  });

  test("shows nothing of the previous city on Today", async ({ page }) => {
    await expect(page.getByRole("heading")).toHaveText("Current location");
    await expect(locateOnToday(page, "overlay")).toContainText("Weather unavailable offline");
  });

  test("publishes nothing of the previous city", async ({ page }) => {
    await expect.poll(() => readPublishedNames(page)).toContain("Current location");
    const [currentLocation] = await readPublishedPlaces(page);
    expect(JSON.stringify(currentLocation)).not.toMatch(/Lisbon|72°/);
  });
});

test.describe("when no fix comes", () => {
  test.beforeEach(({ page }) =>
    page.addInitScript(() => {
      navigator.geolocation.getCurrentPosition = () => {};
    }),
  );

  async function advanceClockToFailure(page, app) {
    await expect(async () => {
      await app.advanceClock(15_000);
      await expect(page.getByText("Couldn’t find your location")).toBeVisible({ timeout: 1000 });
    }).toPass();
  }

  test("Today offers the search", async ({ page, app }) => {
    await app.open("/", { preferences: PERMITTED });
    await advanceClockToFailure(page, app);

    await pressButton(page, "Search a city");

    await expect(locateSearchField(page)).toBeVisible();
  });

  test("a later fix appears without user input", async ({ page, app }) => {
    await app.open("/", { preferences: PERMITTED });
    await advanceClockToFailure(page, app);

    await page.evaluate(() => delete navigator.geolocation.getCurrentPosition);

    await expect(async () => {
      await app.advanceClock(MINUTE_MS);
      await expect(locateOnToday(page, "temperature")).toBeVisible({ timeout: 3000 });
    }).toPass();
  });

  test("the last known location stays, under its own name", async ({ page, app }) => {
    await app.open("/", LISBON_SEED);
    await expect.poll(() => readPublishedNames(page)).toContain("Lisbon");

    await app.advanceClock(MINUTE_MS);

    await expect(locateOnToday(page, "overlay")).toHaveText(/^Lisbon8:01 PM.*72°F/);
  });

  test("Places says so beside the saved cities", async ({ page, app }) => {
    await app.open("/", { places: [DENVER], preferences: PERMITTED });
    await openTab(page, "Places");

    await advanceClockToFailure(page, app);

    await expect(page.getByTestId("place-row")).toHaveCount(1);
  });
});

test.describe("a change of the device's zone", () => {
  // Chromium allows one override at a time.
  test.use({ timezoneId: "" });

  async function crossDateLine(page, app) {
    const session = await page.context().newCDPSession(page);
    await session.send("Emulation.setTimezoneOverride", { timezoneId: "Pacific/Kiritimati" });
    await app.returnToForeground();
    await app.advanceClock(MINUTE_MS);
    expect(await page.evaluate(() => new Date().getDate())).toBe(8);
  }

  test("keeps a place's own clock and date", async ({ page, app }) => {
    await app.open("/", LISBON_SEED);
    await locateOnToday(page, "temperature").waitFor();

    await crossDateLine(page, app);

    await expect(locateOnToday(page, "clock")).toHaveText(/^8:0[1-9] PMThu, Jan 7$/);
  });
});

test("with the device's date a month ahead, Forecast names the cause", async ({ page, app }) => {
  await page.clock.setSystemTime(START_TIME + 30 * DAY_MS);
  await app.open("/forecast", { places: [DENVER] });

  await expect(page.getByText("Check the date on this device.")).toBeVisible();
});
