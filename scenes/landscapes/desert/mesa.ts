import type { Canvas } from "@/scenes/canvas";
import { getLineY, joinLines, roughenLine } from "@/scenes/kit/edges";
import { getBox, parseOutline, parseOutlines, type Box, type Point } from "@/scenes/kit/outline";
import {
  createFadeStops,
  createHorizontalGradient,
  createSolid,
  createVerticalGradient,
} from "@/scenes/kit/paint";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { getDetailScale } from "@/scenes/kit/snap";
import { SLOTS } from "@/scenes/materials";
import { lerp } from "@/utils/math";
import { MATERIALS } from "./materials";

/** The paths of a sandstone cliff that stands on a slope of its own debris. */
export interface Mesa {
  cliff: string;
  leftFaces: string;
  rightFaces: string;
  cracks: string;
  /** The top of the slope from left to right, with both ends on the plain. */
  talus: string;
  /** Hard strata that cross the slope. */
  ledges: string;
}

const SPUR_SPACING = 42;

/** Returns the two faces of each spur of debris. The outer spurs splay toward the plain. */
function createSpurs(slope: Point[], { left, right }: Box) {
  const random = createRandom(right);
  const baseY = getBox(slope).bottom - 6;
  const count = Math.round((right - left) / SPUR_SPACING);
  return scatterPositions(random, 0.04, 0.96, count).map((fraction) => {
    const x = lerp(left, right, fraction);
    const apex = { x, y: getLineY(slope, x) + 3 };
    const createEdge = (spread: number) =>
      roughenLine(
        [apex, { x: x + spread * 0.4, y: lerp(apex.y, baseY, 0.52) }, { x: x + spread, y: baseY }],
        random,
        0.2,
        17,
      );
    const splay = (fraction - 0.5) * 150;
    const crease = createEdge(splay);
    const createFace = (direction: number) =>
      joinLines(crease, createEdge(splay + direction * random(34, 56)));
    return { left: createFace(-1), right: createFace(1) };
  });
}

/** Draws eleven shapes. */
export function drawMesa(canvas: Canvas, mesa: Mesa): void {
  const { sandstone, talus, plain } = MATERIALS;
  const cliff = parseOutline(mesa.cliff);
  const { left, right } = getBox(cliff);
  const random = createRandom(left);
  const roughenEdge = (line: Point[], roughness: number) =>
    roughenLine(line, random, roughness, 9 / getDetailScale(canvas));
  const slope = roughenEdge(parseOutline(mesa.talus), 0.09);
  const spurs = createSpurs(parseOutline(mesa.talus), getBox(cliff));

  canvas.fill(cliff, sandstone.mid);
  canvas.fill(parseOutlines(mesa.leftFaces), sandstone.left);
  canvas.fill(parseOutlines(mesa.rightFaces), sandstone.right);
  canvas.fill(parseOutlines(mesa.cracks), createSolid(SLOTS.shadow, 0.2));
  canvas.fill(cliff, createVerticalGradient(520, 640, createFadeStops(SLOTS.shadow, [0, 0.2])));
  canvas.fill(
    slope,
    createHorizontalGradient(left, right + 10, [talus.left, talus.mid, talus.right]),
  );
  for (const side of ["left", "right"] as const) {
    canvas.fill(
      spurs.map((spur) => spur[side]),
      createSolid(talus[side], 0.6),
    );
  }
  canvas.fill(
    parseOutlines(mesa.ledges).map((ledge) => roughenEdge(ledge, 0.05)),
    createSolid(sandstone.shade, 0.45),
  );
  canvas.fill(slope, createVerticalGradient(680, 724, createFadeStops(plain.lit, [0, 1])));
}
