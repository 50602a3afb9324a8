// The layers that TypeScript evaluates for each drawing that a layout displays.
import { SCENE_IDS } from "@/almanac/sceneId";
import { getGlanceDrawing, getGlancePalette, type ArtId } from "@/glance/art";
import type { ResolvedNode } from "@/glance/layout";
import { LAYOUTS, type LayoutId } from "@/glance/layouts/catalog";
import type { Paint } from "@/scenes/drawing";
import { getLayerState } from "@/scenes/layerState";
import { buildTestDocument, resolveSurface } from "@/test/support/glance";
import { NEWPORT } from "@/test/support/seedPlaces";
import { HOUR_MS } from "@/utils/time";

const HOUR_OFFSETS = [0, 29, 58, 139];

function listGradientNumbers(paint: Paint): number[] {
  if (paint.type === "solid") return [];
  const offsets = paint.stops.map(({ offset }) => offset);
  return paint.type === "linear"
    ? [paint.x1, paint.y1, paint.x2, paint.y2, ...offsets]
    : [paint.cx, paint.cy, paint.radius, ...offsets];
}

function buildDrawingCase(node: Extract<ResolvedNode, { kind: "drawing" }>) {
  const artId = node.artId as ArtId;
  const palette = getGlancePalette(artId, node.paletteKey);
  const layers = getGlanceDrawing(artId, node.crop)
    .layers.map((layer) => getLayerState(layer, { ...node.numbers, ...palette.numbers }))
    .filter(({ opacity }) => opacity > 0)
    .map(({ shapes, ...transform }) => ({
      ...transform,
      commandCounts: shapes.map(({ path }) => path.match(/[A-Z]/g)?.length ?? 0),
      gradientNumbers: shapes.flatMap(({ paint }) => listGradientNumbers(paint)),
      colors: shapes
        .flatMap(({ paint }) => (paint.type === "solid" ? [{ ...paint, offset: 0 }] : paint.stops))
        .map(({ slot, opacity }) => ({ color: palette.colors[slot], opacity })),
    }));
  return { element: node, numbers: node.numbers, layers };
}

export async function buildDrawingCases() {
  const now = Date.parse("2027-01-14T20:00Z");
  const document = await buildTestDocument({ places: [NEWPORT], now });
  const casesByKey = new Map<string, ReturnType<typeof buildDrawingCase>>();
  for (const layoutId of Object.keys(LAYOUTS) as LayoutId[]) {
    for (const sceneId of SCENE_IDS) {
      for (const hourOffset of HOUR_OFFSETS) {
        const instant = now + hourOffset * HOUR_MS;
        const node = resolveSurface(layoutId, document, instant, { sceneId }).drawing;
        if (node) casesByKey.set(`${node.artId} ${node.crop} ${instant}`, buildDrawingCase(node));
      }
    }
  }
  return [...casesByKey.values()];
}
