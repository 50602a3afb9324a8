// The gradients that give white text 4.5:1 over every pixel of a text region.
import { lerp } from "@/utils/math";
import type { Canvas } from "../canvas";
import type { Rect } from "../drawing";
import { bindNumber, bindOpacity } from "../kit/bindings";
import { createHorizontalGradient } from "../kit/paint";
import { createRect } from "../kit/primitives";
import { SLOTS } from "../materials";
import { drawHeaderSky } from "./skyGradient";

// Eased at both ends, where a linear ramp would show an edge.
const FALLOFF = [1, 0.91, 0.7, 0.45, 0.24, 0.1, 0.025, 0];
const SIDEBAR_FADE_WIDTH = 300;

function createScrimStops(fadeStart: number) {
  return FALLOFF.map((opacity, index) => ({
    slot: SLOTS.scrim,
    opacity,
    offset: lerp(fadeStart, 1, index / (FALLOFF.length - 1)),
  }));
}

/** A header lies over the dark upper sky, so only rain and snow need dimming. */
function drawHeaderScrim(canvas: Canvas): void {
  // Rain is translucent, so its scrim transmits a quarter more.
  const rainOpacities = [
    bindOpacity("rainIntensity", 0, 0.3),
    bindNumber("precipitationScrimOpacity", -0.25, 1),
  ];
  const snowOpacities = [
    bindOpacity("snowIntensity", 0, 0.3),
    bindNumber("precipitationScrimOpacity"),
  ];
  canvas.addLayer({ opacities: rainOpacities }, () => drawHeaderSky(canvas));
  canvas.addLayer({ opacities: snowOpacities }, () => drawHeaderSky(canvas));
}

function drawSidebarScrim(canvas: Canvas, region: Rect): void {
  const { x, y, height } = canvas.view;
  const uniformWidth = region.x + region.width - x;
  const width = uniformWidth + SIDEBAR_FADE_WIDTH;
  const stops = createScrimStops(uniformWidth / width);
  canvas.addLayer({ opacities: [bindNumber("scrimOpacity")] }, () =>
    canvas.fill(createRect(x, y, width, height), createHorizontalGradient(x, x + width, stops)),
  );
}

export function drawScrims(canvas: Canvas): void {
  const { header, sidebar } = canvas.text;
  if (header) drawHeaderScrim(canvas);
  if (sidebar) drawSidebarScrim(canvas, sidebar);
}
