import { lerp } from "@/utils/math";
import type { Canvas } from "../canvas";
import { createVerticalGradient } from "../kit/paint";
import { createRect } from "../kit/primitives";
import { SLOTS } from "../materials";

/** `position` runs from the bottom of the dark upper sky (0) to the horizon (1). */
const LOWER_SKY_STOPS = [
  { slot: SLOTS.skyUpper, position: 0, headerOpacity: 1 },
  { slot: SLOTS.skyUpperMiddle, position: 0.19, headerOpacity: 0.6 },
  { slot: SLOTS.skyMiddle, position: 0.44, headerOpacity: 0 },
  { slot: SLOTS.skyLower, position: 0.73, headerOpacity: 0 },
  { slot: SLOTS.skyHorizon, position: 1, headerOpacity: 0 },
];

export function getHorizonY({ skyBand }: Canvas): number {
  return skyBand.y + skyBand.height;
}

function getSkyStops(canvas: Canvas) {
  const { view, text } = canvas;
  const skyHeight = getHorizonY(canvas) - view.y;
  const upperOffset = text.header ? (text.header.y + text.header.height - view.y) / skyHeight : 0.3;
  return [
    { slot: SLOTS.skyTop, offset: 0, headerOpacity: 1 },
    ...LOWER_SKY_STOPS.map((stop) => ({ ...stop, offset: lerp(upperOffset, 1, stop.position) })),
  ];
}

export function drawSkyGradient(canvas: Canvas): void {
  const { x, y, width, height } = canvas.view;
  const paint = createVerticalGradient(y, getHorizonY(canvas), getSkyStops(canvas));
  canvas.fill(createRect(x, y, width, height), paint);
}

/** Repaints the sky behind a header. It has no visible edge, and dims whatever is drawn before it. */
export function drawHeaderSky(canvas: Canvas): void {
  if (!canvas.text.header) return;
  const { x, y, width } = canvas.view;
  const horizonY = getHorizonY(canvas);
  const stops = getSkyStops(canvas).map((stop) => ({
    ...stop,
    opacity: stop.headerOpacity,
  }));
  canvas.fill(createRect(x, y, width, horizonY - y), createVerticalGradient(y, horizonY, stops));
}
