import type { Canvas } from "@/scenes/canvas";
import { closeLine, roughenLine } from "@/scenes/kit/edges";
import { parseOutline } from "@/scenes/kit/outline";
import { createVerticalGradient } from "@/scenes/kit/paint";
import { createRandom } from "@/scenes/kit/random";
import { drawRidge } from "@/scenes/kit/ridges";
import { drawRocks } from "@/scenes/kit/rocks";
import { drawFirs, scatterFirs } from "@/scenes/kit/trees";
import { HORIZON_Y, MATERIALS } from "./materials";

const { farCape, nearCape, farFir, farRock, turf } = MATERIALS;

export function drawDistantCapes(canvas: Canvas): void {
  drawRidge(canvas, {
    crest:
      "M0 628 90 618 200 644 290 640 420 674 1080 674 1170 652 1240 660 1330 640 1450 590 1540 598 1680 540 1820 560 2000 505",
    baseY: HORIZON_Y + 3,
    material: farCape,
  });
  drawRidge(canvas, {
    crest: "M1190 675 1270 664 1350 660 1440 630 1560 622 1700 585 1850 590 2000 560",
    baseY: HORIZON_Y + 4,
    material: nearCape,
  });
}

/** The wooded shore beyond the headland, which only wide crops show. */
export function drawMainland(canvas: Canvas): void {
  if (!canvas.isInView(1650, 370)) return;
  const crest = roughenLine(
    parseOutline("M1280 770 1340 716 1430 690 1540 650 1680 634 1820 600 2000 590"),
    createRandom("mainland"),
    0.03,
    30,
  );
  canvas.fill(closeLine(crest, 776), createVerticalGradient(620, 790, [farFir.mid, turf.mid]));
  drawFirs(
    canvas,
    scatterFirs({
      ground: crest,
      left: 1380,
      right: 2000,
      count: 34,
      minHeight: 34,
      maxHeight: 70,
    }),
    farFir,
  );
  drawRocks(
    canvas,
    [
      { x: 1400, y: 780, width: 110, height: 58, topWidth: 0.6 },
      { x: 1530, y: 782, width: 160, height: 84, topWidth: 0.55, lean: 0.1 },
      { x: 1650, y: 780, width: 90, height: 40, topWidth: 0.5 },
      { x: 1790, y: 783, width: 200, height: 104, topWidth: 0.6, lean: -0.08 },
      { x: 1950, y: 781, width: 140, height: 66, topWidth: 0.6 },
    ],
    farRock,
  );
}
