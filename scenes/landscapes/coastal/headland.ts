import type { Canvas } from "@/scenes/canvas";
import { drawFirs } from "@/scenes/kit/firs";
import { parseOutlines } from "@/scenes/kit/outline";
import { createFadeStops, createHorizontalGradient } from "@/scenes/kit/paint";
import { drawRocks, type Rock } from "@/scenes/kit/rocks";
import { SLOTS } from "@/scenes/materials";
import { drawCliffs, drawWaterlines, type Cliff } from "./cliff";
import { MATERIALS } from "./materials";

const { chalk, farChalk, fir } = MATERIALS;

/** Its skyline dips below the horizon where the sun sets, and rises again into the mainland. */
const HEADLAND: Cliff = {
  rim: "M920 630 946 640 960 642 974 641 1008 658 1018 660 1046 660 1074 680 1096 686 1150 700",
  foot: "M926 746 944 753 966 754 990 747 1004 757 1036 761 1058 754 1078 760 1110 762 1150 760",
  skyline: `M918 632Q922 621 946 618Q1010 609 1080 613Q1120 616 1156 638Q1200 660 1260 658Q1330 656 1420 622
    Q1520 586 1660 586Q1820 560 2000 552L2000 780 1150 780`,
};

const SEA_STACKS: Cliff[] = [
  { rim: "M820 662 828 644 833 647 840 668", foot: "M800 736 817 741 829 742 849 737" },
  { rim: "M768 724 776 710 783 712 789 726", foot: "M758 750 773 754 783 754 797 750" },
  {
    rim: "M468 612 488 613 494 612 508 609 528 620 533 622 548 634",
    foot: "M440 730 462 738 492 739 510 733 522 741 548 741 574 733",
    skyline: "M466 615Q478 598 502 599Q532 604 550 637",
  },
  { rim: "M592 700 598 682 603 685 610 704", foot: "M584 744 596 749 608 749 626 745" },
  { rim: "M196 690 208 664 216 668 228 696", foot: "M172 742 199 748 216 748 246 743" },
  { rim: "M262 734 268 726 276 727 282 736", foot: "M254 750 266 753 278 753 291 750" },
];

/** The inlet behind the cove's cliff. Its shade separates the two. */
const INLET_SHADOW =
  "M1018 662 1046 662 1074 682 1096 688 1150 700 1150 760 1078 760 1058 754 1036 761 1018 759";

const FAR_STACKS: Rock[] = [
  { x: 330, y: 660, width: 30, height: 34, topWidth: 0.3 },
  { x: 360, y: 662, width: 14, height: 16 },
  { x: 664, y: 652, width: 18, height: 17 },
  { x: 868, y: 654, width: 20, height: 34, topWidth: 0.25 },
];

const ARCH = {
  silhouette: `M926 630 910 635 903 645 894 650 888 670 881 679 879 702 872 714 871 731 865 744 878 748 892 745
    892 726 897 712 898 696 905 683 912 679 919 688 921 708 926 722 924 744 940 744 940 640`,
  leftFace:
    "M926 630 910 635 903 645 894 650 888 670 881 679 879 702 872 714 871 731 865 744 878 748 882 728 887 712 888 692 897 674 906 664 916 661 928 668",
  underside:
    "M885 747 892 745 892 726 897 712 898 696 905 683 912 679 919 688 921 708 926 722 924 744 940 744 932 684 914 670 902 677 893 695 891 714 887 727",
  foot: "M865 744 878 748 892 745",
};

const FIRS = [
  { x: 1072, y: 618, height: 62 },
  { x: 1094, y: 622, height: 88 },
  { x: 1114, y: 628, height: 68 },
  { x: 1133, y: 635, height: 46 },
];

/** The chalk headland, its arch and the sea stacks beyond it. */
export function drawHeadland(canvas: Canvas): void {
  const cliffs = [HEADLAND, ...SEA_STACKS];
  drawRocks(canvas, FAR_STACKS, farChalk);
  drawWaterlines(canvas, [ARCH, ...cliffs].map(({ foot }) => foot).join(""));
  drawFirs(canvas, FIRS, fir);
  canvas.fill(parseOutlines(ARCH.silhouette), chalk.mid);
  canvas.fill(parseOutlines(ARCH.leftFace), chalk.left);
  canvas.fill(parseOutlines(ARCH.underside), chalk.shade);
  drawCliffs(canvas, cliffs);
  canvas.fill(
    parseOutlines(INLET_SHADOW),
    createHorizontalGradient(1018, 1090, createFadeStops(SLOTS.shadow, [0, 0.46])),
  );
}
