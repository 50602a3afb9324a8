import type { Canvas } from "@/scenes/canvas";
import { roughenLine } from "@/scenes/kit/edges";
import { parseOutline, parseOutlines } from "@/scenes/kit/outline";
import { createFadeStops, createVerticalGradient } from "@/scenes/kit/paint";
import { createRandom } from "@/scenes/kit/random";
import { drawFirs, type Fir } from "@/scenes/kit/trees";
import { MATERIALS } from "./materials";

const { cliff, wetRock, moss, nearWoods, woods } = MATERIALS;

const CLIFF = `M900 820 908 752 916 744 918 716 936 704 938 668 944 658 958 652 957 622 964 612 966 596 990 588 1016 591
  1022 603 1052 603 1058 588 1092 580 1116 590 1120 612 1128 620 1129 648 1150 656 1158 690 1170 704 1190 820`;

const LEFT_FACES = `M966 596 984 598 981 622 975 630 976 654 958 652 957 622 964 612
  M944 658 962 662 960 690 953 698 954 716 936 704 938 668 M918 716 940 720 936 756 929 766 928 820 900 820 908 752 916 744
  M974 668 986 664 983 700 976 712 973 760 960 790 964 716 972 702 M994 600 1004 600 1001 630 992 652
  M1058 588 1078 590 1076 620 1083 632 1082 672 1072 660 1070 634 1061 620
  M1084 684 1104 684 1102 716 1110 730 1112 800 1098 770 1095 730 1086 716
  M1098 598 1106 598 1106 640 1101 662 1097 632 M1124 660 1135 660 1134 700 1128 730 1123 692`;

const RIGHT_FACES = `M984 598 994 600 992 652 986 664 976 654 975 630 981 622
  M962 662 974 668 972 702 964 716 960 790 946 800 947 744 954 716 953 698 960 690
  M1004 600 1016 591 1022 603 1010 700 980 790 986 716 995 698 996 660 1004 640
  M1088 596 1098 598 1097 632 1101 662 1096 676 1090 670 1091 630 1087 620
  M1110 596 1116 590 1120 612 1128 620 1129 648 1124 660 1123 692 1128 730 1122 790 1116 720 1111 690 1114 644
  M1142 660 1150 656 1158 690 1170 704 1190 820 1150 820 1146 700`;

const GORGE = `M1022 603 1052 603 1061 620 1070 634 1072 660 1082 672 1086 716 1095 730 1098 770 1116 820 956 820 978 786
  984 748 996 728 1000 684 1008 670 1009 634 1017 622`;

const MOSS = `M962 600 968 591 992 585 1016 588 1021 600 1010 599 1005 616 998 603 986 610 976 602 962 600
  M1054 598 1058 585 1092 577 1118 587 1121 600 1108 598 1102 614 1094 599 1078 606 1070 596 1054 598
  M937 668 943 655 960 649 990 660 982 666 977 684 970 669 956 673 948 665 937 668
  M915 722 919 712 937 701 960 714 950 720 945 738 938 723 915 722
  M1079 676 1096 671 1116 681 1108 687 1103 704 1096 688 1084 690 1079 676
  M1118 654 1130 645 1152 653 1156 670 1143 664 1136 676 1130 662 1118 654`;

const LEDGE_FIRS: Fir[] = [
  { x: 926, y: 714, height: 46 },
  { x: 949, y: 658, height: 52 },
  { x: 974, y: 594, height: 50 },
  { x: 996, y: 591, height: 76 },
  { x: 1070, y: 588, height: 62 },
  { x: 1092, y: 585, height: 96 },
  { x: 1112, y: 592, height: 54 },
  { x: 1141, y: 655, height: 66 },
];

export function drawCliff(canvas: Canvas): void {
  const silhouette = parseOutline(CLIFF);
  const random = createRandom("moss");
  canvas.fill(silhouette, cliff.mid);
  canvas.fill(parseOutlines(LEFT_FACES), cliff.left);
  canvas.fill(parseOutlines(RIGHT_FACES), cliff.right);
  canvas.fill(silhouette, createVerticalGradient(620, 810, createFadeStops(woods.shade, [0, 0.8])));
  canvas.fill(parseOutline(GORGE), wetRock.shade);
  drawFirs(canvas, LEDGE_FIRS, nearWoods);
  canvas.fill(
    parseOutlines(MOSS).map((patch) => roughenLine(patch, random, 0.2, 9 / canvas.scale)),
    createVerticalGradient(580, 740, [moss.lit, moss.mid]),
  );
}
