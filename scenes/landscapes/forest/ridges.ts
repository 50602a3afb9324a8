import type { Canvas } from "@/scenes/canvas";
import { bindOpacity } from "@/scenes/kit/bindings";
import { drawMist } from "@/scenes/kit/mist";
import { transformPath } from "@/scenes/kit/outline";
import { createFadeStops, createRadialGradient } from "@/scenes/kit/paint";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { drawRidge } from "@/scenes/kit/ridges";
import { drawWoodedRidge } from "@/scenes/kit/woodedRidges";
import { SLOTS } from "@/scenes/materials";
import { bindBodyPosition } from "@/scenes/sky/bodyPosition";
import { MATERIALS } from "./materials";

const { mist, farRange, farWoods, middleWoods, woods, nearWoods } = MATERIALS;

const SUNBEAM_LENGTH = 340;
const SUNBEAM = `M0 0 20 ${SUNBEAM_LENGTH}-20 ${SUNBEAM_LENGTH}`;

export function drawMistyRidges(canvas: Canvas): void {
  drawRidge(canvas, {
    crest:
      "M0 540 130 512 260 552 420 520 560 574 680 606 780 612 830 610 866 594 906 574 960 580 1120 590 1190 612 1300 608 1420 560 1540 566 1680 510 1840 548 2000 520",
    baseY: 690,
    material: farRange,
    mist: 1,
  });
  drawWoodedRidge(canvas, {
    crest:
      "M0 610Q160 560 340 606Q480 590 620 626Q760 662 900 616Q1050 600 1200 636Q1320 650 1480 604Q1700 620 1840 574Q1940 570 2000 590",
    treeHeight: 8,
    slot: farWoods.mid,
    fadeY: 615,
    baseSlot: mist.lit,
    baseY: 715,
  });
  drawWoodedRidge(canvas, {
    crest:
      "M0 630Q200 640 380 684Q540 660 680 650Q800 670 940 708Q1150 690 1280 666Q1420 650 1600 676Q1800 650 2000 620",
    treeHeight: 15,
    slot: middleWoods.mid,
    fadeY: 655,
    baseSlot: mist.lit,
    baseY: 765,
  });
  drawMist(canvas, [
    { x: 380, y: 690, width: 760, height: 110, opacity: 0.5 },
    { x: 850, y: 700, width: 440, height: 80, opacity: 0.5 },
    { x: 1560, y: 690, width: 640, height: 100, opacity: 0.5 },
  ]);
  drawWoodedRidge(canvas, {
    crest:
      "M0 720Q180 690 360 738Q560 700 740 752Q850 736 950 684Q990 590 1060 590Q1120 610 1180 656Q1280 680 1420 730Q1700 720 2000 680",
    treeHeight: 27,
    slot: woods.mid,
    fadeY: 690,
    baseSlot: farWoods.lit,
    baseY: 815,
  });
}

/** Shafts of light that fan down from the sun through the mist. */
export function drawSunbeams(canvas: Canvas): void {
  const position = bindBodyPosition(canvas, "sun");
  const random = createRandom("sunbeams");
  const beams = scatterPositions(random, -56, 56, 7).flatMap((rotationDeg) =>
    transformPath(SUNBEAM, { ...position.pivot, rotationDeg, scaleX: random(0.5, 1.5) }),
  );
  // The beams are strongest under a low sun.
  const opacities = [
    bindOpacity("sunY", -0.02, 0.06),
    bindOpacity("sunY", 1.1, 0.5),
    bindOpacity("skyClarity", 0.5, 1),
  ];
  const stops = createFadeStops(SLOTS.glow, [0, 0.2, 0.15, 0]);
  canvas.addLayer({ ...position, opacities }, () =>
    canvas.fill(beams, createRadialGradient(position.pivot, SUNBEAM_LENGTH, stops)),
  );
}

/** The woods that climb each side of the cliff. */
export function drawWoodedSlopes(canvas: Canvas): void {
  const crests = [
    "M-20 770Q200 760 420 806Q600 790 760 810Q860 796 930 756Q960 770 980 822",
    "M1100 822Q1130 780 1180 762Q1260 706 1380 770Q1560 806 1720 780Q1900 756 2030 750",
  ];
  for (const crest of crests) {
    drawWoodedRidge(canvas, {
      crest,
      treeHeight: 44,
      slot: nearWoods.mid,
      fadeY: 750,
      baseSlot: woods.mid,
      baseY: 835,
    });
  }
}
