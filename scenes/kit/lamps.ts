import type { Canvas } from "../canvas";
import type { Slot } from "../drawing";
import { SLOTS } from "../materials";
import { LAMP_OPACITIES } from "./bindings";
import type { Outline, Point } from "./outline";
import { createFadeStops, createRadialGradient } from "./paint";
import { createRect } from "./primitives";

export interface Glow extends Point {
  radius: number;
  /** At the center. */
  opacity: number;
  slot?: Slot;
}

const GLOW_FALLOFF = [1, 0.5, 0.2, 0.055, 0];

/** Draws one shape: a soft disc of light. For a lamp, call it on a layer with `LAMP_OPACITIES`. */
export function drawGlow(canvas: Canvas, { x, y, radius, opacity, slot = SLOTS.lamp }: Glow): void {
  const stops = createFadeStops(
    slot,
    GLOW_FALLOFF.map((falloff) => falloff * opacity),
  );
  canvas.fill(
    createRect(x - radius, y - radius, radius * 2, radius * 2),
    createRadialGradient({ x, y }, radius, stops),
  );
}

/** Draws two shapes: panes in `unlitSlot` that light up after dark. */
export function drawWindows(canvas: Canvas, panes: Outline[], unlitSlot: Slot): void {
  canvas.fill(panes, unlitSlot);
  canvas.addLayer({ opacities: LAMP_OPACITIES }, () => canvas.fill(panes, SLOTS.lamp));
}
