import type { Canvas } from "../canvas";
import type { Binding, Slot } from "../drawing";
import { SLOTS } from "../materials";
import { bindConstant, bindNumber, LAMP_OPACITIES } from "./bindings";
import { drawGlow } from "./lamps";
import { createSwayMotion } from "./motions";
import { transformPath, type Point } from "./outline";
import { createFadeStops, createVerticalGradient } from "./paint";

/** An ellipse that fades from `opacity` at its center (x, y) to nothing at its edge. */
export interface SoftEllipse extends Point {
  width: number;
  height: number;
  opacity: number;
}

// Drawn 100 units high.
const SMOKE = `M-3 0Q-7-14-1-26Q5-36-3-50Q-12-68 2-82Q10-92 6-100L36-100Q38-84 22-74
  Q8-64 14-50Q19-36 8-24Q0-14 3 0`;

function drawSoftEllipse(
  canvas: Canvas,
  { x, y, width, height, opacity }: SoftEllipse,
  slot: Slot,
  opacities?: Binding[],
): void {
  canvas.addLayer({ pivot: { x, y }, scaleX: bindConstant(width / height), opacities }, () =>
    drawGlow(canvas, { x, y, radius: height / 2, opacity, slot }),
  );
}

/** Draws one shape for each visible bank. */
export function drawMist(canvas: Canvas, banks: SoftEllipse[]): void {
  for (const bank of banks) {
    if (canvas.isInView(bank.x, bank.width / 3)) drawSoftEllipse(canvas, bank, SLOTS.foam);
  }
}

/** Draws one shape after dark: the light that a window or a fire casts on the ground. */
export function drawLightPool(canvas: Canvas, pool: SoftEllipse): void {
  drawSoftEllipse(canvas, pool, SLOTS.lamp, LAMP_OPACITIES);
}

/** Draws one shape: smoke that rises from `source` and leans with the wind. */
export function drawSmoke(canvas: Canvas, source: Point, height: number): void {
  const motions = [createSwayMotion({ scaleX: 0.6, scaleY: 1.1, opacity: 0.7 }, height * 130)];
  canvas.addLayer({ pivot: source, rotationDeg: bindNumber("windSlant", 0, 55), motions }, () =>
    canvas.fill(
      transformPath(SMOKE, { ...source, scale: height / 100 }),
      createVerticalGradient(
        source.y - height,
        source.y,
        createFadeStops(SLOTS.foam, [0, 0.4, 0.7]),
      ),
    ),
  );
}
