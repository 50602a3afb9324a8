// Turns outlines into the path strings of a `Shape`.
import { getBox, getMidpoint, type Box, type Outline, type Point } from "./kit/outline";

/** Bit mask of the sides of `box` that `point` lies beyond. */
function getOutcode({ x, y }: Point, box: Box): number {
  return (
    (x < box.left ? 1 : 0) |
    (x > box.right ? 2 : 0) |
    (y < box.top ? 4 : 0) |
    (y > box.bottom ? 8 : 0)
  );
}

/** Removes each point that lies beyond one side of `box` together with both of its neighbors. */
export function cullOutline(outline: Outline, box: Box): Outline {
  const { left, top, right, bottom } = getBox(outline);
  if (right < box.left || left > box.right || bottom < box.top || top > box.bottom) return [];
  if (left >= box.left && right <= box.right && top >= box.top && bottom <= box.bottom)
    return outline;

  const outcodes = outline.map((point) => getOutcode(point, box));
  let previousOutcode = 0;
  return outline.filter((_, index) => {
    const outcode = outcodes[index] ?? 0;
    if ((previousOutcode & outcode & (outcodes[index + 1] ?? 0)) !== 0) return false;
    previousOutcode = outcode;
    return true;
  });
}

function isClockwise(outline: Outline): boolean {
  let doubleArea = 0;
  outline.forEach((point, index) => {
    const next = outline[(index + 1) % outline.length] ?? point;
    doubleArea += point.x * next.y - next.x * point.y;
  });
  return doubleArea >= 0;
}

/** Rounds to a tenth of a point, which is below one pixel on every screen. */
export function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

function formatPoint({ x, y }: Point): string {
  return `${roundCoordinate(x)} ${roundCoordinate(y)}`;
}

/** Always winds clockwise, so that overlapping outlines of one path form a union. */
export function formatOutline(outline: Outline): string {
  const points = isClockwise(outline) ? outline : [...outline].reverse();
  const first = points[0];
  const last = points[points.length - 1];
  if (!first || !last) return "";

  const getCurveEnd = (control: Point, neighbor: Point) =>
    neighbor.isControl ? getMidpoint(control, neighbor) : neighbor;
  let path = `M${formatPoint(first.isControl ? getCurveEnd(first, last) : first)}`;
  points.forEach((point, index) => {
    if (point.isControl) {
      path += `Q${formatPoint(point)} ${formatPoint(getCurveEnd(point, points[index + 1] ?? first))}`;
    } else if (index > 0 && !points[index - 1]?.isControl) {
      path += `L${formatPoint(point)}`;
    }
  });
  return `${path}Z`;
}
