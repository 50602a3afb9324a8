import type { Canvas } from "../canvas";
import type { Material } from "../materials";
import type { Fir } from "./firs";
import { parseOutline, transformOutline, type Placement } from "./outline";
import { createSolid } from "./paint";
import { createRandom } from "./random";
import { snapOutline } from "./snap";
import { drawSnowyFirs } from "./snowyFirs";
import {
  drawSpruceSilhouettes,
  getBoughPoint,
  MIN_BOUGH_SCALE,
  type Bough,
  type SpruceShape,
} from "./spruces";

// A load of snow, drawn 100 units wide for a bough that points right.
const LOAD = "M-50 0Q-28-20 4-18Q38-16 52 6Q54 24 36 14Q28 34 10 16Q-6 30-18 12Q-36 16-50 0";
const LOAD_TOP = "M-50 0Q-28-20 4-18Q38-16 52 6Q44 14 32 5Q22 20 6 6Q-20 14-50 0";

/** Snow presses the boughs together, so that fewer of them show. */
const LADEN_SHAPE: SpruceShape = { density: 0.7, spread: 1.25 };

// A thinner load's shaded underside would be less than a point high.
const MIN_SHADED_LOAD_SCALE = 0.2;

// In points. A shorter bough has no neighbor that points at the viewer.
const MIN_FRONT_BOUGH_LENGTH = 9;

function getSideLoadPlacement(bough: Bough): Placement {
  const random = createRandom(bough.y);
  const direction = Math.sign(bough.reach);
  const width = Math.abs(bough.reach) * random(0.78, 0.94) + 3;
  return {
    ...getBoughPoint(bough, 0.54, 0),
    scaleX: (direction * width) / 100,
    scaleY: Math.min(bough.thickness * random(1, 1.35), width * 0.95) / 100,
    rotationDeg: direction * (8 + (30 * bough.droop) / Math.abs(bough.reach)),
  };
}

function getFrontLoadPlacement(bough: Bough): Placement {
  const random = createRandom(bough.reach);
  const offset = random(-0.25, 0.25);
  return {
    x: bough.x + bough.reach * offset,
    y: bough.y + bough.thickness * random(0.9, 1.2),
    scaleX: (Math.sign(offset) * bough.reach * random(0.55, 0.8)) / 100,
    scaleY: (bough.thickness * random(0.85, 1.15)) / 100,
    rotationDeg: offset * 70,
  };
}

/** Draws one depth band of snow-laden spruces as up to five shapes. */
export function drawLadenSpruces(
  canvas: Canvas,
  spruces: Fir[],
  needles: Material,
  snow: Material,
): void {
  if (canvas.scale < MIN_BOUGH_SCALE) {
    drawSnowyFirs(canvas, spruces, needles, snow);
    return;
  }
  const boughs = drawSpruceSilhouettes(canvas, spruces, needles.mid, LADEN_SHAPE);
  const left = boughs.filter(({ reach }) => reach < 0).map(getSideLoadPlacement);
  const right = boughs.filter(({ reach }) => reach > 0).map(getSideLoadPlacement);
  const front = boughs
    .filter(({ reach }) => reach * canvas.scale > MIN_FRONT_BOUGH_LENGTH)
    .map(getFrontLoadPlacement);

  function createLoads(path: string, placements: Placement[]) {
    const outline = parseOutline(path);
    return placements.map((placement) => snapOutline(canvas, transformOutline(outline, placement)));
  }

  const thickLoads = [...left, ...right, ...front].filter(
    ({ scaleY = 1 }) => scaleY > MIN_SHADED_LOAD_SCALE,
  );
  canvas.fill(createLoads(LOAD, thickLoads), createSolid(snow.shade, 0.74));
  canvas.fill(createLoads(LOAD_TOP, left), snow.left);
  canvas.fill(createLoads(LOAD_TOP, right), snow.right);
  canvas.fill(createLoads(LOAD_TOP, front), snow.mid);
}
