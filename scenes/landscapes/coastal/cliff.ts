import type { Canvas } from "@/scenes/canvas";
import { roughenLine } from "@/scenes/kit/edges";
import { parseOutlines, transformOutline } from "@/scenes/kit/outline";
import { createFadeStops, createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { createRandom } from "@/scenes/kit/random";
import { SLOTS } from "@/scenes/materials";
import { MATERIALS } from "./materials";

/** The paths of a turf-covered cliff. */
export interface Cliff {
  silhouette: string;
  leftFaces: string;
  rightFaces: string;
  cracks: string;
  turf: string;
  sunlitTurf: string;
}

export function drawCliff(canvas: Canvas, cliff: Cliff): void {
  const { rock, turf } = MATERIALS;
  const silhouette = parseOutlines(cliff.silhouette);
  canvas.fill(silhouette, rock.mid);
  canvas.fill(parseOutlines(cliff.leftFaces), rock.left);
  canvas.fill(parseOutlines(cliff.rightFaces), rock.right);
  canvas.fill(
    silhouette,
    createVerticalGradient(720, 800, createFadeStops(SLOTS.shadow, [0, 0.26])),
  );

  const random = createRandom("turf");
  const turfOutlines = parseOutlines(cliff.turf).map((outline) =>
    roughenLine(outline, random, 0.16, 11),
  );
  if (!canvas.isGlance) {
    const turfShadows = parseOutlines(cliff.turf).map((outline) =>
      transformOutline(outline, { x: 1, y: 4 }),
    );
    canvas.fill([...turfShadows, ...parseOutlines(cliff.cracks)], createSolid(SLOTS.shadow, 0.26));
  }
  canvas.fill(turfOutlines, createVerticalGradient(640, 860, [turf.mid, turf.shade]));
  canvas.fill(
    parseOutlines(cliff.sunlitTurf),
    createVerticalGradient(650, 860, [turf.lit, turf.mid]),
  );
}
