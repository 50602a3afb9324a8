import type { Canvas } from "@/scenes/canvas";
import type { Outline } from "@/scenes/kit/outline";
import { createFadeStops, createVerticalGradient } from "@/scenes/kit/paint";
import { createLens, createRect } from "@/scenes/kit/primitives";
import { STAGE_HEIGHT, STAGE_WIDTH } from "@/scenes/landscape";
import { SLOTS } from "@/scenes/materials";
import { FAR_SHORE_Y } from "./materials";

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
