import type { Canvas } from "@/scenes/canvas";
import { LAMP_OPACITIES } from "@/scenes/kit/bindings";
import { createFadeStops, createVerticalGradient } from "@/scenes/kit/paint";
import { createLens, createRect } from "@/scenes/kit/primitives";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { createWaterGradient, drawRipples } from "@/scenes/kit/water";
import { STAGE_HEIGHT, STAGE_WIDTH } from "@/scenes/landscape";
import { SLOTS } from "@/scenes/materials";
import { PYLON_POSITIONS } from "./bridge";
import { BRIDGE_WATER_Y, MATERIALS, QUAY_Y } from "./materials";
import { DOWNTOWN_TOWERS } from "./skyline";

/** The water, and the far bank mirrored in it. */
export function drawRiver(canvas: Canvas): void {
  canvas.fill(
    createRect(0, QUAY_Y, STAGE_WIDTH, STAGE_HEIGHT - QUAY_Y),
    createWaterGradient(QUAY_Y + 20, 980),
  );
  canvas.fill(
    createRect(0, QUAY_Y, STAGE_WIDTH, 26),
    createVerticalGradient(
      QUAY_Y,
      QUAY_Y + 26,
      createFadeStops(MATERIALS.farTrees.shade, [0.6, 0]),
    ),
  );
}

export function drawRiverSurface(canvas: Canvas): void {
  drawRipples(canvas, QUAY_Y, 950, 100);
}

/** Broken columns below the tall towers and the pylons. */
export function drawMirroredLights(canvas: Canvas): void {
  const columns = [
    ...DOWNTOWN_TOWERS.filter(({ roofY }) => roofY < 630).map(({ x }) => ({ x, top: 806 })),
    ...PYLON_POSITIONS.map((x) => ({ x, top: BRIDGE_WATER_Y })),
  ];
  const glints = columns.flatMap(({ x, top }) => {
    const random = createRandom(x);
    return scatterPositions(random, top, top + random(80, 130), canvas.isGlance ? 6 : 11).map((y) =>
      createLens(x + random(-9, 9), y, random(12, 40), random(1.2, 2.4)),
    );
  });
  canvas.addLayer({ opacities: LAMP_OPACITIES }, () =>
    canvas.fill(glints, createVerticalGradient(810, 940, createFadeStops(SLOTS.lamp, [0.8, 0.2]))),
  );
}
