import type { Canvas } from "@/scenes/canvas";
import { NIGHT_SKY_OPACITIES } from "@/scenes/kit/bindings";
import { flattenLine, getLineY, joinLines } from "@/scenes/kit/edges";
import { getBox, parseOutline } from "@/scenes/kit/outline";
import { createVerticalGradient } from "@/scenes/kit/paint";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { snapOutline } from "@/scenes/kit/snap";
import { MATERIALS } from "./materials";

const { auroraGreen, auroraViolet } = MATERIALS;

const HEM =
  "M0 440Q200 520 420 470Q600 420 740 520Q830 580 960 530Q1080 470 1180 500Q1300 530 1440 450Q1640 370 2000 470";

/** Translucent curtains of these heights share one hem, so the light fades upward. */
const CURTAIN_HEIGHTS = [14, 28, 46, 70, 100, 140];

export function drawAurora(canvas: Canvas): void {
  const hem = parseOutline(HEM);
  const flatHem = flattenLine(hem);
  const { left, right } = getBox(hem);
  const random = createRandom("aurora");
  const rays = scatterPositions(random, left, right, canvas.isGlance ? 60 : 170).map((x) => ({
    x,
    length: random(0.7, 1.2) * (1 + 0.4 * Math.sin(x / 31)),
  }));
  const paint = createVerticalGradient(300, 540, [
    { slot: auroraViolet.lit, opacity: 0 },
    { slot: auroraViolet.lit, opacity: 0.03 },
    { slot: auroraGreen.lit, opacity: 0.055 },
    { slot: auroraGreen.lit, opacity: 0.07 },
  ]);
  canvas.addLayer({ opacities: NIGHT_SKY_OPACITIES }, () => {
    for (const height of CURTAIN_HEIGHTS) {
      const top = rays.map(({ x, length }) => ({ x, y: getLineY(flatHem, x) - height * length }));
      canvas.fill(joinLines(hem, snapOutline(canvas, top)), paint);
    }
  });
}
