import type { Canvas } from "../canvas";
import { SLOTS } from "../materials";
import { bindNumber, bindOpacity } from "./bindings";
import type { Outline, Point } from "./outline";
import { createSolid } from "./paint";

/** The shadow's offset for each unit of height, with the sun at the left end of the sky. */
const SHADOW_SLOPE = { x: 0.85, y: 0.13 };

/** Draws one shape: the shadow of `silhouette`, which stands at `base`, pointing away from the sun. */
export function drawCastShadow(canvas: Canvas, base: Point, silhouette: Outline[]): void {
  const shadow = silhouette.map((outline) =>
    outline.map(({ x, y, isControl }) => ({
      x: x + (base.y - y) * SHADOW_SLOPE.x,
      y: base.y + (base.y - y) * SHADOW_SLOPE.y,
      isControl,
    })),
  );
  const opacities = [bindOpacity("sunY", 0, 0.06), bindOpacity("skyClarity", 0.4, 1)];
  canvas.addLayer({ pivot: base, scaleX: bindNumber("sunX", 1.2, -1.2), opacities }, () =>
    canvas.fill(shadow, createSolid(SLOTS.shadow, 0.2)),
  );
}
