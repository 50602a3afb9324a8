// The moon on its own, for the watch's moon page and complications.
import { recordLayers } from "./canvas";
import type { Drawing, Palette } from "./drawing";
import { bindNumber } from "./kit/bindings";
import { roughenLine } from "./kit/edges";
import { parseOutlines } from "./kit/outline";
import { createRadialGradient, createSolid } from "./kit/paint";
import { createEllipse } from "./kit/primitives";
import { createRandom } from "./kit/random";
import { createPhaseOutlines, DARK_FLOORS, MARIA, projectOntoDisc } from "./sky/moonSurface";

export const MOON_PALETTE: Palette = ["#1c2230", "#f8f4e6"];
const UNLIT_SLOT = 0;
const LIT_SLOT = 1;

const PHASE_STEP_COUNT = 50;

/** Fills a transparent square of `size` points. Binds only the illumination and the two angles. */
export function buildMoonDrawing(size: number): Drawing {
  const radius = 100;
  const center = { x: 0, y: 0 };
  const view = { x: -radius, y: -radius, width: 2 * radius, height: 2 * radius };
  const crop = { view, scale: size / view.width, text: {}, skyBand: view };
  const disc = createEllipse(0, 0, radius);
  const random = createRandom("moon");
  const createSurface = (path: string, roughness: number) =>
    parseOutlines(path).map((outline) =>
      projectOntoDisc(roughenLine(outline, random, roughness, 8), center, radius),
    );

  const layers = recordLayers(crop, "glance", (canvas) => {
    canvas.fill(disc, UNLIT_SLOT);
    canvas.addLayer(
      {
        pivot: center,
        rotationDeg: bindNumber("moonLimbAngleDeg"),
        shapeIndex: bindNumber("moonIllumination", 0, PHASE_STEP_COUNT),
      },
      () =>
        createPhaseOutlines(center, radius, PHASE_STEP_COUNT).forEach((phase) =>
          canvas.fill(phase, LIT_SLOT),
        ),
    );
    canvas.addLayer({ pivot: center, rotationDeg: bindNumber("moonNorthAngleDeg") }, () => {
      // Two differently roughened copies soften the shorelines.
      canvas.fill(createSurface(MARIA, 0.4), createSolid(UNLIT_SLOT, 0.09));
      canvas.fill(createSurface(MARIA, 0.15), createSolid(UNLIT_SLOT, 0.17));
      canvas.fill(createSurface(DARK_FLOORS, 0.2), createSolid(UNLIT_SLOT, 0.1));
    });
    const limbDarkening = [
      { slot: UNLIT_SLOT, offset: 0.6, opacity: 0 },
      { slot: UNLIT_SLOT, opacity: 0.16 },
    ];
    canvas.fill(disc, createRadialGradient(center, radius, limbDarkening));
  });
  return { width: size, height: size, layers };
}
