// Still clouds that span the view. `top` and `horizonY` bound the sky that is free of text.
import { lerp } from "@/utils/math";
import type { Canvas } from "../canvas";
import type { Slot } from "../drawing";
import { bindOpacity } from "../kit/bindings";
import { closeLine } from "../kit/edges";
import type { Point } from "../kit/outline";
import { createFadeStops, createVerticalGradient } from "../kit/paint";
import { createLens } from "../kit/primitives";
import { createRandom, scatterPositions } from "../kit/random";
import { STAGE_WIDTH } from "../landscape";
import { SLOTS } from "../materials";
import { createBillows } from "./cloudShapes";

interface CloudBank {
  crestY: number;
  billowWidth: number;
  slot: Slot;
  opacity: number;
}

export function drawHorizonStreaks(canvas: Canvas, horizonY: number): void {
  const random = createRandom("streaks");
  const streaks = scatterPositions(random, 0, STAGE_WIDTH, 9).flatMap((x) => {
    const y = horizonY - random(14, 58);
    const width = random(130, 240);
    return [
      createLens(x, y, width, 4.4),
      createLens(x + width * random(-0.4, 0.4), y + 4, width * 0.8, 2.6),
    ];
  });
  const opacities = [bindOpacity("cloudCover", 0, 0.2), bindOpacity("cloudCover", 0.6, 0.5)];
  canvas.addLayer({ opacities }, () =>
    canvas.fill(
      streaks,
      createVerticalGradient(
        horizonY - 70,
        horizonY,
        createFadeStops(SLOTS.cloudLit, [0.45, 0.75]),
      ),
    ),
  );
}

/** Fades out below its crest. */
function drawCloudBank(canvas: Canvas, { crestY, billowWidth, slot, opacity }: CloudBank): void {
  const { view } = canvas;
  const random = createRandom(billowWidth);
  const phase = random(0, 2 * Math.PI);
  const step = billowWidth * (canvas.isGlance ? 1.6 : 1);
  const crest: Point[] = [];
  let x = view.x - step;
  while (x < view.x + view.width + 2 * step) {
    const swell = Math.sin(phase + x / (billowWidth * 0.9)) + random(-0.3, 0.3);
    crest.push({ x, y: crestY + swell * billowWidth * 0.26 });
    x += step * (crest.length % 2 === 0 ? random(0.8, 1.3) : random(0.3, 0.55));
  }
  const bottom = crestY + billowWidth * 1.5;
  canvas.fill(
    closeLine(createBillows(crest, random, 0.24), bottom),
    createVerticalGradient(crestY - billowWidth * 0.4, bottom, createFadeStops(slot, [opacity, 0])),
  );
}

export function drawOvercast(canvas: Canvas, top: number, horizonY: number): void {
  const banks = [
    // The first three may lie behind text, so they are barely paler than the upper sky.
    { crestY: top - 310, billowWidth: 124, slot: SLOTS.skyMiddle, opacity: 0.2 },
    { crestY: top - 190, billowWidth: 108, slot: SLOTS.skyMiddle, opacity: 0.18 },
    { crestY: top - 66, billowWidth: 92, slot: SLOTS.skyMiddle, opacity: 0.13 },
    {
      crestY: lerp(top, horizonY, 0.06) + 44,
      billowWidth: 70,
      slot: SLOTS.cloudShade,
      opacity: 0.75,
    },
    { crestY: lerp(top, horizonY, 0.62), billowWidth: 52, slot: SLOTS.cloudShade, opacity: 0.6 },
  ];
  canvas.addLayer({ opacities: [bindOpacity("cloudCover", 0.55, 0.95)] }, () => {
    for (const bank of banks.slice(canvas.isGlance ? 2 : 0)) drawCloudBank(canvas, bank);
  });
}
