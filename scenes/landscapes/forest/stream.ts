import type { Canvas } from "@/scenes/canvas";
import { smoothOutline } from "@/scenes/kit/edges";
import { parseOutline, parseOutlines, transformOutline } from "@/scenes/kit/outline";
import { createFadeStops, createVerticalGradient } from "@/scenes/kit/paint";
import { drawRocks, type Rock } from "@/scenes/kit/rocks";
import { snapOutline } from "@/scenes/kit/snap";
import { SLOTS } from "@/scenes/materials";
import { MATERIALS } from "./materials";

const { boulder, fir } = MATERIALS;

const STREAM = `M960 817 1100 816 1134 824 1096 832 1108 839 1072 844 1088 852 1058 860 1066 865 1034 872 1040 882 1066 886 1058 897
  1092 906 1086 916 1134 928 1126 944 1170 1000 950 1000 1010 944 980 932 1008 920 972 906 990 896 962 884 984 874 978 866
  1014 858 1006 852 1036 846 990 840 950 836 962 829 932 824`;

const RIFFLES = `M968 829Q1030 828 1090 828Q1030 834 968 829 M1004 836Q1044 835 1078 835Q1046 840 1004 836 M1040 847Q1056 846 1070 847Q1052 851 1040 847
  M1004 863Q1030 860 1050 858Q1032 866 1004 863 M984 884Q1000 887 1030 883Q1004 892 984 884 M1010 898Q1030 898 1052 896Q1034 902 1010 898
  M1030 914Q1054 918 1082 912Q1058 923 1030 914 M1016 928Q1040 928 1060 928Q1040 932 1016 928 M1056 938Q1084 938 1112 936Q1086 943 1056 938`;

const BOULDERS: Rock[] = [
  { x: 1096, y: 829, width: 26, height: 13, topWidth: 0.6 },
  { x: 1006, y: 885, width: 18, height: 8, topWidth: 0.6 },
  { x: 1056, y: 916, width: 34, height: 16, topWidth: 0.6 },
  { x: 1384, y: 882, width: 66, height: 30, topWidth: 0.5 },
  { x: 1430, y: 885, width: 26, height: 12, topWidth: 0.6 },
];

export function drawStream(canvas: Canvas): void {
  const stream = snapOutline(canvas, smoothOutline(parseOutline(STREAM)));
  canvas.fill(transformOutline(stream, { y: -3.5 }), fir.shade);
  canvas.fill(
    stream,
    createVerticalGradient(805, 965, [
      SLOTS.skyLower,
      SLOTS.waterFar,
      SLOTS.waterMiddle,
      SLOTS.water,
    ]),
  );
  canvas.fill(
    parseOutlines(RIFFLES),
    createVerticalGradient(825, 945, createFadeStops(SLOTS.foam, [0.85, 0.4])),
  );
  drawRocks(canvas, BOULDERS, boulder);
}
