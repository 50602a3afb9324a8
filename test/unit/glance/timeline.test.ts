import { expect, test } from "vitest";
import { getSunTimes } from "@/almanac/sky/sunTimes";
import { SNAPSHOT_MAX_AGE_MS } from "@/almanac/weather/weatherState";
import {
  getCrownRange,
  getRelevanceRanges,
  planTimeline,
  TIMELINE_LIMITS,
} from "@/glance/reader/timeline";
import { generateTideReport } from "@/test/support/generatedReports";
import { buildTestDocument, resolveSurface } from "@/test/support/glance";
import { DENVER, NEWPORT } from "@/test/support/seedPlaces";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils/time";

const NOW = Date.parse("2027-01-07T05:20-08:00");
const tides = await generateTideReport(NEWPORT.tideStation, NOW);
const document = await buildTestDocument({ places: [NEWPORT, DENVER], now: NOW });
const [newport, denver] = document.places;
const { sunrise, sunset } = getSunTimes(NEWPORT, "2027-01-07");
const nextExtremeTime = tides.extremes.find(({ time }) => time > NOW).time;

function listInstants(now: number, limits = TIMELINE_LIMITS.complication) {
  return planTimeline(document, null, now, limits).entries.map(({ instant }) => instant);
}

test.each([
  ["sunrise", sunrise],
  ["sunset", sunset],
  ["the turn of the tide", nextExtremeTime],
  ["the snapshot's expiry", NOW + SNAPSHOT_MAX_AGE_MS],
])("a timeline has an entry at %s", (_, time) => {
  const expectedInstant = Math.ceil(time / MINUTE_MS) * MINUTE_MS;
  expect(listInstants(NOW)).toContain(expectedInstant);
});

test("a timeline starts at now", () => {
  expect(listInstants(NOW)[0]).toBe(NOW);
});

test("a timeline has maxEntryCount entries", () => {
  expect(listInstants(NOW)).toHaveLength(TIMELINE_LIMITS.complication.maxEntryCount);
});

test.each([
  ["complication", 24],
  ["smartStack", 24],
  ["phoneWidget", 18],
])("a %s timeline has data for %d hours without a reload", (name, minHours) => {
  for (let now = NOW; now < NOW + 3 * DAY_MS; now += HOUR_MS) {
    const durationMs = listInstants(now, TIMELINE_LIMITS[name]).at(-1) - now;
    expect(durationMs).toBeGreaterThanOrEqual(minHours * HOUR_MS);
  }
});

test("an entry past the scene limit keeps its text but has no landscape", () => {
  const limits = TIMELINE_LIMITS.smartStack;
  const entry = planTimeline(document, null, NOW, limits).entries[limits.maxSceneEntryCount];
  const surface = resolveSurface("smartStack", document, entry.instant, entry);
  expect(surface.drawing).toBeUndefined();
  expect(surface.texts).toEqual(resolveSurface("smartStack", document, entry.instant).texts);
});

// Archives have failed at 4 MB, and a shape takes up to 1 KB.
test("the largest widget's timeline has fewer than 4,000 shapes", () => {
  const maxSceneShapeCount = 100;
  const { entries } = planTimeline(document, null, NOW, TIMELINE_LIMITS.phoneWidget);
  let shapeCount = 0;
  for (const entry of entries) {
    const { texts, symbols, drawing } = resolveSurface(
      "widget.large",
      document,
      entry.instant,
      entry,
    );
    shapeCount += texts.length + symbols.length + (drawing ? maxSceneShapeCount : 0);
  }
  expect(shapeCount).toBeLessThan(4000);
});

test("the last entry, which stays on display, holds no weather", () => {
  const { entries } = planTimeline(document, null, NOW, TIMELINE_LIMITS.complication);
  const { instant, isExpired } = entries.at(-1);
  expect(resolveSurface("conditions.inline", document, instant, { isExpired }).texts).toEqual([
    "Out of date",
  ]);
});

test("a timeline ends where the document does", () => {
  expect(listInstants(newport.endTime - MINUTE_MS).at(-1)).toBe(newport.endTime);
});

test("a watch timeline reloads at most 10 times a day", () => {
  let reloadCount = 0;
  for (let now = NOW; now < NOW + DAY_MS; reloadCount++) {
    now = planTimeline(document, null, now, TIMELINE_LIMITS.smartStack).reloadTime;
  }
  expect(reloadCount).toBeLessThanOrEqual(10);
});

test("without a document the timeline has one entry", () => {
  expect(planTimeline(null, null, NOW, TIMELINE_LIMITS.complication).entries).toEqual([
    { instant: NOW, isExpired: false, isSceneHidden: false },
  ]);
});

test.each([
  ["sunrise", sunrise],
  ["sunset", sunset],
  ["the turn of the tide", nextExtremeTime],
])("the Smart Stack widget is relevant at %s", (_, time) => {
  const ranges = getRelevanceRanges(newport, NOW);
  expect(ranges.some(({ startTime, endTime }) => startTime < time && time < endTime)).toBe(true);
});

test("the crown range covers more than six days", () => {
  expect(getCrownRange(newport, NOW).endTime).toBeGreaterThan(NOW + 6 * DAY_MS);
});

test("the end of the crown range has a tide height", () => {
  const crownTime = getCrownRange(newport, NOW).endTime;
  expect(resolveSurface("page.tides", document, NOW, { crownTime }).plot).toBeDefined();
});

test("a place without a station has no crown range", () => {
  expect(getCrownRange(denver, NOW)).toBeNull();
});
