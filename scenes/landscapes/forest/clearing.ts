import type { Canvas } from "@/scenes/canvas";
import { closeLine } from "@/scenes/kit/edges";
import { drawFirs, type Fir } from "@/scenes/kit/firs";
import { createGrassyBank } from "@/scenes/kit/grass";
import { parseOutline, parseOutlines } from "@/scenes/kit/outline";
import { createRadialGradient, createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { createDiamond, createEllipse, createLens } from "@/scenes/kit/primitives";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { STAGE_HEIGHT } from "@/scenes/landscape";
import { MATERIALS } from "./materials";

const { meadow, grass, fir, ivory, bark, moss } = MATERIALS;

const FAR_EDGE =
  "M0 812Q200 806 420 828Q640 816 800 820Q920 808 1040 816Q1200 806 1400 822Q1700 830 2000 806";
const KNOLLS =
  "M0 850Q240 836 440 868Q620 866 740 850Q860 838 1010 868Q1160 848 1300 864Q1500 884 1700 862Q1860 846 2000 856";
const TREE_SHADOWS = `M0 872Q260 866 380 884L320 888Q420 892 480 908L430 912Q520 920 600 912L560 906Q620 894 690 892L650 887Q740 874 812 884
  L780 888Q850 890 900 900L840 903Q900 908 950 920L1130 926Q1150 918 1190 912L1140 910Q1180 898 1250 893L1214 890Q1290 878 1370 890L1330 894
  Q1400 900 1430 912Q1500 920 1560 912L1510 908Q1560 896 1660 892L1600 888Q1740 870 2000 872L2000 1000 0 1000`;

const EDGE_FIRS: Fir[] = [
  { x: 342, y: 856, height: 190 },
  { x: 590, y: 834, height: 62 },
  { x: 628, y: 842, height: 136 },
  { x: 668, y: 836, height: 98 },
  { x: 872, y: 830, height: 74 },
  { x: 906, y: 832, height: 120 },
  { x: 1150, y: 830, height: 84 },
  { x: 1192, y: 836, height: 132 },
  { x: 1440, y: 850, height: 54 },
  { x: 1484, y: 846, height: 124 },
  { x: 1548, y: 866, height: 226 },
  { x: 1618, y: 850, height: 150 },
  { x: 1686, y: 872, height: 260 },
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

const LOG =
  "M436 878 440 857 470 858 462 838 466 836 480 859 520 862 531 847 534 849 529 863 574 866 566 871 578 875 570 882";
const LOG_MOSS =
  "M440 856Q462 852 482 858Q510 856 536 863L520 868 512 865 498 871 490 865 470 869 462 863 448 866";

function drawWildflowers(canvas: Canvas): void {
  const random = createRandom("wildflowers");
  const blossoms = FLOWER_PATCHES.flatMap((patch) =>
    scatterPositions(random, patch.x - 28, patch.x + 28, 5).map((x) =>
      createDiamond(x, patch.y + random(-7, 7), random(1, 1.7)),
    ),
  );
  canvas.fill(blossoms, createSolid(ivory.lit, 0.8));
}

export function drawClearing(canvas: Canvas): void {
  canvas.fill(
    closeLine(parseOutline(FAR_EDGE), STAGE_HEIGHT),
    createVerticalGradient(808, 890, [grass.mid, meadow.mid, grass.lit]),
  );
  canvas.fill(
    createGrassyBank(canvas, KNOLLS, 3.5),
    createVerticalGradient(848, 965, [meadow.lit, grass.lit, grass.shade]),
  );
  canvas.fill(parseOutlines(TREE_SHADOWS), createSolid(fir.shade, 0.26));
  if (!canvas.isGlance) drawWildflowers(canvas);
}

export function drawForestEdge(canvas: Canvas): void {
  canvas.fill(
    EDGE_FIRS.map(({ x, y, height }) => createLens(x, y, height * 0.7, height * 0.06)),
    createSolid(fir.shade, 0.55),
  );
  drawFirs(canvas, EDGE_FIRS, fir);
}

/** Only wide crops show the log. */
export function drawFallenLog(canvas: Canvas): void {
  canvas.fill(createLens(505, 880, 190, 10), createSolid(fir.shade, 0.5));
  canvas.fill(parseOutline(LOG), createVerticalGradient(856, 882, [bark.lit, bark.shade]));
  canvas.fill(parseOutline(LOG_MOSS), moss.lit);
  canvas.fill(
    createEllipse(438, 867.5, 6, 11),
    createRadialGradient({ x: 438, y: 867.5 }, 11, [bark.lit, ivory.mid, bark.lit]),
  );
}
