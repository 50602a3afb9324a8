import type { Canvas } from "@/scenes/canvas";
import { transformPath } from "@/scenes/kit/outline";
import { createSolid } from "@/scenes/kit/paint";
import { createLens } from "@/scenes/kit/primitives";
import { SLOTS } from "@/scenes/materials";
import { MATERIALS } from "./materials";

const { whitePaint, coralPaint, roof, timber } = MATERIALS;

// Each is drawn around the point where it meets the sand.
const PARASOL_POLE = "M-0.9 0-0.9-66 0.9-66 0.9 0";
const PARASOL_CANOPY = "M-36-43Q-26-62 0-63Q26-62 36-43Q0-39-36-43";
const PARASOL_STRIPES =
  "M-36-43Q-26-62 0-63Q-17-59-23-41.6 M0-63Q-7-56-8-41L8-41Q7-56 0-63 M36-43Q26-62 0-63Q17-59 23-41.6";
const DINGHY_HULL = "M-46-14Q0-10 52-20Q46-2 30 1L-42 1";
const DINGHY_SAILS = "M9-25 9-128Q-20-84-38-27 M12-116Q36-70 49-23L14-26";
const DINGHY_SAIL_STRIPE = "M9-52-28-55-24-66 9-63 M9-68-22-71-20-75 9-72";
const DINGHY_SPARS =
  "M9-14 9.4-133 11-133 11.4-14 M-40-27 10-25 10-23-40-25.4 M-47-15.4Q0-11.6 53-21.4L52-18Q0-8.6-46-12.4";

const PARASOLS = [
  { x: 492, y: 884, scale: 0.85, rotationDeg: -9 },
  { x: 556, y: 900, rotationDeg: 11 },
];
const DINGHY = { x: 290, y: 852, rotationDeg: -3 };

/** Parasols and a dinghy above the drift line, which only wide crops show. */
export function drawBeachGear(canvas: Canvas): void {
  if (canvas.isGlance) return;
  const createParts = (parasolPath: string, dinghyPath: string) => [
    ...PARASOLS.flatMap((parasol) => transformPath(parasolPath, parasol)),
    ...transformPath(dinghyPath, DINGHY),
  ];
  canvas.fill(
    [...PARASOLS, DINGHY].map(({ x, y }) => createLens(x, y + 1, 96, 8)),
    createSolid(SLOTS.shadow, 0.16),
  );
  canvas.fill(transformPath(DINGHY_HULL, DINGHY), roof.mid);
  canvas.fill(createParts(PARASOL_POLE, DINGHY_SPARS), timber.mid);
  canvas.fill(createParts(PARASOL_CANOPY, DINGHY_SAILS), whitePaint.lit);
  canvas.fill(createParts(PARASOL_STRIPES, DINGHY_SAIL_STRIPE), coralPaint.lit);
}
