import { isLineInView, type Canvas } from "../canvas";
import type { Paint, Slot } from "../drawing";
import { SLOTS, type Material } from "../materials";
import { closeLine, getLineY, joinLines, roughenLine } from "./edges";
import { getBox, parseOutline, parseOutlines, type Outline, type Point } from "./outline";
import { createFadeStops, createSolid, createVerticalGradient } from "./paint";
import { createRandom } from "./random";
import { getDetailScale, snapOutline } from "./snap";

/** Each string is a path. A contour whose two ends are points of `crest` is closed along it. */
export interface Mountain {
  /** From left to right, with both ends on the base. */
  crest: string;
  /** The slopes that face right. All others face left. */
  rightFaces: string;
  /** Ribs that face left within `rightFaces`. */
  ribs?: string;
  /** The lower edge of each snowfield, from left to right. */
  snowLines: string;
  /** Bare rock above the snow lines. */
  outcrops?: string;
  snow: Material;
  rock: Material;
}

// Rock is translucent over the snow, so that both share one set of lit and shaded faces.
const ROCK_OPACITY = 0.66;

// A cool white keeps sunlit snow distinct from a golden sky.
const SUMMIT_STOPS = createFadeStops(SLOTS.precipitation, [0.2, 0.14]);

function getCrestSection(crest: Point[], left: number, right: number): Point[] {
  return crest.filter(({ x }) => x >= left && x <= right);
}

function closeAlongCrest(line: Point[], crest: Point[]): Outline {
  const ends = [...line.slice(0, 1), ...line.slice(-1)];
  if (ends.some(({ x, y }) => Math.abs(getLineY(crest, x) - y) > 1)) return line;
  const { left, right } = getBox(ends);
  return joinLines(line, getCrestSection(crest, left, right));
}

/** Returns `crest` with each snowfield's section replaced by its snow line. */
function createRockLine(crest: Point[], snowLines: Point[][]): Point[] {
  let rockLine: Point[] = [];
  let startX = -Infinity;
  for (const line of snowLines) {
    const { left, right } = getBox([...line.slice(0, 1), ...line.slice(-1)]);
    rockLine = rockLine.concat(getCrestSection(crest, startX, left), line);
    startX = right;
  }
  return rockLine.concat(getCrestSection(crest, startX, Infinity));
}

/** Draws up to five shapes: a snowy peak whose base fades into the haze. */
export function drawMountain(canvas: Canvas, mountain: Mountain): void {
  const { rightFaces, ribs = "", snowLines, outcrops = "", snow, rock } = mountain;
  const crestPoints = parseOutline(mountain.crest);
  if (!isLineInView(canvas, crestPoints)) return;

  const { top, bottom } = getBox(crestPoints);
  const roughenEdge = (line: Point[]) =>
    roughenLine(line, createRandom(line.length), 0.13, 12 / getDetailScale(canvas)).map(
      ({ x, y }) => ({ x, y: Math.min(y, bottom) }),
    );
  const parseEdges = (path: string) =>
    parseOutlines(path)
      .filter((line) => isLineInView(canvas, line))
      .map(roughenEdge);
  const crest = roughenEdge(crestPoints);
  const silhouette = closeLine(crest, bottom);

  const fillSnappedOutlines = (outlines: Outline[], paint: Paint | Slot) =>
    canvas.fill(
      outlines.map((outline) => snapOutline(canvas, outline)),
      paint,
    );

  fillSnappedOutlines([silhouette], snow.left);
  fillSnappedOutlines(
    parseEdges(rightFaces).map((line) => closeAlongCrest(line, crest)),
    snow.right,
  );
  if (!canvas.isGlance) fillSnappedOutlines(parseEdges(ribs), snow.mid);
  fillSnappedOutlines(
    [closeLine(createRockLine(crest, parseEdges(snowLines)), bottom), ...parseOutlines(outcrops)],
    createSolid(rock.mid, ROCK_OPACITY),
  );
  fillSnappedOutlines(
    [silhouette],
    createVerticalGradient(top, bottom, [
      ...SUMMIT_STOPS,
      ...createFadeStops(SLOTS.haze, [0.14, 0.8]),
    ]),
  );
}
