import type { Canvas } from "@/scenes/canvas";
import { LAMP_OPACITIES } from "@/scenes/kit/bindings";
import type { Outline } from "@/scenes/kit/outline";
import { createFadeStops, createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { createLens, createRect } from "@/scenes/kit/primitives";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { snapOutline } from "@/scenes/kit/snap";
import { createWaterGradient, drawRipples } from "@/scenes/kit/water";
import { STAGE_HEIGHT, STAGE_WIDTH } from "@/scenes/landscape";
import { SLOTS } from "@/scenes/materials";
import { lerp } from "@/utils/math";
import { PYLON_POSITIONS } from "./bridge";
import { BRIDGE_WATER_Y, MATERIALS, QUAY_Y } from "./materials";
import { DOWNTOWN_ROWS } from "./skyline";
import type { Tower } from "./towers";

const REFLECTION_ROW_HEIGHT = 10;

/** Returns a column of ripples that thin out toward the tower's roof. */
function createTowerReflection({ x, width, roofY }: Tower): Outline[] {
  const random = createRandom(x);
  const rowCount = Math.round(((QUAY_Y - roofY) * 0.72) / REFLECTION_ROW_HEIGHT);
  return Array.from({ length: rowCount }, (_, row) =>
    createLens(
      x + random(-5, 5),
      QUAY_Y + (row + 1) * REFLECTION_ROW_HEIGHT,
      width * random(1, 1.4) * lerp(1, 0.6, row / rowCount),
      REFLECTION_ROW_HEIGHT * lerp(1.5, 0.3, row / rowCount),
    ),
  );
}

function drawTowerReflections(canvas: Canvas): void {
  for (const { towers, material } of DOWNTOWN_ROWS) {
    const ripples = towers
      .filter(({ x, width }) => canvas.isInView(x, width))
      .flatMap(createTowerReflection);
    canvas.fill(
      ripples.map((ripple) => snapOutline(canvas, ripple)),
      createSolid(material.mid, 0.42),
    );
  }
}

/** The water, and the far bank mirrored in it. */
export function drawRiver(canvas: Canvas): void {
  canvas.fill(
    createRect(0, QUAY_Y, STAGE_WIDTH, STAGE_HEIGHT - QUAY_Y),
    createWaterGradient(QUAY_Y + 20, 980),
  );
  if (!canvas.isGlance) drawTowerReflections(canvas);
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
    ...DOWNTOWN_ROWS.flatMap(({ towers }) => towers)
      .filter(({ roofY }) => roofY < 630)
      .map(({ x }) => ({ x, top: 806 })),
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
