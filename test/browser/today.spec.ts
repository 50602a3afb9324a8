import { getLocationKey } from "@/services/store/selectors";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils/time";
import { openTab } from "../support/browser/controls";
import { locateOnToday, swipeScene, tapScene } from "../support/browser/todayPage";
import { buildWeatherReport } from "../support/reportFixtures";
import { DENVER, NEWPORT, TOKYO, TROMSO } from "../support/seedPlaces";
import { expect, START_TIME, test } from "./fixtures";

async function openOfflineWithWeather(app, fetchTime) {
  await app.goOffline();
  await app.open("/", {
    places: [DENVER],
    weatherByLocation: { [getLocationKey(DENVER)]: buildWeatherReport(fetchTime, DENVER.timezone) },
  });
}

function countRunningAnimations(page) {
  return page.evaluate(
    () => document.getAnimations().filter(({ playState }) => playState === "running").length,
  );
}

test("the overlay shows the place, clock, weather, sun and moon", async ({ page, app }) => {
  await openOfflineWithWeather(app, START_TIME);

  await expect(locateOnToday(page, "overlay")).toHaveText(
    /^Denver1:0\d PMThu, Jan 772°FClear9 mph NW78%10%Sunrise was 7:21 AM · Sunset 4:5\d PMNew moon 0%$/,
  );
});

test("swiping moves to the next place and back", async ({ page, app }) => {
  await app.open("/", { places: [NEWPORT, DENVER, TOKYO] });

  await swipeScene(page, "left");
  await expect(page.getByRole("heading")).toHaveText("Denver");
  await expect(page.getByRole("img", { name: "Place 2 of 3" })).toBeVisible();

  await swipeScene(page, "right");
  await expect(page.getByRole("heading")).toHaveText("Newport");
});

test("swiping past the first place stays on it", async ({ page, app }) => {
  await app.open("/", { places: [NEWPORT, DENVER] });

  await swipeScene(page, "right");

  await expect(page.getByRole("heading")).toHaveText("Newport");
});

test("a tap hides the overlay and another shows it", async ({ page, app }) => {
  await app.open("/", { places: [NEWPORT] });

  await tapScene(page);
  await expect(locateOnToday(page, "overlay")).toBeHidden();

  await tapScene(page);
  await expect(locateOnToday(page, "overlay")).toBeVisible();
});

test("the gesture hint shows only once", async ({ page, app }) => {
  await app.open("/", { places: [NEWPORT], preferences: { gestureHintDismissed: false } });
  await page.getByTestId("gesture-hint").click();

  await page.reload();

  await expect(locateOnToday(page, "overlay")).toBeVisible();
  await expect(page.getByTestId("gesture-hint")).toBeHidden();
});

test("the gesture hint does not expire while another tab is open", async ({ page, app }) => {
  await app.open("/", { places: [NEWPORT], preferences: { gestureHintDismissed: false } });
  await openTab(page, "Settings");
  await page.getByRole("heading", { name: "Settings" }).waitFor();

  await app.advanceClock(MINUTE_MS);
  await openTab(page, "Today");

  await expect(page.getByTestId("gesture-hint")).toBeVisible();
});

test("a widget's link opens its place", async ({ page, app }) => {
  await app.open("/?place=tokyo", { places: [NEWPORT, DENVER, TOKYO] });

  await expect(page.getByRole("heading", { name: "Tokyo" })).toBeInViewport();
});

test("polar night shows twilight at noon and no sunrise", async ({ page, app }) => {
  await app.setClock("2027-01-07T12:00+01:00");
  await app.open("/", { places: [TROMSO] });

  await expect(locateOnToday(page, "sun-times")).toHaveText("No sunrise today");
  await expect(locateOnToday(page, /^scene-\w+-dusk$/)).toBeVisible();
});

test("weather older than 60 minutes gets the stale badge", async ({ page, app }) => {
  await openOfflineWithWeather(app, START_TIME - 61 * MINUTE_MS);

  await expect(page.getByTestId("data-age")).toHaveText("Stale · Last updated 11:59 AM");
});

test("last night's cache shows today's date, a forecast and its age", async ({ page, app }) => {
  await app.setClock("2027-01-08T07:00-07:00");
  await openOfflineWithWeather(app, Date.parse("2027-01-07T22:50-07:00"));

  await expect(locateOnToday(page, "clock")).toContainText("Fri, Jan 8");
  await expect(locateOnToday(page, "condition")).toHaveText("Forecast: Clear");
  await expect(page.getByTestId("data-age")).toContainText("Last updated Thu 10:50 PM");
});

test("after the hourly forecast ends, the day's high and low show", async ({ page, app }) => {
  await openOfflineWithWeather(app, START_TIME - 3 * DAY_MS);

  await expect(locateOnToday(page, "temperature")).toHaveText("H 91° L 41°");
});

test("after the daily forecast ends, the scene shows without weather", async ({ page, app }) => {
  await openOfflineWithWeather(app, START_TIME - 8 * DAY_MS);

  await expect(page.getByText("Weather unavailable offline")).toBeVisible();
  await expect(locateOnToday(page, "scene-lake-day")).toBeVisible();
});

test("the light follows a change of the device's clock within a minute", async ({ page, app }) => {
  await app.open("/", { places: [NEWPORT] });
  await expect(locateOnToday(page, "scene-coastal-day")).toBeVisible();

  await app.setClock(START_TIME - 12 * HOUR_MS);
  await app.advanceClock(MINUTE_MS);

  await expect(locateOnToday(page, "scene-coastal-night")).toBeVisible();
});

test("nothing animates while another tab is open", async ({ page, app }) => {
  await app.open("/", { places: [NEWPORT] });
  await expect.poll(() => countRunningAnimations(page)).toBeGreaterThan(0);

  await openTab(page, "Forecast");

  await expect.poll(() => countRunningAnimations(page)).toBe(0);
});

test("Reduce Motion stops all animations", async ({ page, app }) => {
  await app.open("/", { places: [NEWPORT] });
  await expect.poll(() => countRunningAnimations(page)).toBeGreaterThan(0);

  await page.emulateMedia({ reducedMotion: "reduce" });

  await expect.poll(() => countRunningAnimations(page)).toBe(0);
});
