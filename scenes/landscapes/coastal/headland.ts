import type { Canvas } from "@/scenes/canvas";
import { flattenLine, getLineY } from "@/scenes/kit/edges";
import { parseOutline, parseOutlines } from "@/scenes/kit/outline";
import { createRect, createStroke } from "@/scenes/kit/primitives";
import { drawFirs } from "@/scenes/kit/trees";
import { drawCliff, type Cliff } from "./cliff";
import { MATERIALS } from "./materials";

export const HEADLAND_FOOTINGS = [
  { x: 877, y: 782, width: 38 },
  { x: 968, y: 790, width: 66 },
  { x: 1052, y: 799, width: 112 },
  { x: 1142, y: 790, width: 84 },
];

const HEADLAND: Cliff = {
  // Clockwise from the outer foot of the arch.
  silhouette: `M858 781 863 766 862 751 870 738 872 716 879 711 883 696 897 687 904 686 907 668 914 662 916 644
    930 634 1110 634 1140 680 1164 704 1167 722 1163 734 1172 748 1174 766 1181 773 1184 787
    1166 790 1150 787 1136 792 1110 790 1104 797 1082 796 1066 801 1044 797 1026 800 1010 795 996 796 990 790 968 788 953 792 936 788
    938 772 933 760 932 742 924 726 913 720 903 728 898 745 899 760 895 770 896 781 886 780 873 784`,
  leftFaces: `M858 781 863 766 862 751 870 738 872 716 879 711 883 696 897 687 904 686 899 701 890 709 887 731 879 744 880 762 873 784
    M904 686 907 668 914 662 916 644 958 646 951 668 941 676 938 697 927 708 924 726 913 720 915 700
    M972 650 1000 655 995 682 981 690 979 716 987 721 966 738 962 768 953 792 936 788 938 772 945 760 946 734 958 716 959 690 969 677
    M1040 664 1074 668 1068 690 1058 697 1056 716 1041 712 1044 688
    M1034 722 1054 718 1050 744 1040 752 1038 776 1026 800 1010 795 996 796 1001 776 1011 766 1014 744 1026 736
    M1104 696 1132 704 1126 728 1130 742 1120 760 1122 791 1110 790 1104 772 1108 750 1100 730`,
  rightFaces: `M913 720 903 728 898 745 899 760 895 770 896 781 886 780 890 762 889 742 896 720 906 708 915 700
    M958 646 972 650 969 677 959 690 958 716 946 734 945 760 938 772 933 760 932 742 924 726 936 718 947 696 951 668
    M1016 656 1040 664 1044 688 1041 712 1034 722 1026 736 1014 744 1011 766 1001 776 996 796 990 790 982 789 988 764 998 750 1000 722 1014 706 1011 684
    M1088 672 1104 696 1100 730 1108 750 1104 772 1110 790 1104 797 1082 796 1066 801 1072 776 1066 758 1070 738 1062 720 1080 712 1082 692
    M1146 704 1164 704 1167 722 1163 734 1172 748 1174 766 1181 773 1184 787 1166 790 1150 787 1152 768 1143 752 1147 732`,
  cracks: `M916 668 946 662 945 665 M874 722 889 716 888 719 M866 756 880 750 880 753 M960 704 1012 690 1012 694 982 700
    M947 748 998 733 997 737 968 744 M942 774 986 760 985 764 M1014 756 1068 744 1067 748 1040 752 M1004 782 1070 768 1071 772 1036 777
    M1044 698 1084 686 1083 690 M1104 738 1162 724 1161 728 1130 734 M1108 768 1172 754 1172 758 1140 763`,
  turf: `M912 646 918 634 942 629 990 623 1050 622 1100 626 1124 644 1142 676 1168 702 1166 709 1148 712 1136 706 1124 710 1112 699 1100 698
    1090 680 1072 680 1056 669 1036 672 1016 660 996 663 974 653 952 655 934 648
    M882 697 896 685 905 684 903 691 892 694 M1028 730 1038 717 1054 714 1079 711 1072 719 1058 722 1052 728 1042 724`,
  sunlitTurf: `M914 640Q918 629 940 626Q990 618 1050 619Q1104 618 1122 638Q1136 660 1146 678Q1156 692 1168 702Q1146 704 1132 688Q1114 660 1080 654Q1030 652 990 644Q950 643 914 640`,
};

const FOOTPATH = "M966 635Q1010 643 1060 641Q1104 641 1118 656Q1130 674 1138 686Q1146 699 1162 702";
const FENCE = "M984 648Q1030 657 1072 659Q1100 663 1114 682";
const BRIDGE_DECK = "M1156 703Q1224 709 1294 703";
const BRIDGE_CABLE = "M1140 690 1162 674Q1224 724 1288 674L1310 700";
const BRIDGE_TOWERS =
  "M1159.5 706 1160.5 671 1163.5 671 1164.5 706 M1285.5 706 1286.5 671 1289.5 671 1290.5 706";

export function drawHeadland(canvas: Canvas): void {
  const firs = [
    { x: 1058, y: 626, height: 66 },
    { x: 1082, y: 630, height: 94 },
    { x: 1104, y: 636, height: 70 },
    { x: 1122, y: 648, height: 46 },
  ];
  drawFirs(canvas, firs, MATERIALS.fir);
  drawCliff(canvas, HEADLAND);
  if (!canvas.isGlance) canvas.fill(createStroke(parseOutline(FOOTPATH), 2, 3), MATERIALS.sand.lit);
}

/** The suspension bridge to the mainland, and the fence that leads to it. */
export function drawFootbridge(canvas: Canvas): void {
  const deck = parseOutline(BRIDGE_DECK);
  const cable = parseOutline(BRIDGE_CABLE);
  const fence = parseOutline(FENCE);
  const hangers = Array.from({ length: 13 }, (_, index) => {
    const x = 1171 + index * 9;
    const top = getLineY(flattenLine(cable), x) + 1;
    return createRect(x, top, 0.7, getLineY(flattenLine(deck), x) - top);
  });
  const posts = Array.from({ length: 11 }, (_, index) => {
    const x = 984 + index * 13;
    return createRect(x - 0.6, getLineY(flattenLine(fence), x) - 2, 1.2, 7.5);
  });
  const span = [createStroke(deck, 2.6), createStroke(cable, 1.2), ...parseOutlines(BRIDGE_TOWERS)];
  canvas.fill(canvas.isGlance ? span : [...span, ...hangers], MATERIALS.redPaint.mid);
  if (!canvas.isGlance) canvas.fill([...posts, createStroke(fence, 0.8)], MATERIALS.whitewash.lit);
}
