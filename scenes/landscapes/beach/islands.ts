import type { Canvas } from "@/scenes/canvas";
import { roughenLine } from "@/scenes/kit/edges";
import { drawFoliage } from "@/scenes/kit/foliage";
import { parseOutlines } from "@/scenes/kit/outline";
import { createFadeStops, createVerticalGradient } from "@/scenes/kit/paint";
import { drawPalms, type Palm } from "@/scenes/kit/palms";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { drawRidge } from "@/scenes/kit/ridges";
import { HORIZON_Y, MATERIALS } from "./materials";

const { farIsland, island, jungle, sand } = MATERIALS;

const FAR_CRESTS = [
  "M0 540 150 560 330 548 470 596 570 610 690 651",
  "M900 651 960 630 1010 622 1052 598 1072 606 1090 602 1124 632 1164 651",
  "M1330 651 1420 630 1480 634 1570 616 1680 630 1790 651",
];
const NEAR_CREST = "M0 566 70 540 130 492 172 508 214 500 280 566 340 580 400 618 470 628 540 650";
const VALLEYS = `M130 494 170 510 150 548 172 590 150 640 112 640 134 584 122 540
  M214 502 278 568 262 596 290 644 230 640 236 590 208 548 M340 582 398 620 410 646 356 644 M70 542 78 590 52 640 30 640 56 586
  M1052 599 1071 607 1066 622 1078 646 1052 646 1058 622 M1090 603 1123 633 1140 648 1100 646 1096 624`;
const SPIT = "M0 680 330 688Q430 692 486 700Q400 708 290 710Q150 716 0 740";

const POINT_PALMS: Palm[] = [
  { x: 190, y: 692, height: 84, lean: -0.14, frondLength: 27 },
  { x: 250, y: 694, height: 98, lean: 0.16, frondLength: 29 },
  { x: 326, y: 696, height: 72, lean: 0.1, frondLength: 25 },
  { x: 366, y: 698, height: 60, lean: 0.6, frondLength: 24 },
];

export function drawIslands(canvas: Canvas): void {
  const baseY = HORIZON_Y + 3;
  for (const crest of FAR_CRESTS)
    drawRidge(canvas, { crest, baseY, material: farIsland, roughness: 0.1 });
  drawRidge(canvas, { crest: NEAR_CREST, baseY, material: island, roughness: 0.05 });
  const random = createRandom("valleys");
  canvas.fill(
    parseOutlines(VALLEYS).map((valley) => roughenLine(valley, random, 0.08)),
    createVerticalGradient(500, 650, createFadeStops(island.shade, [1, 0.7, 0])),
  );
}

/** The wooded spit that closes the bay on the left, which only wide crops show. */
export function drawPalmPoint(canvas: Canvas): void {
  const random = createRandom("point");
  const thickets = scatterPositions(random, -10, 380, 13).map((x) => {
    const height = random(34, 50) - x * 0.075;
    return { x, y: 700 - height * 0.4 - x * 0.008, width: height * 1.3 + 24, height };
  });
  canvas.fill(parseOutlines(SPIT), sand.lit);
  if (!canvas.isGlance) drawPalms(canvas, POINT_PALMS, { fronds: jungle, trunk: jungle });
  drawFoliage(canvas, thickets, jungle);
}
