import { lerp } from "@/utils/math";
import type { Canvas } from "../canvas";
import type { Rect, Slot } from "../drawing";
import { bindNumber } from "../kit/bindings";
import { createHorizontalGradient, createVerticalGradient } from "../kit/paint";
import { createRect } from "../kit/primitives";
import { SLOTS } from "../materials";

// Eased at both ends, where a linear ramp would show an edge.
const FALLOFF = [1, 0.91, 0.7, 0.45, 0.24, 0.1, 0.025, 0];
const FOOTER_FADE_HEIGHT = 100;
const SIDEBAR_FADE_WIDTH = 560;

function createScrimStops(slot: Slot, fadeStart: number) {
  return FALLOFF.map((opacity, index) => ({
    slot,
    opacity,
    offset: lerp(fadeStart, 1, index / (FALLOFF.length - 1)),
  }));
}

function drawSidebarScrim(canvas: Canvas, region: Rect): void {
  const { x, y, height } = canvas.view;
  const uniformWidth = region.x + region.width - x;
  const width = uniformWidth + SIDEBAR_FADE_WIDTH;
  const stops = createScrimStops(SLOTS.scrim, uniformWidth / width);
  canvas.addLayer({ opacities: [bindNumber("scrimOpacity")] }, () =>
    canvas.fill(createRect(x, y, width, height), createHorizontalGradient(x, x + width, stops)),
  );
}

function drawFooterScrim(canvas: Canvas, region: Rect): void {
  const { view } = canvas;
  const top = region.y - FOOTER_FADE_HEIGHT;
  const bottom = view.y + view.height;
  const stops = createScrimStops(SLOTS.shadow, (bottom - region.y) / (bottom - top));
  // `shadow` is darker than `scrim`, so it needs less opacity by day. The base dims moon glitter.
  canvas.addLayer({ opacities: [bindNumber("scrimOpacity", 0.4, 0.72)] }, () =>
    canvas.fill(
      createRect(view.x, top, view.width, bottom - top),
      createVerticalGradient(bottom, top, stops),
    ),
  );
}

/** Darkens the text regions that have land behind them. A header has only the dark upper sky. */
export function drawScrims(canvas: Canvas): void {
  const { sidebar, footer } = canvas.text;
  if (sidebar) drawSidebarScrim(canvas, sidebar);
  if (footer) drawFooterScrim(canvas, footer);
}
