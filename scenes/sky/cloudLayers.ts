// Still clouds that span the view. `top` and `horizonY` bound the sky that is free of text.
import { lerp } from "@/utils/math";
import type { Canvas } from "../canvas";
import { bindOpacity } from "../kit/bindings";
import { closeLine } from "../kit/edges";
import type { Point } from "../kit/outline";
import { createFadeStops, createVerticalGradient } from "../kit/paint";
import { createLens } from "../kit/primitives";
import { createRandom, scatterPositions, type Random } from "../kit/random";
import { STAGE_WIDTH } from "../landscape";
import { SLOTS } from "../materials";
import { createBillows, createCumulus } from "./cloudShapes";

const OVERCAST_OPACITIES = [bindOpacity("cloudCover", 0.6, 0.95)];
/** The height of sky that each high cloud occupies. */
const HIGH_CLOUD_SPACING = 150;

/** Soft clouds in the upper sky of a fair day. Their color is dark enough to lie behind text. */
export function drawHighClouds(canvas: Canvas, seed: string): void {
  const { view, skyBand } = canvas;
  if (canvas.isGlance) return;
  const random = createRandom(seed);
  const count = Math.floor((skyBand.y - view.y) / HIGH_CLOUD_SPACING);
  const firstFraction = random();
  const opacities = [bindOpacity("cloudCover", 0, 0.4), bindOpacity("skyClarity", 0.7, 0.9)];
  canvas.addLayer({ opacities }, () => {
    for (let index = 0; index < count; index++) {
      // Steps of the golden ratio alternate the clouds between the sides.
      const x = view.x + view.width * ((firstFraction + index * 0.618) % 1);
      const y = view.y + HIGH_CLOUD_SPACING * (1 + index * 0.8);
      const width = lerp(640, 380, index / count) * Math.max(1, view.width / 600) ** 0.35;
      const height = width * 0.17;
      const stops = createFadeStops(SLOTS.cloudHigh, [0.9, 0.55, 0]);
      canvas.fill(
        createCumulus({ x, y }, width, height, random),
        createVerticalGradient(y - height, y, stops),
      );
    }
  });
}

export function drawHorizonStreaks(canvas: Canvas, horizonY: number): void {
  const random = createRandom("streaks");
  const streaks = scatterPositions(random, 0, STAGE_WIDTH, 9).flatMap((x) => {
    const y = horizonY - random(14, 58);
    const width = random(130, 240);
    return [
      createLens(x, y, width, 4.4),
      createLens(x + width * random(-0.4, 0.4), y + 4, width * 0.8, 2.6),
    ];
  });
  const opacities = [bindOpacity("cloudCover", 0, 0.2), bindOpacity("cloudCover", 0.6, 0.5)];
  canvas.addLayer({ opacities }, () =>
    canvas.fill(
      streaks,
      createVerticalGradient(
        horizonY - 70,
        horizonY,
        createFadeStops(SLOTS.cloudLit, [0.45, 0.75]),
      ),
    ),
  );
}

/** Returns an undulating line of points across the view, at alternately long and short intervals. */
function createBankLine(canvas: Canvas, y: number, billowWidth: number, random: Random): Point[] {
  const { view } = canvas;
  const phase = random(0, 2 * Math.PI);
  const step = billowWidth * (canvas.isGlance ? 1.6 : 1);
  const line: Point[] = [];
  let x = view.x - step;
  while (x < view.x + view.width + 2 * step) {
    const swell = Math.sin(phase + x / (billowWidth * 0.9)) + random(-0.3, 0.3);
    line.push({ x, y: y + swell * billowWidth * 0.26 });
    x += step * (line.length % 2 === 0 ? random(0.8, 1.3) : random(0.3, 0.55));
  }
  return line;
}

/** Distant cloud tops that fade out downward. */
function drawCloudBank(canvas: Canvas, crestY: number, billowWidth: number): void {
  const random = createRandom(billowWidth);
  const crest = createBillows(createBankLine(canvas, crestY, billowWidth, random), random, 0.24);
  const bottom = crestY + billowWidth * 1.5;
  const stops = createFadeStops(SLOTS.cloudShade, [0.7, 0]);
  canvas.fill(
    closeLine(crest, bottom),
    createVerticalGradient(crestY - billowWidth * 0.4, bottom, stops),
  );
}

/** Dark cloud bases that fade out upward. */
function drawCloudBase(canvas: Canvas, baseY: number, billowWidth: number): void {
  const random = createRandom(billowWidth);
  const base = createBillows(
    createBankLine(canvas, baseY, billowWidth, random).reverse(),
    random,
    0.2,
  );
  const top = baseY - billowWidth * 1.3;
  const stops = createFadeStops(SLOTS.scrim, [0, 0.36]);
  canvas.fill(closeLine(base, top), createVerticalGradient(top, baseY + billowWidth * 0.4, stops));
}

export function drawOvercast(canvas: Canvas, top: number, horizonY: number): void {
  canvas.addLayer({ opacities: OVERCAST_OPACITIES }, () => {
    drawCloudBank(canvas, lerp(top, horizonY, 0.06) + 44, 70);
    if (!canvas.isGlance) drawCloudBank(canvas, lerp(top, horizonY, 0.62), 52);
  });
}

/** The overcast overhead. It only darkens, so it may lie behind text and above the scrims. */
export function drawCloudCeiling(canvas: Canvas): void {
  const { y } = canvas.skyBand;
  canvas.addLayer({ opacities: OVERCAST_OPACITIES }, () => {
    drawCloudBase(canvas, y - 200, 120);
    if (canvas.isGlance) return;
    drawCloudBase(canvas, y - 85, 86);
    drawCloudBase(canvas, y - 350, 156);
  });
}
