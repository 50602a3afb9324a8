import type { Canvas } from "./canvas";
import type { Rect } from "./drawing";
import type { Material } from "./materials";

/** Every landscape is drawn on one stage, in stage units. The sky extends above it without limit. */
export const STAGE_WIDTH = 2000;
export const STAGE_HEIGHT = 1000;

export interface Landscape {
  /** The result of `defineMaterials`. */
  materials: Record<string, Material>;
  /** Where the sky gradient ends and the sun sets. `draw` must cover everything below it. */
  horizonY: number;
  /** Stays inside every crop, and clear of the text. A "glance" crop ends at its bottom edge. */
  subject: Rect;
  /** Draws behind the sun, the moon and the clouds: an aurora, the Milky Way. */
  drawSky?: (canvas: Canvas) => void;
  /** Draws the ground from back to front. */
  draw: (canvas: Canvas) => void;
}
