import type { Canvas } from "@/scenes/canvas";
import { createBareTrees, type BareTree } from "@/scenes/kit/bareTrees";
import { closeLine } from "@/scenes/kit/edges";
import type { Fir } from "@/scenes/kit/firs";
import { drawLightPool } from "@/scenes/kit/lamps";
import { parseOutline, parseOutlines } from "@/scenes/kit/outline";
import { createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { drawSnowyFirs } from "@/scenes/kit/snowyFirs";
import { STAGE_HEIGHT } from "@/scenes/landscape";
import { SLOTS } from "@/scenes/materials";
import { MATERIALS } from "./materials";

const { skylight, snow, spruce, timber } = MATERIALS;

const CHURCH_HILL =
  "M0 770Q200 750 400 772Q600 786 760 764Q880 738 980 738Q1120 736 1240 760Q1400 786 1560 772Q1800 752 2000 766";
const SNOWFIELD = `M0 810Q200 820 400 802Q460 790 520 800Q640 814 780 806Q812 790 846 798Q880 804 910 794Q960 786 1010 792
  Q1030 786 1050 795Q1076 798 1100 787Q1130 786 1160 794Q1200 786 1260 800Q1400 814 1480 802Q1530 794 1580 804Q1800 800 2000 820`;
const MEADOW =
  "M0 856Q180 826 400 864Q520 850 640 858Q760 850 850 878Q960 896 1080 904Q1240 902 1360 872Q1520 836 1700 868Q1860 846 2000 850";
const DRIFT_SHADOWS = `M120 826Q260 822 380 840Q260 832 120 826 M360 806Q480 800 620 816Q560 818 600 826Q470 822 360 806
  M800 803Q850 800 906 800Q880 808 896 812Q840 816 770 812 M1024 796Q1080 800 1130 792Q1190 798 1260 802Q1180 810 1130 803Q1070 808 1024 796
  M1400 812Q1520 804 1660 810Q1600 816 1630 822Q1500 824 1400 812 M380 896Q520 874 700 900Q540 888 380 896
  M1380 904Q1520 872 1740 896Q1540 888 1380 904 M990 920Q1090 910 1200 920Q1090 919 990 920`;

const FIRS: Fir[] = [
  { x: 388, y: 804, height: 112 },
  { x: 806, y: 802, height: 70 },
  { x: 1158, y: 756, height: 74 },
  { x: 1124, y: 790, height: 50 },
  { x: 1228, y: 798, height: 108 },
  { x: 1400, y: 782, height: 58 },
  { x: 1546, y: 804, height: 84 },
  { x: 1600, y: 808, height: 124 },
  { x: 1652, y: 808, height: 76 },
];

const BARE_TREES: BareTree[] = [
  { x: 556, y: 808, height: 124, leanDeg: 3 },
  { x: 612, y: 812, height: 78, leanDeg: 6 },
];

/** Snow that is bright on its crest and deepens to blue at `shadeY`, behind the next drift. */
function drawDrift(canvas: Canvas, crest: string, crestY: number, shadeY: number): void {
  const drift = closeLine(parseOutline(crest), STAGE_HEIGHT);
  canvas.fill(drift, createVerticalGradient(crestY, shadeY, [SLOTS.foam, snow.shade]));
  if (canvas.isGlance) return;
  // Skylight keeps the snow from turning the color of sand under a low sun.
  canvas.fill(
    drift,
    createVerticalGradient(crestY, shadeY, [
      { slot: SLOTS.precipitation, opacity: 0.3 },
      { slot: skylight.lit, opacity: 0.12 },
    ]),
  );
}

export function drawChurchHill(canvas: Canvas): void {
  drawDrift(canvas, CHURCH_HILL, 738, 825);
  drawLightPool(canvas, { x: 1000, y: 748, width: 380, height: 70, opacity: 0.45 });
  drawSnowyFirs(canvas, FIRS, spruce, snow);
  canvas.fill(createBareTrees(canvas, BARE_TREES), timber.shade);
}

export function drawSnowfield(canvas: Canvas): void {
  drawDrift(canvas, SNOWFIELD, 798, 930);
  drawDrift(canvas, MEADOW, 866, 975);
  canvas.fill(parseOutlines(DRIFT_SHADOWS), createSolid(snow.shade, 0.36));
  drawLightPool(canvas, { x: 870, y: 806, width: 200, height: 50, opacity: 0.65 });
  drawLightPool(canvas, { x: 1080, y: 802, width: 280, height: 46, opacity: 0.6 });
}
