import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { LAYOUTS } from "@/glance/layouts/catalog";
import { parseDocument } from "@/glance/reader/acceptance";
import { buildScope } from "@/glance/reader/resolveLayout";
import { buildGlanceResources } from "@/glance/resources";
import { buildTestDocument, flattenNodes, resolveSurface } from "@/test/support/glance";
import { DENVER, NEWPORT } from "@/test/support/seedPlaces";
import { DAY_MS, HOUR_MS } from "@/utils/time";

const NOW = Date.parse("2027-01-07T20:00Z");
const LAYOUT_IDS = Object.keys(LAYOUTS);
const coastalDocument = await buildTestDocument({ places: [NEWPORT], now: NOW });

const SCENARIOS = [
  { document: coastalDocument, now: NOW },
  { document: coastalDocument, now: NOW + 5 * HOUR_MS },
  { document: coastalDocument, now: NOW + 3 * DAY_MS },
  { document: coastalDocument, now: NOW + 7 * DAY_MS },
  { document: coastalDocument, now: NOW + 9 * DAY_MS },
  { document: await buildTestDocument({ places: [DENVER], now: NOW, weather: null }), now: NOW },
  { document: { ...coastalDocument, isPurchased: false }, now: NOW },
  { document: { ...coastalDocument, places: [] }, now: NOW },
  { document: null, now: NOW },
];

function resolveScenarios(layoutId) {
  return SCENARIOS.map(({ document, now }) => resolveSurface(layoutId, document, now));
}

describe("in every state", () => {
  test.each(LAYOUT_IDS)("%s has something for VoiceOver to read", (layoutId) => {
    for (const { texts, labels } of resolveScenarios(layoutId)) {
      expect([...texts, ...labels]).not.toHaveLength(0);
    }
  });

  test.each(LAYOUT_IDS.filter((id) => /inline/i.test(id)))(
    "%s is one text after at most one symbol",
    (layoutId) => {
      for (const { layout } of resolveScenarios(layoutId)) {
        expect(layout.content.map(({ kind }) => kind).join()).toMatch(/^(symbol,)?text$/);
      }
    },
  );

  test.each(LAYOUT_IDS.filter((id) => id.endsWith(".corner")))(
    "%s has one curved text",
    (layoutId) => {
      for (const { layout } of resolveScenarios(layoutId)) {
        expect(layout.details.map(({ kind }) => kind)).toEqual(["text"]);
      }
    },
  );
});

test("every value that a layout names exists in some state", () => {
  const request = { placeId: null, sceneId: null, lastSyncTime: NOW, isDimmed: true };
  const valueNames = SCENARIOS.flatMap(({ document, now }) => {
    const { values } = buildScope(document, { ...request, now, crownTime: now });
    const rows = Object.values(values).filter(Array.isArray).flat();
    return [values, ...rows].flatMap(Object.keys);
  });
  const matches = JSON.stringify(LAYOUTS).matchAll(/\{(\w+)\}|"(?:when|unless|value)":"(\w+)"/g);
  const usedNames = [...matches].map((match) => match[1] ?? match[2]);

  expect(usedNames.filter((name) => !valueNames.includes(name))).toEqual([]);
});

test("every drawing and palette that a layout names is a resource", () => {
  const resources = buildGlanceResources();
  const drawings = LAYOUT_IDS.flatMap(resolveScenarios).flatMap(({ drawing }) => drawing ?? []);
  expect(drawings).not.toHaveLength(0);
  for (const { artId, crop, paletteKey } of drawings) {
    expect(resources[`drawing-${artId}-${crop}`]).toBeDefined();
    expect(resources[`palettes-${artId}`][paletteKey]).toBeDefined();
  }
});

test("StandBy, which has no container background, draws the scene as content", () => {
  const { layout } = resolveSurface("widget.standby", coastalDocument, NOW);
  expect(flattenNodes(layout.content).map(({ kind }) => kind)).toContain("drawing");
});

test("braces in a place's name stay text", async () => {
  const places = [{ ...DENVER, name: "{temperature} }{" }];
  const document = await buildTestDocument({ places, now: NOW });
  expect(resolveSurface("page.scene", document, NOW).texts).toContain("{temperature} }{");
});

test("any place, zone and instant gives a valid document and well-formed text", async () => {
  const property = fc.asyncProperty(
    fc.record({
      lat: fc.integer({ min: -9000, max: 9000 }).map((value) => value / 100),
      lon: fc.integer({ min: -18000, max: 18000 }).map((value) => value / 100),
      timezone: fc.constantFrom(...Intl.supportedValuesOf("timeZone")),
      unitsOverride: fc.constantFrom("metric", "imperial"),
      tideStation: fc.constantFrom(NEWPORT.tideStation, null),
    }),
    fc.integer({ min: Date.parse("2020-01-01"), max: Date.parse("2045-01-01") }),
    fc.array(fc.noBias(fc.integer({ min: -DAY_MS, max: 9 * DAY_MS })), { minLength: 8 }),
    async (placeFields, now, offsetsMs) => {
      const built = await buildTestDocument({ places: [{ ...NEWPORT, ...placeFields }], now });
      const document = parseDocument(JSON.stringify(built));
      expect(document).not.toBeNull();
      for (const offsetMs of offsetsMs) {
        for (const layoutId of LAYOUT_IDS) {
          const { layout } = resolveSurface(layoutId, document, now + offsetMs);
          // JSON writes a NaN number as null.
          expect(JSON.stringify(layout)).not.toMatch(
            /NaN|null|Invalid|undefined|[-−]0(\.0)?(°|%| )/,
          );
        }
      }
    },
  );
  await fc.assert(property, { seed: 20270107, numRuns: 20 });
});
