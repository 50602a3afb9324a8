import type { Canvas } from "@/scenes/canvas";
import { closeLine, smoothOutline } from "@/scenes/kit/edges";
import { parseOutlines, transformOutline, transformPath, type Outline } from "@/scenes/kit/outline";
import { createFadeStops, createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { createLens, createRect } from "@/scenes/kit/primitives";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { drawRocks, type Rock } from "@/scenes/kit/rocks";
import { createShoreLine, scaleToHighWater, type Shore } from "@/scenes/kit/tidalSea";
import { STAGE_HEIGHT, STAGE_WIDTH } from "@/scenes/landscape";
import { SLOTS } from "@/scenes/materials";
import { HORIZON_Y, MATERIALS } from "./materials";

const { sand, wetSand, wetRock, weed, redPaint } = MATERIALS;

export const SHORE: Shore = {
  horizonY: HORIZON_Y,
  lowWaterLine:
    "M0 890 420 892 700 882 840 872 960 850 1100 838 1300 834 1440 818 1640 790 2000 768",
  highWaterScale: 1.38,
  deepWaterY: 820,
  shallows: MATERIALS.shallows,
};

const POOLS = `M868 906 900 893 950 892 985 886 1022 892 990 902 962 903 935 913 890 914
  M1040 872 1075 862 1130 861 1172 866 1140 873 1112 880 1066 881
  M520 925 560 914 640 915 690 922 630 930 570 934
  M1250 862 1290 852 1350 852 1372 859 1320 867`;

const POOL_ROCKS: Rock[] = [
  { x: 548, y: 920, width: 34, height: 14 },
  { x: 672, y: 926, width: 22, height: 9 },
  { x: 888, y: 902, width: 32, height: 15 },
  { x: 913, y: 897, width: 15, height: 7 },
  { x: 1008, y: 898, width: 24, height: 10 },
  { x: 1058, y: 871, width: 20, height: 9 },
  { x: 1150, y: 871, width: 36, height: 17, lean: 0.1 },
  { x: 1178, y: 873, width: 17, height: 7 },
  { x: 1352, y: 858, width: 30, height: 13 },
];

const WEED =
  "M-20 0Q-14-4-8-1Q-2-5 4-1Q12-4 20 0Q30 2 24 3Q14 2 12 5Q4 3 0 6Q-8 3-14 5Q-16 2-26 3Q-28 1-20 0";
const STARFISH = "M0-6 1.5-2 6-2 2.5 1 4 5 0 2.6-4 5-2.5 1-6-2-1.5-2";

/** Wet sand that mirrors the sky, and dry sand above the high water line. */
export function drawBeach(canvas: Canvas): void {
  const flats = createRect(0, 750, STAGE_WIDTH, STAGE_HEIGHT - 750);
  canvas.fill(flats, wetSand.lit);
  canvas.fill(flats, createVerticalGradient(835, 935, createFadeStops(SLOTS.skyHorizon, [0.4, 0])));
  const driftLine = scaleToHighWater(SHORE, createShoreLine(SHORE, -7, 4));
  canvas.fill(
    closeLine(driftLine, STAGE_HEIGHT),
    createVerticalGradient(905, 990, [sand.lit, sand.mid]),
  );
}

function createSandRipples(): Outline[] {
  const random = createRandom("sand");
  return scatterPositions(random, 0, STAGE_WIDTH, 26).flatMap((x) => {
    const y = random(878, 940);
    return [0, 1, 2].map((row) => createLens(x + row * 9, y + row * 4.5, random(22, 48), 1.1));
  });
}

/** Lies under the sea layer, which covers it as the tide rises. */
export function drawTidePools(canvas: Canvas): void {
  if (!canvas.isGlance) canvas.fill(createSandRipples(), createSolid(wetSand.shade, 0.2));
  const pools = parseOutlines(POOLS).map(smoothOutline);
  canvas.fill(
    pools.map((pool) => transformOutline(pool, { y: -1.8 })),
    wetSand.mid,
  );
  canvas.fill(pools, createVerticalGradient(850, 920, [SLOTS.waterFar, SLOTS.skyMiddle]));
  drawRocks(canvas, POOL_ROCKS, wetRock);
  canvas.fill(
    POOL_ROCKS.flatMap(({ x, y, width }) => transformPath(WEED, { x, y, scale: width / 38 })),
    weed.mid,
  );
  if (canvas.isGlance) return;
  canvas.fill(
    [
      ...transformPath(STARFISH, { x: 968, y: 909, scaleY: 0.6, rotationDeg: 8 }),
      ...transformPath(STARFISH, { x: 1128, y: 885, scale: 0.8, scaleY: 0.6, rotationDeg: -10 }),
    ],
    redPaint.lit,
  );
}
