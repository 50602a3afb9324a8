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
  const peakFraction = random(0.36, 0.62);
  const left = base.x - width / 2;
  const crest: Point[] = [];
  let fraction = 0.1;
  while (fraction < 0.92) {
    const distance =
      (fraction - peakFraction) / (fraction < peakFraction ? peakFraction : 1 - peakFraction);
    const profile = Math.exp(-4.2 * distance * distance);
    crest.push({ x: left + width * fraction, y: base.y - height * profile * random(0.62, 0.88) });
    // Large and small billows alternate, and both are largest at the peak.
    const size = crest.length % 2 === 0 ? random(1.1, 1.7) : random(0.4, 0.75);
    fraction += (0.05 + 0.085 * profile) * size;
  }
  return [
    { x: left, y: base.y },
    ...createBillows(crest, random, 0.3),
    { x: left + width, y: base.y },
    createControl(base.x, base.y + height * 0.1),
  ];
}
