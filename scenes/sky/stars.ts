import type { Canvas } from "../canvas";
import type { Rect } from "../drawing";
import { bindOpacity, NIGHT_SKY_OPACITIES } from "../kit/bindings";
import type { Point } from "../kit/outline";
import { createFadeStops, createVerticalGradient } from "../kit/paint";
import { createDiamond, createEllipse } from "../kit/primitives";
import { createRandom, scatterPositions } from "../kit/random";
import { SLOTS } from "../materials";
import { getHorizonY } from "./skyGradient";

function isBehindText({ x, y }: Point, region?: Rect): boolean {
  if (!region) return false;
  return x > region.x - 4 && x < region.x + region.width + 4 && y < region.y + region.height + 4;
}

/** Bright stars appear at dusk and faint ones at night. Only faint ones lie behind text. */
export function drawStars(canvas: Canvas): void {
  const { view, scale, text, isGlance } = canvas;
  const horizonY = getHorizonY(canvas);
  const random = createRandom("stars");
  const scatterStars = (count: number) =>
    scatterPositions(random, view.y, horizonY, count).map((y) => ({
      x: view.x + random(0, view.width),
      y,
    }));
  const createPaint = (opacities: number[]) =>
    createVerticalGradient(view.y, horizonY, createFadeStops(SLOTS.star, opacities));

  const faintStars = scatterStars(
    isGlance ? 36 : Math.round(Math.sqrt(view.width * scale) * 5.2),
  ).map(({ x, y }) => createDiamond(x, y, random(0.55, isGlance ? 0.85 : 1.25) / scale));
  canvas.addLayer({ opacities: NIGHT_SKY_OPACITIES }, () =>
    canvas.fill(
      faintStars,
      createPaint(text.header ? [0.38, 0.32, 0.27, 0.15] : [0.6, 0.6, 0.5, 0.15]),
    ),
  );

  const brightStars = scatterStars(isGlance ? 14 : 30)
    .filter((star) => !isBehindText(star, text.header ?? text.sidebar))
    .map(({ x, y }) => createEllipse(x, y, random(0.5, isGlance ? 0.7 : 1.15) / scale));
  const opacities = [bindOpacity("darkness", 0.1, 0.8), bindOpacity("skyClarity", 0.4, 1)];
  canvas.addLayer({ opacities }, () =>
    canvas.fill(brightStars, createPaint([1, 1, 0.95, 0.85, 0])),
  );
}
