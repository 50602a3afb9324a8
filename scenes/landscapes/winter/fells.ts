import type { Canvas } from "@/scenes/canvas";
import { closeLine } from "@/scenes/kit/edges";
import { drawMountain, type Mountain } from "@/scenes/kit/mountains";
import { parseOutline } from "@/scenes/kit/outline";
import { createVerticalGradient } from "@/scenes/kit/paint";
import { drawRidge } from "@/scenes/kit/ridges";
import { drawWoodedRidge } from "@/scenes/kit/woodedRidges";
import { MATERIALS } from "./materials";

const { farRange, farSnow, farRock, farWoods, woods } = MATERIALS;

const LEFT_FELLS: Mountain = {
  crest:
    "M-100 720 0 580 60 566 110 530 150 510 176 530 210 536 300 590 380 562 420 552 452 528 500 560 560 574 660 630 800 720",
  rightFaces: `M150 510 140 548 166 580 150 620 200 720 380 720 330 650 300 590
    M452 528 442 566 470 596 462 630 520 720 800 720 M104 544 84 590 40 640 100 602 M384 570 366 612 376 660 392 606`,
  ribs: "M510 580 570 630 600 690 530 630 M200 560 250 610 270 670 214 606",
  snowLines:
    "M0 580 50 600 36 634 100 604 110 640 150 596 196 650 206 610 280 650 310 618 380 606 372 646 440 600 478 650 500 612 590 660 590 624 660 630",
  outcrops: "M448 540 430 556 412 584 438 566 M144 524 124 540 108 566 134 548",
  snow: farSnow,
  rock: farRock,
};

const MASSIF: Mountain = {
  crest: `M700 720 800 652 846 618 872 590 892 584 906 570 930 592 970 606 1010 596 1034 570 1052 562 1068 534 1080 526 1092 542 1108 546
    1128 582 1146 592 1180 630 1320 720`,
  rightFaces: `M906 570 899 594 914 614 904 644 930 720 1010 720 984 650 970 606
    M1080 526 1073 556 1088 578 1078 604 1100 632 1096 660 1130 720 1320 720
    M873 594 864 622 836 664 876 630 880 608 M1051 566 1040 596 1044 616 1028 660 1058 620 1054 594`,
  ribs: "M1102 562 1120 600 1148 626 1176 676 1126 630 1108 600",
  snowLines: `M846 618 862 616 846 648 884 618 888 642 908 612 940 648 946 624 1000 640 1030 610 1024 644 1060 604 1062 636 1082 596
    1116 650 1114 612 1160 650 1146 592`,
  outcrops: `M1074 536 1062 560 1050 580 1046 596 1062 576 1072 556 M1090 552 1102 562 1116 598 1102 584 1098 568
    M1076 568 1064 592 1080 582 M902 578 888 594 880 610 898 596 M1030 582 1014 604 1000 616 1022 608`,
  snow: farSnow,
  rock: farRock,
};

const RIGHT_FELLS: Mountain = {
  crest:
    "M1200 720 1330 630 1390 586 1420 578 1450 552 1490 570 1560 598 1640 550 1680 540 1730 500 1760 526 1796 532 1880 566 2000 590 2100 720",
  rightFaces: `M1450 552 1442 590 1468 624 1470 720 1630 720 1584 650 1560 598
    M1730 500 1718 546 1750 584 1736 630 1790 720 2100 720 M1676 550 1650 600 1656 660 1680 598`,
  ribs: "M1800 560 1860 620 1880 690 1820 620",
  snowLines:
    "M1330 630 1400 612 1390 648 1444 606 1490 650 1500 614 1580 640 1640 596 1632 640 1710 586 1716 626 1750 590 1830 646 1830 604 1930 640 2000 590",
  outcrops: "M1724 514 1700 536 1682 568 1712 544 M1752 536 1776 552 1790 584 1766 562",
  snow: farSnow,
  rock: farRock,
};

export function drawFells(canvas: Canvas): void {
  drawRidge(canvas, {
    crest:
      "M0 600 320 560 600 600 700 626 750 618 800 628 860 618 1120 616 1190 628 1240 620 1300 626 1380 604 1570 566 2000 600",
    baseY: 720,
    material: farRange,
    mist: 0.8,
  });
  for (const mountain of [LEFT_FELLS, RIGHT_FELLS, MASSIF]) drawMountain(canvas, mountain);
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
      "M-20 720Q160 726 300 756Q420 740 520 756Q620 784 720 762Q820 716 960 700Q1120 690 1260 748Q1380 780 1480 756Q1600 740 1700 756Q1860 722 2030 716",
    treeHeight: 26,
    slot: woods.mid,
    fadeY: 720,
    baseSlot: farWoods.mid,
    baseY: 830,
  });
}
