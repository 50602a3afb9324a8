import type { Canvas } from "../canvas";
import type { Slot } from "../drawing";
import { LIFE_OPACITIES } from "./bindings";
import { createFlapMotion, createOrbitMotion } from "./motions";
import { transformPath, type Point } from "./outline";
import { createHorizontalGradient } from "./paint";
import { createRandom } from "./random";

export interface Bird extends Point {
  wingspan: number;
  bankDeg?: number;
}

// Drawn with a wingspan of 100.
const BIRD =
  "M-50-4Q-34-19-22-18Q-10-15 0-3Q10-16 23-20Q35-21 50-8Q34-14 24-11Q13-6 5 5L0 9-5 5Q-13-5-23-9Q-34-11-50-4";

/** Draws each bird as one shape that circles and flaps, while life is visible. */
export function drawBirds(
  canvas: Canvas,
  birds: Bird[],
  bodySlot: Slot,
  wingtipSlot = bodySlot,
): void {
  for (const { x, y, wingspan, bankDeg } of birds) {
    const random = createRandom(x);
    const motions = [
      createOrbitMotion(wingspan * random(1.2, 2), wingspan * 0.35, random(22_000, 34_000)),
      createFlapMotion(random(4200, 6400)),
    ];
    const paint = createHorizontalGradient(x - wingspan / 2, x + wingspan / 2, [
      { slot: wingtipSlot, offset: 0.12 },
      { slot: bodySlot, offset: 0.26 },
      { slot: bodySlot, offset: 0.74 },
      { slot: wingtipSlot, offset: 0.88 },
    ]);
    canvas.addLayer({ pivot: { x, y }, opacities: LIFE_OPACITIES, motions }, () =>
      canvas.fill(
        transformPath(BIRD, { x, y, scale: wingspan / 100, rotationDeg: bankDeg }),
        paint,
      ),
    );
  }
}
