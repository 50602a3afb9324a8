// Natural edges from a few points. A `line` is open and runs from left to right.
import { getFraction, lerp } from "@/utils/math";
import { getMidpoint, lerpPoint, type Outline, type Point } from "./outline";
import type { Random } from "./random";

const CURVE_SEGMENT_COUNT = 4;

/** Rounds every corner of a closed outline. */
export function smoothOutline(outline: Outline): Outline {
  return outline.map(({ x, y }) => ({ x, y, isControl: true }));
}

/** Rounds every corner of `line` and keeps its ends. */
export function smoothLine(line: Point[]): Point[] {
  return line.map(({ x, y }, index) => ({ x, y, isControl: index > 0 && index < line.length - 1 }));
}

/** Replaces the curves of `line` with straight segments. */
export function flattenLine(line: Point[]): Point[] {
  return line.flatMap((point, index) => {
    const previous = line[index - 1];
    const next = line[index + 1];
    if (!point.isControl || !previous || !next) return [point];
    const start = previous.isControl ? getMidpoint(previous, point) : previous;
    const end = next.isControl ? getMidpoint(point, next) : next;
    const pointCount = next.isControl ? CURVE_SEGMENT_COUNT : CURVE_SEGMENT_COUNT - 1;
    return Array.from({ length: pointCount }, (_, step) => {
      const fraction = (step + 1) / CURVE_SEGMENT_COUNT;
      return lerpPoint(
        lerpPoint(start, point, fraction),
        lerpPoint(point, end, fraction),
        fraction,
      );
    });
  });
}

/**
 * Halves each segment until it is shorter than `maxLength`, moving each new point sideways by up
 * to `roughness` times the segment's length: 0.04 for a hill, 0.15 for a crag.
 */
export function roughenLine(
  line: Point[],
  random: Random,
  roughness: number,
  maxLength = 16,
): Point[] {
  const points = flattenLine(line);
  const result = points.slice(0, 1);
  function addSegment(start: Point, end: Point) {
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    if (Math.hypot(deltaX, deltaY) <= maxLength) {
      result.push(end);
      return;
    }
    const offset = random(-roughness, roughness);
    const middle = {
      x: start.x + deltaX / 2 - deltaY * offset,
      y: start.y + deltaY / 2 + deltaX * offset,
    };
    addSegment(start, middle);
    addSegment(middle, end);
  }
  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (previous) addSegment(previous, point);
  });
  return result;
}

/** Returns the height of `line` at `x`. Pass a curved line through `flattenLine` first. */
export function getLineY(line: Point[], x: number): number {
  const endIndex = line.findIndex((point) => point.x >= x);
  const end = line[endIndex] ?? line[line.length - 1];
  if (!end) throw new Error("line must have at least one point.");
  const start = line[endIndex - 1];
  return start ? lerp(start.y, end.y, getFraction(x, start.x, end.x)) : end.y;
}

/** Closes `line` with a horizontal edge at `baseY`: a ridge, a dune, a bank. */
export function closeLine(line: Point[], baseY: number): Outline {
  const corners = [...line.slice(-1), ...line.slice(0, 1)].map(({ x }) => ({ x, y: baseY }));
  return line.concat(corners);
}

/** Returns the area between two lines that run in the same direction. */
export function joinLines(first: Point[], second: Point[]): Outline {
  return first.concat([...second].reverse());
}
