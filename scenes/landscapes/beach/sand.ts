import type { Canvas } from "@/scenes/canvas";
import { closeLine, flattenLine, getLineY, smoothOutline } from "@/scenes/kit/edges";
import { parseOutline, parseOutlines, transformOutline, type Outline } from "@/scenes/kit/outline";
import { createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { createLens } from "@/scenes/kit/primitives";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { drawRocks, type Rock } from "@/scenes/kit/rocks";
import { createShoreLine, drawWetSand, scaleToHighWater } from "@/scenes/kit/tidalSea";
import { STAGE_HEIGHT, STAGE_WIDTH } from "@/scenes/landscape";
import { SLOTS } from "@/scenes/materials";
import { MATERIALS, SHORE } from "./materials";

const { sand, wetSand, rock, weed } = MATERIALS;

const POOLS = `M984 832 1020 820 1070 821 1104 814 1160 819 1122 828 1092 829 1064 840 1010 841
  M1092 862 1130 850 1190 852 1240 846 1300 856 1230 864 1180 872 1120 871
  M520 822 570 808 650 812 720 806 790 816 700 824 640 834 560 832 M330 790 380 782 470 792 420 800 360 798`;
const FOOTPRINT_TRAIL = "M1076 916Q1126 920 1156 910Q1176 902 1216 901";

const POOL_ROCKS: Rock[] = [
  { x: 548, y: 816, width: 38, height: 16 },
  { x: 700, y: 826, width: 24, height: 10 },
  { x: 1036, y: 826, width: 26, height: 12 },
  { x: 1086, y: 835, width: 15, height: 7 },
  { x: 1128, y: 858, width: 34, height: 15, lean: 0.1 },
  { x: 1154, y: 857, width: 15, height: 7 },
];

const WEED_PATCHES = [
  { x: 640, y: 842, width: 30 },
  { x: 812, y: 840, width: 34 },
  { x: 1196, y: 832, width: 28 },
];

function createWeed({ x, y, width }: Omit<Rock, "height">): Outline[] {
  const random = createRandom(x);
  return scatterPositions(random, x - width * 0.7, x + width * 0.6, 4).map((strandX) =>
    createLens(strandX, y + random(-1, 3), width * random(0.4, 0.7), random(2, 3.6)),
  );
}

function createRippleMarks(top: number, bottom: number): Outline[] {
  const random = createRandom(top);
  return scatterPositions(random, 0, STAGE_WIDTH, 44).map((x) =>
    createLens(x, random(top, bottom), random(24, 70), 1.3),
  );
}

/** Wet sand, pools and weed. The sea covers them as the tide rises. */
export function drawFlats(canvas: Canvas): void {
  const pools = parseOutlines(POOLS).map(smoothOutline);
  const poolRims = pools.map((pool) => transformOutline(pool, { y: -1.6 }));
  const rippleMarks = canvas.isGlance ? [] : createRippleMarks(795, 880);
  drawWetSand(canvas, SHORE, wetSand);
  canvas.fill([...poolRims, ...rippleMarks], createSolid(wetSand.shade, 0.28));
  canvas.fill(pools, createVerticalGradient(800, 880, [SLOTS.skyLower, SLOTS.waterFar]));
  drawRocks(canvas, POOL_ROCKS, rock);
  canvas.fill([...POOL_ROCKS, ...WEED_PATCHES].flatMap(createWeed), weed.lit);
}

export function drawDrySand(canvas: Canvas): void {
  const driftLine = scaleToHighWater(SHORE, createShoreLine(SHORE, -6, 3));
  canvas.fill(
    closeLine(driftLine, STAGE_HEIGHT),
    createVerticalGradient(890, 990, [sand.lit, sand.mid]),
  );
  if (canvas.isGlance) return;
  const trail = flattenLine(parseOutline(FOOTPRINT_TRAIL));
  const footprints = Array.from({ length: 13 }, (_, index) => {
    const x = 1080 + index * 10;
    return createLens(x, getLineY(trail, x) + (index % 2) * 3.5, 7, 2);
  });
  canvas.fill([...footprints, ...createRippleMarks(900, 955)], createSolid(sand.shade, 0.3));
}
