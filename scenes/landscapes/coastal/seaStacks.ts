import type { Canvas } from "@/scenes/canvas";
import { bindNumber } from "@/scenes/kit/bindings";
import { joinLines } from "@/scenes/kit/edges";
import type { Outline } from "@/scenes/kit/outline";
import { createSolid } from "@/scenes/kit/paint";
import { createLens } from "@/scenes/kit/primitives";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { drawRocks, type Rock } from "@/scenes/kit/rocks";
import { SLOTS } from "@/scenes/materials";
import { HEADLAND_FOOTINGS } from "./headland";
import { MAINLAND_FOOTINGS } from "./mainland";
import { MATERIALS } from "./materials";

/** Where a rock meets the high water line. */
type Footing = Pick<Rock, "x" | "y" | "width">;

const STACKS: Rock[] = [
  { x: 210, y: 712, width: 44, height: 40, topWidth: 0.2 },
  { x: 524, y: 736, width: 108, height: 108, topWidth: 0.22, lean: 0.06 },
  { x: 606, y: 742, width: 26, height: 46, topWidth: 0.15 },
  { x: 822, y: 745, width: 38, height: 60, topWidth: 0.2, lean: 0.14 },
];

/** Each leans against the front of a stack. */
const BUTTRESSES: Rock[] = [
  { x: 476, y: 742, width: 46, height: 50, topWidth: 0.2, lean: 0.15 },
  { x: 556, y: 741, width: 38, height: 30 },
  { x: 800, y: 749, width: 26, height: 28, topWidth: 0.25, lean: 0.1 },
];

const TIDE_RANGE = 13;

function createWetBand({ x, y, width }: Footing): Outline {
  const random = createRandom(x);
  const createSide = (direction: number) => [
    { x: x + direction * (width / 2 - 5), y: y - TIDE_RANGE - 5 },
    { x: x + direction * (width / 2 - 1), y: y - TIDE_RANGE },
    { x: x + direction * (width / 2 + random(0, 3)), y: y - random(5, 9) },
    { x: x + direction * (width / 2 + random(0, 2)), y: y - random(0, 3) },
    { x: x + direction * (width / 2 + random(3, 6)), y: y + 3 },
  ];
  return joinLines(createSide(-1), createSide(1));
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
  const footings = [...STACKS, ...BUTTRESSES, ...HEADLAND_FOOTINGS, ...MAINLAND_FOOTINGS].filter(
    ({ x, width }) => canvas.isInView(x, width),
  );
  canvas.addLayer({ y: bindNumber("tideLevel", TIDE_RANGE, 0) }, () => {
    if (!canvas.isGlance)
      canvas.fill(footings.flatMap(createReflection), createSolid(SLOTS.shadow, 0.26));
    canvas.fill(footings.map(createWetBand), MATERIALS.wrack.mid);
    canvas.fill(footings.flatMap(createSurf), createSolid(SLOTS.foam, 0.92));
  });
}

export function drawSeaStacks(canvas: Canvas): void {
  drawRocks(canvas, STACKS, MATERIALS.farRock);
  drawRocks(canvas, BUTTRESSES, MATERIALS.rock);
}
