import type { Canvas } from "../canvas";
import { STAGE_HEIGHT, STAGE_WIDTH } from "../landscape";
import { SLOTS, type Material } from "../materials";
import { bindNumber, bindOpacity } from "./bindings";
import { closeLine, getLineY, joinLines, smoothLine } from "./edges";
import { createSwayMotion } from "./motions";
import { parseOutline, transformOutline, type Outline, type Point } from "./outline";
import { createFadeStops, createSolid, createVerticalGradient } from "./paint";
import { createRect, createRibbon } from "./primitives";
import { createRandom, scatterPositions } from "./random";
import { createWaterGradient, drawGlitter, drawRipples } from "./water";

export interface Shore {
  horizonY: number;
  /** A path of straight segments across the stage. */
  lowWaterLine: string;
  /** High water stretches the sea from the horizon toward the viewer by this factor. */
  highWaterScale: number;
  /** Where the water reaches its deepest color at low water. Ripples and glitter end near it. */
  deepWaterY: number;
  shallows: Material;
}

/** Returns a wavy line `offset` units seaward of the low water line. */
export function createShoreLine(shore: Shore, offset: number, amplitude: number): Point[] {
  const lowWaterLine = parseOutline(shore.lowWaterLine);
  const random = createRandom(offset);
  const positions = scatterPositions(random, -80, STAGE_WIDTH + 80, 52);
  return smoothLine(
    positions.map((x, index) => {
      const wave = amplitude * random(0.2, 1) * (index % 2 === 0 ? 1 : -1);
      return { x, y: getLineY(lowWaterLine, x) - offset + wave };
    }),
  );
}

/** Returns where `line`, drawn at low water, lies at high water. */
export function scaleToHighWater({ horizonY, highWaterScale }: Shore, line: Point[]): Point[] {
  return transformOutline(line, { y: horizonY * (1 - highWaterScale), scaleY: highWaterScale });
}

/** Draws the flats under the sea. They mirror the sky, and after dark show little of their own color. */
export function drawWetSand(
  canvas: Canvas,
  { horizonY, deepWaterY }: Shore,
  wetSand: Material,
): void {
  const flats = createRect(0, horizonY + 10, STAGE_WIDTH, STAGE_HEIGHT - horizonY);
  const sheenStops = createFadeStops(SLOTS.skyHorizon, [0.5, 0.05]);
  canvas.fill(flats, wetSand.lit);
  canvas.fill(flats, createVerticalGradient(deepWaterY + 20, deepWaterY + 140, sheenStops));
  canvas.addLayer({ opacities: [bindOpacity("darkness", 0, 1)] }, () =>
    canvas.fill(flats, createSolid(SLOTS.haze, 0.45)),
  );
}

/** A line of foam that thickens and thins, and breaks where `minWidth` is negative. */
function createFoam(line: Point[], minWidth: number, maxWidth: number): Outline {
  const random = createRandom(maxWidth);
  return createRibbon(line, () => Math.max(0, random(minWidth, maxWidth)));
}

/** Draws water, shallows, glitter and surf whose edge follows the tide. */
export function drawTidalSea(canvas: Canvas, shore: Shore): void {
  const { horizonY, highWaterScale, deepWaterY, shallows } = shore;
  const tide = { pivot: { x: 0, y: horizonY }, scaleY: bindNumber("tideLevel", 1, highWaterScale) };
  const edge = createShoreLine(shore, 0, 6);
  const innerBar = createShoreLine(shore, 15, 5);
  const outerBar = createShoreLine(shore, 34, 5);

  canvas.addLayer(tide, () => {
    // The film that each wave leaves on the sand mirrors the sky.
    const film = joinLines(innerBar, createShoreLine(shore, -9, 4));
    canvas.fill(film, createSolid(SLOTS.skyLower, 0.5));
    canvas.fill(closeLine(edge, horizonY), createWaterGradient(horizonY, deepWaterY));
    if (!canvas.isGlance)
      canvas.fill(joinLines(createShoreLine(shore, 58, 7), edge), createSolid(shallows.mid, 0.13));
    canvas.fill(joinLines(outerBar, edge), createSolid(shallows.mid, 0.28));
    canvas.fill(joinLines(innerBar, edge), createSolid(shallows.lit, 0.45));
    drawRipples(canvas, horizonY, deepWaterY - 20);
  });
  drawGlitter(canvas, horizonY, deepWaterY + 6);
  canvas.addLayer({ ...tide, motions: [createSwayMotion({ y: 1.8, opacity: 0.8 }, 7000)] }, () => {
    canvas.fill(
      [createFoam(edge, 2, 7), createFoam(innerBar, -1.2, 2.8)],
      createSolid(SLOTS.foam, 0.94),
    );
    if (!canvas.isGlance) canvas.fill(createFoam(outerBar, -2, 2.2), createSolid(SLOTS.foam, 0.45));
  });
}
