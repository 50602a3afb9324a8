import type { Canvas } from "../canvas";
import { SLOTS, type Material } from "../materials";
import { drawWindows } from "./lamps";
import { transformPath, type Point } from "./outline";
import { createSolid } from "./paint";

/** A gabled house seen from a corner. (x, y) is the center of its base. */
export interface House extends Point {
  width: number;
}

export interface HouseMaterials {
  walls: Material;
  roof: Material;
  glass: Material;
}

// Drawn 100 units wide, with the gable on the left.
const GABLE = "M-50 4-50-32-29-58-8-32-8 4 M14-54 14-71 19-71 19-54";
const FRONT = "M-9 4-9-34 50-34 50 4 M18-54 18-71 24-71 24-54";
const EAVE_SHADOW = "M-8-33 50-33 50-25-8-27 M-50-32-29-58-27-53-50-26";
const ROOF = "M-30-61 33-61 55-31-7-31";
const ROOF_EDGES = "M-30-61-27-57-52-27-56-29 M12-74 26-74 26-70 12-70 M16 2 16-22 26-22 26 2";
const PANES = `M-41-24-32-24-32-10-41-10 M-27-24-18-24-18-10-27-10 M-32-43-26-43-26-34-32-34
  M-1-22 9-22 9-10-1-10 M33-22 43-22 43-10 33-10`;

/** Draws seven shapes, with windows that light up. Houses that overlap belong in separate calls. */
export function drawHouses(
  canvas: Canvas,
  houses: House[],
  { walls, roof, glass }: HouseMaterials,
): void {
  const createParts = (path: string) =>
    houses.flatMap(({ x, y, width }) => transformPath(path, { x, y, scale: width / 100 }));
  canvas.fill(createParts(FRONT), walls.right);
  canvas.fill(createParts(GABLE), walls.left);
  if (!canvas.isGlance) canvas.fill(createParts(EAVE_SHADOW), createSolid(SLOTS.shadow, 0.22));
  canvas.fill(createParts(ROOF), roof.lit);
  canvas.fill(createParts(ROOF_EDGES), roof.shade);
  drawWindows(canvas, createParts(PANES), glass.shade);
}
