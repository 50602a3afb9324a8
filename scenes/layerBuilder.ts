// Converts fills in stage units into a culled `Layer` in frame points.
import simplify from "simplify-js";
import type { Crop } from "./crop";
import type { Binding, Layer, Motion, Paint, Rect, Shape } from "./drawing";
import { getBox, type Box, type Outline, type Point } from "./kit/outline";
import { cullOutline, formatOutline, roundCoordinate } from "./pathData";

export interface Fill {
  outlines: Outline[];
  paint: Paint;
}

/** `x`, `y` and the keyframes are offsets in stage units from where the shapes are drawn. */
export interface LayerOptions extends Omit<Layer, "shapes" | "bounds"> {
  /** The stage point that rotation and scale leave fixed. */
  pivot?: Point;
}

interface Projection {
  cullingBox: Box;
  pivot: Point;
  scale: number;
  isGlance: boolean;
}

type Geometry = Pick<Layer, "shapes" | "bounds">;

// In points. A watch has two pixels per point.
const MIN_OUTLINE_SIZE = 0.5;
const GLANCE_TOLERANCE = 0.25;

/** Returns the range of positions along `axis` that the layer's transforms can bring into view. */
function getVisibleRange(options: LayerOptions, view: Rect, axis: "x" | "y") {
  const scaleName = axis === "x" ? "scaleX" : "scaleY";
  const keyframes = (options.motions ?? []).flatMap((motion) => motion.keyframes);
  const isUnbounded = [options, ...keyframes].some(
    (transform) => transform.rotationDeg !== undefined || transform[scaleName] !== undefined,
  );
  if (isUnbounded) return { min: -Infinity, max: Infinity };

  const { base = 0, factor = 0 } = options[axis] ?? {};
  const motionOffset = Math.max(0, ...keyframes.map((keyframe) => Math.abs(keyframe[axis] ?? 0)));
  const margin = Math.abs(base) + Math.abs(factor) + motionOffset + 1;
  const size = axis === "x" ? view.width : view.height;
  return { min: view[axis] - margin, max: view[axis] + size + margin };
}

function getCullingBox(options: LayerOptions, view: Rect): Box {
  const horizontal = getVisibleRange(options, view, "x");
  const vertical = getVisibleRange(options, view, "y");
  return { left: horizontal.min, right: horizontal.max, top: vertical.min, bottom: vertical.max };
}

function projectPaint(paint: Paint, pivot: Point, scale: number): Paint {
  if (paint.type === "solid") return paint;
  const projectX = (x: number) => roundCoordinate((x - pivot.x) * scale);
  const projectY = (y: number) => roundCoordinate((y - pivot.y) * scale);
  if (paint.type === "radial") {
    const radius = roundCoordinate(paint.radius * scale);
    return { ...paint, cx: projectX(paint.cx), cy: projectY(paint.cy), radius };
  }
  const { x1, y1, x2, y2 } = paint;
  return { ...paint, x1: projectX(x1), y1: projectY(y1), x2: projectX(x2), y2: projectY(y2) };
}

function projectOffset(offset: Binding | undefined, origin: number, scale: number) {
  if (!offset && origin === 0) return undefined;
  return {
    ...offset,
    base: roundCoordinate((origin + (offset?.base ?? 0)) * scale),
    factor: roundCoordinate((offset?.factor ?? 0) * scale),
  };
}

function projectMotion(motion: Motion, scale: number): Motion {
  const keyframes = motion.keyframes.map((keyframe) => ({
    ...keyframe,
    x: (keyframe.x ?? 0) * scale,
    y: (keyframe.y ?? 0) * scale,
  }));
  return { ...motion, keyframes };
}

/** Returns the smallest rectangle of whole points that encloses `boxes`. */
function getBounds(boxes: Box[]): Rect {
  const x = Math.floor(Math.min(...boxes.map((box) => box.left)));
  const y = Math.floor(Math.min(...boxes.map((box) => box.top)));
  const width = Math.ceil(Math.max(...boxes.map((box) => box.right))) - x;
  const height = Math.ceil(Math.max(...boxes.map((box) => box.bottom))) - y;
  return { x, y, width, height };
}

/** Returns the visible part of `outline` in frame points, or null when it has none. */
function projectOutline(outline: Outline, { cullingBox, pivot, scale, isGlance }: Projection) {
  const projected = cullOutline(outline, cullingBox).map(({ x, y, isControl }) => ({
    x: (x - pivot.x) * scale,
    y: (y - pivot.y) * scale,
    isControl,
  }));
  // Simplifying a triangle or a quadrilateral would delete thin posts and rails.
  const isSimplified = isGlance && projected.length > 5;
  const points = isSimplified ? simplify(projected, GLANCE_TOLERANCE, true) : projected;
  if (points.length < 3) return null;
  const box = getBox(points);
  const size = Math.max(box.right - box.left, box.bottom - box.top);
  return size < MIN_OUTLINE_SIZE ? null : { points, box };
}

function buildGeometry(fills: Fill[], projection: Projection): Geometry {
  const shapes: Shape[] = [];
  const boxes: Box[] = [];
  for (const { outlines, paint } of fills) {
    let path = "";
    for (const outline of outlines) {
      const projected = projectOutline(outline, projection);
      if (!projected) continue;
      boxes.push(projected.box);
      path += formatOutline(projected.points);
    }
    if (path) shapes.push({ path, paint: projectPaint(paint, projection.pivot, projection.scale) });
  }
  return { shapes, bounds: getBounds(boxes) };
}

/**
 * Returns null when no part of the layer can be visible. `shapes` and `bounds` are built when first
 * read, because about half of a drawing is hidden at any moment: rain, snow, stars, lamps.
 */
export function buildLayer(
  fills: Fill[],
  options: LayerOptions,
  { view, scale }: Crop,
  isGlance: boolean,
): Layer | null {
  if (fills.length === 0 || (isGlance && options.isTransient)) return null;
  const { pivot = view, motions, fall, ...bindings } = options;
  const projection = { cullingBox: getCullingBox(options, view), pivot, scale, isGlance };
  const isVisible = (outline: Outline) => projectOutline(outline, projection) !== null;
  if (!fills.some(({ outlines }) => outlines.some(isVisible))) return null;

  let geometry: Geometry | undefined;
  // Emptying `fills` releases its points, which take far more memory than the path strings.
  const getGeometry = () => (geometry ??= buildGeometry(fills.splice(0), projection));
  return {
    ...bindings,
    x: projectOffset(options.x, pivot.x - view.x, scale),
    y: projectOffset(options.y, pivot.y - view.y, scale),
    motions: isGlance ? undefined : motions?.map((motion) => projectMotion(motion, scale)),
    fall: fall && !isGlance ? { ...fall, distance: fall.distance * scale } : undefined,
    get shapes() {
      return getGeometry().shapes;
    },
    get bounds() {
      return getGeometry().bounds;
    },
  };
}
