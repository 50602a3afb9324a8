import type { Canvas } from "@/scenes/canvas";
import { LIFE_OPACITIES } from "@/scenes/kit/bindings";
import { drawBirds } from "@/scenes/kit/birds";
import { createAppearanceMotion, createCrossingMotion } from "@/scenes/kit/motions";
import { transformPath } from "@/scenes/kit/outline";
import { createFadeStops, createVerticalGradient } from "@/scenes/kit/paint";
import { SLOTS } from "@/scenes/materials";
import { MATERIALS } from "./materials";

const { whitewash, redPaint, iron } = MATERIALS;

const MAINSAIL = "M-0.5-4-0.5-31Q-9-19-12-4";
const JIB_AND_HULL = "M1-4 1-27Q9-16 11-5 M-12-2.6 13-3 9 1.4-10 1.4";
const WHALE_BACK = "M-8 0Q0-6 12-3L15-5 16-2 24 0";
const SPOUT = "M-0.6-2Q-1-12-6-16Q-10-23-3-24Q0-28 4-24Q11-23 6-16Q1-12 0.6-2";

export function drawSailboat(canvas: Canvas): void {
  const position = { x: 782, y: 662, scale: 0.8 };
  canvas.addLayer(
    { opacities: LIFE_OPACITIES, motions: [createCrossingMotion(-160, 190, 420_000)] },
    () => {
      canvas.fill(transformPath(MAINSAIL, position), whitewash.left);
      canvas.fill(transformPath(JIB_AND_HULL, position), redPaint.lit);
    },
  );
}

export function drawWhale(canvas: Canvas): void {
  const pivot = { x: 776, y: 684 };
  const surfacing = createAppearanceMotion(
    { scaleX: 0.6, scaleY: 0.1 },
    { x: -4, scaleX: 1.2 },
    5000,
    48_000,
  );
  canvas.addLayer(
    { pivot, opacities: LIFE_OPACITIES, motions: [surfacing], isTransient: true },
    () => {
      canvas.fill(transformPath(WHALE_BACK, pivot), iron.lit);
      canvas.fill(
        transformPath(SPOUT, pivot),
        createVerticalGradient(pivot.y - 26, pivot.y, createFadeStops(SLOTS.foam, [0.55, 0.95])),
      );
    },
  );
}

export function drawGulls(canvas: Canvas): void {
  const gulls = [
    { x: 884, y: 484, wingspan: 32, bankDeg: -10 },
    { x: 914, y: 508, wingspan: 22, bankDeg: 8 },
    { x: 1040, y: 488, wingspan: 16, bankDeg: -4 },
  ];
  drawBirds(canvas, canvas.isGlance ? gulls.slice(0, 2) : gulls, whitewash.lit, iron.mid);
}
