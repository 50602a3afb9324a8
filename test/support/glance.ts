// Builds glance documents from realistic reports, and reads what a surface displays.
import { deflateRawSync } from "node:zlib";
import type { Place } from "@/almanac/places/place";
import type { Preferences } from "@/almanac/preferences";
import type { TideReport } from "@/almanac/tides/report";
import type { WeatherReport } from "@/almanac/weather/report";
import type { WidgetConfig } from "@/almanac/widgetConfig";
import type { GlanceDocument } from "@/glance/document";
import type { ResolvedNode } from "@/glance/layout";
import { LAYOUTS, type LayoutId } from "@/glance/layouts/catalog";
import { resolveLayout, type GlanceRequest } from "@/glance/reader/resolveLayout";
import { buildContent } from "@/services/glance/publishDocument";
import { getLocationKey } from "@/services/store/selectors";
import { createAppStore, type StoredState } from "@/services/store/state";
import { UNITS_BY_SYSTEM } from "@/utils/units";
import { generateTideReport, generateWeatherReport } from "./generatedReports";

export interface GlanceFixture {
  places: Place[];
  /** When the reports are fetched and the document is built. */
  now: number;
  /** The defaults are imperial units, a 12-hour clock and a completed purchase. */
  preferences?: Partial<Preferences>;
  widgetConfigs?: WidgetConfig[];
  /** Each replaces the generated report of every place; null leaves the cache empty. */
  weather?: WeatherReport | null;
  tides?: TideReport | null;
}

export async function buildTestState(fixture: GlanceFixture): Promise<StoredState> {
  const { places, now, weather, tides, widgetConfigs = [] } = fixture;
  const state = { ...createAppStore().getState(), places, widgetConfigs };
  const defaults = { ...UNITS_BY_SYSTEM.imperial, clock24: false, purchased: true };
  state.preferences = { ...state.preferences, ...defaults, ...fixture.preferences };
  for (const place of places) {
    if (weather !== null) {
      state.weatherByLocation[getLocationKey(place)] = weather ?? generateWeatherReport(place, now);
    }
    const station = place.tideStation;
    if (station && tides !== null) {
      state.tidesByStation[station.id] = tides ?? (await generateTideReport(station, now));
    }
  }
  return state;
}

export async function buildTestDocument(fixture: GlanceFixture): Promise<GlanceDocument> {
  const { content } = await buildContent(await buildTestState(fixture), fixture.now);
  return { installId: "test-install", counter: 1, ...content };
}

/** Compresses as Apple's Compression framework does: raw DEFLATE at level 5. */
export function getCompressedByteCount(json: string): number {
  return deflateRawSync(json, { level: 5 }).length;
}

/** Lists `nodes` and their descendants, depth first. */
export function flattenNodes(nodes: ResolvedNode[]): ResolvedNode[] {
  return nodes.flatMap((node) => [node, ...flattenNodes("children" in node ? node.children : [])]);
}

/** Resolves one layout at `now`, for the active place unless `request` selects another. */
export function resolveSurface(
  layoutId: LayoutId,
  document: GlanceDocument | null,
  now: number,
  request: Partial<GlanceRequest> = {},
) {
  const fullRequest = { placeId: null, sceneId: null, now, ...request };
  const layout = resolveLayout(LAYOUTS[layoutId], document, fullRequest);
  const nodes = flattenNodes([...layout.background, ...layout.content, ...layout.details]);
  return {
    layout,
    texts: nodes.flatMap((node) => (node.kind === "text" ? node.text : [])),
    labels: nodes.flatMap((node) => node.label ?? []),
    symbols: nodes.flatMap((node) => (node.kind === "symbol" ? node.symbol : [])),
    drawing: nodes.find((node) => node.kind === "drawing"),
    plot: nodes.find((node) => node.kind === "graph")?.plot,
  };
}
