import type { Canvas } from "@/scenes/canvas";
import { LAMP_OPACITIES } from "@/scenes/kit/bindings";
import { closeLine } from "@/scenes/kit/edges";
import { drawGlow, drawWindows } from "@/scenes/kit/lamps";
import { drawLightPool } from "@/scenes/kit/mist";
import { parseOutline, parseOutlines, transformPath } from "@/scenes/kit/outline";
import { createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { createStroke } from "@/scenes/kit/primitives";
import { drawSpruces } from "@/scenes/kit/spruces";
import type { Fir } from "@/scenes/kit/trees";
import { STAGE_HEIGHT } from "@/scenes/landscape";
import { MATERIALS } from "./materials";

const { snow, spruce, nearSpruce, nearSnow, shadedSnow, darkTimber, plaster } = MATERIALS;

const CHURCH_HILL =
  "M0 780Q200 760 400 776Q600 790 760 766Q880 738 980 738Q1120 736 1240 764Q1400 790 1560 776Q1800 760 2000 776";
const SNOWFIELD =
  "M0 810Q200 820 400 800Q520 792 640 810Q760 806 840 799Q900 800 960 792Q1020 790 1070 796Q1160 788 1260 800Q1400 812 1520 800Q1800 800 2000 820";
const DRIFT_SHADOWS = `M0 850Q200 830 420 866Q220 856 0 890 M380 830Q560 820 720 856Q540 842 380 830 M640 812Q760 812 900 806Q800 832 640 812
  M1340 836Q1540 820 1760 850Q1540 846 1340 836 M1300 900Q1500 864 1740 890Q1500 890 1300 900`;
const NEAR_DRIFTS =
  "M0 900Q180 890 360 944Q500 964 620 930Q740 904 860 940Q1000 966 1120 940Q1240 912 1380 940Q1560 972 1720 930Q1880 896 2000 904";

const LANE =
  "M960 742 970 742Q956 756 976 770Q1000 790 950 812Q890 836 900 866Q912 900 990 960L880 960Q836 900 850 862Q866 830 930 810Q978 790 962 772Q944 756 960 742";
const FENCE_LINE = "M762 884 790 868 814 853 836 841 858 831 880 823 900 817";
const LAMP = { x: 968, y: 818 };
const LAMP_POST = "M-1.6 0-0.9-38-3.4-39 3.4-39 0.9-38 1.6 0 M-6-48 0-54 6-48";
const LAMP_GLASS = "M-3-39-4.5-48 4.5-48 3-39";

const HAMLET_SPRUCES: Fir[] = [
  { x: 392, y: 800, height: 104 },
  { x: 560, y: 806, height: 84 },
  { x: 1134, y: 782, height: 92 },
  { x: 1222, y: 796, height: 112 },
  { x: 1440, y: 808, height: 96 },
  { x: 1590, y: 806, height: 120 },
];

const NEAR_SPRUCES: Fir[] = [
  { x: 60, y: 940, height: 480 },
  { x: 210, y: 944, height: 290 },
  { x: 752, y: 950, height: 300 },
  { x: 1256, y: 952, height: 226 },
  { x: 1770, y: 950, height: 300 },
  { x: 1930, y: 940, height: 500 },
];

export function drawChurchHill(canvas: Canvas): void {
  canvas.fill(
    closeLine(parseOutline(CHURCH_HILL), 830),
    createVerticalGradient(738, 815, [snow.lit, snow.mid, snow.shade]),
  );
  drawLightPool(canvas, { x: 1000, y: 746, width: 380, height: 90, opacity: 0.5 });
  drawSpruces(canvas, HAMLET_SPRUCES, spruce, snow);
}

export function drawSnowfield(canvas: Canvas): void {
  canvas.fill(
    closeLine(parseOutline(SNOWFIELD), STAGE_HEIGHT),
    createVerticalGradient(820, 970, [snow.lit, snow.mid]),
  );
  canvas.fill(parseOutlines(DRIFT_SHADOWS), createSolid(snow.shade, 0.3));
  drawLightPool(canvas, { x: 870, y: 804, width: 200, height: 60, opacity: 0.65 });
  drawLightPool(canvas, { x: 1080, y: 802, width: 280, height: 56, opacity: 0.6 });
}

export function drawLane(canvas: Canvas): void {
  canvas.fill(parseOutline(LANE), createSolid(snow.shade, 0.36));
  const feet = parseOutline(FENCE_LINE);
  const getPostHeight = (y: number) => (y - 780) * 0.3;
  const posts = feet.map(({ x, y }) =>
    createStroke(
      [
        { x, y },
        { x: x + Math.sin(x) * 1.5, y: y - getPostHeight(y) },
      ],
      getPostHeight(y) * 0.14,
    ),
  );
  const rails = [0.4, 0.78].map((fraction) =>
    createStroke(
      feet.map(({ x, y }) => ({ x, y: y - getPostHeight(y) * fraction })),
      2.2,
      0.9,
    ),
  );
  canvas.fill([...posts, ...rails, ...transformPath(LAMP_POST, LAMP)], darkTimber.lit);
  canvas.addLayer({ opacities: LAMP_OPACITIES }, () =>
    drawGlow(canvas, { x: LAMP.x, y: LAMP.y - 44, radius: 48, opacity: 0.7 }),
  );
  drawWindows(canvas, transformPath(LAMP_GLASS, LAMP), plaster.lit);
}

/** The foreground, in the blue shade of its spruces. */
export function drawNearDrifts(canvas: Canvas): void {
  drawSpruces(canvas, NEAR_SPRUCES, nearSpruce, nearSnow);
  canvas.fill(
    closeLine(parseOutline(NEAR_DRIFTS), STAGE_HEIGHT + 1),
    createVerticalGradient(900, 1000, [shadedSnow.lit, shadedSnow.shade]),
  );
}
