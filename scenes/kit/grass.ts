import type { Canvas } from "../canvas";
import { STAGE_HEIGHT, STAGE_WIDTH } from "../landscape";
import { closeLine, flattenLine, getLineY } from "./edges";
import { createControl, parseOutline, type Outline, type Point } from "./outline";
import { createRandom, scatterPositions } from "./random";
import { getDetailScale, snapOutline } from "./snap";

/** (x, y) is the center of the roots. */
export interface Tuft extends Point {
  height: number;
  bladeCount: number;
  /** Offset of the tips relative to `height`. */
  lean?: number;
}

function createBlades({ x, y, height, bladeCount, lean = 0.1 }: Tuft): Outline[] {
  const random = createRandom(x);
  return scatterPositions(random, -1, 1, bladeCount).map((spread) => {
    const length = height * random(0.6, 1) * (1 - 0.3 * spread * spread);
    const rootX = x + spread * height * 0.22;
    const reach = length * (spread * 0.55 + lean + random(-0.12, 0.12));
    const halfWidth = 0.6 + height * 0.017;
    return [
      { x: rootX - halfWidth, y },
      createControl(rootX + reach * 0.15 - halfWidth, y - length * 0.65),
      { x: rootX + reach, y: y - length },
      createControl(rootX + reach * 0.15 + halfWidth, y - length * 0.62),
      { x: rootX + halfWidth, y },
    ];
  });
}

/** Returns the blades of the visible tufts. A glance crop gets half of them. */
export function createGrass(canvas: Canvas, tufts: Tuft[]): Outline[] {
  const density = canvas.isGlance ? 0.5 : 1;
  return tufts
    .filter((tuft) => canvas.isInView(tuft.x, tuft.height))
    .flatMap((tuft) => createBlades({ ...tuft, bladeCount: Math.ceil(tuft.bladeCount * density) }));
}

/** Returns the ground below the path `crest`, which spans the stage, with an edge of short blades. */
export function createGrassyBank(canvas: Canvas, crest: string, bladeHeight: number): Outline {
  const ground = flattenLine(parseOutline(crest));
  const random = createRandom(crest);
  const bladeCount = Math.round(getDetailScale(canvas) * 480);
  const edge = scatterPositions(random, -10, STAGE_WIDTH + 10, bladeCount).flatMap((x) => {
    // The wave groups the blades into clumps.
    const height = bladeHeight * random(0.3, 1.2) * (1 + 0.6 * Math.sin(x / 13));
    const tipX = x + 2 + height * random(-0.5, 0.6);
    if (!canvas.isInView(x, (2 * STAGE_WIDTH) / bladeCount + height)) return [];
    const y = getLineY(ground, x);
    return [
      { x, y },
      { x: tipX, y: y - height },
    ];
  });
  return snapOutline(canvas, closeLine(edge, STAGE_HEIGHT + 2));
}
