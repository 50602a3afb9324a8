import type { Canvas } from "../canvas";
import { SLOTS } from "../materials";
import { bindNumber } from "./bindings";
import { drawSoftEllipse, type SoftEllipse } from "./lamps";
import { createSwayMotion } from "./motions";
import { transformPath, type Point } from "./outline";
import { createFadeStops, createVerticalGradient } from "./paint";

// Drawn 100 units high.
const SMOKE = `M-3 0Q-7-14-1-26Q5-36-3-50Q-12-68 2-82Q10-92 6-100L36-100Q38-84 22-74
  Q8-64 14-50Q19-36 8-24Q0-14 3 0`;

/** Draws one shape for each visible bank. */
export function drawMist(canvas: Canvas, banks: SoftEllipse[]): void {
  for (const bank of banks) {
    if (canvas.isInView(bank.x, bank.width / 3)) drawSoftEllipse(canvas, bank, SLOTS.foam);
  }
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
