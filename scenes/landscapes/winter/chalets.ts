import type { Canvas } from "@/scenes/canvas";
import { drawWindows } from "@/scenes/kit/lamps";
import { drawSmoke } from "@/scenes/kit/mist";
import { transformPath, type Point } from "@/scenes/kit/outline";
import { createSolid } from "@/scenes/kit/paint";
import { SLOTS, type Material } from "@/scenes/materials";
import { MATERIALS } from "./materials";

const { snow, timber, darkTimber, redPaint, ochrePaint, slate } = MATERIALS;

/** Paths around the center of the base, about 100 units wide, with the gable on the left. */
type Design = Record<
  "gable" | "side" | "eaveShadow" | "woodwork" | "snowEdge" | "snowTop" | "panes",
  string
>;

interface Chalet extends Point {
  design: Design;
  walls: Material;
  scale: number;
  /** -1 puts the gable on the right. */
  scaleX?: -1;
}

/** Broad, with a low roof and a balcony. */
const FARMHOUSE: Design = {
  gable: "M-48 12-48-40-16-60 16.5-40 16.5 12",
  side: "M16 12 16-40 52-38 52 12",
  eaveShadow: "M-48-40-16-60 16-40 52-38 52-28 16-30-16-51-48-32",
  woodwork: `M-56-36-16-61 24-35 22-32.5-16-56.5-54-33.5 M-51-29 13-29 13-27.4-51-27.4 M-51-25.5 13-25.5 13-21-51-21
    M-21-16-11-16-11 8-21 8 M14-66 14-82 23-82 23-66`,
  snowEdge:
    "M-56-35Q-62-39-55-45L-21-68Q-16-71-8-70L26-68 59-42Q62-34 54-34Q46-32 40-35Q32-31 23-34L-16-60",
  snowTop: `M-58-41-21-69Q-16-72-8-71Q10-72 24-69Q30-68 34-64L59-42Q44-39 26-41L-16-67
    M12-81Q12-87 18-87Q25-87 25-81`,
  panes: `M-41-16-35.5-16-35.5-6-41-6 M-34-16-28.5-16-28.5-6-34-6 M-4-16 1.5-16 1.5-6-4-6 M3-16 8.5-16 8.5-6 3-6
    M-27-42-18-42-18-31-27-31 M-14-42-5-42-5-31-14-31 M23-22 30-22 30-10 23-10 M38-22 45-22 45-10 38-10`,
};

/** Narrow, with a steep roof. */
const COTTAGE: Design = {
  gable: "M-44 12-44-30-21-64 2.5-30 2.5 12",
  side: "M2 12 2-32 48-30 48 12",
  eaveShadow: "M-44-30-21-64 2-32 48-30 48-20 2-21-21-54-44-22",
  woodwork: "M-50-26-21-68 8-26 5-24.5-21-62-47-24.5 M20-20 29-20 29 8 20 8 M4-70 4-88 13-88 13-70",
  snowEdge:
    "M-50-25Q-56-27-52-34L-26-73Q-21-78-14-76L28-73 56-32Q58-24 50-24Q40-22 32-26Q20-21 8-25L-21-66",
  snowTop: `M-54-31-26-74Q-21-79-14-77Q6-78 24-75Q29-74 32-69L56-32Q34-29 12-32L-21-73
    M2-87Q2-93 8-93Q15-93 15-87`,
  panes: `M-33-22-22-22-22-8-33-8 M-20-22-9-22-9-8-20-8 M-25-45-17-45-17-34-25-34
    M8-18 15-18 15-8 8-8 M35-18 42-18 42-8 35-8`,
};

const UPPER_CHALETS: Chalet[] = [
  { design: COTTAGE, walls: timber, x: 830, y: 749, scale: 0.52, scaleX: -1 },
  { design: FARMHOUSE, walls: ochrePaint, x: 906, y: 738, scale: 0.62 },
  { design: FARMHOUSE, walls: timber, x: 1108, y: 745, scale: 0.64, scaleX: -1 },
  { design: COTTAGE, walls: ochrePaint, x: 1330, y: 772, scale: 0.5 },
];

const LOWER_CHALETS: Chalet[] = [
  { design: FARMHOUSE, walls: redPaint, x: 470, y: 800, scale: 0.74 },
  { design: FARMHOUSE, walls: timber, x: 868, y: 802, scale: 0.82 },
  { design: COTTAGE, walls: redPaint, x: 1062, y: 797, scale: 0.84 },
  { design: COTTAGE, walls: timber, x: 1172, y: 795, scale: 0.6 },
];

function drawChalets(canvas: Canvas, chalets: Chalet[]): void {
  const createParts = (part: keyof Design) =>
    chalets.flatMap((chalet) => transformPath(chalet.design[part], chalet));
  for (const walls of new Set(chalets.map((chalet) => chalet.walls))) {
    const createWalls = (part: keyof Design, mirroredPart: keyof Design) =>
      chalets
        .filter((chalet) => chalet.walls === walls)
        .flatMap((chalet) =>
          transformPath(chalet.design[chalet.scaleX ? mirroredPart : part], chalet),
        );
    canvas.fill(createWalls("gable", "side"), walls.left);
    canvas.fill(createWalls("side", "gable"), walls.right);
  }
  if (!canvas.isGlance) canvas.fill(createParts("eaveShadow"), createSolid(SLOTS.shadow, 0.25));
  canvas.fill(createParts("woodwork"), darkTimber.mid);
  canvas.fill(createParts("snowEdge"), snow.mid);
  canvas.fill(createParts("snowTop"), snow.lit);
  drawWindows(canvas, createParts("panes"), slate.shade);
}

export function drawUpperChalets(canvas: Canvas): void {
  drawChalets(canvas, UPPER_CHALETS);
  if (canvas.isGlance) return;
  drawSmoke(canvas, { x: 917, y: 685 }, 58);
  drawSmoke(canvas, { x: 1096, y: 690 }, 68);
}

export function drawLowerChalets(canvas: Canvas): void {
  drawChalets(canvas, LOWER_CHALETS);
}
