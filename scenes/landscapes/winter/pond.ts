import type { Canvas } from "@/scenes/canvas";
import { smoothOutline } from "@/scenes/kit/edges";
import { parseOutline, parseOutlines, transformOutline } from "@/scenes/kit/outline";
import { createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { createStroke } from "@/scenes/kit/primitives";
import { SLOTS } from "@/scenes/materials";
import { MATERIALS } from "./materials";

const { ice, snow } = MATERIALS;

const POND =
  "M930 846 976 836 1000 820 1090 817 1150 824 1230 820 1330 836 1340 858 1270 868 1230 892 1130 900 1060 888 990 890 966 870 930 862";
const SKATE_MARKS = `M1000 856Q1010 842 1080 842Q1170 844 1168 860Q1160 876 1090 874Q1030 870 1050 858Q1080 850 1110 858
  M1120 882Q1210 880 1226 858Q1232 842 1180 836`;

export function drawPond(canvas: Canvas): void {
  const pond = smoothOutline(parseOutline(POND));
  canvas.fill(transformOutline(pond, { x: -1, y: -4 }), snow.shade);
  canvas.fill(
    pond,
    createVerticalGradient(816, 900, [SLOTS.skyHorizon, SLOTS.skyLower, SLOTS.skyMiddle]),
  );
  canvas.fill(pond, createSolid(ice.mid, 0.4));
  canvas.fill(
    parseOutlines(SKATE_MARKS).map((mark) => createStroke(mark, 0.4, 1.2)),
    createSolid(snow.lit, 0.6),
  );
}
