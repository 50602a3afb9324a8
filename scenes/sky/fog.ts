import type { Canvas } from "../canvas";
import { bindNumber } from "../kit/bindings";
import { closeLine, smoothLine } from "../kit/edges";
import { createFadeStops, createVerticalGradient } from "../kit/paint";
import { createRect } from "../kit/primitives";
import { createRandom, scatterPositions } from "../kit/random";
import { STAGE_HEIGHT, STAGE_WIDTH } from "../landscape";
import { SLOTS } from "../materials";
import { getHorizonY } from "./skyGradient";

function drawFogBank(canvas: Canvas, crestY: number, opacity: number): void {
  const random = createRandom(crestY);
  const crest = scatterPositions(random, -300, STAGE_WIDTH + 300, 20).map((x, index) => ({
    x,
    y: crestY + random(4, 22) * (index % 2 === 0 ? 1 : -1),
  }));
  const stops = createFadeStops(SLOTS.haze, [opacity * 0.35, opacity, opacity * 0.4, 0]);
  canvas.fill(
    closeLine(smoothLine(crest), crestY + 100),
    createVerticalGradient(crestY - 16, crestY + 100, stops),
  );
}

/** Fog, haze, smoke and dust: the light's haze color, densest at the horizon. */
export function drawFog(canvas: Canvas): void {
  const { view, skyBand } = canvas;
  const horizonY = getHorizonY(canvas);
  const top = Math.max(skyBand.y, horizonY - 170);
  canvas.addLayer({ opacities: [bindNumber("fogDensity")] }, () => {
    canvas.fill(
      createRect(view.x, top, view.width, STAGE_HEIGHT - top),
      createVerticalGradient(top, STAGE_HEIGHT, createFadeStops(SLOTS.haze, [0, 0.52, 0.24, 0])),
    );
    drawFogBank(canvas, horizonY + 30, 0.5);
    if (!canvas.isGlance) drawFogBank(canvas, horizonY + 115, 0.42);
  });
}
