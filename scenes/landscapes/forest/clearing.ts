import type { Canvas } from "@/scenes/canvas";
import { closeLine } from "@/scenes/kit/edges";
import { createGrass } from "@/scenes/kit/grass";
import { parseOutline, parseOutlines } from "@/scenes/kit/outline";
import { createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { createDiamond, createLens } from "@/scenes/kit/primitives";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { drawFirs, type Fir } from "@/scenes/kit/trees";
import { STAGE_HEIGHT } from "@/scenes/landscape";
import { MATERIALS } from "./materials";

const { meadow, grass, fir, ivory } = MATERIALS;

const FAR_EDGE =
  "M0 812Q200 806 420 828Q640 816 800 820Q920 808 1040 816Q1200 806 1400 822Q1700 830 2000 806";
const KNOLLS = `M0 850Q240 836 440 880Q620 866 740 852Q860 838 980 872L1000 1000 0 1000
  M1040 886Q1160 852 1300 868Q1500 900 1700 862Q1860 846 2000 856L2000 1000 1040 1000`;

const EDGE_FIRS: Fir[] = [
  { x: 330, y: 842, height: 150 },
  { x: 376, y: 846, height: 96 },
  { x: 620, y: 836, height: 124 },
  { x: 656, y: 838, height: 78 },
  { x: 872, y: 826, height: 74 },
  { x: 906, y: 828, height: 116 },
  { x: 1154, y: 826, height: 92 },
  { x: 1194, y: 832, height: 148 },
  { x: 1370, y: 842, height: 160 },
  { x: 1416, y: 842, height: 100 },
  { x: 1610, y: 846, height: 110 },
  { x: 1660, y: 848, height: 170 },
];

const FLOWER_PATCHES = [
  { x: 450, y: 900 },
  { x: 610, y: 890 },
  { x: 850, y: 906 },
  { x: 936, y: 912 },
  { x: 1086, y: 878 },
  { x: 1160, y: 916 },
  { x: 1420, y: 908 },
  { x: 1560, y: 900 },
];

function drawWildflowers(canvas: Canvas): void {
  const random = createRandom("wildflowers");
  const scatterPoints = (count: number) =>
    FLOWER_PATCHES.flatMap((patch) =>
      scatterPositions(random, patch.x - 28, patch.x + 28, count).map((x) => ({
        x,
        y: patch.y + random(-8, 8),
      })),
    );
  const tufts = scatterPoints(2).map(({ x, y }) => ({
    x,
    y: y + 6,
    height: random(11, 17),
    bladeCount: 4,
  }));
  canvas.fill(createGrass(canvas, tufts), grass.mid);
  canvas.fill(
    scatterPoints(8).map(({ x, y }) => createDiamond(x, y, random(1.2, 2))),
    ivory.lit,
  );
}

export function drawClearing(canvas: Canvas): void {
  canvas.fill(
    closeLine(parseOutline(FAR_EDGE), STAGE_HEIGHT),
    createVerticalGradient(808, 890, [grass.mid, meadow.mid, grass.lit]),
  );
  canvas.fill(
    parseOutlines(KNOLLS),
    createVerticalGradient(848, 965, [meadow.lit, grass.lit, grass.shade]),
  );
  if (!canvas.isGlance) drawWildflowers(canvas);
}

export function drawForestEdge(canvas: Canvas): void {
  canvas.fill(
    EDGE_FIRS.map(({ x, y, height }) => createLens(x, y, height * 0.7, height * 0.06)),
    createSolid(fir.shade, 0.55),
  );
  drawFirs(canvas, EDGE_FIRS, fir);
}
