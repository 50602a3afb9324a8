import type { Canvas } from "../canvas";
import { bindConstant, bindNumber } from "../kit/bindings";
import { drawGlow } from "../kit/lamps";
import { createAppearanceMotion } from "../kit/motions";
import { SLOTS } from "../materials";

const GLOW_DURATION_MS = 1800;
const GLOW_PERIOD_MS = 17_000;

/** One slow glow inside the clouds, far below the three flashes a second that WCAG allows. */
export function drawLightning(canvas: Canvas): void {
  const { x, y, width, height } = canvas.skyBand;
  const pivot = { x: x + width * 0.2, y: y + height * 0.5 };
  canvas.addLayer(
    {
      pivot,
      scaleX: bindConstant(2),
      opacities: [bindNumber("lightningOpacity")],
      motions: [createAppearanceMotion({}, {}, GLOW_DURATION_MS, GLOW_PERIOD_MS)],
      isTransient: true,
    },
    () => drawGlow(canvas, { ...pivot, radius: height * 0.7, opacity: 0.55, slot: SLOTS.star }),
  );
}
