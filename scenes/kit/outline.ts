import { lerp, toRadians } from "@/utils/math";

export interface Point {
  x: number;
  y: number;
  /** The control point of a quadratic curve. The curve passes midway between adjacent controls. */
  isControl?: boolean;
}

/** A closed contour. Functions that take a `line` treat the same type as open. */
export type Outline = Point[];

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  /** Multiplies `scale`; -1 mirrors. */
  scaleX?: number;
  scaleY?: number;
  rotationDeg?: number;
}

export function lerpPoint(start: Point, end: Point, fraction: number): Point {
  return { x: lerp(start.x, end.x, fraction), y: lerp(start.y, end.y, fraction) };
}

export function getMidpoint(start: Point, end: Point): Point {
  return { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
}

export function createControl(x: number, y: number): Point {
  return { x, y, isControl: true };
}

function isOutlineList(outlines: Outline | Outline[]): outlines is Outline[] {
  return Array.isArray(outlines[0]);
}

export function toOutlineList(outlines: Outline | Outline[]): Outline[] {
  return isOutlineList(outlines) ? outlines : [outlines];
}

export function getBox(outline: Outline): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  outline.forEach(({ x, y }) => {
    if (x < box.left) box.left = x;
    if (x > box.right) box.right = x;
    if (y < box.top) box.top = y;
    if (y > box.bottom) box.bottom = y;
  });
  return box;
}

/** Parses one contour of absolute SVG commands M, L, Q and Z, such as "M0 0 9 2Q12 8 4 9". */
export function parseOutline(path: string): Outline {
  if (/[^MLQZ\d\s,.-]/.test(path)) {
    throw new Error(`path must use only the commands M, L, Q and Z; received "${path}".`);
  }
  const outline: Outline = [];
  for (const segment of path.match(/[MLQ][^MLQZ]*/g) ?? []) {
    const values = segment.match(/-?\d*\.?\d+/g) ?? [];
    const isCurve = segment.startsWith("Q");
    if (values.length % (isCurve ? 4 : 2) !== 0) {
      throw new Error(`Path segment "${segment}" has an incomplete coordinate list.`);
    }
    for (let index = 0; index < values.length; index += 2) {
      const isControl = isCurve && index % 4 === 0;
      outline.push({ x: Number(values[index]), y: Number(values[index + 1]), isControl });
    }
  }
  return outline;
}

/** Parses a path with one contour per M command. */
export function parseOutlines(path: string): Outline[] {
  return (path.match(/M[^M]*/g) ?? []).map(parseOutline);
}

/** Scales and rotates `outline` about (0, 0), then translates it. */
export function transformOutline(outline: Outline, placement: Placement): Outline {
  const { x = 0, y = 0, scale = 1, scaleX = 1, scaleY = 1, rotationDeg = 0 } = placement;
  const cosine = Math.cos(toRadians(rotationDeg)) * scale;
  const sine = Math.sin(toRadians(rotationDeg)) * scale;
  return outline.map((point) => ({
    x: x + point.x * scaleX * cosine - point.y * scaleY * sine,
    y: y + point.x * scaleX * sine + point.y * scaleY * cosine,
    isControl: point.isControl,
  }));
}

/** Parses `path`, which is drawn around (0, 0), and transforms it onto the stage. */
export function transformPath(path: string, placement: Placement): Outline[] {
  return parseOutlines(path).map((outline) => transformOutline(outline, placement));
}

/** Mirrors `outline` in the water line `waterY`, scaling its height by `heightFactor`. */
export function reflectOutline(outline: Outline, waterY: number, heightFactor = 1): Outline {
  return transformOutline(outline, { y: waterY * (1 + heightFactor), scaleY: -heightFactor });
}
