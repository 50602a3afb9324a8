// Near conifers, drawn bough by bough. `drawFirs` is cheaper for the middle distance.
import { clamp } from "@/utils/math";
import type { Canvas } from "../canvas";
import type { Slot } from "../drawing";
import type { Material } from "../materials";
import { drawFirs, type Fir } from "./firs";
import { createControl, type Outline, type Point } from "./outline";
import { createRandom } from "./random";
import { getDetailScale, snapOutline } from "./snap";

/** (x, y) is where the bough's upper edge meets the trunk. */
export interface Bough extends Point {
  /** Horizontal offset of the tip; negative on the left. */
  reach: number;
  /** Vertical offset of the tip. */
  droop: number;
  thickness: number;
}

/** Factors relative to a spruce without snow. */
export interface SpruceShape {
  /** Scales the number of boughs. */
  density: number;
  /** Scales their length. */
  spread: number;
}

/** Below this `canvas.scale`, single boughs merge into lumps, and plain firs look better. */
export const MIN_BOUGH_SCALE = 0.45;

// In points.
const MIN_HIGHLIGHT_LENGTH = 8;

function createBoughs({ x, y, height }: Fir, { density, spread }: SpruceShape): Bough[] {
  const tierCount = Math.round(Math.sqrt(height) * density);
  const random = createRandom(x);
  const maxReach = height * spread * random(0.2, 0.25);
  return [-1, 1].flatMap((direction) =>
    Array.from({ length: tierCount }, (_, tier) => {
      const fraction = ((tier + random(0.15, 0.85)) / tierCount) ** 1.4;
      const length = maxReach * (0.04 + 0.96 * fraction ** 0.8) * random(0.72, 1.16);
      const thickness = (height / tierCount) * (0.14 + 1.3 * fraction ** 0.55);
      return {
        x,
        y: y - height * (0.96 - 0.77 * fraction),
        reach: direction * length,
        droop: length * random(0.34, 0.5) * fraction ** 0.3 + thickness * 0.4,
        thickness,
      };
    }),
  );
}

/** `along` is 0 at the trunk and 1 at the tip. `below` is a fraction of the thickness. */
export function getBoughPoint(bough: Bough, along: number, below: number): Point {
  return {
    x: bough.x + bough.reach * along,
    y: bough.y + bough.droop * along * (2 - along) + bough.thickness * below,
  };
}

/** A sweeping upper edge, then back along a ragged fringe that hangs `depth` times the thickness. */
function createFringe(bough: Bough, depth: number, scale: number): Outline {
  const random = createRandom(bough.y);
  const toothCount = clamp(Math.round((Math.abs(bough.reach) * scale) / 8), 1, 7);
  const teeth = Array.from({ length: toothCount }, (_, tooth) => {
    const along = 1 - (tooth + random(0.8, 1.2)) / (toothCount + 1);
    const below = depth * (1 - along) ** 0.5;
    return [
      getBoughPoint(bough, along, below * 0.5),
      getBoughPoint(bough, along + 0.2 / (toothCount + 1), below * random(0.8, 1.2)),
    ];
  }).flat();
  return [
    getBoughPoint(bough, 0, 0),
    createControl(bough.x + bough.reach / 2, bough.y + bough.droop),
    getBoughPoint(bough, 1, 0),
    ...teeth.slice(toothCount === 1 ? 1 : 0),
  ];
}

function createTrunk({ x, y, height }: Fir): Outline {
  return [
    { x: x - height * 0.02, y },
    { x: x - height * 0.004, y: y - height * 0.93 },
    { x, y: y - height },
    { x: x + height * 0.004, y: y - height * 0.93 },
    { x: x + height * 0.02, y },
  ];
}

/** Draws one shape and returns its boughs. */
export function drawSpruceSilhouettes(
  canvas: Canvas,
  spruces: Fir[],
  slot: Slot,
  shape: SpruceShape = { density: 1, spread: 1 },
): Bough[] {
  const scale = getDetailScale(canvas);
  const trees = spruces.filter((tree) => canvas.isInView(tree.x, tree.height / 4));
  const boughs = trees.flatMap((tree) => createBoughs(tree, shape));
  const silhouettes = [
    ...trees.map(createTrunk),
    ...boughs.map((bough) => [...createFringe(bough, 1, scale), getBoughPoint(bough, 0, 1.25)]),
  ];
  canvas.fill(
    silhouettes.map((outline) => snapOutline(canvas, outline)),
    slot,
  );
  return boughs;
}

/** Draws one depth band as up to three shapes: the silhouettes, then the boughs' tops on each side. */
export function drawSpruces(canvas: Canvas, spruces: Fir[], needles: Material): void {
  if (canvas.scale < MIN_BOUGH_SCALE) {
    drawFirs(canvas, spruces, needles);
    return;
  }
  const boughs = drawSpruceSilhouettes(canvas, spruces, needles.shade);
  const scale = getDetailScale(canvas);
  const createTops = (direction: number) =>
    boughs
      .filter((bough) => bough.reach * direction * scale > MIN_HIGHLIGHT_LENGTH)
      .map((bough) => snapOutline(canvas, createFringe(bough, 0.55, scale * 0.7)));
  canvas.fill(createTops(-1), needles.left);
  canvas.fill(createTops(1), needles.right);
}
