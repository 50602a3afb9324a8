import type { Canvas } from "@/scenes/canvas";
import { bindNumber } from "@/scenes/kit/bindings";
import { roughenLine } from "@/scenes/kit/edges";
import type { Outline } from "@/scenes/kit/outline";
import { createSolid } from "@/scenes/kit/paint";
import { createLens } from "@/scenes/kit/primitives";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { drawRocks, type Rock } from "@/scenes/kit/rocks";
import { SLOTS } from "@/scenes/materials";
import { HEADLAND_FOOTINGS } from "./headland";
import { MATERIALS } from "./materials";

/** Where a rock meets the high water line. */
type Footing = Pick<Rock, "x" | "y" | "width">;

const STACKS: Rock[] = [
  { x: 210, y: 716, width: 44, height: 40, topWidth: 0.2 },
  { x: 520, y: 738, width: 112, height: 112, topWidth: 0.24, lean: 0.05 },
  { x: 598, y: 742, width: 28, height: 46, topWidth: 0.15 },
  { x: 448, y: 744, width: 30, height: 22 },
  { x: 824, y: 752, width: 36, height: 62, topWidth: 0.22, lean: 0.08 },
  { x: 792, y: 758, width: 22, height: 24 },
];

const TIDE_RANGE = 13;

function createWetBand({ x, y, width }: Footing): Outline {
  const half = width / 2;
  const corners = [
    { x: x - half * 0.6, y: y - TIDE_RANGE - 1 },
    { x: x - half + 1, y: y - TIDE_RANGE + 1 },
    { x: x - half - 3, y: y + 3 },
    { x: x + half + 3, y: y + 3 },
    { x: x + half - 1, y: y - TIDE_RANGE + 1 },
    { x: x + half * 0.6, y: y - TIDE_RANGE - 1 },
  ];
  return roughenLine(corners, createRandom(x), 0.02);
}

function createReflection({ x, y, width }: Footing): Outline[] {
  const random = createRandom(x);
  return [0, 1, 2, 3].map((row) =>
    createLens(x + random(-4, 4), y + 6 + row * 4.6, width * (1.3 - row * 0.2), 7 - row * 1.6),
  );
}

function createSurf({ x, y, width }: Footing): Outline[] {
  const random = createRandom(y);
  return scatterPositions(random, x - width * 0.6, x + width * 0.6, Math.ceil(width / 17)).map(
    (foamX) => createLens(foamX, y + random(2.2, 4.6), random(22, 40), random(1.6, 3.4)),
  );
}

/** The dark band that the ebb uncovers. It slides down from behind the dry rock. */
export function drawIntertidalRock(canvas: Canvas): void {
  const footings = [...STACKS, ...HEADLAND_FOOTINGS].filter(({ x, width }) =>
    canvas.isInView(x, width),
  );
  canvas.addLayer({ y: bindNumber("tideLevel", TIDE_RANGE, 0) }, () => {
    canvas.fill(footings.flatMap(createReflection), createSolid(SLOTS.shadow, 0.26));
    canvas.fill(footings.map(createWetBand), MATERIALS.wetRock.mid);
    canvas.fill(footings.flatMap(createSurf), createSolid(SLOTS.foam, 0.92));
  });
}

export function drawSeaStacks(canvas: Canvas): void {
  drawRocks(canvas, STACKS, MATERIALS.farRock);
}
