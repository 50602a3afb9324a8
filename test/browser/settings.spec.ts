import { getLocationKey } from "@/services/store/selectors";
import { HOUR_MS } from "@/utils/time";
import { chooseRadio, locateListItems, openTab, pressButton } from "../support/browser/controls";
import { locateOnToday } from "../support/browser/todayPage";
import { buildTideReport, buildWeatherReport } from "../support/reportFixtures";
import { DENVER, NEWPORT } from "../support/seedPlaces";
import { expect, START_TIME, test } from "./fixtures";

/** Opens Settings offline, with 22 °C, a high of 30 °C and a 2 m high tide in five hours cached. */
async function openSettings(app, place = NEWPORT, preferences = {}) {
  await app.goOffline();
  await app.open("/settings", {
    places: [place],
    preferences,
    weatherByLocation: { [getLocationKey(place)]: buildWeatherReport(START_TIME, place.timezone) },
    tidesByStation: { [NEWPORT.tideStation.id]: buildTideReport(START_TIME - HOUR_MS) },
  });
}

test("acceptance 11: °F reaches Today and Forecast at once, also offline", async ({
  page,
  app,
}) => {
  const firstRow = locateListItems(page, "Daily forecast").first();
  await openSettings(app, NEWPORT, { tempUnit: "C" });
  await openTab(page, "Forecast");
  await expect(firstRow).toContainText("H 30°");

  await openTab(page, "Settings");
  await pressButton(page, /^Units and time/);
  await chooseRadio(page, "Temperature", "°F");
  await pressButton(page, "Back");

  await openTab(page, "Today");
  await expect(locateOnToday(page, "temperature")).toHaveText("72°F");
  await openTab(page, "Forecast");
  await expect(firstRow).toContainText("H 86°");
  await expect(page.getByText("In °F")).toBeVisible();
});

test("meters and 24-hour time reach Tides", async ({ page, app }) => {
  await openSettings(app);
  await pressButton(page, /^Units and time/);

  await chooseRadio(page, "Tide height", "m");
  await page.getByRole("switch", { name: "24-hour time" }).click();
  await pressButton(page, "Back");
  await openTab(page, "Tides");

  await expect(locateListItems(page, "Next tides").first()).toHaveText("High17:002.0 m");
});

test("the ambient brightness stops at 20% and is stored", async ({ page, app }) => {
  await openSettings(app);
  await pressButton(page, /^Ambient brightness/);

  await page.getByRole("slider", { name: "Ambient brightness" }).press("Home");
  await expect(page.getByText("20%").last()).toBeVisible();
  await app.open("/settings");

  await expect(page.getByRole("button", { name: /^Ambient brightness/ })).toContainText("20%");
});

test("dragging the slider sets the ambient brightness", async ({ page, app }) => {
  await app.open("/settings/brightness", { places: [NEWPORT] });

  // At the default of 60% the thumb is in the center.
  await page.getByRole("group", { name: "Ambient brightness" }).hover();
  await page.mouse.down();
  await page.mouse.move(page.viewportSize().width, 500, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByText("100%")).toBeVisible();
});

test("the disclaimer is on Settings", async ({ page, app }) => {
  await openSettings(app);

  await expect(page.getByText(/Never use it for navigation/)).toBeVisible();
});

test("Attribution credits the provider that the forecast names", async ({ page, app }) => {
  await openSettings(app);

  await pressButton(page, "Attribution");

  await expect(page.getByText("Conditions and forecasts from Fixture.")).toBeVisible();
});

test.describe("Scenes", () => {
  test("draws all seven landscapes", async ({ page, app }) => {
    await app.open("/scenes", { places: [NEWPORT] });

    await expect(page.getByRole("radio").filter({ has: page.locator("svg stop") })).toHaveCount(7);
  });

  test("sets the scene of a place that follows the default", async ({ page, app }) => {
    await openSettings(app, DENVER);
    await pressButton(page, /^Default scene/);

    await page.getByRole("radio", { name: "Desert" }).click();
    await pressButton(page, "Back");
    await openTab(page, "Today");

    await expect(locateOnToday(page, "scene-desert-day")).toBeVisible();
  });

  test("offers the choice to a place that Auto keeps on Coastal", async ({ page, app }) => {
    await openSettings(app);
    await pressButton(page, /^Default scene/);
    await page.getByRole("radio", { name: "Forest" }).click();
    await expect(
      page.getByText("Newport shows Coastal because it has a tide station."),
    ).toBeVisible();

    await pressButton(page, "Use Forest there too");
    await pressButton(page, "Back");
    await openTab(page, "Today");

    await expect(locateOnToday(page, "scene-forest-day")).toBeVisible();
  });
});
