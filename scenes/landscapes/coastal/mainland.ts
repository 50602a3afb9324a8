import type { Canvas } from "@/scenes/canvas";
import { bindOpacity } from "@/scenes/kit/bindings";
import { flattenLine, getLineY } from "@/scenes/kit/edges";
import { drawFirs, scatterFirs } from "@/scenes/kit/firs";
import { drawFoliage, type Foliage } from "@/scenes/kit/foliage";
import { parseOutline, parseOutlines } from "@/scenes/kit/outline";
import { createVerticalGradient } from "@/scenes/kit/paint";
import { createRect, createStroke } from "@/scenes/kit/primitives";
import { drawRidge } from "@/scenes/kit/ridges";
import { drawCliffs, drawWaterlines, type Cliff } from "./cliff";
import { HORIZON_Y, MATERIALS } from "./materials";

const { farCape, nearCape, farFir, fir, turf, shrub, sand, whitewash } = MATERIALS;

const CAPES = [
  { crest: "M0 556 90 548 200 588 290 586 440 632", material: farCape },
  { crest: "M836 632 890 610 940 604 1010 578 1070 584 1130 610 1180 632", material: farCape },
  { crest: "M1310 632 1450 556 1540 560 1680 500 1820 512 2000 470", material: farCape },
  { crest: "M0 594 70 590 150 614 250 632", material: nearCape },
];

const COVE_CLIFF: Cliff = {
  rim: "M1082 716 1110 730 1122 733 1142 732 1176 752 1196 757 1216 754 1262 772 1280 774 1312 772 1356 796 1384 804 1440 826",
  foot: "M1062 802 1092 813 1120 816 1150 809 1168 823 1202 828 1236 821 1256 832 1296 836 1326 829 1356 836 1396 838 1446 832",
  skyline:
    "M1080 718Q1092 700 1140 696Q1230 690 1320 716Q1420 744 1520 726Q1640 700 1760 716L1760 740 1760 826Q1640 812 1560 822Q1500 834 1442 832",
};

const NEAR_CLIFF: Cliff = {
  rim: "M1716 742 1756 756 1772 758 1802 750 1850 766 1880 768 1906 758 1964 774 2010 776",
  foot: "M1684 858 1730 872 1772 876 1812 868 1838 886 1890 892 1930 884 1960 898 2010 902",
  skyline: "M1714 745Q1730 718 1800 706Q1900 684 2010 682",
};

const FAR_SLOPES = `M919 630Q922 620 946 617Q1010 608 1080 612Q1120 615 1156 637Q1200 659 1260 657Q1330 655 1420 621Q1520 585 1660 585
  Q1820 559 2000 551L2000 620Q1860 616 1740 650Q1640 672 1540 654Q1440 654 1360 684Q1260 700 1170 682Q1110 674 1070 654Q1040 644 1010 646Q980 632 950 634Q930 634 919 630`;
const NEAR_SLOPES = `M1081 716Q1092 699 1140 695Q1230 689 1320 715Q1420 743 1500 790Q1440 800 1380 778Q1330 756 1276 759Q1230 740 1194 744Q1160 724 1122 723Q1096 720 1081 716
  M1430 733Q1480 733 1520 725Q1640 699 1748 714Q1700 736 1690 762Q1620 790 1560 772Q1500 744 1430 733
  M1715 742Q1730 717 1800 705Q1900 683 2010 681L2010 756Q1950 756 1910 742Q1860 754 1806 737Q1760 748 1715 742`;

const FOOTPATH =
  "M978 624Q1030 634 1080 633Q1124 636 1140 654Q1156 670 1200 676Q1250 686 1214 702Q1180 718 1250 730Q1380 748 1460 786Q1510 806 1500 830";
const FENCE = "M1100 706Q1140 706 1170 721Q1200 734 1230 732L1300 746";

const SHRUBS: Foliage[] = [
  { x: 1096, y: 620, width: 34, height: 16 },
  { x: 1120, y: 684, width: 44, height: 20 },
  { x: 1156, y: 688, width: 34, height: 16 },
  { x: 1262, y: 690, width: 52, height: 26 },
  { x: 1306, y: 703, width: 44, height: 22 },
  { x: 1420, y: 728, width: 64, height: 30 },
  { x: 1560, y: 802, width: 70, height: 32 },
  { x: 1640, y: 798, width: 96, height: 44 },
];

const FOREST_EDGE = "M1400 630 1540 594 1680 584 1820 564 2000 552";
const GROVE = "M1600 690 1760 690 1860 712 2000 730";

export function drawDistantCapes(canvas: Canvas): void {
  for (const cape of CAPES) drawRidge(canvas, { ...cape, baseY: HORIZON_Y + 3 });
}

/** The wood behind the mainland's skyline, which only wide crops show. */
export function drawDistantForest(canvas: Canvas): void {
  const forest = {
    ground: parseOutline(FOREST_EDGE),
    left: 1410,
    right: 2000,
    count: canvas.isGlance ? 14 : 46,
  };
  drawFirs(canvas, scatterFirs({ ...forest, minHeight: 38, maxHeight: 76 }), farFir);
}

function drawFence(canvas: Canvas): void {
  const rail = parseOutline(FENCE);
  const ground = flattenLine(rail);
  const posts = Array.from({ length: 15 }, (_, index) => {
    const x = 1101 + index * 14;
    return createRect(x - 0.8, getLineY(ground, x) - 3, 1.6, 11);
  });
  canvas.fill([...posts, createStroke(rail, 1.1)], whitewash.lit);
}

/** The cliffs around the cove, and the downs that join them to the headland. */
export function drawMainland(canvas: Canvas): void {
  drawWaterlines(canvas, COVE_CLIFF.foot, [bindOpacity("tideLevel", 0.6, 0.8)]);
  canvas.fill(parseOutlines(FAR_SLOPES), createVerticalGradient(620, 720, [turf.lit, turf.mid]));
  drawCliffs(canvas, [COVE_CLIFF]);
  drawCliffs(canvas, [NEAR_CLIFF]);
  canvas.fill(parseOutlines(NEAR_SLOPES), createVerticalGradient(700, 800, [turf.lit, turf.mid]));
  canvas.fill(createStroke(parseOutline(FOOTPATH), 2, 9), sand.lit);
  drawFoliage(canvas, SHRUBS, shrub);
  if (!canvas.isGlance) drawFence(canvas);
  const grove = { ground: parseOutline(GROVE), left: 1780, right: 2000, count: 6 };
  drawFirs(canvas, scatterFirs({ ...grove, minHeight: 110, maxHeight: 200 }), fir);
}
