import { getLocationKey } from "@/services/store/selectors";
import { locateOnToday } from "../support/browser/todayPage";
import { buildTideReport, buildWeatherReport } from "../support/reportFixtures";
import { BEACH_HAVEN, DENVER, REYKJAVIK, TROMSO, UTRECHT } from "../support/seedPlaces";
import { expect, START_TIME, test } from "./fixtures";

test.beforeEach(({ app }) => app.goOffline());

// Each case: its name, the place, the instant, and the expected part of the overlay's text.
const CLOCK_CASES = [
  ["midnight's hour is 00", UTRECHT, "2027-11-20T00:10+01:00", /00:1\dSat, Nov 20/],
  ["the sun times change at midnight", UTRECHT, "2027-11-20T00:10+01:00", /Sunrise 08:0[6-9]/],
  ["a sunset after midnight has not passed", REYKJAVIK, "2027-06-21T12:00Z", /Sunset 00:0[2-6]/],
  ["a sunrise can lack a sunset", TROMSO, "2027-05-18T10:00Z", /01:0[0-3] · No sunset today/],
  ["the moon's name fits its percentage", DENVER, "2026-03-27T00:00Z", /Waxing gibbous 63%/],
];

for (const [name, place, time, expectedText] of CLOCK_CASES) {
  test(name, async ({ page, app }) => {
    await app.setClock(time);
    await app.open("/", { places: [place], preferences: { clock24: true } });

    await expect(locateOnToday(page, "overlay")).toHaveText(expectedText);
  });
}

// Each case: its name, the snapshot's fields, and the expected part of the overlay's text.
const SNAPSHOT_CASES = [
  ["−17.9 °C is 0 °F, with no minus", { tempC: -17.9 }, /Jan 70°F/],
  ["wind from 0° is from the north", { windDirDeg: 0 }, /9 mph N78%/],
  ["wind with no direction shows its speed", { windDirDeg: null }, /9 mph78%/],
  ["an unknown condition has a neutral label", { conditionCode: "SomethingNew" }, /No description/],
];

for (const [name, snapshot, expectedText] of SNAPSHOT_CASES) {
  test(name, async ({ page, app }) => {
    const report = buildWeatherReport(START_TIME, DENVER.timezone);
    Object.assign(report.current, snapshot);
    const weatherByLocation = { [getLocationKey(DENVER)]: report };
    await app.open("/", { places: [DENVER], weatherByLocation });

    await expect(locateOnToday(page, "overlay")).toHaveText(expectedText);
  });
}

test("the next tide is in the place's zone", async ({ page, app }) => {
  const report = buildTideReport(Date.parse("2027-01-07T14:00Z"));
  await app.setClock("2027-01-07T16:00Z");
  await app.open("/", {
    places: [BEACH_HAVEN],
    tidesByStation: { [BEACH_HAVEN.tideStation.id]: report },
  });

  await expect(locateOnToday(page, "tide-line")).toHaveText("Tide rising · High 3:00 PM");
});
