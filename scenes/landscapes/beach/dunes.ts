import type { Canvas } from "@/scenes/canvas";
import { closeLine, flattenLine, getLineY, roughenLine } from "@/scenes/kit/edges";
import { drawFoliage, type Foliage } from "@/scenes/kit/foliage";
import { createGrass, createGrassyBank } from "@/scenes/kit/grass";
import { parseOutline, parseOutlines, type Outline } from "@/scenes/kit/outline";
import { createVerticalGradient } from "@/scenes/kit/paint";
import { drawPalms, type Palm } from "@/scenes/kit/palms";
import { createRandom } from "@/scenes/kit/random";
import { STAGE_HEIGHT } from "@/scenes/landscape";
import { MATERIALS } from "./materials";

const { sand, marram, fronds, trunk, dune } = MATERIALS;

const BLUFF_CREST =
  "M1200 950Q1290 920 1340 860Q1390 780 1460 764Q1540 746 1640 760Q1740 772 1840 742Q1920 722 2000 728";
// The gap between the two slopes of marram is the sandy path up to the pier.
const BLUFF_TURF = `M1316 884Q1380 790 1420 774Q1470 750 1560 750L1590 790 1540 822 1566 850 1500 884 1450 880 1400 900 1360 888 1316 884
  M1590 750Q1740 770 1840 738Q1920 718 2004 724L2004 900 1880 912 1800 888 1720 906 1660 890 1600 896 1640 852 1592 824 1622 790 1590 750`;
const BLUFF_SUNLIT_TURF = `M1366 818Q1410 750 1560 750L1588 788Q1520 790 1480 812Q1420 800 1366 818
  M1592 752Q1740 770 1840 738Q1920 718 2004 724L2004 790Q1900 780 1820 812Q1720 800 1610 814L1622 790`;
const BLUFF_FOOT = "M1316 880 1400 896 1500 880 1600 892 1720 902 1800 886 1880 908";
const BLUFF_SLOPE = "M1340 850Q1440 800 1540 820Q1700 830 1820 812L2000 790";
const NEAR_CREST =
  "M0 890Q140 880 280 936Q440 984 600 950Q720 912 830 944Q960 982 1080 966Q1180 950 1270 926Q1380 912 1500 954Q1660 984 1800 930Q1910 892 2000 898";

const SEA_GRAPES: Foliage[] = [
  { x: 1560, y: 748, width: 120, height: 70 },
  { x: 1484, y: 764, width: 90, height: 58 },
  { x: 1636, y: 762, width: 84, height: 40 },
  { x: 1836, y: 744, width: 70, height: 34 },
  { x: 1900, y: 730, width: 110, height: 50 },
  { x: 1976, y: 722, width: 100, height: 66 },
];

const PALMS: Palm[] = [
  { x: 776, y: 930, height: 366, lean: 0.5, frondLength: 66 },
  { x: 748, y: 938, height: 442, lean: 0.36, frondLength: 86 },
  { x: 1680, y: 830, height: 270, lean: -0.26, frondLength: 70 },
  { x: 1706, y: 830, height: 200, lean: 0.3, frondLength: 60 },
];

const FRAMING_PALMS: Palm[] = [
  { x: 20, y: 920, height: 380, lean: 0.2, frondLength: 110 },
  { x: 1990, y: 920, height: 410, lean: -0.17, frondLength: 112 },
];

function createTufts(
  canvas: Canvas,
  groundPath: string,
  positions: number[],
  maxHeight: number,
): Outline[] {
  const ground = flattenLine(parseOutline(groundPath));
  const tufts = positions.map((x) => {
    const height = maxHeight * createRandom(x)(0.55, 1);
    return { x, y: getLineY(ground, x) + 7, height, bladeCount: 9, lean: 0.2 };
  });
  return createGrass(canvas, tufts);
}

/** The high dune on the right, from which the pier starts. */
export function drawBluff(canvas: Canvas): void {
  canvas.fill(
    closeLine(parseOutline(BLUFF_CREST), STAGE_HEIGHT),
    createVerticalGradient(800, 990, [sand.lit, sand.mid]),
  );
  const random = createRandom("turf");
  const createTurf = (path: string) =>
    parseOutlines(path).map((outline) =>
      roughenLine(outline, random, 0.16, canvas.isGlance ? 60 : 16),
    );
  const createVisibleTufts = (groundPath: string, positions: number[]) =>
    canvas.isGlance ? [] : createTufts(canvas, groundPath, positions, 40);
  canvas.fill(
    [
      ...createTurf(BLUFF_TURF),
      ...createVisibleTufts(BLUFF_FOOT, [1318, 1372, 1470, 1506, 1604, 1680, 1790]),
    ],
    createVerticalGradient(780, 910, [marram.mid, marram.shade]),
  );
  canvas.fill(
    createTurf(BLUFF_SUNLIT_TURF),
    createVerticalGradient(750, 830, [marram.lit, marram.mid]),
  );
  canvas.fill(
    createVisibleTufts(BLUFF_SLOPE, [1350, 1420, 1446, 1530, 1616, 1690, 1800, 1826, 1930]),
    marram.shade,
  );
  drawFoliage(canvas, SEA_GRAPES, fronds);
}

export function drawLeaningPalms(canvas: Canvas): void {
  drawPalms(canvas, PALMS, { fronds, trunk });
  const tufts = PALMS.map(({ x, y }) => ({ x, y: y + 2, height: 34, bladeCount: 11 }));
  canvas.fill(createGrass(canvas, tufts), marram.mid);
}

/** The dark foreground. */
export function drawNearDune(canvas: Canvas): void {
  const tufts = [90, 130, 210, 420, 690, 735, 772, 1204, 1240, 1300, 1400, 1810, 1870, 1930];
  if (!canvas.isGlance) drawPalms(canvas, FRAMING_PALMS, { fronds: dune, trunk: dune });
  canvas.fill(
    [createGrassyBank(canvas, NEAR_CREST, 11), ...createTufts(canvas, NEAR_CREST, tufts, 80)],
    createVerticalGradient(870, 990, [dune.lit, dune.shade]),
  );
}
