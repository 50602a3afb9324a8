import type { Canvas } from "../canvas";
import { SLOTS, type Material } from "../materials";
import { closeLine, roughenLine } from "./edges";
import { getBox, parseOutline, type Point } from "./outline";
import { createVerticalGradient } from "./paint";
import { createRandom } from "./random";

export interface Ridge {
  /** The crest from left to right, as a path. */
  crest: string;
  baseY: number;
  material: Material;
  /** See `roughenLine`. */
  roughness?: number;
  /** How far the base fades into the haze: above 0, up to 1. */
  mist?: number;
}

/** Draws one shape and returns the roughened crest. */
export function drawRidge(
  canvas: Canvas,
  { crest, baseY, material, roughness = 0.07, mist = 0.5 }: Ridge,
): Point[] {
  const line = roughenLine(parseOutline(crest), createRandom(baseY), roughness);
  const { top } = getBox(line);
  const paint = createVerticalGradient(top, top + (baseY - top) / mist, [material.mid, SLOTS.haze]);
  canvas.fill(closeLine(line, baseY), paint);
  return line;
}
