import type { Canvas } from "@/scenes/canvas";
import { LIFE_OPACITIES } from "@/scenes/kit/bindings";
import { createDartMotion, createOrbitMotion, createSwayMotion } from "@/scenes/kit/motions";
import { transformPath } from "@/scenes/kit/outline";
import { createSolid } from "@/scenes/kit/paint";
import { createLens } from "@/scenes/kit/primitives";
import { SLOTS } from "@/scenes/materials";
import { MATERIALS } from "./materials";

const { darkFeathers, paleFeathers, boulder, blossom } = MATERIALS;

// The right half, seen from below with the head up.
const HAWK_HALF = `M-0.5-8Q2-8 2.4-4Q9-8 16-7L27-8.5 21-5.4 28-5.4 21.5-3.2 27-2 20.5-1 24 1.4 18 1Q10 5 3 3L2 6-0.5 6`;
const HAWK_TAIL = "M-2 4 2 4 5.5 12Q0 15-5.5 12";

// Drawn heading right, around the feet.
const ROADRUNNER_BREAST = "M-7-15Q-1-7 6-11Q12-15 13-25L8-25";
const ROADRUNNER_BACK = `M-7-13-31-25-30-29-27-29-8-18.5Q0-22 6-20L8-27 3-31 7.5-30.5 5.5-34.5 10-32 10.5-35 13-30.5 15.5-28.8 24-26 14.5-25.4
  10.5-24Q9-14-7-13 M-1-11 0.6-10-4-5.5-8-1-5 0-10 0-5-6.5 M2-11 3.6-11 4-6 8-1 11.5 0 7 0.4 2.6-5.5`;
const ROADRUNNER_STREAKS =
  "M-6-16.5 3-18.6 3-17.6 M-3-14.8 5.5-17 5-16 M-30-28-27.5-27.5-28.5-24.6-30.4-25.4";
const ROADRUNNER_EYE_PATCH = "M9-28.4 13-29 13-27.4 9.5-26.8";

export function drawHawk(canvas: Canvas): void {
  const hawk = { x: 896, y: 520, scale: 0.8, scaleY: 0.8, rotationDeg: 16 };
  const motions = [
    createOrbitMotion(34, 14, 26_000),
    createSwayMotion({ rotationDeg: -34 }, 26_000),
  ];
  canvas.addLayer({ pivot: hawk, opacities: LIFE_OPACITIES, motions }, () => {
    canvas.fill(transformPath(HAWK_TAIL, hawk), boulder.lit);
    canvas.fill(
      [1, -1].flatMap((scaleX) => transformPath(HAWK_HALF, { ...hawk, scaleX })),
      darkFeathers.mid,
    );
  });
}

export function drawRoadrunner(canvas: Canvas): void {
  const feet = { x: 944, y: 908, scale: 0.85 };
  const motions = [createDartMotion(78, 17_000)];
  canvas.addLayer({ pivot: feet, opacities: LIFE_OPACITIES, motions }, () => {
    canvas.fill(createLens(feet.x - 3, feet.y + 1, 44, 3), createSolid(SLOTS.shadow, 0.2));
    canvas.fill(transformPath(ROADRUNNER_BREAST, feet), paleFeathers.lit);
    canvas.fill(transformPath(ROADRUNNER_BACK, feet), darkFeathers.mid);
    if (canvas.isGlance) return;
    canvas.fill(transformPath(ROADRUNNER_STREAKS, feet), paleFeathers.mid);
    canvas.fill(transformPath(ROADRUNNER_EYE_PATCH, feet), blossom.lit);
  });
}
