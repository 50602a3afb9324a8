import { toRadians } from "@/utils/math";
import type { Canvas } from "../canvas";
import { joinLines } from "./edges";
import type { Outline, Point } from "./outline";
import { createRandom } from "./random";

/** (x, y) is the crown from which the fronds grow. */
export interface Fern extends Point {
  height: number;
}

const FROND_LEANS_DEG = [-34, 12, 38];
const LEAFLET_COUNT = 12;

/** `leanDeg` is clockwise from up at the root. The frond arches further toward its tip. */
function createFrond(root: Point, length: number, leanDeg: number): Outline {
  const leftSide = [root];
  const rightSide: Point[] = [];
  let { x, y } = root;
  for (let index = 1; index <= LEAFLET_COUNT; index++) {
    const fraction = index / LEAFLET_COUNT;
    const angle = toRadians(leanDeg * (0.8 + 2.3 * fraction * fraction));
    const step = (length / LEAFLET_COUNT) * (1.35 - 0.7 * fraction);
    const reach = length * 0.13 * Math.sin(Math.PI * (0.2 + 0.74 * fraction));
    const createPoint = (across: number, along: number) => ({
      x: x + Math.cos(angle) * across + Math.sin(angle) * along,
      y: y + Math.sin(angle) * across - Math.cos(angle) * along,
    });
    leftSide.push(createPoint(-reach, step * 1.2), createPoint(-reach * 0.08, step));
    rightSide.push(createPoint(reach, step * 1.2), createPoint(reach * 0.08, step));
    ({ x, y } = createPoint(0, step));
    if (index === LEAFLET_COUNT) leftSide.push(createPoint(0, step));
  }
  return joinLines(leftSide, rightSide);
}

/** Returns the fronds of the visible ferns. */
export function createFerns(canvas: Canvas, ferns: Fern[]): Outline[] {
  return ferns
    .filter((fern) => canvas.isInView(fern.x, fern.height))
    .flatMap(({ x, y, height }) => {
      const random = createRandom(x);
      const direction = Math.sign(random(-1, 1));
      return FROND_LEANS_DEG.map((leanDeg) =>
        createFrond({ x, y }, height * random(0.7, 1.1), direction * leanDeg + random(-9, 9)),
      );
    });
}
