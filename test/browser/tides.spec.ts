import { HOUR_MS } from "@/utils/time";
import { chooseRadio, locateListItems, openTab, pressButton } from "../support/browser/controls";
import { buildTideReport } from "../support/reportFixtures";
import { BEACH_HAVEN, DENVER, NEWPORT, TOKYO } from "../support/seedPlaces";
import { expect, START_TIME, test } from "./fixtures";

const NO_STATION = "No U.S. tide station nearby";
const UNLINKED = { tideStation: null, isStationPending: true };
const TIJUANA = { ...NEWPORT, name: "Tijuana", lat: 32.5, lon: -117, countryCode: "MX" };
const SAN_JUAN = {
  ...DENVER,
  lat: 18.47,
  lon: -66.11,
  countryCode: "PR",
  timezone: "America/Puerto_Rico",
};

function locateEvents(page) {
  return locateListItems(page, "Next tides");
}

function locateGraph(page) {
  return page.getByRole("img", { name: /^Tide graph/ });
}

function locateStationRow(page) {
  return page.getByRole("button", { name: /^Tide station/ });
}

async function openOffline(app, place, report) {
  await app.goOffline();
  await app.open("/tides", {
    places: [place],
    preferences: { clock24: true },
    tidesByStation: { [place.tideStation.id]: report },
  });
}

test("acceptance 4: a coastal city gets a station, four events and a now marker", async ({
  page,
  app,
}) => {
  await app.open("/", { places: [{ ...NEWPORT, ...UNLINKED }] });
  await openTab(page, "Tides");

  await expect(locateEvents(page)).toHaveText(
    Array(4).fill(/^(High|Low).*\d:\d\d [AP]M−?\d+\.\d ft$/),
  );
  await expect(locateStationRow(page)).toHaveText(/ · \d\.\d mi$/);
  await expect(locateGraph(page).getByText("Now")).toBeVisible();
});

for (const place of [DENVER, TOKYO, TIJUANA]) {
  test(`acceptance 5: ${place.name} has no station`, async ({ page, app }) => {
    await app.open("/tides", { places: [{ ...place, ...UNLINKED }] });

    await expect(page.getByText(NO_STATION)).toBeVisible();
  });
}

test("Puerto Rico has stations", async ({ page, app }) => {
  await app.open("/tides", { places: [{ ...SAN_JUAN, ...UNLINKED }] });

  await expect(locateEvents(page)).toHaveCount(4);
});

test("a station without a curve has four events and a graph", async ({ page, app }) => {
  await app.open("/tides", { places: [BEACH_HAVEN] });

  await expect(locateEvents(page)).toHaveCount(4);
  await expect(locateGraph(page)).toBeVisible();
});

test("the next tide is in the place's zone", async ({ page, app }) => {
  await app.setClock("2027-01-07T16:00Z");
  await openOffline(app, BEACH_HAVEN, buildTideReport(Date.parse("2027-01-07T09:00-05:00")));

  await expect(locateEvents(page).first()).toHaveText("High15:006.6 ft");
  await expect(page.getByTestId("tide-summary")).toContainText(/Rising, high in (4 h|3 h 59 min)$/);
});

test("two consecutive lows are both listed", async ({ page, app }) => {
  const report = buildTideReport(START_TIME - 7 * HOUR_MS);
  report.extremes.splice(3, 1);
  await openOffline(app, NEWPORT, report);

  await expect(locateEvents(page)).toHaveText([/^Low/, /^Low/, /^High/, /^Low/]);
});

test("water below the datum is negative, and the datum is named", async ({ page, app }) => {
  const report = buildTideReport(START_TIME - HOUR_MS);
  report.extremes[1].heightM = 5.1;
  report.extremes[2].heightM = -0.15;
  await openOffline(app, NEWPORT, report);

  await expect(locateEvents(page)).toContainText(["16.7 ft", "−0.5 ft"]);
  await expect(page.getByText(/mean lower low water \(MLLW\)/)).toBeVisible();
});

test("an outage sent as HTTP 200 keeps the station and offers a retry", async ({
  page,
  app,
  backend,
}) => {
  await backend.updateControls({ noaa: { fault: "errorAs200" } });
  await app.open("/tides", { places: [NEWPORT] });
  await expect(page.getByText("Tide predictions unavailable")).toBeVisible();
  await expect(locateStationRow(page)).toContainText(NEWPORT.tideStation.name);

  await backend.updateControls({ noaa: { fault: null } });
  await pressButton(page, "Try again");

  await expect(locateEvents(page)).toHaveCount(4);
});

test("a failed station lookup is not reported as no station", async ({ page, app, backend }) => {
  await backend.updateControls({ noaa: { fault: "500" } });
  await app.open("/tides", { places: [{ ...NEWPORT, ...UNLINKED }] });

  await expect(page.getByText("Tide predictions unavailable")).toBeVisible();
});

test.describe("Choose station", () => {
  test("lists ten stations and No station", async ({ page, app }) => {
    await app.open("/tides", { places: [NEWPORT] });
    await locateStationRow(page).click();

    await expect(page.getByRole("radio")).toHaveCount(11);
  });

  test("says that none is in range of an inland place", async ({ page, app }) => {
    await app.open("/tides", { places: [DENVER] });
    await pressButton(page, "Choose station");

    await expect(page.getByText("No station within 50 km")).toBeVisible();
  });

  test("recovers when the station list can be reached again", async ({ page, app, backend }) => {
    await backend.updateControls({ noaa: { fault: "500" } });
    await app.open("/place/newport/station", { places: [NEWPORT] });
    await expect(page.getByText("Station list unavailable")).toBeVisible();

    await backend.updateControls({ noaa: { fault: null } });

    await expect(page.getByRole("radio")).toHaveCount(11);
  });

  test("keeps another station across a restart", async ({ page, app }) => {
    await app.open("/tides", { places: [NEWPORT] });
    await locateStationRow(page).click();
    await chooseRadio(page, "Near Newport", "Depoe Bay");
    await expect(locateEvents(page)).toHaveCount(4);

    await app.open("/tides");

    await expect(locateStationRow(page)).toContainText("Depoe Bay");
  });

  test("keeps No station across a restart", async ({ page, app }) => {
    await app.open("/tides", { places: [NEWPORT] });
    await locateStationRow(page).click();
    await chooseRadio(page, "Near Newport", "No station");
    await expect(page.getByText(NO_STATION)).toBeVisible();

    await app.open("/tides");
    await pressButton(page, "Choose station");

    await expect(page.getByRole("radio", { name: "No station" })).toBeChecked();
  });
});
