import type { Canvas } from "@/scenes/canvas";
import { createFadeStops, createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { createLens, createRect } from "@/scenes/kit/primitives";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { drawGlitter } from "@/scenes/kit/water";
import { STAGE_HEIGHT, STAGE_WIDTH } from "@/scenes/landscape";
import { SLOTS } from "@/scenes/materials";
import { lerp } from "@/utils/math";
import { FAR_SHORE_Y } from "./materials";

/** Pale streaks where a breeze ruffles the water. */
const WIND_STREAKS = [
  { x: 960, y: 713, width: 620 },
  { x: 300, y: 713, width: 560 },
  { x: 820, y: 731, width: 230 },
  { x: 1010, y: 740, width: 170 },
  { x: 545, y: 767, width: 240 },
  { x: 1090, y: 802, width: 270 },
  { x: 1420, y: 803, width: 420 },
];

function createLake() {
  return createRect(0, FAR_SHORE_Y - 1, STAGE_WIDTH, STAGE_HEIGHT - FAR_SHORE_Y + 1);
}

function createMirroredSkyPaint() {
  return createVerticalGradient(750, 930, [
    SLOTS.skyHorizon,
    SLOTS.skyLower,
    SLOTS.skyMiddle,
    SLOTS.skyUpper,
  ]);
}

export function drawMirroredSky(canvas: Canvas): void {
  canvas.fill(createLake(), createMirroredSkyPaint());
}

/** Slivers of mirrored sky, which break up the edges of the reflections. */
function drawSwell(canvas: Canvas): void {
  const random = createRandom("swell");
  const slivers = scatterPositions(random, 0, STAGE_WIDTH, canvas.isGlance ? 40 : 170).map((x) => {
    const nearness = Math.sqrt(random());
    const y = lerp(760, 925, nearness);
    const halfWidth = random(20, 56) * (0.6 + nearness);
    return [
      { x: x - halfWidth, y },
      { x: x + halfWidth, y },
      { x, y: y + lerp(0.4, 3, nearness) },
    ];
  });
  canvas.fill(slivers, createMirroredSkyPaint());
}

/** Lies over the reflections and tints them with the water's color. */
export function drawWaterSurface(canvas: Canvas): void {
  drawSwell(canvas);
  canvas.fill(
    createLake(),
    createVerticalGradient(FAR_SHORE_Y, 980, [
      { slot: SLOTS.waterFar, opacity: 0.3 },
      ...createFadeStops(SLOTS.water, [0.2, 0.36, 0.8]),
    ]),
  );
  canvas.fill(
    WIND_STREAKS.map(({ x, y, width }) => createLens(x, y, width, 1.7)),
    createSolid(SLOTS.skyHorizon, 0.6),
  );
  drawGlitter(canvas, 772, 930);
}
