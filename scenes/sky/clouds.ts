import { lerp } from "@/utils/math";
import type { Canvas } from "../canvas";
import { bindOpacity } from "../kit/bindings";
import { closeLine } from "../kit/edges";
import { createCrossingMotion } from "../kit/motions";
import type { Point } from "../kit/outline";
import { createVerticalGradient } from "../kit/paint";
import { createLens } from "../kit/primitives";
import { createRandom } from "../kit/random";
import { SLOTS } from "../materials";
import { createBillows, createCumulus } from "./cloudShapes";
import { getHorizonY } from "./skyGradient";

/** `across` and `altitude` are fractions of the sky that is free of text. */
const CUMULUS_CLOUDS = [
  { across: 0.14, altitude: 0.3, width: 170, minCover: 0.1 },
  { across: 0.9, altitude: 0.6, width: 270, minCover: 0.25 },
  { across: 0.3, altitude: 0.74, width: 210, minCover: 0.4 },
  { across: 0.68, altitude: 0.26, width: 300, minCover: 0.5 },
  { across: 0.02, altitude: 0.5, width: 320, minCover: 0.6 },
];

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

function drawCumulus(canvas: Canvas, cloud: (typeof CUMULUS_CLOUDS)[number]): void {
  const band = getCloudBand(canvas);
  const random = createRandom(cloud.width);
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

  canvas.addLayer({ opacities, motions: [drift] }, () => {
    canvas.fill(
      createCumulus({ x, y }, width, height, random),
      createVerticalGradient(y - height * 0.8, y, [
        SLOTS.cloudLit,
        { slot: SLOTS.cloudShade, opacity: 0.92 },
      ]),
    );
    if (canvas.isGlance) return;
    const frontBase = { x: x + width * random(-0.16, 0.16), y: y + height * 0.08 };
    canvas.fill(
      [
        createCumulus(frontBase, width * 0.78, height * 0.52, random),
        createLens(x + width * random(-0.3, 0.3), y + height * 0.22, width * 0.5, height * 0.05),
      ],
      createVerticalGradient(y - height * 0.4, y + height * 0.25, [
        { slot: SLOTS.cloudLit, opacity: 0.9 },
        { slot: SLOTS.cloudLit, opacity: 0.3 },
      ]),
    );
  });
}

/** A bank of cloud across the view that fades out below its crest. */
function drawCloudBank(
  canvas: Canvas,
  crestY: number,
  billowWidth: number,
  slot: number,
  opacity: number,
): void {
  const { view } = canvas;
  const random = createRandom(billowWidth);
  const phase = random(0, 2 * Math.PI);
  const step = billowWidth * (canvas.isGlance ? 1.6 : 1);
  const crest: Point[] = [];
  for (let x = view.x - step; x < view.x + view.width + 2 * step; x += step * random(0.45, 1.5)) {
    const swell = Math.sin(phase + x / (billowWidth * 1.3)) + random(-0.35, 0.35);
    crest.push({ x, y: crestY + swell * billowWidth * 0.26 });
  }
  const bottom = crestY + billowWidth * 1.5;
  canvas.fill(
    closeLine(createBillows(crest, random, 0.22), bottom),
    createVerticalGradient(crestY - billowWidth * 0.4, bottom, [
      { slot, opacity },
      { slot, opacity: 0 },
    ]),
  );
}

export function drawClouds(canvas: Canvas): void {
  const { top, bottom } = getCloudBand(canvas);
  canvas.addLayer({ opacities: [bindOpacity("cloudCover", 0.55, 0.95)] }, () => {
    // The two highest banks may lie behind text, so they take the upper sky's dark colors.
    if (!canvas.isGlance) drawCloudBank(canvas, top - 230, 120, SLOTS.skyUpper, 0.5);
    drawCloudBank(canvas, top - 70, 96, SLOTS.skyTop, 0.4);
    drawCloudBank(canvas, lerp(top, bottom, 0.12) + 44, 70, SLOTS.cloudShade, 0.85);
    drawCloudBank(canvas, lerp(top, bottom, 0.62), 46, SLOTS.cloudShade, 0.6);
  });
  canvas.addLayer({ opacities: [bindOpacity("cloudCover", 0.05, 0.4)] }, () =>
    drawCloudBank(canvas, bottom - 24, 21, SLOTS.cloudLit, 0.75),
  );
  for (const cloud of CUMULUS_CLOUDS) drawCumulus(canvas, cloud);
}
