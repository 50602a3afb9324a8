import { clamp } from "@/utils/math";
import type { Canvas } from "../canvas";
import type { Slot } from "../drawing";
import { closeLine, flattenLine, getLineY } from "./edges";
import { getBox, parseOutline, type Point } from "./outline";
import { createVerticalGradient } from "./paint";
import { createRandom } from "./random";
import { getDetailScale, snapOutline } from "./snap";

export interface WoodedRidge {
  /** The ground from left to right, as a path. */
  crest: string;
  treeHeight: number;
  /** The paint fades from `slot` at `fadeY` to `baseSlot` at `baseY`. */
  slot: Slot;
  fadeY: number;
  baseSlot: Slot;
  baseY: number;
}

// In points. Closer trees would merge into a plain edge.
const MIN_TREE_SPACING = 4;

/** Returns the upper edge of one treetop, from its left base to just before its right base. */
function createTreetop({ x, y }: Point, width: number, height: number, scale: number): Point[] {
  const random = createRandom(x);
  const tierCount = clamp(Math.floor((height * scale - 5) / 7), 0, 5);
  const createSide = (direction: number) =>
    Array.from({ length: tierCount }, (_, tier) => {
      const fraction = (tier + random(0.8, 1.3)) / (tierCount + 0.9);
      const reach = direction * width * fraction * random(0.56, 0.78);
      const tierY = y - height * (1 - fraction);
      return [
        { x: x + reach, y: tierY },
        { x: x + reach * 0.5, y: tierY - height * 0.02 },
      ];
    }).flat();
  return [
    { x: x - width / 2, y },
    ...createSide(-1).reverse(),
    { x, y: y - height },
    ...createSide(1),
  ];
}

function createCanopy(canvas: Canvas, ground: Point[], treeHeight: number): Point[] {
  const { left, right, top } = getBox(ground);
  const random = createRandom(left + top);
  const scale = getDetailScale(canvas);
  const spacing = Math.max(treeHeight * 0.5, Math.min(treeHeight, MIN_TREE_SPACING / scale));
  const canopy: Point[] = [];
  for (let x = left; x < right - spacing;) {
    // Two slow waves group the trees into taller and shorter stands.
    const standSize = 1 + 0.18 * Math.sin(x / spacing / 1.7 + top) + 0.14 * Math.sin(x / 61);
    const size = random(0.5, 1.3) * standSize;
    const width = spacing * size;
    const rise = treeHeight * random(0, 0.3) * standSize;
    if (canvas.isInView(x, spacing * 3)) {
      const base = { x: x + width / 2, y: getLineY(ground, x) - rise };
      canopy.push(...createTreetop(base, width, treeHeight * size, scale));
    }
    x += width;
  }
  return snapOutline(canvas, [...ground.slice(0, 1), ...canopy, ...ground.slice(-1)]);
}

/** Draws one shape: a ridge whose skyline is treetops and whose base lies in mist. */
export function drawWoodedRidge(canvas: Canvas, ridge: WoodedRidge): void {
  const { crest, treeHeight, slot, fadeY, baseSlot, baseY } = ridge;
  const canopy = createCanopy(canvas, flattenLine(parseOutline(crest)), treeHeight);
  canvas.fill(closeLine(canopy, baseY), createVerticalGradient(fadeY, baseY, [slot, baseSlot]));
}
