import { expect, test } from "vitest";
import { getTideHeightM } from "@/almanac/tides/tideState";
import { getNumber, toMinute } from "@/glance/reader/values";
import { COASTAL_PLACES } from "@/test/support/coastalPlaces";
import { generateTideReport } from "@/test/support/generatedReports";
import { buildTestDocument, resolveSurface } from "@/test/support/glance";
import { BEACH_HAVEN, DENVER, NEWPORT } from "@/test/support/seedPlaces";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils/time";
import { convertHeight } from "@/utils/units";

const NOW = Date.parse("2027-01-07T16:00Z");
const MIAMI = { ...NEWPORT, lat: 25.77, lon: -80.19, timezone: "America/New_York" };

function createReport(...rows: [time: string, type: "H" | "L", heightM: number][]) {
  const extremes = rows.map(([time, type, heightM]) => ({ time: Date.parse(time), type, heightM }));
  return { extremes, curve: null };
}

function listEventLabels(document, now: number, request = {}) {
  const { labels } = resolveSurface("page.tides", document, now, request);
  return labels.filter((label) => /^(High|Low) tide/.test(label));
}

test.each(
  [...COASTAL_PLACES, BEACH_HAVEN].flatMap((place) =>
    (["m", "ft"] as const).map((heightUnit) => [place.name, heightUnit, place] as const),
  ),
)("the height at %s in %s is within 3 cm of the phone's", async (_, heightUnit, place) => {
  // A week of spring tides.
  const now = Date.parse("2027-01-21T16:00Z");
  const tides = await generateTideReport(place.tideStation, now);
  const fixture = { places: [place], now, tides, weather: null, preferences: { heightUnit } };
  const [glancePlace] = (await buildTestDocument(fixture)).places;

  const errorsM = [];
  for (let instant = now; instant < now + 5 * DAY_MS; instant += MINUTE_MS) {
    const height = getNumber(glancePlace.tide.heights, toMinute(glancePlace, instant));
    errorsM.push(Math.abs(height / convertHeight(1, heightUnit) - getTideHeightM(tides, instant)));
  }
  expect(Math.max(...errorsM)).toBeLessThan(0.03);
});

test("a station without a curve has four events and a whole graph", async () => {
  const document = await buildTestDocument({ places: [BEACH_HAVEN], now: NOW });
  const { points } = resolveSurface("page.tides", document, NOW).plot;

  expect(listEventLabels(document, NOW)).toHaveLength(4);
  expect([points[0].x, points.at(-1).x]).toEqual([0, 1]);
});

test("the next tide is in the place's zone", async () => {
  const tides = createReport(["2027-01-07T14:00Z", "L", 0], ["2027-01-07T20:00Z", "H", 1]);
  const fixture = { places: [MIAMI], now: NOW, tides, preferences: { clock24: true } };
  const document = await buildTestDocument(fixture);
  expect(resolveSurface("tide.inline", document, NOW).texts).toEqual(["High 15:00"]);
});

test("two consecutive lows are both listed, with no high between them", async () => {
  const now = Date.parse("2026-12-31T06:00Z");
  const tides = createReport(
    ["2026-12-30T22:00Z", "H", 0.3],
    ["2026-12-31T11:18Z", "L", 0.03],
    ["2027-01-01T11:36Z", "L", -0.06],
  );
  expect(listEventLabels(await buildTestDocument({ places: [MIAMI], now, tides }), now)).toEqual([
    "Low tide of 0.1 ft at 6:18 AM",
    "Low tide of −0.2 ft at Fri 6:36 AM",
  ]);
});

const WIDE_RANGE_REPORT = createReport(
  ["2027-01-07T12:00Z", "H", 4],
  ["2027-01-07T18:00Z", "L", -0.15],
  ["2027-01-08T00:00Z", "H", 5.1],
  ["2027-01-08T06:00Z", "L", -0.01],
);

test("heights below the datum are negative, but never negative zero", async () => {
  const document = await buildTestDocument({ places: [MIAMI], now: NOW, tides: WIDE_RANGE_REPORT });
  expect(resolveSurface("page.tides", document, NOW).texts).toEqual(
    expect.arrayContaining(["−0.5 ft", "16.7 ft", "0.0 ft", expect.stringContaining("MLLW")]),
  );
});

test("the lowest and the highest water stay inside the graph", async () => {
  const document = await buildTestDocument({ places: [MIAMI], now: NOW, tides: WIDE_RANGE_REPORT });
  const fractions = resolveSurface("page.tides", document, NOW).plot.points.map(({ y }) => y);
  expect(Math.min(...fractions)).toBeGreaterThan(0.05);
  expect(Math.max(...fractions)).toBeLessThan(0.95);
});

test("the crown moves the height, the time and the events", async () => {
  const document = await buildTestDocument({ places: [MIAMI], now: NOW, tides: WIDE_RANGE_REPORT });
  const request = { crownTime: NOW + 8 * HOUR_MS };

  expect(resolveSurface("page.tides", document, NOW, request).texts).toEqual(
    expect.arrayContaining(["7:00 PM", "16.7 ft", "Falling"]),
  );
  expect(listEventLabels(document, NOW, request)).toEqual(["Low tide of 0.0 ft at Fri 1:00 AM"]);
});

test.each([
  ["without a station", DENVER, "No U.S. tide station nearby"],
  ["with a station but no predictions", NEWPORT, "Tide predictions unavailable"],
])("a place %s says why it has no tide", async (_, place, expected) => {
  const document = await buildTestDocument({ places: [place], now: NOW, tides: null });
  expect(resolveSurface("page.tides", document, NOW).texts).toContain(expected);
  expect(resolveSurface("tide.rectangular", document, NOW).texts).toContain(expected);
});

test("expired predictions are unavailable", async () => {
  const document = await buildTestDocument({ places: [MIAMI], now: NOW, tides: WIDE_RANGE_REPORT });
  const { texts, plot } = resolveSurface("page.tides", document, NOW + DAY_MS);
  expect(texts).toContain("Tide predictions unavailable");
  expect(plot).toBeUndefined();
});
