import type { Canvas } from "@/scenes/canvas";
import { drawFirs, type Fir } from "@/scenes/kit/firs";
import {
  createControl,
  parseOutline,
  parseOutlines,
  type Outline,
  type Point,
} from "@/scenes/kit/outline";
import { createFadeStops, createVerticalGradient } from "@/scenes/kit/paint";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { snapOutline } from "@/scenes/kit/snap";
import type { Material } from "@/scenes/materials";
import { MATERIALS } from "./materials";

const { cliff, wetRock, moss, nearWoods, woods } = MATERIALS;

/** (x, y) is the middle of the ledge. */
interface Ledge extends Point {
  width: number;
  /** Descent per unit toward the right. */
  slope: number;
}

interface RockWall {
  silhouette: string;
  leftFaces: string;
  rightFaces: string;
  /** The hollow behind the water, and the shadows under overhangs. */
  recesses: string;
  ledges: Ledge[];
  rock: Material;
}

const UPPER_WALL: RockWall = {
  silhouette: `M924 800 930 718 942 702 940 670 954 658 951 632 942 620 946 602 984 593 1036 587 1042 597 1068 597 1074 583
    1112 582 1132 596 1138 630 1160 648 1196 658 1210 684 1246 698 1270 800`,
  leftFaces: `M946 602 980 596 975 622 983 636 977 662 954 658 951 632 942 620
    M940 670 970 672 964 702 969 716 958 800 924 800 930 718 942 702
    M998 594 1022 590 1018 626 1009 640 1011 674 993 668 999 634 M986 682 1008 686 1002 760 980 770 988 716
    M1074 583 1100 584 1095 612 1103 624 1101 660 1088 652 1085 620 1077 606
    M1096 676 1124 670 1119 700 1127 712 1124 780 1106 770 1104 708 M1114 604 1122 602 1123 640 1115 658
    M1146 652 1170 656 1163 690 1168 760 1146 760 1151 694 M1196 688 1216 690 1208 760 1192 760`,
  rightFaces: `M980 596 992 594 990 630 993 668 984 678 977 662 983 636 975 622 M970 672 982 680 978 716 972 790 958 800 969 716 964 702
    M1022 590 1036 587 1042 597 1030 760 1002 760 1008 686 1016 676 1015 642 1023 628
    M1106 600 1114 604 1115 658 1106 668 1108 626 M1122 590 1132 596 1138 630 1146 652 1151 694 1146 760 1134 760 1135 706 1128 672 1123 640
    M1182 656 1196 658 1210 684 1196 688 1192 760 1178 760 1184 700 M1228 692 1246 698 1270 800 1230 800`,
  recesses: `M1042 597 1068 597 1077 606 1085 620 1088 652 1096 676 1104 708 1106 770 1014 770 1018 700 1027 680 1026 644 1035 626
    M942 620 975 622 951 626 M975 622 983 636 977 664 980 637 M1103 624 1123 619 1104 626 1101 662 M1119 700 1151 693 1128 702 1126 740 1125 704
    M999 634 1023 627 1001 637 993 668 M942 702 964 702 970 716 962 705`,
  ledges: [
    { x: 990, y: 594, width: 96, slope: -0.14 },
    { x: 1102, y: 585, width: 64, slope: 0.14 },
    { x: 966, y: 667, width: 58, slope: 0.1 },
    { x: 1110, y: 671, width: 32, slope: -0.15 },
    { x: 1172, y: 652, width: 62, slope: 0.26 },
  ],
  rock: cliff,
};

const LOWER_WALL: RockWall = {
  silhouette:
    "M928 824 936 790 952 778 956 748 968 732 996 726 1002 735 1052 734 1058 727 1066 735 1076 735 1082 724 1112 730 1124 756 1142 768 1156 824",
  leftFaces: `M968 732 984 730 978 760 968 772 966 796 952 778 956 748 M936 790 956 796 950 824 928 824
    M1058 727 1063 760 1058 790 1066 824 1050 824 M1082 724 1100 728 1096 758 1104 774 1100 824 1084 824 1086 770 M1116 770 1130 768 1124 824 1112 824`,
  rightFaces:
    "M984 730 996 726 1002 735 996 824 966 824 974 790 978 760 M1112 730 1124 756 1116 770 1112 824 1106 824 1110 772 1105 754 M1142 768 1156 824 1136 824",
  recesses:
    "M1002 735 1052 734 1058 824 978 824 988 780 M1066 735 1076 735 1086 770 1084 824 1068 824",
  ledges: [
    { x: 978, y: 731, width: 44, slope: -0.25 },
    { x: 1098, y: 728, width: 40, slope: 0.22 },
    { x: 950, y: 810, width: 62, slope: -0.04 },
    { x: 1122, y: 809, width: 66, slope: 0.04 },
  ],
  rock: wetRock,
};

const RIM_FIRS: Fir[] = [
  { x: 960, y: 602, height: 44 },
  { x: 984, y: 598, height: 72 },
  { x: 1008, y: 595, height: 40 },
  { x: 1094, y: 588, height: 92 },
  { x: 1118, y: 592, height: 58 },
];

/** Rounded clumps above the ledge, and strands that hang below it. */
function createMoss({ x, y, width, slope }: Ledge): Outline {
  const random = createRandom(x);
  const getPoint = (offset: number, drop: number) => ({
    x: x + offset,
    y: y + offset * slope + drop,
  });
  const scatterOffsets = (spacing: number) =>
    scatterPositions(random, -width / 2, width / 2, Math.round(width / spacing));
  const clumps = scatterOffsets(13).flatMap((offset) => [
    createControl(x + offset - 3, y + offset * slope - random(5, 11)),
    getPoint(offset + 3, -2),
  ]);
  const strands = scatterOffsets(3.6).map((offset, index) =>
    getPoint(offset, index % 2 === 0 ? random(1, 4) : 5 + 16 * random() ** 3),
  );
  return [getPoint(-width / 2, 1), ...clumps, ...strands.reverse()];
}

function drawRockWall(canvas: Canvas, wall: RockWall): void {
  const silhouette = parseOutline(wall.silhouette);
  canvas.fill(silhouette, wall.rock.mid);
  canvas.fill(parseOutlines(wall.leftFaces), wall.rock.left);
  canvas.fill(parseOutlines(wall.rightFaces), wall.rock.right);
  canvas.fill(parseOutlines(wall.recesses), wetRock.shade);
  canvas.fill(
    silhouette,
    createVerticalGradient(600, 820, createFadeStops(woods.shade, [0, 0.45, 0.35])),
  );
  canvas.fill(
    wall.ledges.map((ledge) => snapOutline(canvas, createMoss(ledge))),
    moss.mid,
  );
}

export function drawUpperCliff(canvas: Canvas): void {
  drawFirs(canvas, RIM_FIRS, nearWoods);
  drawRockWall(canvas, UPPER_WALL);
}

export function drawLowerCliff(canvas: Canvas): void {
  drawRockWall(canvas, LOWER_WALL);
}
