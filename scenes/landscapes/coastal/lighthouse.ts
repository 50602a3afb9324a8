import type { Canvas } from "@/scenes/canvas";
import { bindNumber, LAMP_OPACITIES } from "@/scenes/kit/bindings";
import { drawHouses } from "@/scenes/kit/buildings";
import { drawGlow } from "@/scenes/kit/lamps";
import { createSwayMotion } from "@/scenes/kit/motions";
import { transformPath } from "@/scenes/kit/outline";
import {
  createFadeStops,
  createHorizontalGradient,
  createRadialGradient,
  createSolid,
} from "@/scenes/kit/paint";
import { SLOTS, type Material } from "@/scenes/materials";
import { MATERIALS } from "./materials";

const { whitewash, redPaint, roof, iron } = MATERIALS;

const BASE = { x: 972, y: 622 };
const LAMP = { x: BASE.x, y: BASE.y - 143 };
const BEAM_LENGTH = 400;

/** The keeper's house, then a hamlet that only wide crops show. */
const COTTAGES = [
  { x: 1040, y: 621, width: 66 },
  { x: 1500, y: 734, width: 62 },
  { x: 1592, y: 760, width: 80 },
  { x: 1660, y: 714, width: 54 },
];

// Drawn around the center of the tower's base.
const TOWER = "M-23 0-23-9-20-11-13-118-17-126 17-126 13-118 20-11 23-9 23 0Q0 4-23 0";
const BANDS_AND_DOME = `M-18.4-36Q0-33 18.4-36L16.9-58Q0-56-16.9-58 M-15.5-80Q0-79 15.5-80L14.1-101-14.1-101
  M-13.5-153Q-11-165 0-167Q11-165 13.5-153`;
const LANTERN = "M-10-153 10-153 10-133-10-133";
const LANTERN_PANES = `M-9.6-152-4.4-152-4.4-134-9.6-134 M-3.5-152 3.5-152 3.5-134-3.5-134
  M4.4-152 9.6-152 9.6-134 4.4-134`;
const WINDOWS = "M-2.4-63-2.4-71Q0-75 2.4-71L2.4-63 M-2-106-2-112Q0-115.5 2-112L2-106";
const IRONWORK = `M-21-129 21-129 20-125.5-20-125.5 M-11-134 11-134 11-128-11-128 M-14.5-154.5 14.5-154.5 13-152-13-152
  M-11-153-9.6-153-9.6-133-11-133 M9.6-153 11-153 11-133 9.6-133 M-4.4-153-3.5-153-3.5-133-4.4-133 M3.5-153 4.4-153 4.4-133 3.5-133
  M-20.5-139 20.5-139 20.5-138-20.5-138 M-20.5-138-19.5-138-19.5-128-20.5-128 M19.5-138 20.5-138 20.5-128 19.5-128
  M-15.6-138-14.8-138-14.8-128-15.6-128 M14.8-138 15.6-138 15.6-128 14.8-128
  M-1-166-2.4-169-0.6-171.5 0-180 0.6-171.5 2.4-169 1-166 M-4.6 1.6-4.6-14Q0-21 4.6-14L4.6 1.6`;
const GALLERY_SHADOW =
  "M-17-126 17-126 13-118 13.2-115Q0-119-13.2-115L-13-118 M-23-9Q0-6 23-9L20-11Q0-9-20-11";

function createCylinderPaint({ left, mid, right }: Material) {
  return createHorizontalGradient(BASE.x - 9, BASE.x + 9, [left, mid, right]);
}

export function drawLighthouse(canvas: Canvas): void {
  canvas.fill(transformPath(TOWER, BASE), createCylinderPaint(whitewash));
  canvas.fill(transformPath(BANDS_AND_DOME, BASE), createCylinderPaint(redPaint));
  canvas.fill(transformPath(GALLERY_SHADOW + LANTERN, BASE), createSolid(SLOTS.shadow, 0.22));
  canvas.fill(transformPath(IRONWORK + WINDOWS, BASE), iron.mid);
}

export function drawCottages(canvas: Canvas): void {
  drawHouses(canvas, COTTAGES, {
    walls: whitewash,
    roof,
    glass: iron,
  });
}

/** Mirroring the beam about the lamp is the side view of its rotation. */
export function drawBeam(canvas: Canvas): void {
  canvas.addLayer({ opacities: LAMP_OPACITIES }, () => {
    drawGlow(canvas, { ...LAMP, radius: 70, opacity: 0.75 });
    canvas.fill(transformPath(LANTERN_PANES + WINDOWS, BASE), SLOTS.lampCore);
  });
  const opacities = [...LAMP_OPACITIES, bindNumber("darkness", 0.65, 1)];
  const paint = createRadialGradient(LAMP, BEAM_LENGTH, [
    { slot: SLOTS.lampCore, opacity: 0.5 },
    ...createFadeStops(SLOTS.lamp, [0.2, 0.07, 0]),
  ]);
  canvas.addLayer(
    { pivot: LAMP, opacities, motions: [createSwayMotion({ scaleX: -1 }, 16_000)] },
    () => {
      canvas.fill(transformPath(`M0-5 0 5-${BEAM_LENGTH} 52-${BEAM_LENGTH}-34`, LAMP), paint);
      canvas.fill(transformPath(`M0-2 0 2-${BEAM_LENGTH} 30-${BEAM_LENGTH}-12`, LAMP), paint);
    },
  );
}
