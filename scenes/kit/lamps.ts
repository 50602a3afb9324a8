import type { Canvas } from "../canvas";
import type { Binding, Slot } from "../drawing";
import { SLOTS } from "../materials";
import { bindConstant, LAMP_OPACITIES } from "./bindings";
import type { Outline, Point } from "./outline";
import { createFadeStops, createRadialGradient } from "./paint";
import { createRect } from "./primitives";

export interface Glow extends Point {
  radius: number;
  /** At the center. */
  opacity: number;
  slot?: Slot;
}

/** An ellipse that fades from `opacity` at its center (x, y) to nothing at its edge. */
export interface SoftEllipse extends Point {
  width: number;
  height: number;
  opacity: number;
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

export function drawSoftEllipse(
  canvas: Canvas,
  { x, y, width, height, opacity }: SoftEllipse,
  slot: Slot,
  opacities?: Binding[],
): void {
  canvas.addLayer({ pivot: { x, y }, scaleX: bindConstant(width / height), opacities }, () =>
    drawGlow(canvas, { x, y, radius: height / 2, opacity, slot }),
  );
}

/** Draws one shape after dark: the light that a window or a fire casts on the ground. */
export function drawLightPool(canvas: Canvas, pool: SoftEllipse): void {
  drawSoftEllipse(canvas, pool, SLOTS.lamp, LAMP_OPACITIES);
}
