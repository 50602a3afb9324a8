import { clamp } from "@/utils/math";
import type { Canvas } from "../canvas";
import type { Material } from "../materials";
import { getLineY, joinLines } from "./edges";
import type { Outline, Point } from "./outline";
import { createRandom, scatterPositions } from "./random";

/** (x, y) is the base of the trunk. */
export interface Fir extends Point {
  height: number;
}

export interface FirStand {
  /** The flattened line that the trees stand on. */
  ground: Point[];
  left: number;
  right: number;
  count: number;
  minHeight: number;
  maxHeight: number;
}

export function scatterFirs({ ground, left, right, count, minHeight, maxHeight }: FirStand): Fir[] {
  const random = createRandom(left + count);
  return scatterPositions(random, left, right, count).map((x) => {
    const height = random(minHeight, maxHeight);
    return { x, y: getLineY(ground, x) + height * random(0.05, 0.2), height };
  });
}

/** `scale` is `canvas.scale`: a tree that is small on screen gets fewer tiers. */
function createFirFaces(
  { x, y, height }: Fir,
  scale: number,
): { silhouette: Outline; left: Outline } {
  const random = createRandom(x);
  const tierCount = clamp(Math.round(Math.sqrt(height * scale) * 1.05), 3, 16);
  const tierHeight = (height * 0.9) / tierCount;
  const maxReach = height * random(0.18, 0.23);
  const tip = { x: x + height * random(-0.015, 0.015), y: y - height };

  function createSide(direction: number): Point[] {
    const side: Point[] = [];
    for (let tier = 1; tier <= tierCount; tier++) {
      const reach = direction * maxReach * (tier / tierCount) ** 0.9 * random(0.78, 1.15);
      const tierY = tip.y + tierHeight * (tier + random(-0.2, 0.2));
      const notchX = tier === tierCount ? direction * height * 0.018 : reach * 0.42;
      side.push({ x: x + reach, y: tierY }, { x: x + notchX, y: tierY - tierHeight * 0.16 });
    }
    return [...side, { x: x + direction * height * 0.02, y }];
  }

  const leftSide = [tip, ...createSide(-1)];
  const crease = Array.from({ length: tierCount }, (_, tier) => ({
    x: x + maxReach * (tier / tierCount) * (tier % 2 === 0 ? 0.2 : -0.2),
    y: tip.y + tierHeight * (tier + 0.8),
  }));
  return {
    silhouette: joinLines(leftSide, createSide(1)),
    left: joinLines(leftSide.slice(0, -1), crease),
  };
}

/** Draws one depth band of firs as two shapes. */
export function drawFirs(canvas: Canvas, firs: Fir[], material: Material): void {
  const faces = firs
    .filter((fir) => canvas.isInView(fir.x, fir.height / 3))
    .map((fir) => createFirFaces(fir, canvas.scale));
  canvas.fill(
    faces.map((face) => face.silhouette),
    material.right,
  );
  canvas.fill(
    faces.map((face) => face.left),
    material.left,
  );
}
