import type { Canvas } from "@/scenes/canvas";
import { closeLine, smoothOutline } from "@/scenes/kit/edges";
import { parseOutlines, transformOutline, transformPath, type Outline } from "@/scenes/kit/outline";
import { createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { createLens } from "@/scenes/kit/primitives";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { drawRocks, type Rock } from "@/scenes/kit/rocks";
import { createShoreLine, drawWetSand, scaleToHighWater, type Shore } from "@/scenes/kit/tidalSea";
import { STAGE_HEIGHT, STAGE_WIDTH } from "@/scenes/landscape";
import { SLOTS } from "@/scenes/materials";
import { HORIZON_Y, MATERIALS } from "./materials";

const { sand, wetSand, wetRock, weed, redPaint } = MATERIALS;

export const SHORE: Shore = {
  horizonY: HORIZON_Y,
  lowWaterLine: "M0 800 420 796 700 794 860 790 980 786 1080 776 1250 756 1500 728 2000 715",
  highWaterScale: 1.86,
  deepWaterY: 752,
  shallows: MATERIALS.shallows,
};

const POOLS = `M770 866 800 850 850 852 884 858 930 866 900 878 866 876 836 888 786 882
  M968 884 1000 866 1050 868 1090 858 1150 864 1160 878 1110 882 1080 898 1010 900
  M470 866 520 850 600 852 660 862 600 874 530 880
  M200 872 250 858 330 860 370 872 290 884`;

const POOL_ROCKS: Rock[] = [
  { x: 236, y: 882, width: 50, height: 18 },
  { x: 350, y: 868, width: 30, height: 12 },
  { x: 500, y: 860, width: 44, height: 18 },
  { x: 632, y: 872, width: 30, height: 12 },
  { x: 792, y: 858, width: 46, height: 22 },
  { x: 828, y: 853, width: 22, height: 10 },
  { x: 896, y: 882, width: 34, height: 13 },
  { x: 990, y: 876, width: 32, height: 14 },
  { x: 1066, y: 902, width: 30, height: 11 },
  { x: 1112, y: 862, width: 20, height: 9 },
  { x: 1146, y: 876, width: 44, height: 21, lean: 0.1 },
];

const WEED =
  "M-20 0Q-14-4-8-1Q-2-5 4-1Q12-4 20 0Q30 2 24 3Q14 2 12 5Q4 3 0 6Q-8 3-14 5Q-16 2-26 3Q-28 1-20 0";
const STARFISH = "M0-6 1.5-2 6-2 2.5 1 4 5 0 2.6-4 5-2.5 1-6-2-1.5-2";

/** Wet sand that mirrors the sky, and dry sand above the high water line. */
export function drawBeach(canvas: Canvas): void {
  drawWetSand(canvas, SHORE, wetSand);
  const driftLine = scaleToHighWater(SHORE, createShoreLine(SHORE, -7, 4));
  canvas.fill(
    closeLine(driftLine, STAGE_HEIGHT),
    createVerticalGradient(880, 990, [sand.lit, sand.mid]),
  );
}

function createSandRipples(): Outline[] {
  const random = createRandom("sand");
  return scatterPositions(random, 0, STAGE_WIDTH, 26).flatMap((x) => {
    const y = random(820, 915);
    return [0, 1, 2].map((row) => createLens(x + row * 9, y + row * 4.5, random(22, 48), 1.1));
  });
}

/** Lies under the sea layer, which covers it as the tide rises. */
export function drawTidePools(canvas: Canvas): void {
  if (!canvas.isGlance) canvas.fill(createSandRipples(), createSolid(wetSand.shade, 0.2));
  const pools = parseOutlines(POOLS).map(smoothOutline);
  canvas.fill(
    pools.map((pool) => transformOutline(pool, { y: -2.6 })),
    wetSand.shade,
  );
  canvas.fill(
    pools,
    createVerticalGradient(850, 900, [SLOTS.skyLower, SLOTS.waterFar, SLOTS.waterMiddle]),
  );
  drawRocks(canvas, POOL_ROCKS, wetRock);
  canvas.fill(
    POOL_ROCKS.flatMap(({ x, y, width }) => transformPath(WEED, { x, y, scale: width / 38 })),
    weed.mid,
  );
  if (canvas.isGlance) return;
  canvas.fill(
    [
      ...transformPath(STARFISH, { x: 944, y: 888, scale: 1.5, scaleY: 0.6, rotationDeg: 8 }),
      ...transformPath(STARFISH, { x: 1046, y: 856, scale: 1.1, scaleY: 0.6, rotationDeg: -10 }),
    ],
    redPaint.lit,
  );
}
