import { clamp } from "@/utils/math";
import type { Canvas } from "../canvas";
import type { Material } from "../materials";
import type { Outline, Point } from "./outline";
import { createRandom, scatterPositions } from "./random";
import { getDetailScale, snapOutline } from "./snap";

/** A shrub, or the crown of a broadleaf tree. (x, y) is its center. */
export interface Foliage extends Point {
  width: number;
  height: number;
}

/** Returns an ellipse whose edge is uneven lobes. */
export function createFoliage(canvas: Canvas, { x, y, width, height }: Foliage): Outline {
  const random = createRandom(x + y);
  const lobeCount = clamp(Math.round(width * getDetailScale(canvas) * 0.36), 6, 30);
  const getPoint = (angle: number, radius: number) => ({
    x: x + (Math.cos(angle) * radius * width) / 2,
    y: y + (Math.sin(angle) * radius * height) / 2,
  });
  const angles = scatterPositions(random, 0, 2 * Math.PI, lobeCount);
  const edge = angles.flatMap((angle, index) => {
    const span = (angles[index + 1] ?? 2 * Math.PI) - angle;
    const control = getPoint(angle + span / 2, random(1, 1.2) + span * 0.2);
    return [getPoint(angle, random(0.8, 0.96)), { ...control, isControl: true }];
  });
  return snapOutline(canvas, edge);
}

/** Draws two shapes: shaded masses of leaves, and their lit tops. */
export function drawFoliage(canvas: Canvas, masses: Foliage[], material: Material): void {
  const visibleMasses = masses.filter(({ x, width }) => canvas.isInView(x, width));
  const tops = visibleMasses.map(({ x, y, width, height }) => ({
    x: x - width * 0.04,
    y: y - height * 0.2,
    width: width * 0.76,
    height: height * 0.58,
  }));
  canvas.fill(
    visibleMasses.map((mass) => createFoliage(canvas, mass)),
    material.shade,
  );
  canvas.fill(
    tops.map((top) => createFoliage(canvas, top)),
    material.mid,
  );
}
