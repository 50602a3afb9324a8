import type { Canvas } from "@/scenes/canvas";
import { createBareTrees, type BareTree } from "@/scenes/kit/bareTrees";
import { closeLine, smoothLine } from "@/scenes/kit/edges";
import type { Fir } from "@/scenes/kit/firs";
import { drawLadenSpruces } from "@/scenes/kit/ladenSpruces";
import { parseOutline } from "@/scenes/kit/outline";
import { createVerticalGradient } from "@/scenes/kit/paint";
import { createEllipse } from "@/scenes/kit/primitives";
import { STAGE_HEIGHT } from "@/scenes/landscape";
import { MATERIALS } from "./materials";

const { nearSpruce, nearSnow, shadedSnow, darkTimber, redPaint } = MATERIALS;

const BACK_DRIFT =
  "M0 896 160 884 300 926 400 918 540 950 680 912 790 908 880 940 950 936 1020 954 1100 926 1170 932 1260 908 1380 940 1470 932 1580 954 1720 910 1820 914 1900 892 2000 898";
const FRONT_DRIFT =
  "M0 930Q200 920 380 964Q520 976 640 948Q760 930 880 958Q980 980 1080 966Q1200 936 1320 950Q1460 984 1620 966Q1820 926 2000 936";

const SPRUCES: Fir[] = [
  { x: 50, y: 950, height: 480 },
  { x: 214, y: 956, height: 230 },
  { x: 748, y: 956, height: 306 },
  { x: 1274, y: 968, height: 200 },
  { x: 1850, y: 960, height: 440 },
  { x: 1996, y: 956, height: 300 },
];

const ROWAN_STEMS: BareTree[] = [
  { x: 420, y: 974, height: 70, leanDeg: -14 },
  { x: 430, y: 974, height: 58, leanDeg: 22 },
  { x: 1160, y: 958, height: 54, leanDeg: -36 },
  { x: 1171, y: 956, height: 72, leanDeg: -4 },
  { x: 1560, y: 976, height: 76, leanDeg: 10 },
];

/** The dark foreground: drifts in the blue shade of laden spruces, and twigs with red berries. */
export function drawNearDrifts(canvas: Canvas): void {
  canvas.fill(
    closeLine(smoothLine(parseOutline(BACK_DRIFT)), STAGE_HEIGHT),
    createVerticalGradient(910, 1010, [nearSnow.shade, shadedSnow.shade]),
  );
  drawLadenSpruces(canvas, SPRUCES, nearSpruce, nearSnow);
  if (canvas.isGlance) return;

  const twigs = createBareTrees(canvas, ROWAN_STEMS);
  const berries = twigs
    .filter((_, index) => index % 3 === 1)
    .flatMap((twig) => twig.slice(1, 2))
    .map(({ x, y }) => createEllipse(x, y, 1.7));
  canvas.fill(twigs, darkTimber.shade);
  canvas.fill(berries, redPaint.lit);
  canvas.fill(
    closeLine(parseOutline(FRONT_DRIFT), STAGE_HEIGHT + 1),
    createVerticalGradient(930, 1030, [shadedSnow.shade, nearSpruce.shade]),
  );
}
