import { isLineInView, type Canvas } from "@/scenes/canvas";
import type { Binding } from "@/scenes/drawing";
import { bindNumber } from "@/scenes/kit/bindings";
import { getLineY, joinLines, roughenLine } from "@/scenes/kit/edges";
import {
  getBox,
  lerpPoint,
  parseOutline,
  parseOutlines,
  transformOutline,
  type Outline,
  type Point,
} from "@/scenes/kit/outline";
import { createFadeStops, createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { createLens } from "@/scenes/kit/primitives";
import { createRandom, scatterPositions, type Random } from "@/scenes/kit/random";
import { snapOutline } from "@/scenes/kit/snap";
import { SLOTS } from "@/scenes/materials";
import { getFraction, lerp } from "@/utils/math";
import { MATERIALS } from "./materials";

const { chalk, ochre, turf, wrack } = MATERIALS;

/** The paths of a cliff or a sea stack. All run from left to right. */
export interface Cliff {
  /** The top of each vertical edge. The walls between the edges face left, front and right in turn. */
  rim: string;
  /** Where each vertical edge meets the high water line. */
  foot: string;
  /** The far edge of the turf. A bare stack has none. */
  skyline?: string;
}

const STRATUM_COUNT = 7;
const TIDE_RANGE = 13;

/** Returns a line from `top` to `bottom` that steps sideways at each stratum. */
function createEdge(top: Point, bottom: Point, random: Random): Point[] {
  const maxOffset = (bottom.y - top.y) * 0.046;
  const steps = Array.from({ length: STRATUM_COUNT - 1 }, (_, index) => {
    const { x, y } = lerpPoint(top, bottom, (index + random(0.7, 1.3)) / STRATUM_COUNT);
    return { x: x + random(-maxOffset, maxOffset), y };
  });
  return [top, ...steps, bottom];
}

/** Returns thin wedges along some of the strata between two edges. */
function createLedges(leftEdge: Point[], rightEdge: Point[], random: Random): Outline[] {
  return leftEdge.slice(0, -1).flatMap((start, index) => {
    const end = rightEdge[index];
    if (!end || index === 0 || random() < 0.55) return [];
    const middle = lerpPoint(start, end, 0.7);
    return [[start, end, { x: middle.x, y: middle.y + 3 }]];
  });
}

function createFaces(cliff: Cliff) {
  const rim = parseOutline(cliff.rim);
  const foot = parseOutline(cliff.foot);
  const random = createRandom(getBox(foot).left);
  const edges = rim.map((top, index) => createEdge(top, foot[index] ?? top, random));
  const walls = edges
    .slice(1)
    .map((rightEdge, index) => ({ leftEdge: edges[index] ?? [], rightEdge }));
  const listWalls = (firstIndex: number) =>
    walls
      .filter((_, index) => index % 3 === firstIndex)
      .map((wall) => joinLines(wall.leftEdge, wall.rightEdge));
  return {
    silhouettes: [joinLines([...rim, ...(edges.at(-1) ?? [])], [...(edges[0] ?? []), ...foot])],
    leftWalls: listWalls(0),
    rightWalls: listWalls(2),
    ledges: walls.flatMap((wall) => createLedges(wall.leftEdge, wall.rightEdge, random)),
  };
}

function drawWalls(canvas: Canvas, cliffs: Cliff[]): void {
  const faces = cliffs.map(createFaces);
  const listOutlines = (name: keyof ReturnType<typeof createFaces>) =>
    faces.flatMap((face) => face[name]).map((outline) => snapOutline(canvas, outline));
  const silhouettes = listOutlines("silhouettes");
  canvas.fill(silhouettes, chalk.mid);
  canvas.fill(listOutlines("leftWalls"), chalk.left);
  canvas.fill(listOutlines("rightWalls"), chalk.right);
  if (canvas.isGlance) return;
  const { top, bottom } = getBox(silhouettes.flat());
  canvas.fill(
    silhouettes,
    createVerticalGradient(top, bottom, createFadeStops(ochre.mid, [0, 0.05, 0.4])),
  );
  canvas.fill(listOutlines("ledges"), createSolid(ochre.shade, 0.3));
}

function drawTurf(canvas: Canvas, cliffs: Cliff[]): void {
  const caps = cliffs.flatMap(({ rim, skyline }) => {
    if (!skyline) return [];
    const overhang = transformOutline(parseOutline(rim), { y: 4 });
    const fringe = roughenLine(overhang, createRandom(getBox(overhang).left), 0.22, 11);
    return [joinLines(parseOutline(skyline), snapOutline(canvas, fringe))];
  });
  if (!canvas.isGlance) {
    const shadows = caps.map((cap) => snapOutline(canvas, transformOutline(cap, { y: 5 })));
    canvas.fill(shadows, createSolid(SLOTS.shadow, 0.2));
  }
  const { top, bottom } = getBox(caps.flat());
  canvas.fill(caps, createVerticalGradient(top - 60, bottom, [turf.mid, turf.shade]));
}

/** Draws one depth band of cliffs. Cliffs that overlap belong in separate calls. */
export function drawCliffs(canvas: Canvas, cliffs: Cliff[]): void {
  const visibleCliffs = cliffs.filter(({ foot }) => isLineInView(canvas, parseOutline(foot)));
  drawWalls(canvas, visibleCliffs);
  drawTurf(canvas, visibleCliffs);
}

function createWeedBand(foot: Point[]): Outline {
  const { left, right } = getBox(foot);
  // Widens the line about its center.
  const flareFoot = (margin: number, offsetY: number) =>
    foot.map(({ x, y }) => ({
      x: lerp(left - margin, right + margin, getFraction(x, left, right)),
      y: y + offsetY,
    }));
  const band = joinLines(flareFoot(-4, -TIDE_RANGE - 5), flareFoot(5, 2));
  return roughenLine([...band, ...band.slice(0, 1)], createRandom(left), 0.14);
}

/** Returns lenses along `foot`, `offsetY` below it. */
function scatterLenses(foot: Point[], offsetY: number, width: number, height: number): Outline[] {
  const { left, right } = getBox(foot);
  const random = createRandom(left + offsetY);
  const count = Math.ceil(((right - left) / width) * 1.7);
  return scatterPositions(random, left - 4, right + 4, count).map((x) =>
    createLens(
      x,
      getLineY(foot, x) + offsetY + random(-1, 1),
      width * random(0.7, 1.3),
      height * random(0.6, 1.3),
    ),
  );
}

/**
 * Draws the dark band that the ebb uncovers, which slides down from behind the dry rock, and the
 * surf around it. `feet` has one contour per rock. `surfOpacities` hides the surf of a dry foot.
 */
export function drawWaterlines(canvas: Canvas, feet: string, surfOpacities: Binding[] = []): void {
  const lines = parseOutlines(feet).filter((line) => isLineInView(canvas, line));
  const y = bindNumber("tideLevel", TIDE_RANGE, 0);
  canvas.addLayer({ y }, () => canvas.fill(lines.map(createWeedBand), wrack.mid));
  canvas.addLayer({ y, opacities: surfOpacities }, () => {
    if (!canvas.isGlance) {
      const reflections = lines.flatMap((line) => [
        ...scatterLenses(line, 9, 48, 4),
        ...scatterLenses(line, 16, 44, 2.4),
      ]);
      canvas.fill(reflections, createSolid(chalk.mid, 0.36));
    }
    canvas.fill(
      lines.flatMap((line) => scatterLenses(line, 2, 28, 3.6)),
      createSolid(SLOTS.foam, 0.94),
    );
  });
}
