import type { Canvas } from "../canvas";
import { bindConstant, bindNumber } from "../kit/bindings";
import { drawGlow } from "../kit/lamps";
import { createAppearanceMotion } from "../kit/motions";
import { SLOTS } from "../materials";

const GLOW_DURATION_MS = 1800;
const GLOW_PERIOD_MS = 17_000;

/**
 * One slow glow inside the clouds, far below the three flashes a second that WCAG allows. A fainter,
 * steady glow marks the storm in still pictures.
 */
export function drawLightning(canvas: Canvas): void {
  const { x, y, width, height } = canvas.skyBand;
  const pivot = { x: x + width * 0.1, y: y + height * 0.45 };
  const layer = { pivot, scaleX: bindConstant(2), opacities: [bindNumber("lightningOpacity")] };
  canvas.addLayer(layer, () =>
    drawGlow(canvas, { ...pivot, radius: height * 0.45, opacity: 0.42, slot: SLOTS.star }),
  );
  const motions = [createAppearanceMotion({}, {}, GLOW_DURATION_MS, GLOW_PERIOD_MS)];
  canvas.addLayer({ ...layer, motions, isTransient: true }, () =>
    drawGlow(canvas, { ...pivot, radius: height * 0.65, opacity: 0.55, slot: SLOTS.star }),
  );
}
