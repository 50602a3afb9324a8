import { getLocationKey } from "@/services/store/selectors";
import { MINUTE_MS } from "@/utils/time";
import { locateListItems, openTab, pressButton } from "../support/browser/controls";
import { swipeScene } from "../support/browser/todayPage";
import { buildWeatherReport } from "../support/reportFixtures";
import {
  APIA,
  BEACH_HAVEN,
  DENVER,
  NEWPORT,
  REYKJAVIK,
  TOKYO,
  TROMSO,
  UTRECHT,
  WELLINGTON,
} from "../support/seedPlaces";
import { expect, START_TIME, test } from "./fixtures";

function locateRows(page) {
  return locateListItems(page, "Daily forecast");
}

async function openOffline(app, place, report, preferences = {}) {
  await app.goOffline();
  await app.open("/forecast", {
    places: [place],
    preferences: { clock24: true, ...preferences },
    weatherByLocation: { [getLocationKey(place)]: report },
  });
}

test("acceptance 3: five rows, each with a high, a low and a chance of precipitation", async ({
  page,
  app,
}) => {
  await app.open("/", { places: [NEWPORT] });
  await openTab(page, "Forecast");

  await expect(locateRows(page)).toHaveText(Array(5).fill(/\d+%L \d+°H \d+°Sunrise .+Sunset /));
});

// Each case: its name, the place, the instant, and the expected text of the first rows.
const CALENDAR_CASES = [
  ["the first row is the place's date", TOKYO, "2027-01-07T22:00Z", [/^FriToday/, /^SatJan 9/]],
  [
    "a 25-hour day is one row",
    BEACH_HAVEN,
    "2027-11-05T04:30Z",
    [/^Fri/, /^Sat/, /^Sun/, /^Mon/, /^Tue/],
  ],
  [
    "sunrise follows a clock change",
    WELLINGTON,
    "2027-09-24T13:00Z",
    [/Sunrise 06:0[4-8]/, /Sunrise 07:0[3-7]/],
  ],
  [
    "the sun times are the new day's after midnight",
    UTRECHT,
    "2027-11-19T23:10Z",
    [/^Sat.*Sunrise 08:0[7-9]Sunset 16:4[1-3]/],
  ],
  [
    "the date line keeps the local date",
    APIA,
    "2027-01-06T12:00Z",
    [/^Thu.*Sunrise 06:0[5-7]Sunset (18:59|19:0[01])/],
  ],
  ["a sunset after midnight has not passed", REYKJAVIK, "2027-06-21T12:00Z", [/Sunset 00:0[2-6]/]],
  ["polar day has no sunset", TROMSO, "2027-06-21T10:00Z", [/No sunset today$/, /No sunset$/]],
  ["polar night has no sunrise", TROMSO, "2027-01-07T11:00Z", [/No sunrise today$/, /No sunrise$/]],
  [
    "a day can have a sunrise and no sunset",
    TROMSO,
    "2027-05-18T10:00Z",
    [/Sunrise was (00:59|01:0[0-3])No sunset today$/],
  ],
] as const;

for (const [name, place, time, expectedRows] of CALENDAR_CASES) {
  test(name, async ({ page, app }) => {
    await app.setClock(time);
    await openOffline(app, place, buildWeatherReport(Date.parse(time), place.timezone));

    for (const [index, expectedText] of expectedRows.entries()) {
      await expect(locateRows(page).nth(index)).toHaveText(expectedText);
    }
  });
}

test.describe("on a phone in Los Angeles", () => {
  test.use({ timezoneId: "America/Los_Angeles" });

  test("January 8 is a Friday", async ({ page, app }) => {
    await openOffline(app, DENVER, buildWeatherReport(START_TIME, DENVER.timezone));

    await expect(locateRows(page).nth(1)).toHaveText(/^FriJan 8/);
  });
});

test("last night's forecast starts at today and shows its age", async ({ page, app }) => {
  const fetchTime = Date.parse("2027-01-07T22:50-07:00");
  await app.setClock("2027-01-08T07:00-07:00");
  await openOffline(app, DENVER, buildWeatherReport(fetchTime, DENVER.timezone));

  await expect(locateRows(page)).toHaveText([/^FriToday/, /^Sat/, /^Sun/, /^Mon/, /^Tue/]);
  await expect(page.getByText("Can’t update · Last updated Thu 22:50")).toBeVisible();
});

test("an unknown condition keeps its row", async ({ page, app }) => {
  const report = buildWeatherReport(START_TIME, DENVER.timezone);
  report.daily[2].conditionCode = "SomethingNew";
  await openOffline(app, DENVER, report);

  await expect(locateRows(page)).toHaveText([/Rain/, /Rain/, /No description/, /Rain/, /Rain/]);
});

test("zero is shown, and never with a minus", async ({ page, app }) => {
  const report = buildWeatherReport(START_TIME, DENVER.timezone);
  Object.assign(report.daily[0], { lowC: -0.3, highC: 0, precipChancePct: 0 });
  await openOffline(app, DENVER, report, { tempUnit: "C" });

  await expect(locateRows(page).first()).toContainText("Rain0%L 0°H 0°");
});

test("with no cache, a failure offers a retry", async ({ page, app, backend }) => {
  await backend.updateControls({ weatherKit: { fault: "500" } });
  await app.open("/forecast", { places: [DENVER] });
  await expect(page.getByText("Weather unavailable offline")).toBeVisible();

  await backend.updateControls({ weatherKit: { fault: null } });
  await pressButton(page, "Try again");

  await expect(locateRows(page)).toHaveCount(5);
});

test("Refresh fetches a forecast that is not yet due", async ({ page, app }) => {
  const report = buildWeatherReport(START_TIME - 10 * MINUTE_MS, NEWPORT.timezone);
  const weatherByLocation = { [getLocationKey(NEWPORT)]: report };
  await app.open("/forecast", { places: [NEWPORT], weatherByLocation });
  await expect(page.getByText("Last updated 11:50 AM")).toBeVisible();

  await pressButton(page, "Refresh");

  await expect(page.getByText(/Last updated 12:0\d PM/)).toBeVisible();
});

test("the hidden tab follows a change of place only when it is selected", async ({ page, app }) => {
  await app.open("/forecast", { places: [NEWPORT, TOKYO] });
  const firstRow = page.getByLabel("Daily forecast").locator("li").first();
  await expect(firstRow).toHaveText(/^Thu/);

  await openTab(page, "Today");
  await swipeScene(page, "left");
  await expect(page.getByRole("heading")).toHaveText("Tokyo");
  await expect(firstRow).toHaveText(/^Thu/);

  await openTab(page, "Forecast");
  await expect(firstRow).toHaveText(/^Fri/);
});
