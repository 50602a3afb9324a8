import { lerp } from "@/utils/math";
import { createControl, type Outline, type Point } from "./outline";

export function createRect(x: number, y: number, width: number, height: number): Outline {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

export function createEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): Outline {
  const controlCount = Math.min(radiusX, radiusY) < 4 ? 4 : 8;
  // The controls are the corners of the circumscribed polygon.
  const cornerFactor = 1 / Math.cos(Math.PI / controlCount);
  return Array.from({ length: controlCount }, (_, index) => {
    const angle = (2 * Math.PI * (index + 0.5)) / controlCount;
    return createControl(
      x + Math.cos(angle) * radiusX * cornerFactor,
      y + Math.sin(angle) * radiusY * cornerFactor,
    );
  });
}

/** A horizontal shape with pointed ends, centered on (x, y): a ripple, a streak of cloud. */
export function createLens(x: number, y: number, width: number, height: number): Outline {
  return [
    { x: x - width / 2, y },
    createControl(x, y - height),
    { x: x + width / 2, y },
    createControl(x, y + height),
  ];
}

/** The shortest path that reads as a dot: a faint star, a distant snowflake. */
export function createDiamond(x: number, y: number, radius: number): Outline {
  return [
    { x: x - radius, y },
    { x, y: y - radius },
    { x: x + radius, y },
    { x, y: y + radius },
  ];
}

/** Outlines `line` with a width that `getWidth` gives for each fraction (0–1) of its points. */
export function createRibbon(line: Point[], getWidth: (fraction: number) => number): Outline {
  const leftSide: Point[] = [];
  const rightSide: Point[] = [];
  line.forEach((point, index) => {
    const previous = line[index - 1] ?? point;
    const next = line[index + 1] ?? point;
    const length = Math.hypot(next.x - previous.x, next.y - previous.y) || 1;
    const factor = getWidth(index / (line.length - 1)) / 2 / length;
    const offsetX = (next.y - previous.y) * factor;
    const offsetY = (previous.x - next.x) * factor;
    leftSide.push({ x: point.x + offsetX, y: point.y + offsetY, isControl: point.isControl });
    rightSide.push({ x: point.x - offsetX, y: point.y - offsetY, isControl: point.isControl });
  });
  return leftSide.concat(rightSide.reverse());
}

/** Outlines `line` as a stroke that tapers linearly: a trunk, a cable, a trail. */
export function createStroke(line: Point[], startWidth: number, endWidth = startWidth): Outline {
  return createRibbon(line, (fraction) => lerp(startWidth, endWidth, fraction));
}
