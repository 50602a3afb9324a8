import { expect, test } from "vitest";
import { getSunTimes } from "@/almanac/sky/sunTimes";
import { SNAPSHOT_MAX_AGE_MS } from "@/almanac/weather/weatherState";
import {
  getCrownRange,
  getRelevanceRanges,
  PHONE_MAX_ENTRY_COUNT,
  planTimeline,
  WATCH_MAX_ENTRY_COUNT,
} from "@/glance/reader/timeline";
import { buildTestDocument, generateTideReport, resolveSurface } from "@/test/support/glance";
import { DENVER, NEWPORT } from "@/test/support/seedPlaces";
import { DAY_MS, MINUTE_MS } from "@/utils/time";

const NOW = Date.parse("2027-01-07T05:20-08:00");
const tides = await generateTideReport(NEWPORT.tideStation, NOW);
const document = await buildTestDocument({ places: [NEWPORT, DENVER], now: NOW });
const [newport, denver] = document.places;
const { sunrise, sunset } = getSunTimes(NEWPORT, "2027-01-07");
const nextExtremeTime = tides.extremes.find(({ time }) => time > NOW).time;

function listInstants(now: number, maxEntryCount: number) {
  return planTimeline(document, null, now, maxEntryCount).entries.map(({ instant }) => instant);
}

test.each([
  ["sunrise", sunrise],
  ["sunset", sunset],
  ["the turn of the tide", nextExtremeTime],
  ["the snapshot's expiry", NOW + SNAPSHOT_MAX_AGE_MS],
])("a timeline has an entry at %s", (_, time) => {
  const expectedInstant = Math.ceil(time / MINUTE_MS) * MINUTE_MS;
  expect(listInstants(NOW, PHONE_MAX_ENTRY_COUNT)).toContain(expectedInstant);
});

test("a timeline starts now and keeps to its entry limit", () => {
  const instants = listInstants(NOW, WATCH_MAX_ENTRY_COUNT);
  expect(instants[0]).toBe(NOW);
  expect(instants).toHaveLength(WATCH_MAX_ENTRY_COUNT);
});

test("the last entry, which stays on display, holds no weather", () => {
  const { instant, isExpired } = planTimeline(document, null, NOW, 12).entries.at(-1);
  expect(resolveSurface("conditions.inline", document, instant, { isExpired }).texts).toEqual([
    "Out of date",
  ]);
});

test("a timeline ends where the document does", () => {
  expect(listInstants(newport.endTime - MINUTE_MS, 12).at(-1)).toBe(newport.endTime);
});

test("a watch timeline reloads at most 10 times a day", () => {
  let reloadCount = 0;
  for (let now = NOW; now < NOW + DAY_MS; reloadCount++) {
    now = planTimeline(document, null, now, WATCH_MAX_ENTRY_COUNT).reloadTime;
  }
  expect(reloadCount).toBeLessThanOrEqual(10);
});

test("without a document the timeline has one entry", () => {
  expect(planTimeline(null, null, NOW, 12).entries).toEqual([{ instant: NOW, isExpired: false }]);
});

test.each([
  ["sunrise", sunrise],
  ["sunset", sunset],
  ["the turn of the tide", nextExtremeTime],
])("the Smart Stack widget is relevant at %s", (_, time) => {
  const ranges = getRelevanceRanges(newport, NOW);
  expect(ranges.some(({ startTime, endTime }) => startTime < time && time < endTime)).toBe(true);
});

test("the crown's last position still has a tide height", () => {
  const crownTime = getCrownRange(newport, NOW).endTime;
  expect(crownTime).toBeGreaterThan(NOW + 6 * DAY_MS);
  expect(resolveSurface("page.tides", document, NOW, { crownTime }).plot).toBeDefined();
});

test("a place without a station has no crown range", () => {
  expect(getCrownRange(denver, NOW)).toBeNull();
});
