import { toRadians } from "@/utils/math";
import type { Canvas } from "../canvas";
import { lerpPoint, type Outline, type Point } from "./outline";
import { createRandom, scatterPositions, type Random } from "./random";
import { getDetailScale } from "./snap";

/** A leafless tree or shrub. (x, y) is the base of the stem. */
export interface BareTree extends Point {
  height: number;
  leanDeg?: number;
}

// In points. A shorter branch has no twigs.
const MIN_FORK_LENGTH = 15;

function createBranches(
  root: Point,
  length: number,
  angleDeg: number,
  minForkLength: number,
  random: Random,
): Outline[] {
  const sine = Math.sin(toRadians(angleDeg));
  const cosine = Math.cos(toRadians(angleDeg));
  const halfWidth = 0.35 + length * 0.016;
  const tip = { x: root.x + sine * length, y: root.y - cosine * length };
  const branch = [
    { x: root.x - cosine * halfWidth, y: root.y - sine * halfWidth },
    tip,
    { x: root.x + cosine * halfWidth, y: root.y + sine * halfWidth },
  ];
  if (length < minForkLength) return [branch];

  const forkCount = Math.ceil(length / minForkLength) + 1;
  const twigs = scatterPositions(random, 0.26, 0.8, forkCount).flatMap((fraction, index) => {
    const twigAngleDeg = angleDeg * 0.85 + random(24, 42) * (index % 2 === 0 ? 1 : -1);
    const twigLength = length * (1 - fraction) * random(0.6, 0.85);
    return createBranches(
      lerpPoint(root, tip, fraction),
      twigLength,
      twigAngleDeg,
      minForkLength,
      random,
    );
  });
  return [branch, ...twigs];
}

/** Returns the branches of the visible trees. The second point of each is its tip. */
export function createBareTrees(canvas: Canvas, trees: BareTree[]): Outline[] {
  const minForkLength = MIN_FORK_LENGTH / getDetailScale(canvas);
  return trees
    .filter((tree) => canvas.isInView(tree.x, tree.height / 2))
    .flatMap(({ x, y, height, leanDeg = 0 }) =>
      createBranches({ x, y }, height, leanDeg, minForkLength, createRandom(x)),
    );
}
