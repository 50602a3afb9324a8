import type { Canvas } from "@/scenes/canvas";
import type { Motion } from "@/scenes/drawing";
import { drawMist } from "@/scenes/kit/mist";
import { createCrossingMotion } from "@/scenes/kit/motions";
import { parseOutline, parseOutlines, transformOutline } from "@/scenes/kit/outline";
import { createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { createLens } from "@/scenes/kit/primitives";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { drawRocks, type Rock } from "@/scenes/kit/rocks";
import { SLOTS } from "@/scenes/materials";
import { MATERIALS } from "./materials";

const { whitewater, wetRock, cliff, grass } = MATERIALS;

const FALLS = `M1021 602Q1036 599 1053 602Q1058 620 1059 660Q1060 720 1066 768L1008 768Q1015 720 1016 660Q1016 620 1021 602
  M1004 768Q1036 762 1068 768Q1082 776 1088 818L1052 818Q1052 796 1045 784Q1038 796 1038 818L982 818Q988 778 1004 768`;

const FOAM = `M1021 602Q1036 599 1053 602Q1057 616 1058 650L1053 620 1052 690 1046 622 1042 652 1038 616 1033 712 1029 624 1022 668 1022 620 1017 646Q1017 616 1021 602
  M1008 768 1016 700 1018 752 1026 716 1029 756 1040 700 1044 752 1052 722 1056 754 1060 712 1066 768Q1080 774 1084 800L1072 780 1070 802 1060 779 1054 792 1046 777 1032 800 1028 778 1016 806 1012 779 998 800 1000 780 986 802Q992 772 1008 768
  M972 820Q972 810 984 811Q990 802 1002 809Q1012 803 1022 810Q1034 805 1044 813Q1056 804 1068 810Q1080 803 1088 812Q1100 811 1100 820Q1036 826 972 820`;

const STREAM = `M968 814 1104 814Q1136 820 1112 832Q1084 838 1080 844Q1090 856 1050 868Q1020 878 1046 890Q1110 908 1120 936
  Q1124 970 1090 1000L920 1000Q1020 960 1016 934Q1010 916 982 900Q950 878 1006 862Q1050 852 1030 843Q1000 838 966 834Q934 824 968 814`;

const RIFFLES = [
  { x: 1000, y: 827, width: 60 },
  { x: 1072, y: 829, width: 52 },
  { x: 1042, y: 835, width: 44 },
  { x: 1058, y: 852, width: 26 },
  { x: 1018, y: 868, width: 34 },
  { x: 1000, y: 882, width: 30 },
  { x: 1026, y: 897, width: 44 },
  { x: 1062, y: 913, width: 50 },
  { x: 1050, y: 926, width: 36 },
  { x: 1080, y: 940, width: 56 },
];

const CASCADE_ROCKS: Rock[] = [
  { x: 972, y: 820, width: 52, height: 44, topWidth: 0.45, lean: 0.1 },
  { x: 1102, y: 820, width: 50, height: 50, topWidth: 0.4, lean: -0.14 },
];

const STREAM_ROCKS: Rock[] = [
  { x: 948, y: 830, width: 32, height: 15, topWidth: 0.5 },
  { x: 1112, y: 837, width: 28, height: 13, topWidth: 0.5 },
  { x: 1090, y: 845, width: 14, height: 7 },
  { x: 1042, y: 884, width: 20, height: 9, topWidth: 0.5 },
  { x: 994, y: 916, width: 36, height: 18, topWidth: 0.5 },
  { x: 1020, y: 922, width: 17, height: 8 },
  { x: 520, y: 872, width: 74, height: 36, topWidth: 0.5 },
  { x: 572, y: 876, width: 30, height: 14 },
  { x: 1480, y: 880, width: 60, height: 28, topWidth: 0.5 },
];

function createFallMotion(startY: number, endY: number): Motion {
  const crossing = createCrossingMotion(startY, endY, 2200);
  return {
    ...crossing,
    keyframes: crossing.keyframes.map(({ x, ...pose }) => ({ ...pose, y: x })),
  };
}

/** Each set of streaks falls from y 640 to y 745, starting at `y`. */
function drawFallingStreaks(canvas: Canvas, y: number): void {
  const random = createRandom(y);
  const streaks = scatterPositions(random, 1019, 1056, 6).map((x) =>
    transformOutline(createLens(0, 0, random(24, 46), 2), {
      x,
      y: y + random(-18, 18),
      rotationDeg: 90,
    }),
  );
  canvas.addLayer({ motions: [createFallMotion(640 - y, 745 - y)] }, () =>
    canvas.fill(streaks, SLOTS.foam),
  );
}

export function drawWaterfall(canvas: Canvas): void {
  drawRocks(canvas, CASCADE_ROCKS, wetRock);
  canvas.fill(parseOutlines(FALLS), whitewater.mid);
  canvas.fill(parseOutlines(FOAM), SLOTS.foam);
  if (!canvas.isGlance) {
    drawFallingStreaks(canvas, 668);
    drawFallingStreaks(canvas, 718);
  }
  drawMist(canvas, [{ x: 1036, y: 792, width: 260, height: 130, opacity: 0.6 }], SLOTS.foam);
}

export function drawStream(canvas: Canvas): void {
  const stream = parseOutline(STREAM);
  canvas.fill(transformOutline(stream, { y: -3.5 }), grass.shade);
  canvas.fill(
    stream,
    createVerticalGradient(812, 960, [
      whitewater.mid,
      SLOTS.waterFar,
      SLOTS.waterMiddle,
      SLOTS.water,
    ]),
  );
  canvas.fill(
    RIFFLES.map(({ x, y, width }) => createLens(x, y, width, 1.7)),
    createSolid(SLOTS.foam, 0.7),
  );
  drawRocks(canvas, STREAM_ROCKS, cliff);
}
