import type { Canvas } from "@/scenes/canvas";
import type { Fir } from "@/scenes/kit/firs";
import { createGrass, createGrassyBank, type Tuft } from "@/scenes/kit/grass";
import { transformPath, type Outline } from "@/scenes/kit/outline";
import { createVerticalGradient } from "@/scenes/kit/paint";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { drawRocks, type Rock } from "@/scenes/kit/rocks";
import { drawSpruces } from "@/scenes/kit/spruces";
import { MATERIALS } from "./materials";

const { bank, nearFir, nearStone } = MATERIALS;

const CREST =
  "M0 900Q180 896 340 944Q480 976 600 936Q720 896 830 932Q930 970 1060 968Q1180 964 1280 946Q1400 940 1520 966Q1660 970 1780 924Q1900 892 2000 890";

const SPRUCES: Fir[] = [
  { x: 40, y: 930, height: 520 },
  { x: 168, y: 936, height: 380 },
  { x: 262, y: 944, height: 210 },
  { x: 748, y: 950, height: 300 },
  { x: 1770, y: 950, height: 270 },
  { x: 1872, y: 936, height: 470 },
  { x: 1984, y: 926, height: 560 },
];

const BOULDERS: Rock[] = [
  { x: 400, y: 964, width: 90, height: 38, topWidth: 0.45 },
  { x: 846, y: 950, width: 84, height: 44, topWidth: 0.45, lean: -0.08 },
  { x: 1620, y: 968, width: 110, height: 46, topWidth: 0.45 },
];

const REEDS: Tuft[] = [
  { x: 560, y: 956, height: 70, bladeCount: 9 },
  { x: 1176, y: 966, height: 60, bladeCount: 6, lean: -0.1 },
  { x: 1234, y: 960, height: 100, bladeCount: 9, lean: -0.1 },
  { x: 1310, y: 952, height: 92, bladeCount: 11 },
  { x: 1380, y: 954, height: 60, bladeCount: 8 },
];

// Drawn 100 units high.
const CATTAIL =
  "M-1 0-0.6-74Q-2.6-74-2.6-78L-2.6-88Q-2.6-92-0.4-92L0-102 0.4-92Q2.6-92 2.6-88L2.6-78Q2.6-74 0.6-74L1 0";

function createCattails({ x, y, height }: Tuft): Outline[] {
  const random = createRandom(x);
  return scatterPositions(random, -1, 1, Math.round(height / 30)).flatMap((spread) =>
    transformPath(CATTAIL, {
      x: x + spread * 18,
      y,
      scale: (height / 100) * random(0.85, 1.2),
      rotationDeg: spread * 13 - 3,
    }),
  );
}

/** The dark foreground: spruces, boulders, sedge and cattails. */
export function drawNearBank(canvas: Canvas): void {
  drawRocks(canvas, BOULDERS, nearStone);
  drawSpruces(canvas, SPRUCES, nearFir);
  if (canvas.isGlance) return;
  canvas.fill(
    [
      createGrassyBank(canvas, CREST, 13),
      ...createGrass(canvas, REEDS),
      ...REEDS.flatMap(createCattails),
    ],
    createVerticalGradient(840, 960, [nearFir.mid, bank.shade]),
  );
}
