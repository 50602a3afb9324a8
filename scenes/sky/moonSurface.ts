import { toRadians } from "@/utils/math";
import { createControl, type Outline, type Point } from "../kit/outline";
import { createEllipse } from "../kit/primitives";

// The paths are simplified shorelines, as selenographic "longitude latitude" pairs in degrees.
// With north up, east is on the right.

const IMBRIUM_PROCELLARUM_NUBIUM = `M-9 49 0 44 5 37 3 28-4 20-12 15-5 14-3 8-11 4-14-3-9-10-6-19-10-28-20-30-27-33-29-22-36-31
  -46-29-46-20-38-16-44-11-54-9-70 10-76 42-64 52-50 52-47 42-42 34-36 38-37 47-29 49-24 45-18 49`;
const SERENITATIS_TRANQUILLITATIS_FECUNDITATIS = `M7 32 13 39 22 36 27 41 37 39 29 32 30 20 43 18 45 9 48 3 57 2 62-5 57-14 54-24
  42-8 41 0 32-2 31-9 40-11 40-20 32-22 27-14 25-5 19 2 18 10 23 15 13 17 8 23`;
const CRISIUM = "M49 16 53 24 62 25 70 17 64 9 55 10";
const VAPORUM = "M-1 15 5 19 11 13 6 8 5 1-3 0 1 7";
const FRIGORIS = "M-50 52-35 62-10 63 15 60 38 57 34 49 15 54-5 56-28 55";

export const MARIA = [
  IMBRIUM_PROCELLARUM_NUBIUM,
  SERENITATIS_TRANQUILLITATIS_FECUNDITATIS,
  CRISIUM,
  VAPORUM,
  FRIGORIS,
].join(" ");

/** The darkest floors within the maria, and the craters Grimaldi and Plato. */
export const DARK_FLOORS = `M-32 40-20 46-8 42-9 30-6 24-18 20-32 24 M-66 40-56 38-56 22-42 20-46 8-34 0-22-8-26-14-46-6-58-2-70 18
  M-22-16-12-14-10-24-22-28 M-43-21-35-20-36-28-44-27 M12 30 20 34 27 29 27 17 39 15 41 5 26-1 21 8 26 16 13 21
  M47-2 57-1 56-11 49-10 M52 16 56 22 65 20 63 12 M-71-2-65-2-65-9-71-9 M-12 54-6 54-6 50-12 50`;

/** Projects `outline` orthographically onto a disc, and rounds its corners. */
export function projectOntoDisc(outline: Outline, center: Point, radius: number): Outline {
  return outline.map((point) => {
    const lonRad = toRadians(point.x);
    const latRad = toRadians(point.y);
    return createControl(
      center.x + radius * Math.cos(latRad) * Math.sin(lonRad),
      center.y - radius * Math.sin(latRad),
    );
  });
}

/** Returns the lit part of the disc at `stepCount + 1` illuminations from 0 to 1, lit from above. */
export function createPhaseOutlines({ x, y }: Point, radius: number, stepCount: number): Outline[] {
  const limb = createEllipse(x, y, radius).filter((point) => point.y < y);
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    // The terminator is the limb scaled by the cosine of the phase angle.
    const factor = 1 - (2 * step) / stepCount;
    const terminator = limb.map((point) => createControl(point.x, y + (point.y - y) * factor));
    return [{ x: x - radius, y }, ...limb, { x: x + radius, y }, ...terminator.reverse()];
  });
}
