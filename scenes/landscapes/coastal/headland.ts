import type { Canvas } from "@/scenes/canvas";
import { roughenLine } from "@/scenes/kit/edges";
import { parseOutline, parseOutlines, transformOutline } from "@/scenes/kit/outline";
import { createFadeStops, createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { createStroke } from "@/scenes/kit/primitives";
import { createRandom } from "@/scenes/kit/random";
import { drawFirs } from "@/scenes/kit/trees";
import { SLOTS } from "@/scenes/materials";
import { MATERIALS } from "./materials";

const { rock, turf, fir, sand } = MATERIALS;

export const HEADLAND_FOOTINGS = [
  { x: 877, y: 784, width: 38 },
  { x: 985, y: 793, width: 98 },
  { x: 1085, y: 799, width: 112 },
  { x: 1185, y: 796, width: 96 },
  { x: 1305, y: 801, width: 156 },
];

// Clockwise from the outer foot of the arch.
const CLIFF = `M858 785 863 766 862 751 870 738 872 716 879 711 883 696 897 687 904 686 907 668 914 662 916 644
  930 634 1120 636 1200 690 1290 712 1340 738 1352 764 1370 776 1383 802 1228 802 1226 797 1141 797 1140 800
  1030 800 1028 794 936 794 938 772 933 760 932 742 924 726 913 720 903 728 898 745 899 760 895 770 896 785`;

const LEFT_FACES = `M858 785 863 766 862 751 870 738 872 716 879 711 883 696 897 687 904 686 899 701 890 709 887 731 879 744 880 762 873 785
  M904 686 907 668 914 662 916 644 958 646 951 668 941 676 938 697 927 708 924 726 913 720 915 700
  M972 650 1000 655 994 684 981 697 979 724 964 741 962 770 953 794 936 794 938 772 945 760 946 734 958 716 959 690 969 677
  M1062 704 1076 700 1072 728 1063 738 1064 764 1053 778 1052 800 1030 800 1028 794 1035 770 1043 760 1045 732 1055 722
  M1003 752 1011 748 1008 772 1001 794 982 794 991 778 994 762
  M1040 664 1078 668 1062 704 1055 722 1041 712 1044 688
  M1150 716 1186 724 1178 748 1168 757 1167 780 1160 797 1141 797 1138 778 1147 758 1144 738
  M1262 740 1290 736 1284 762 1272 774 1268 802 1228 802 1238 780 1250 770`;

const RIGHT_FACES = `M913 720 903 728 898 745 899 760 895 770 896 785 886 785 890 762 889 742 896 720 906 708 915 700
  M958 646 972 650 969 677 959 690 958 716 946 734 945 760 938 772 933 760 932 742 924 726 936 718 947 696 951 668
  M1018 656 1040 664 1044 688 1041 712 1055 722 1045 732 1043 760 1035 770 1028 794 1016 794 1019 770 1011 748 1003 752 1008 724 1019 708 1014 684
  M1076 700 1100 676 1140 700 1150 716 1144 738 1147 758 1138 778 1141 797 1140 800 1104 800 1108 778 1097 762 1098 738 1087 724
  M1204 722 1262 740 1250 770 1238 780 1228 802 1226 797 1198 797 1207 774 1200 752
  M1318 732 1340 738 1352 764 1370 776 1383 802 1334 802 1338 782 1322 764`;

const TURF = `M912 646Q914 632 940 627Q990 618 1050 620Q1110 618 1146 644Q1176 668 1210 683Q1250 696 1290 704Q1330 716 1345 742
  Q1326 748 1308 741Q1290 750 1268 745Q1250 760 1230 750Q1212 752 1198 734Q1176 738 1158 722Q1136 726 1122 704
  Q1102 702 1090 680Q1066 680 1050 668Q1026 674 1008 660Q984 662 968 652Q944 656 932 647Q920 651 912 646`;

const TURF_HIGHLIGHT = `M916 639Q922 630 940 627Q990 618 1050 620Q1110 618 1146 644Q1176 668 1210 683Q1250 696 1290 704Q1312 711 1326 721
  Q1280 712 1240 712Q1196 710 1160 684Q1126 660 1080 654Q1030 652 990 644Q950 642 916 639`;

const FOOTPATH =
  "M968 635Q1010 644 1060 643Q1110 644 1128 660Q1142 676 1176 690Q1206 702 1200 712Q1198 722 1262 728";

function drawCliff(canvas: Canvas): void {
  const cliff = parseOutline(CLIFF);
  canvas.fill(cliff, rock.mid);
  canvas.fill(parseOutlines(LEFT_FACES), rock.left);
  canvas.fill(parseOutlines(RIGHT_FACES), rock.right);
  canvas.fill(cliff, createVerticalGradient(700, 800, createFadeStops(SLOTS.shadow, [0, 0.3])));
}

function drawTurf(canvas: Canvas): void {
  const outline = roughenLine(parseOutline(TURF), createRandom("turf"), 0.1, 12);
  canvas.fill(transformOutline(outline, { x: 2, y: 4 }), createSolid(SLOTS.shadow, 0.25));
  canvas.fill(outline, createVerticalGradient(630, 790, [turf.mid, turf.shade]));
  canvas.fill(parseOutline(TURF_HIGHLIGHT), turf.lit);
  canvas.fill(createStroke(parseOutline(FOOTPATH), 2, 4), createSolid(sand.lit, 0.8));
}

export function drawHeadland(canvas: Canvas): void {
  drawFirs(
    canvas,
    [
      { x: 1066, y: 626, height: 62 },
      { x: 1092, y: 630, height: 92 },
      { x: 1116, y: 636, height: 72 },
      { x: 1137, y: 644, height: 48 },
    ],
    fir,
  );
  drawCliff(canvas);
  drawTurf(canvas);
}
