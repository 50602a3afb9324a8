import type { Canvas } from "@/scenes/canvas";
import { bindNumber } from "@/scenes/kit/bindings";
import { closeLine, getLineY, joinLines, smoothLine } from "@/scenes/kit/edges";
import { createSwayMotion } from "@/scenes/kit/motions";
import { parseOutline, type Outline, type Point } from "@/scenes/kit/outline";
import { createSolid } from "@/scenes/kit/paint";
import { createRibbon } from "@/scenes/kit/primitives";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { createWaterGradient, drawGlitter, drawRipples } from "@/scenes/kit/water";
import { STAGE_WIDTH } from "@/scenes/landscape";
import { SLOTS } from "@/scenes/materials";
import { HORIZON_Y, MATERIALS } from "./materials";

const LOW_WATER_LINE = parseOutline(
  "M0 890 420 892 700 882 840 872 960 850 1100 838 1300 834 1440 818 1640 790 2000 768",
);

/** High water stretches the sea from the horizon toward the viewer by this factor. */
export const HIGH_WATER_SCALE = 1.38;

/** Returns a wavy line `offset` units seaward of the low water line. */
export function createShoreLine(offset: number, amplitude: number): Point[] {
  const random = createRandom(offset);
  const positions = scatterPositions(random, -80, STAGE_WIDTH + 80, 52);
  return smoothLine(
    positions.map((x, index) => ({
      x,
      y:
        getLineY(LOW_WATER_LINE, x) -
        offset +
        amplitude * random(0.2, 1) * (index % 2 === 0 ? 1 : -1),
    })),
  );
}

/** A line of foam that thickens and thins, and breaks where `minWidth` is negative. */
function createFoam(line: Point[], minWidth: number, maxWidth: number): Outline {
  const random = createRandom(maxWidth);
  return createRibbon(line, () => Math.max(0, random(minWidth, maxWidth)));
}

export function drawSea(canvas: Canvas): void {
  const tide = {
    pivot: { x: 0, y: HORIZON_Y },
    scaleY: bindNumber("tideLevel", 1, HIGH_WATER_SCALE),
  };
  const edge = createShoreLine(0, 6);
  const innerBar = createShoreLine(15, 5);
  const outerBar = createShoreLine(34, 5);

  canvas.addLayer(tide, () => {
    // The film that each wave leaves on the sand mirrors the sky.
    canvas.fill(joinLines(innerBar, createShoreLine(-9, 4)), createSolid(SLOTS.skyLower, 0.5));
    canvas.fill(closeLine(edge, HORIZON_Y), createWaterGradient(HORIZON_Y, 820));
    if (!canvas.isGlance)
      canvas.fill(
        joinLines(createShoreLine(58, 7), edge),
        createSolid(MATERIALS.shallows.mid, 0.13),
      );
    canvas.fill(joinLines(outerBar, edge), createSolid(MATERIALS.shallows.mid, 0.28));
    canvas.fill(joinLines(innerBar, edge), createSolid(MATERIALS.shallows.lit, 0.45));
    drawRipples(canvas, HORIZON_Y, 800);
  });
  drawGlitter(canvas, HORIZON_Y, 826);
  canvas.addLayer({ ...tide, motions: [createSwayMotion({ y: 1.8, opacity: 0.8 }, 7000)] }, () => {
    canvas.fill(
      [createFoam(edge, 2, 7), createFoam(innerBar, -1.2, 2.8)],
      createSolid(SLOTS.foam, 0.94),
    );
    if (!canvas.isGlance) canvas.fill(createFoam(outerBar, -2, 2.2), createSolid(SLOTS.foam, 0.45));
  });
}
