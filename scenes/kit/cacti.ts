import { toRadians } from "@/utils/math";
import type { Canvas } from "../canvas";
import type { Slot } from "../drawing";
import { SLOTS, type Material } from "../materials";
import { flattenLine, smoothLine } from "./edges";
import { transformPath, type Outline, type Point } from "./outline";
import { createSolid } from "./paint";
import { createRandom, scatterPositions } from "./random";

/** (x, y) is the base of the plant. */
export interface Plant extends Point {
  height: number;
}

export interface Saguaro extends Plant {
  /** The center line of each arm, as a path drawn for a height of 100. */
  arms: string;
}

interface Limb {
  line: Point[];
  radius: number;
}

// Drawn 100 units high.
const TRUNK = "M0 0Q-1.4-50 0.4-95";
const AGAVE_LEAF = "M-5 0Q-14-46 0-100Q11-46 5 0";
const CANE = "M-1.2 0Q-5-30-1.5-54Q1-74-0.5-92L0.6-92Q2.6-74 0.6-54Q-2.6-30 1.2 0";
const CANE_FLOWER = "M0-89Q-4.4-95-3-104Q3.4-97 0-89";
const PAD = "M-3 1Q-19-14-14-31Q-9-42 0-42Q9-42 14-31Q19-14 3 1";
const PADS = [
  { x: -8, y: 0, rotationDeg: -24, scale: 1.1 },
  { x: 10, y: 0, rotationDeg: 30, scale: 1 },
  { x: -32, y: -32, rotationDeg: -58, scale: 0.8 },
  { x: -19, y: -40, rotationDeg: 8, scale: 0.9 },
  { x: 25, y: -35, rotationDeg: 4, scale: 0.7 },
  { x: 35, y: -26, rotationDeg: 68, scale: 0.66 },
  { x: -20, y: -73, rotationDeg: -30, scale: 0.55 },
];

// In points. A shorter saguaro has no grooves.
const MIN_GROOVED_HEIGHT = 120;

/** Returns the part of `limb` between two positions across it: -1 is its left edge, 1 its right. */
function createLimbStrip({ line, radius }: Limb, start: number, end: number): Outline {
  function createEdge(across: number): Point[] {
    return line.flatMap((point, index) => {
      const previous = line[index - 1] ?? point;
      const next = line[index + 1] ?? point;
      const heading = Math.atan2(next.y - previous.y, next.x - previous.x);
      const getOffsetPoint = (sideways: number, forward: number) => ({
        x: point.x + radius * (forward * Math.cos(heading) - sideways * Math.sin(heading)),
        y: point.y + radius * (forward * Math.sin(heading) + sideways * Math.cos(heading)),
      });
      // A limb is pinched at its root and domed at its tip.
      if (index === 0) return [getOffsetPoint(across * 0.74, 0)];
      if (next !== point) return [getOffsetPoint(across, 0)];
      return [getOffsetPoint(across, -1.6), getOffsetPoint(across * 0.8, 1.4)];
    });
  }
  return smoothLine([...createEdge(start), ...createEdge(end).reverse()]);
}

function listLimbs({ x, y, height, arms }: Saguaro): Limb[] {
  const [trunk = [], ...armLines] = transformPath(TRUNK + arms, { x, y, scale: height / 100 });
  const radius = 1.6 + height * 0.036;
  return [
    { line: flattenLine(trunk), radius },
    ...armLines.map((line) => ({ line, radius: radius * 0.76 })),
  ];
}

export function createSaguaroSilhouette(saguaro: Saguaro): Outline[] {
  return listLimbs(saguaro).map((limb) => createLimbStrip(limb, -1, 1));
}

/** Draws one depth band of saguaros as up to four shapes. */
export function drawSaguaros(canvas: Canvas, saguaros: Saguaro[], material: Material): void {
  const visible = saguaros.filter(({ x, height }) => canvas.isInView(x, height / 3));
  const grooved = visible.filter(({ height }) => height * canvas.scale > MIN_GROOVED_HEIGHT);
  const createStrips = (plants: Saguaro[], start: number, end: number) =>
    plants.flatMap(listLimbs).map((limb) => createLimbStrip(limb, start, end));
  canvas.fill(createStrips(visible, -1, 1), material.right);
  canvas.fill(createStrips(visible, -1, -0.1), material.left);
  canvas.fill(createStrips(grooved, -0.26, 0.26), material.mid);
  canvas.fill(
    [-0.68, -0.3, 0.22, 0.6].flatMap((across) => createStrips(grooved, across, across + 0.09)),
    createSolid(SLOTS.shadow, 0.3),
  );
}

export function createAgave({ x, y, height }: Plant, leafCount = 11): Outline[] {
  const random = createRandom(x + height);
  return scatterPositions(random, -82, 82, leafCount).flatMap((rotationDeg) => {
    const scale =
      (height / 100) * random(0.85, 1) * (0.72 + 0.28 * Math.cos(toRadians(rotationDeg)));
    return transformPath(AGAVE_LEAF, { x, y, scale, rotationDeg, scaleX: -Math.sign(rotationDeg) });
  });
}

export function createPricklyPear({ x, y, height }: Plant): Outline[] {
  const random = createRandom(x);
  const scale = height / 100;
  const direction = Math.sign(random(-1, 1));
  return PADS.flatMap((pad) =>
    transformPath(PAD, {
      x: x + pad.x * scale * direction,
      y: y + pad.y * scale,
      scale: pad.scale * scale,
      rotationDeg: pad.rotationDeg * direction + random(-5, 5),
    }),
  );
}

/** Draws two shapes: whip-like canes, and the flowers at their tips. */
export function drawOcotillos(
  canvas: Canvas,
  plants: Plant[],
  caneSlot: Slot,
  flowerSlot: Slot,
): void {
  const canes = plants.flatMap(({ x, y, height }) => {
    const random = createRandom(x);
    return scatterPositions(random, -30, 30, 8).map((rotationDeg) => ({
      x,
      y,
      rotationDeg,
      scale: (height / 100) * random(0.65, 1),
      scaleX: Math.sign(random(-1, 1)),
    }));
  });
  canvas.fill(
    canes.flatMap((cane) => transformPath(CANE, cane)),
    caneSlot,
  );
  canvas.fill(
    canes.flatMap((cane) => transformPath(CANE_FLOWER, cane)),
    flowerSlot,
  );
}
