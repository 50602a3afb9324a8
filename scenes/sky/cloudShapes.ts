import { createControl, type Outline, type Point } from "../kit/outline";
import type { Random } from "../kit/random";

/** Joins the points of `line` with arcs that bulge to its left: upward, for a left-to-right line. */
export function createBillows(line: Point[], random: Random, bulge: number): Point[] {
  return line.flatMap((end, index) => {
    const start = line[index - 1];
    if (!start) return [end];
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const rise = bulge * random(0.75, 1.2);
    const createArcControl = (along: number) =>
      createControl(
        start.x + deltaX * along + deltaY * rise,
        start.y + deltaY * along - deltaX * rise,
      );
    return [createArcControl(0.18), createArcControl(0.82), end];
  });
}

/** A heap of billows with thin tails, on a flat base centered on `base`. */
export function createCumulus(base: Point, width: number, height: number, random: Random): Outline {
  const peakAt = random(0.36, 0.62);
  const left = base.x - width / 2;
  const crest: Point[] = [];
  let fraction = 0.12;
  while (fraction < 0.9) {
    const distance = (fraction - peakAt) / (fraction < peakAt ? peakAt : 1 - peakAt);
    const profile = Math.exp(-3.6 * distance * distance);
    crest.push({ x: left + width * fraction, y: base.y - height * profile * random(0.68, 0.92) });
    // Billows are largest at the peak.
    fraction += (0.04 + 0.085 * profile) * random(0.6, 1.35);
  }
  return [
    { x: left, y: base.y },
    ...createBillows(crest, random, 0.3),
    { x: left + width, y: base.y },
    createControl(base.x, base.y + height * 0.1),
  ];
}
