import { lerp } from "@/utils/math";
import type { Canvas } from "../canvas";
import { bindOpacity } from "../kit/bindings";
import { createCrossingMotion } from "../kit/motions";
import { createFadeStops, createVerticalGradient } from "../kit/paint";
import { createRandom } from "../kit/random";
import { SLOTS } from "../materials";
import { drawHorizonStreaks, drawOvercast } from "./cloudLayers";
import { createCumulus } from "./cloudShapes";
import { getHorizonY } from "./skyGradient";

/** `across` and `altitude` are fractions of the sky that is free of text. */
interface Cumulus {
  across: number;
  altitude: number;
  width: number;
  minCover: number;
}

const CUMULUS_CLOUDS: Cumulus[] = [
  { across: 0.23, altitude: 0.27, width: 150, minCover: 0.1 },
  { across: 0.72, altitude: 0.43, width: 220, minCover: 0.25 },
  { across: 0.57, altitude: 0.68, width: 250, minCover: 0.4 },
  { across: 0.66, altitude: 0.16, width: 300, minCover: 0.5 },
  { across: 0.02, altitude: 0.42, width: 320, minCover: 0.6 },
];

const LARGE_CLOUD_WIDTH = 300;
const MAX_CLOUD_BAND_HEIGHT = 430;
/** Stage units per second for a cloud 100 units wide, in a light wind. */
const DRIFT_SPEED = 1.1;

function getCloudBand(canvas: Canvas) {
  const { view, text } = canvas;
  const bottom = getHorizonY(canvas);
  const freeTop = text.header ? text.header.y + text.header.height : view.y;
  return {
    left: text.sidebar ? text.sidebar.x + text.sidebar.width : view.x,
    right: view.x + view.width,
    top: Math.max(freeTop, bottom - MAX_CLOUD_BAND_HEIGHT),
    bottom,
  };
}

function drawCumulus(canvas: Canvas, cloud: Cumulus, seed: string): void {
  const band = getCloudBand(canvas);
  const random = createRandom(seed + cloud.width);
  const y = lerp(band.bottom, band.top, cloud.altitude);
  const width = cloud.width * Math.max(1, canvas.view.width / 600) ** 0.35;
  const height = Math.min(width * 0.25, (y - band.top) * 0.85);
  // Beside a sidebar a cloud fades in clear of the text; otherwise it enters from outside the view.
  const startX = band.left + (canvas.text.sidebar ? width * 0.35 : -width * 0.6);
  const endX = Math.max(band.right, startX) + width * 0.6;
  const x = Math.max(lerp(band.left, band.right, cloud.across), startX + width * 0.15);
  const durationMs = ((endX - startX) / ((DRIFT_SPEED * width) / 100)) * 1000;
  const drift = { ...createCrossingMotion(startX - x, endX - x, durationMs), isWindDriven: true };
  const opacities = [bindOpacity("cloudCover", cloud.minCover - 0.1, cloud.minCover)];
  // Rain has its own moving view, so the largest clouds are hidden in rain.
  if (cloud.width >= LARGE_CLOUD_WIDTH) opacities.push(bindOpacity("rainIntensity", 0.7, 0.5));

  canvas.addLayer({ opacities, motions: [drift] }, () => {
    canvas.fill(
      createCumulus({ x, y }, width, height, random),
      createVerticalGradient(y - height * 0.8, y, [
        SLOTS.cloudLit,
        { slot: SLOTS.cloudShade, opacity: 0.92 },
      ]),
    );
    if (canvas.isGlance) return;
    // Lower billows, whose lit tops stand out against the shaded base.
    const billows = [-0.1, 0.1].map((offset) =>
      createCumulus(
        { x: x + width * offset, y: y - 1 },
        width * 0.56,
        height * random(0.34, 0.54),
        random,
      ),
    );
    canvas.fill(
      billows,
      createVerticalGradient(
        y - height * 0.5,
        y - 1,
        createFadeStops(SLOTS.cloudLit, [0.95, 0.5, 0]),
      ),
    );
  });
}

/** `seed` gives each landscape its own shapes and positions. */
export function drawClouds(canvas: Canvas, seed: string): void {
  const { top, bottom } = getCloudBand(canvas);
  drawHorizonStreaks(canvas, bottom);
  drawOvercast(canvas, top, bottom);
  const clouds = canvas.isGlance ? CUMULUS_CLOUDS.slice(0, 4) : CUMULUS_CLOUDS;
  const random = createRandom(seed);
  const isMirrored = random() < 0.5;
  for (const cloud of clouds) {
    const across = (isMirrored ? 1 - cloud.across : cloud.across) + random(-0.07, 0.07);
    drawCumulus(canvas, { ...cloud, across, altitude: cloud.altitude + random(-0.1, 0.06) }, seed);
  }
}
