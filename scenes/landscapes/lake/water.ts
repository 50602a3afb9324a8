import { isOutlineList, type Canvas } from "@/scenes/canvas";
import { createMirrorCanvas } from "@/scenes/kit/mirror";
import { lerpPoint, type Outline, type Point } from "@/scenes/kit/outline";
import { createFadeStops, createVerticalGradient } from "@/scenes/kit/paint";
import { createLens, createRect } from "@/scenes/kit/primitives";
import { getDetailScale, snapOutline } from "@/scenes/kit/snap";
import { STAGE_HEIGHT, STAGE_WIDTH } from "@/scenes/landscape";
import { SLOTS } from "@/scenes/materials";
import { getFraction, lerp } from "@/utils/math";
import { FAR_SHORE_Y } from "./materials";

/** Beyond this line the ripples are too small to see. */
const RIPPLE_START_Y = 814;
// In points.
const RIPPLE_SPACING = 4;

/** Pale streaks where a breeze ruffles the water. */
const WIND_STREAKS = [
  { x: 960, y: 713, width: 620 },
  { x: 300, y: 713, width: 560 },
  { x: 820, y: 733, width: 230 },
  { x: 1000, y: 745, width: 170 },
  { x: 545, y: 767, width: 240 },
  { x: 1080, y: 802, width: 270 },
  { x: 1420, y: 803, width: 420 },
  { x: 330, y: 836, width: 220 },
  { x: 1480, y: 850, width: 200 },
  { x: 1150, y: 846, width: 130 },
  { x: 930, y: 866, width: 150 },
  { x: 620, y: 880, width: 160 },
  { x: 980, y: 916, width: 110 },
];

function createLake(): Outline {
  return createRect(0, FAR_SHORE_Y - 1, STAGE_WIDTH, STAGE_HEIGHT - FAR_SHORE_Y + 1);
}

/** Returns the points at which the straight edge from `start` to `end` crosses a ripple. */
function getRippleCrossings(start: Point, end: Point, spacing: number): Point[] {
  if (start.isControl || end.isControl || Math.abs(end.y - start.y) < spacing * 2) return [];
  const crossings: Point[] = [];
  const top = Math.max(RIPPLE_START_Y, Math.min(start.y, end.y));
  for (let y = Math.ceil(top / spacing) * spacing; y < Math.max(start.y, end.y); y += spacing) {
    crossings.push(lerpPoint(start, end, getFraction(y, start.y, end.y)));
  }
  return start.y < end.y ? crossings : crossings.reverse();
}

function rippleOutline(outline: Outline, spacing: number): Outline {
  return outline
    .flatMap((point, index) => [
      point,
      ...getRippleCrossings(point, outline[(index + 1) % outline.length] ?? point, spacing),
    ])
    .map((point) => {
      if (point.y < RIPPLE_START_Y) return point;
      const amplitude = lerp(1, 4.5, getFraction(point.y, RIPPLE_START_Y, 920));
      return { ...point, x: point.x + amplitude * Math.sin((point.y / spacing) * 2.6) };
    });
}

/** Returns a canvas that draws the rippled reflection of whatever stands at `waterY`. */
export function createReflectionCanvas(canvas: Canvas, waterY: number): Canvas {
  const spacing = RIPPLE_SPACING / getDetailScale(canvas);
  const rippledCanvas: Canvas = {
    ...canvas,
    fill(outlines, paint) {
      const outlineList = isOutlineList(outlines) ? outlines : [outlines];
      canvas.fill(
        outlineList.map((outline) => snapOutline(canvas, rippleOutline(outline, spacing))),
        paint,
      );
    },
  };
  return createMirrorCanvas(rippledCanvas, waterY, 0.86);
}

export function drawMirroredSky(canvas: Canvas): void {
  const { skyHorizon, skyLower, skyMiddle, skyUpper } = SLOTS;
  canvas.fill(
    createLake(),
    createVerticalGradient(750, 930, [skyHorizon, skyLower, skyMiddle, skyUpper]),
  );
}

/** Lies over the reflections and tints them with the water's color. */
export function drawWaterSurface(canvas: Canvas): void {
  canvas.fill(
    createLake(),
    createVerticalGradient(FAR_SHORE_Y, 980, [
      { slot: SLOTS.waterFar, opacity: 0.25 },
      { slot: SLOTS.skyUpper, opacity: 0.24 },
      { slot: SLOTS.skyTop, opacity: 0.34 },
      { slot: SLOTS.water, opacity: 0.85 },
    ]),
  );
  canvas.fill(
    WIND_STREAKS.map(({ x, y, width }) => createLens(x, y, width, 1.7)),
    createVerticalGradient(FAR_SHORE_Y, 920, createFadeStops(SLOTS.skyHorizon, [0.65, 0.5, 0.2])),
  );
}
