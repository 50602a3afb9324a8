// The moon on its own, for the watch's moon page and complications.
import { recordLayers } from "./canvas";
import type { Drawing, Palette } from "./drawing";
import { bindNumber } from "./kit/bindings";
import { createRadialGradient, createSolid } from "./kit/paint";
import { createEllipse } from "./kit/primitives";
import { createPhaseOutlines, MARIA, projectFeatures, type LunarFeature } from "./sky/moonSurface";

export const MOON_PALETTE: Palette = ["#1c2230", "#f8f4e6"];
const UNLIT_SLOT = 0;
const LIT_SLOT = 1;

const PHASE_STEP_COUNT = 50;

const CRATERS: LunarFeature[] = [
  { name: "Tycho", lat: -43, lon: -11, radiusDeg: 2.2 },
  { name: "Clavius", lat: -58, lon: -14, radiusDeg: 3.8 },
  { name: "Plato", lat: 51, lon: -9, radiusDeg: 1.8 },
  { name: "Grimaldi", lat: -5, lon: -68, radiusDeg: 3.4 },
  { name: "Ptolemaeus", lat: -9, lon: -2, radiusDeg: 2.5 },
  { name: "Schickard", lat: -44, lon: -55, radiusDeg: 3.5 },
  { name: "Maurolycus", lat: -42, lon: 14, radiusDeg: 1.9 },
  { name: "Petavius", lat: -25, lon: 60, radiusDeg: 3 },
];

/** Fills a transparent square of `size` points. Binds only the illumination and the two angles. */
export function buildMoonDrawing(size: number): Drawing {
  const radius = 100;
  const center = { x: 0, y: 0 };
  const view = { x: -radius, y: -radius, width: 2 * radius, height: 2 * radius };
  const crop = { view, scale: size / view.width, text: {}, skyBand: view };
  const disc = createEllipse(0, 0, radius);
  const mareCenters = MARIA.map((mare) => ({ ...mare, radiusDeg: mare.radiusDeg * 0.72 }));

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
      canvas.fill(projectFeatures(MARIA, center, radius, 14), createSolid(UNLIT_SLOT, 0.22));
      canvas.fill(
        projectFeatures([...mareCenters, ...CRATERS], center, radius, 9),
        createSolid(UNLIT_SLOT, 0.11),
      );
    });
    const limbDarkening = [
      { slot: UNLIT_SLOT, offset: 0.6, opacity: 0 },
      { slot: UNLIT_SLOT, opacity: 0.16 },
    ];
    canvas.fill(disc, createRadialGradient(center, radius, limbDarkening));
  });
  return { width: size, height: size, layers };
}
