import alea from "alea";
import { lerp } from "@/utils/math";

/** Returns the next number of a seeded sequence, uniform between `min` (0) and `max` (1). */
export type Random = (min?: number, max?: number) => number;

/** Equal seeds give equal sequences, so every crop and device draws the same picture. */
export function createRandom(seed: string | number): Random {
  const getNext = alea(seed);
  return (min = 0, max = 1) => min + (max - min) * getNext();
}

/** Returns `count` ascending positions between `start` and `end`: one at random in each interval. */
export function scatterPositions(
  random: Random,
  start: number,
  end: number,
  count: number,
): number[] {
  return Array.from({ length: count }, (_, index) => lerp(start, end, (index + random()) / count));
}
