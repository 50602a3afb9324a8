import type { Canvas } from "@/scenes/canvas";
import {
  createAgave,
  createPricklyPear,
  createSaguaroSilhouette,
  drawOcotillos,
  drawSaguaros,
  type Plant,
  type Saguaro,
} from "@/scenes/kit/cacti";
import { drawCastShadow } from "@/scenes/kit/castShadows";
import { closeLine, roughenLine } from "@/scenes/kit/edges";
import { drawFoliage, type Foliage } from "@/scenes/kit/foliage";
import { createGrass } from "@/scenes/kit/grass";
import { parseOutline } from "@/scenes/kit/outline";
import { createFadeStops, createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { createDiamond, createLens } from "@/scenes/kit/primitives";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { drawRocks, type Rock } from "@/scenes/kit/rocks";
import { snapOutline } from "@/scenes/kit/snap";
import { STAGE_HEIGHT, STAGE_WIDTH } from "@/scenes/landscape";
import { MATERIALS } from "./materials";

const { gravel, slipFace, boulder, cactus, sage, blossom, ledge } = MATERIALS;

const RISE_CREST =
  "M0 850Q160 836 320 872Q480 900 620 870Q760 838 900 856Q1020 876 1140 878Q1280 880 1400 858Q1540 842 1680 878Q1840 896 2000 852";
const LEDGE_CREST = `M0 904 70 900 110 918 200 924 240 946 400 964 520 958 600 940 690 944 730 930 800 934 836 950 920 958 960 970 1080 968 1130 954 1200 948
  1240 932 1320 936 1360 954 1540 968 1700 956 1760 932 1860 926 1900 906 2000 900`;

const GIANT_SAGUARO: Saguaro = {
  x: 866,
  y: 896,
  height: 286,
  arms: "M-2-36-12-36-14.5-47-14.5-68 M2-47 12-47 14-57 13.6-80 M2-29 9.5-28 11.5-33 11.5-38",
};

const SAGUAROS: Saguaro[] = [
  GIANT_SAGUARO,
  { x: 210, y: 880, height: 210, arms: "M2-40 13-40 15-50 15-72 M-2-52-12-52-14-60-13-70" },
  { x: 560, y: 892, height: 108, arms: "M-2-42-14-42-16-52-16-72" },
  { x: 1540, y: 886, height: 190, arms: "M-2-44-13-44-15-54-14-80 M2-34 14-33 17-42 17-58" },
  { x: 1602, y: 880, height: 70, arms: "M2-44 15-44 17-54 17-66" },
];

const BOULDERS: Rock[] = [
  { x: 150, y: 886, width: 70, height: 32 },
  { x: 640, y: 900, width: 54, height: 24 },
  { x: 826, y: 900, width: 50, height: 25, topWidth: 0.4 },
  { x: 896, y: 904, width: 26, height: 12 },
  { x: 1400, y: 896, width: 84, height: 40, lean: 0.1 },
  { x: 1740, y: 910, width: 48, height: 20 },
];

const BUNCHGRASS: Plant[] = [
  { x: 240, y: 886, height: 26 },
  { x: 420, y: 912, height: 30 },
  { x: 584, y: 896, height: 20 },
  { x: 720, y: 868, height: 22 },
  { x: 878, y: 900, height: 24 },
  { x: 940, y: 874, height: 15 },
  { x: 1310, y: 886, height: 22 },
  { x: 1556, y: 892, height: 28 },
  { x: 1640, y: 916, height: 30 },
];

const BRITTLEBUSHES: Foliage[] = [
  { x: 268, y: 944, width: 76, height: 52 },
  { x: 856, y: 946, width: 78, height: 56 },
  { x: 1140, y: 948, width: 72, height: 54 },
  { x: 1460, y: 956, width: 84, height: 58 },
];

const OCOTILLOS: Plant[] = [
  { x: 400, y: 912, height: 96 },
  { x: 684, y: 890, height: 70 },
  { x: 1216, y: 890, height: 104 },
  { x: 1664, y: 914, height: 104 },
];

const AGAVES: Plant[] = [
  { x: 70, y: 910, height: 120 },
  { x: 500, y: 966, height: 56 },
  { x: 1226, y: 948, height: 88 },
  { x: 1800, y: 936, height: 76 },
];

const PRICKLY_PEARS: Plant[] = [
  { x: 330, y: 962, height: 70 },
  { x: 776, y: 938, height: 84 },
  { x: 1930, y: 910, height: 124 },
];

export function drawRise(canvas: Canvas): void {
  const random = createRandom("gravel");
  const pebbles = scatterPositions(random, 0, STAGE_WIDTH, canvas.isGlance ? 0 : 76).map((x) =>
    createLens(x, random(888, 960), random(4, 16), random(1, 2.4)),
  );
  const boulderShadows = BOULDERS.map(({ x, y, width }) => createLens(x, y, width * 1.6, 5));
  canvas.fill(
    closeLine(roughenLine(parseOutline(RISE_CREST), createRandom("rise"), 0.05), STAGE_HEIGHT),
    createVerticalGradient(870, 990, [gravel.lit, slipFace.shade]),
  );
  canvas.fill([...pebbles, ...boulderShadows], createSolid(boulder.shade, 0.4));
}

function drawBrittlebushes(canvas: Canvas): void {
  drawFoliage(canvas, BRITTLEBUSHES, sage);
  const blossoms = BRITTLEBUSHES.flatMap(({ x, y, width, height }) => {
    const random = createRandom(x);
    return scatterPositions(random, 0.1, Math.PI - 0.1, 15).map((angle, index) => {
      const radius = index % 2 === 0 ? random(0.42, 0.52) : random(0.1, 0.34);
      return createDiamond(
        x + Math.cos(angle) * width * radius,
        y - Math.sin(angle) * height * radius,
        2.6,
      );
    });
  });
  canvas.fill(
    blossoms.map((outline) => snapOutline(canvas, outline)),
    MATERIALS.yellowBlossom.lit,
  );
}

export function drawScrub(canvas: Canvas): void {
  drawCastShadow(canvas, GIANT_SAGUARO, createSaguaroSilhouette(GIANT_SAGUARO));
  drawOcotillos(canvas, OCOTILLOS, cactus.shade, blossom.lit);
  drawSaguaros(canvas, SAGUAROS, cactus);
  drawRocks(canvas, BOULDERS, boulder);
  canvas.fill(
    createGrass(
      canvas,
      BUNCHGRASS.map((tuft) => ({ ...tuft, bladeCount: 9, lean: 0 })),
    ),
    sage.mid,
  );
  if (!canvas.isGlance) drawBrittlebushes(canvas);
}

/** The dark foreground. */
export function drawNearLedge(canvas: Canvas): void {
  const crest = roughenLine(parseOutline(LEDGE_CREST), createRandom("ledge"), 0.12, 24);
  canvas.fill(
    [
      closeLine(crest, STAGE_HEIGHT + 1),
      ...AGAVES.flatMap((agave) => createAgave(agave)),
      ...PRICKLY_PEARS.flatMap(createPricklyPear),
    ],
    createVerticalGradient(850, 990, [ledge.lit, ledge.shade]),
  );
  canvas.fill(
    AGAVES.flatMap((agave) => createAgave({ ...agave, height: agave.height * 0.8 }, 6)),
    createVerticalGradient(850, 950, createFadeStops(sage.shade, [0.7, 0])),
  );
}
