import type { Canvas } from "@/scenes/canvas";
import { drawCastShadow } from "@/scenes/kit/castShadows";
import { drawLightPool, drawWindows } from "@/scenes/kit/lamps";
import { createSwayMotion } from "@/scenes/kit/motions";
import { transformPath } from "@/scenes/kit/outline";
import { createSolid } from "@/scenes/kit/paint";
import { createEllipse, createLens } from "@/scenes/kit/primitives";
import { SLOTS } from "@/scenes/materials";
import { MATERIALS } from "./materials";

const { coralPaint, whitePaint, yellowPaint, roof, timber, iron } = MATERIALS;

const BASE = { x: 950, y: 908 };
const MASTHEAD = { x: BASE.x - 9, y: BASE.y - 168 };
const LIFE_RING = { x: BASE.x - 29, y: BASE.y - 61 };

// Drawn around the ground below the middle of the deck. The gable faces right.
const REAR_STILTS = `M-26-46-22-46-24-7-28-7 M22-46 26-46 29-8 25-8 M-43-40-41-42-9-8-10-4 M-10-42-9-38-45-6-46-9
  M-7-38-6-42 43-9 43-5 M39-42 41-39-6-3-7-7`;
const STILTS = "M-45-46-40-46-44-1-49-2 M-11-46-5-46-5 4-11 4 M37-46 42-46 47-1 42 0";
const SIDE_WALL = "M-42-50-44-110-8-112-8-48";
const GABLE_WALL = "M-8.5-48-8.5-112 16-128 40-110 38-50";
const SIDING = `M-42-58-8-56 38-58 38-57-8-55-42-57 M-42-66-8-64.5 38-66 38-65-8-63.5-42-65 M-43-74-8-73 39-74 39-73-8-72-43-73
  M-44-110-8-112 16-128 40-110 40-104 16-120-8-104-44-103`;
const ROOF = "M-56-107-26-131 17-134-13-108";
const FASCIA = "M-56-108-13-109 17-135 51-110 50-106 17-129.5-12-105-55-104.5";
const WINDOW_FRAMES =
  "M-39.5-101-12-102-12-78-38.5-79 M-4-102 17-101.5 17-78.5-4-78 M20-102 35.5-101.5 35-50 20-49";
const PANES = `M-37.5-99-26.5-99.4-26.5-80.6-36.7-81 M-24.8-99.5-14-100-14-80-24.8-80.5 M-2-100 15-99.6 15-80.5-2-80
  M22.5-99.5 33.2-99.2 33-81 22.5-80.5 M13-112Q13-116 16-116Q19-116 19-112Q19-109 16-109Q13-109 13-112`;
const DECK = "M-54-51-9-49 54-51 54-45-9-42-54-45";
const RAMP = "M34-50 54-51 130 3 106 7";
const RAMP_EDGE = "M34-50 106 7 100 8 34-44 M76-14 79-12 79 5 76 5";
const DECK_RAILS = `M-54-73-9-71.5 33-72.5 33-70-9-69-54-70.6 M-54-72-51.6-72-51.6-50-54-50
  M-10.4-71-7.6-71-7.6-48-10.4-48 M11-71 13-71 13-49 11-49 M31.5-72 34-72 34-49 31.5-49`;
const RAMP_RAILS = `M33-72.5 105-14 104-11.6 32-70 M67-43 69.4-42 69.4-21 67-23 M102.5-15 105-14 105 6 102.5 4
  M39-73 53-73.5 128-18 127-16 52-71 39-71 M51.6-72 54-72 54-50 51.6-50 M89-45 91-44 91-24 89-26 M126-18 128-17 128 2 126 1`;
const FLAGPOLE = "M-9.8-132-9.6-170-8.4-170-8.2-132";
const SURFBOARD = "M-68 7Q-75-30-56-60Q-45-30-55 7";
const SURFBOARD_STRIPE = "M-62.8 7-56.6-58-56-58-60.2 7";
const FLAG = "M0 0Q7-3 13 0Q19 3 26 1L25 15Q18 17 12 14Q6 11 0 14";

export function drawHut(canvas: Canvas): void {
  const createParts = (path: string) => transformPath(path, BASE);
  if (!canvas.isGlance)
    drawCastShadow(canvas, BASE, createParts(STILTS + DECK + SIDE_WALL + GABLE_WALL + ROOF));
  canvas.fill(createLens(BASE.x + 8, BASE.y + 1, 190, 11), createSolid(SLOTS.shadow, 0.16));
  if (!canvas.isGlance)
    drawLightPool(canvas, { x: BASE.x + 10, y: BASE.y + 6, width: 300, height: 56, opacity: 0.4 });
  canvas.fill(createParts(REAR_STILTS + RAMP_EDGE), timber.shade);
  canvas.fill(createParts(SIDE_WALL), coralPaint.left);
  canvas.fill(createParts(GABLE_WALL), coralPaint.right);
  canvas.fill(createParts(SIDING), createSolid(SLOTS.shadow, 0.22));
  canvas.fill(createParts(STILTS + DECK + WINDOW_FRAMES), whitePaint.mid);
  drawWindows(canvas, createParts(PANES), iron.lit);
  canvas.fill(createParts(ROOF), roof.lit);
  canvas.fill(createParts(RAMP), timber.lit);
  canvas.fill(createParts(SURFBOARD), yellowPaint.lit);
  canvas.fill(createParts(RAMP_RAILS), roof.mid);
  canvas.fill(
    [
      ...createParts(FASCIA + DECK_RAILS + FLAGPOLE),
      createEllipse(LIFE_RING.x, LIFE_RING.y, 7.5, 8),
    ],
    whitePaint.lit,
  );
  canvas.fill(
    [...createParts(SURFBOARD_STRIPE), createEllipse(LIFE_RING.x, LIFE_RING.y, 4, 4.4)],
    coralPaint.mid,
  );
  const flutter = createSwayMotion({ scaleX: 0.82, rotationDeg: 5 }, 2600);
  canvas.addLayer({ pivot: MASTHEAD, motions: [flutter] }, () =>
    canvas.fill(transformPath(FLAG, { ...MASTHEAD, scale: 0.85 }), coralPaint.lit),
  );
}
