import type { Canvas } from "@/scenes/canvas";
import { createFerns, type Fern } from "@/scenes/kit/ferns";
import type { Fir } from "@/scenes/kit/firs";
import { createGrassyBank } from "@/scenes/kit/grass";
import { createVerticalGradient } from "@/scenes/kit/paint";
import { drawSpruces } from "@/scenes/kit/spruces";
import { MATERIALS } from "./materials";

const { nearFir, floor } = MATERIALS;

const CREST =
  "M0 920Q200 916 380 956Q540 972 660 936Q780 920 880 952Q1020 984 1140 960Q1260 926 1380 950Q1560 980 1720 940Q1880 912 2000 916";

const SPRUCES: Fir[] = [
  { x: 60, y: 990, height: 860 },
  { x: 214, y: 960, height: 500 },
  { x: 756, y: 956, height: 322 },
  { x: 1262, y: 968, height: 236 },
  { x: 1790, y: 966, height: 540 },
  { x: 1936, y: 990, height: 900 },
];

const FERNS: Fern[] = [
  { x: 380, y: 964, height: 110 },
  { x: 560, y: 966, height: 84 },
  { x: 880, y: 962, height: 86 },
  { x: 1176, y: 966, height: 72 },
  { x: 1640, y: 962, height: 110 },
];

/** The dark foreground: old spruces over ferns. */
export function drawUndergrowth(canvas: Canvas): void {
  drawSpruces(canvas, SPRUCES, nearFir);
  if (canvas.isGlance) return;
  canvas.fill(
    [createGrassyBank(canvas, CREST, 12), ...createFerns(canvas, FERNS)],
    createVerticalGradient(880, 965, [nearFir.lit, floor.shade]),
  );
}
