import type { Canvas } from "@/scenes/canvas";
import { drawFirs, type Fir } from "@/scenes/kit/firs";
import { parseOutline } from "@/scenes/kit/outline";
import { createVerticalGradient } from "@/scenes/kit/paint";
import { drawRocks, type Rock } from "@/scenes/kit/rocks";
import { drawWoodedRidge } from "@/scenes/kit/woodedRidges";
import { FAR_SHORE_Y, ISLET_Y, MATERIALS, POINT_Y } from "./materials";

const { farRange, farWoods, woods, backFir, fir, turf, stone } = MATERIALS;

const VALLEY_SIDES =
  "M0 616Q160 612 330 650Q480 664 600 652Q760 660 930 708L1040 708Q1160 680 1300 664Q1420 668 1560 640Q1800 630 2000 590";
const FAR_SHORE =
  "M0 672Q200 668 380 698Q560 690 700 698Q800 706 900 711L1100 711Q1400 702 1600 690Q1800 668 2000 664";

const POINT = `M1030 796Q1056 782 1090 778Q1180 770 1260 776Q1330 790 1400 786Q1480 768 1580 774Q1680 790 1760 784Q1900 772 2000 776L2000 798
  Q1800 804 1700 798Q1600 804 1500 797Q1300 802 1180 798Q1100 801 1030 796`;

const POINT_FIRS: Fir[] = [
  { x: 1112, y: 780, height: 124 },
  { x: 1190, y: 784, height: 150 },
  { x: 1228, y: 788, height: 98 },
  { x: 1352, y: 786, height: 140 },
  { x: 1560, y: 780, height: 176 },
  { x: 1606, y: 784, height: 110 },
];

const POINT_ROCKS: Rock[] = [
  { x: 1044, y: 799, width: 28, height: 11 },
  { x: 1178, y: 802, width: 40, height: 17, topWidth: 0.45 },
  { x: 1204, y: 802, width: 20, height: 9 },
  { x: 1290, y: 802, width: 46, height: 18, topWidth: 0.5 },
  { x: 1456, y: 801, width: 60, height: 26, topWidth: 0.4 },
  { x: 1498, y: 801, width: 26, height: 11 },
  { x: 1670, y: 802, width: 44, height: 16 },
];

export function drawFarShore(canvas: Canvas): void {
  drawWoodedRidge(canvas, {
    crest: VALLEY_SIDES,
    treeHeight: 9,
    slot: farWoods.mid,
    fadeY: 650,
    baseSlot: farRange.mid,
    baseY: FAR_SHORE_Y,
  });
  drawWoodedRidge(canvas, {
    crest: FAR_SHORE,
    treeHeight: 14,
    slot: woods.mid,
    fadeY: 686,
    baseSlot: farWoods.mid,
    baseY: FAR_SHORE_Y,
  });
}

/** Only wide crops show the islet. */
export function drawIslet(canvas: Canvas): void {
  if (!canvas.isInView(540, 100)) return;
  drawFirs(
    canvas,
    [
      { x: 500, y: 756, height: 54 },
      { x: 526, y: 754, height: 92 },
      { x: 554, y: 755, height: 72 },
      { x: 578, y: 758, height: 38 },
    ],
    backFir,
  );
  canvas.fill(parseOutline("M456 764Q490 748 536 749Q590 750 622 764Q540 767 456 764"), turf.mid);
  if (canvas.isGlance) return;
  drawRocks(
    canvas,
    [
      { x: 470, y: ISLET_Y + 2, width: 36, height: 14 },
      { x: 596, y: ISLET_Y + 2, width: 28, height: 12 },
      { x: 634, y: ISLET_Y + 1, width: 14, height: 5 },
    ],
    stone,
  );
}

export function drawWoodedPoint(canvas: Canvas): void {
  drawWoodedRidge(canvas, {
    crest: "M1150 784Q1190 752 1300 756Q1420 768 1520 744Q1760 700 2030 690",
    treeHeight: 52,
    slot: backFir.mid,
    fadeY: 690,
    baseSlot: backFir.shade,
    baseY: POINT_Y,
  });
  canvas.fill(
    parseOutline(POINT),
    createVerticalGradient(776, POINT_Y + 4, [turf.lit, turf.mid, fir.shade]),
  );
  drawFirs(canvas, POINT_FIRS, fir);
  if (!canvas.isGlance) drawRocks(canvas, POINT_ROCKS, stone);
}
