import type { Canvas } from "@/scenes/canvas";
import { closeLine } from "@/scenes/kit/edges";
import { drawMountain, type Mountain } from "@/scenes/kit/mountains";
import { parseOutline } from "@/scenes/kit/outline";
import { createVerticalGradient } from "@/scenes/kit/paint";
import { drawWoodedRidge } from "@/scenes/kit/woodedRidges";
import { MATERIALS } from "./materials";

const { farSnow, farRock, farWoods, woods } = MATERIALS;

const FELLS: Mountain = {
  crest: `M-100 720 0 580 90 548 150 510 210 540 300 584 380 560 452 528 500 556 560 572 680 622 790 632 846 596 884 566 904 562
    940 588 990 596 1040 562 1074 534 1092 540 1128 580 1184 624 1290 630 1380 590 1450 552 1490 566 1560 596 1660 540 1730 500
    1790 536 1880 560 2000 590 2100 720`,
  rightFaces: `M150 510 140 556 176 600 160 720 330 720 290 640 300 584
    M452 528 440 570 476 610 470 660 520 720 760 720 680 622
    M904 562 892 590 912 616 900 650 930 720 990 720 962 640 940 588
    M1074 534 1066 566 1088 590 1078 622 1116 660 1130 720 1300 720 1230 670 1184 624
    M1450 552 1440 596 1470 630 1460 720 1590 720 1552 650 1560 596
    M1730 500 1716 556 1756 600 1740 720 2100 720
    M850 604 838 634 800 680 852 644 M1040 570 1026 604 1030 640 1048 606`,
  ribs: "M1104 574 1136 622 1176 668 1120 630 M510 580 570 630 600 690 530 630 M1800 560 1860 620 1880 690 1820 620",
  snowLines: `M0 580 80 610 70 640 160 606 220 650 300 630 400 616 390 650 470 620 560 660 680 650 790 664 850 640 842 664 896 628
    930 660 990 640 1046 622 1040 654 1084 618 1130 662 1132 636 1200 664 1290 660 1400 630 1396 660 1470 620 1560 650 1680 600 1670 640
    1750 600 1830 640 2000 590`,
  outcrops: `M1070 546 1052 570 1046 586 1062 572 M1086 554 1104 572 1112 594 1096 578 M888 574 870 592 866 604 882 592
    M446 542 416 574 440 562 M1722 520 1684 556 1714 544 M144 526 116 556 140 544`,
  snow: farSnow,
  rock: farRock,
};

export function drawFells(canvas: Canvas): void {
  drawMountain(canvas, FELLS);
  drawWoodedRidge(canvas, {
    crest:
      "M0 650Q200 650 380 690Q560 660 720 672Q860 700 1000 690Q1160 690 1300 668Q1500 700 1700 670Q1880 640 2000 640",
    treeHeight: 11,
    slot: farWoods.mid,
    fadeY: 670,
    baseSlot: farSnow.mid,
    baseY: 750,
  });
  canvas.fill(
    closeLine(
      parseOutline(
        "M0 700Q240 670 480 730Q640 690 800 704Q1000 740 1260 706Q1420 690 1580 730Q1800 680 2000 690",
      ),
      810,
    ),
    createVerticalGradient(690, 790, [farSnow.lit, farSnow.mid]),
  );
  drawWoodedRidge(canvas, {
    crest:
      "M-20 730Q160 740 300 790Q480 850 700 780Q820 716 960 700Q1120 690 1260 750Q1400 850 1600 800Q1800 740 2030 730",
    treeHeight: 26,
    slot: woods.mid,
    fadeY: 720,
    baseSlot: farWoods.mid,
    baseY: 830,
  });
}
