// Documents, and what the TypeScript reader returns for them at many instants.
import type { GlanceDocument, GlancePlace } from "@/glance/document";
import { LAYOUTS } from "@/glance/layouts/catalog";
import { buildScope, resolveLayout, type GlanceRequest } from "@/glance/reader/resolveLayout";
import { selectPlace } from "@/glance/reader/selection";
import {
  CROWN_STEP_MS,
  getCrownRange,
  getRelevanceRanges,
  planTimeline,
  TIMELINE_LIMITS,
} from "@/glance/reader/timeline";
import { getLastMinute, toInstant } from "@/glance/reader/values";
import { buildTestDocument, type GlanceFixture } from "@/test/support/glance";
import { BEACH_HAVEN, NEWPORT, TOKYO, TROMSO } from "@/test/support/seedPlaces";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils/time";
import { UNITS_BY_SYSTEM } from "@/utils/units";

const METRIC_24_HOUR = { ...UNITS_BY_SYSTEM.metric, clock24: true };
const LORD_HOWE = {
  ...TOKYO,
  // Braces in a name must not be read as a template.
  name: "Lord Howe {placeName} 🏝️",
  lat: -31.55,
  lon: 159.08,
  timezone: "Australia/Lord_Howe",
};

const FIXTURES: Record<string, GlanceFixture> = {
  clocksForward: { places: [NEWPORT], now: Date.parse("2027-03-12T20:20Z") },
  clocksBack: {
    places: [BEACH_HAVEN],
    now: Date.parse("2026-10-31T15:05Z"),
    preferences: METRIC_24_HOUR,
  },
  halfHourClockChange: { places: [LORD_HOWE], now: Date.parse("2027-04-02T01:00Z") },
  polarDay: { places: [TROMSO], now: Date.parse("2027-05-15T09:00Z"), preferences: METRIC_24_HOUR },
  polarNight: { places: [TROMSO], now: Date.parse("2027-01-11T09:00Z") },
  emptyCache: {
    places: [NEWPORT],
    now: Date.parse("2027-01-07T23:24Z"),
    weather: null,
    tides: null,
  },
};

const LAYOUTS_PER_CASE = 3;

/** Both sides of each edge of a span or track, and a regular step that aligns with none of them. */
function listInstants(place: GlancePlace): number[] {
  const numberTracks = [...Object.values(place.numberTracks), place.tide?.heights ?? []].flat();
  const edgeMinutes = [
    ...place.spanTracks.flatMap((track) => track.startMinutes),
    ...numberTracks.map(getLastMinute),
  ];
  const edges = [...edgeMinutes.map((minute) => toInstant(place, minute)), place.endTime];
  const instants = new Set(edges.flatMap((edge) => [edge - 1, edge]));
  const stepMs = 173 * MINUTE_MS + 7_000;
  for (let time = place.startTime - DAY_MS; time < place.endTime + DAY_MS; time += stepMs) {
    instants.add(time);
  }
  return [...instants];
}

/** Cycles through the optional fields of a request. */
function buildRequest(place: GlancePlace, now: number, index: number): GlanceRequest {
  const variants: Partial<GlanceRequest>[] = [
    {},
    { placeId: place.id, sceneId: "desert" },
    { placeId: "deleted" },
    { crownTime: now + (index % 100) * CROWN_STEP_MS },
    { lastSyncTime: now - (index % 200) * HOUR_MS },
    { isDimmed: true, isSceneHidden: index % 2 === 0 },
    { isExpired: index % 5 === 0 },
  ];
  return { placeId: null, sceneId: null, now, ...variants[index % variants.length] };
}

/** All layouts at every instant would be too large, so consecutive cases cycle through them. */
function selectLayoutIds(caseIndex: number): string[] {
  const layoutIds = Object.keys(LAYOUTS);
  const cycleLength = Math.ceil(layoutIds.length / LAYOUTS_PER_CASE);
  return layoutIds.filter((_, index) => index % cycleLength === caseIndex % cycleLength);
}

function buildCase(document: GlanceDocument | null, request: GlanceRequest, layoutIds: string[]) {
  const { placeId, now } = request;
  const place = selectPlace(document, placeId);
  const layouts = Object.entries(LAYOUTS)
    .filter(([id]) => layoutIds.includes(id))
    .map(([id, layout]) => [id, resolveLayout(layout, document, request)]);
  const timelines = Object.entries(TIMELINE_LIMITS).map(([name, limits]) => [
    name,
    planTimeline(document, placeId, now, limits),
  ]);
  return {
    request,
    values: buildScope(document, request).values,
    layouts: Object.fromEntries(layouts),
    timelines: Object.fromEntries(timelines),
    relevanceRanges: place && getRelevanceRanges(place, now),
    crownRange: place && getCrownRange(place, now),
  };
}

function buildTimeScenario(document: GlanceDocument) {
  const requests = document.places.flatMap((place) =>
    listInstants(place).map((now, index) => buildRequest(place, now, index)),
  );
  const cases = requests.map((request, index) =>
    buildCase(document, request, selectLayoutIds(index)),
  );
  return { document, cases };
}

function buildStateScenario(document: GlanceDocument | null, now: number) {
  const request = { placeId: null, sceneId: null, now };
  return { document, cases: [buildCase(document, request, Object.keys(LAYOUTS))] };
}

/** Returns the scenarios by fixture name. */
export async function buildScenarios(): Promise<Record<string, unknown>> {
  const now = Date.parse("2027-01-07T23:24Z");
  const document = await buildTestDocument({ places: [NEWPORT], now });
  const scenarios: Record<string, unknown> = {
    neverSynced: buildStateScenario(null, now),
    notPurchased: buildStateScenario({ ...document, isPurchased: false }, now),
    noPlaces: buildStateScenario({ ...document, activePlaceId: null, places: [] }, now),
  };
  for (const [name, fixture] of Object.entries(FIXTURES)) {
    scenarios[name] = buildTimeScenario(await buildTestDocument(fixture));
  }
  return scenarios;
}
