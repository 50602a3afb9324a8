import { lerp } from "@/utils/math";
import type { Canvas } from "../canvas";
import type { Rect, Slot } from "../drawing";
import { bindConstant, bindNumber } from "../kit/bindings";
import { createRadialGradient, createVerticalGradient } from "../kit/paint";
import { createRect } from "../kit/primitives";
import { SLOTS } from "../materials";

// Samples of a smoothstep: a linear ramp would show an edge at each end.
const FALLOFF = [1, 0.9, 0.65, 0.35, 0.1, 0];
const FOOTER_FADE_HEIGHT = 90;
/** The sidebar's scrim fades out between 1 and this multiple of the radius that covers the text. */
const SIDEBAR_FADE_FACTOR = 1.6;

function createScrimStops(slot: Slot, fadeStart: number) {
  return FALLOFF.map((opacity, index) => ({
    slot,
    opacity,
    offset: lerp(fadeStart, 1, index / (FALLOFF.length - 1)),
  }));
}

/** An elliptical vignette that is uniform up to the region's bottom right corner. */
function drawSidebarScrim(canvas: Canvas, region: Rect): void {
  const pivot = { x: region.x + region.width * 0.4, y: region.y + region.height * 0.4 };
  const radius = region.width * 0.6 * Math.SQRT2 * SIDEBAR_FADE_FACTOR;
  const scaleY = bindConstant(region.height / region.width);
  canvas.addLayer({ pivot, scaleY, opacities: [bindNumber("scrimOpacity")] }, () =>
    canvas.fill(
      createRect(pivot.x - radius, pivot.y - radius, radius * 2, radius * 2),
      createRadialGradient(pivot, radius, createScrimStops(SLOTS.scrim, 1 / SIDEBAR_FADE_FACTOR)),
    ),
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
