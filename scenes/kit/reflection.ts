import { getFraction, lerp } from "@/utils/math";
import type { Canvas } from "../canvas";
import { createMirrorCanvas } from "./mirror";
import { lerpPoint, toOutlineList, type Outline, type Point } from "./outline";
import { getDetailScale, snapOutline } from "./snap";

/** Beyond this line the ripples are too small to see. */
const RIPPLE_START_Y = 814;
// In points.
const RIPPLE_SPACING = 4;

/** Returns the points at which the straight edge from `start` to `end` crosses a ripple. */
function getRippleCrossings(start: Point, end: Point, spacing: number): Point[] {
  if (start.isControl || end.isControl || Math.abs(end.y - start.y) < spacing * 2) return [];
  const crossings: Point[] = [];
  const top = Math.max(RIPPLE_START_Y, Math.min(start.y, end.y));
  for (let y = Math.ceil(top / spacing) * spacing; y < Math.max(start.y, end.y); y += spacing) {
    crossings.push(lerpPoint(start, end, getFraction(y, start.y, end.y)));
  }
  return start.y < end.y ? crossings : crossings.reverse();
}

function rippleOutline(outline: Outline, spacing: number): Outline {
  return outline
    .flatMap((point, index) => [
      point,
      ...getRippleCrossings(point, outline[(index + 1) % outline.length] ?? point, spacing),
    ])
    .map((point) => {
      if (point.y < RIPPLE_START_Y) return point;
      const amplitude = lerp(1, 4.5, getFraction(point.y, RIPPLE_START_Y, 920));
      return { ...point, x: point.x + amplitude * Math.sin((point.y / spacing) * 2.6) };
    });
}

/** Returns a canvas that draws the rippled reflection of whatever stands at `waterY`. */
export function createReflectionCanvas(canvas: Canvas, waterY: number): Canvas {
  const spacing = RIPPLE_SPACING / getDetailScale(canvas);
  const rippledCanvas: Canvas = {
    ...canvas,
    fill(outlines, paint) {
      canvas.fill(
        toOutlineList(outlines).map((outline) =>
          snapOutline(canvas, rippleOutline(outline, spacing)),
        ),
        paint,
      );
    },
  };
  return createMirrorCanvas(rippledCanvas, waterY, 0.86);
}
