import { toRadians } from "@/utils/math";
import type { Canvas } from "../canvas";
import type { Binding, Motion } from "../drawing";
import { bindNumber, bindOpacity } from "../kit/bindings";
import type { Outline } from "../kit/outline";
import { createSolid } from "../kit/paint";
import { createDiamond, createEllipse } from "../kit/primitives";
import { createRandom, scatterPositions } from "../kit/random";
import { SLOTS } from "../materials";
import { drawHeaderSky } from "./skyGradient";

interface ParticleField {
  /** `size` is 0.6–1, times the enlargement of a glance crop. */
  createParticle: (x: number, y: number, size: number) => Outline;
  /** Particles in one vertical period of the pattern. */
  countPerTile: number;
  /** Stage units per second. */
  speed: number;
  opacity: number;
  intensity: Binding;
}

const MAX_SLANT_DEG = 24;
const TILES_PER_VIEW = 3;

/** Draws a vertically periodic field that covers the view at every slant, and falls by one period. */
function drawParticleField(canvas: Canvas, field: ParticleField): void {
  const { view, isGlance } = canvas;
  const random = createRandom(field.speed);
  const pivot = { x: view.x + view.width / 2, y: view.y + view.height / 2 };
  const sine = Math.sin(toRadians(MAX_SLANT_DEG));
  const width = view.width + view.height * sine;
  const height = view.height + view.width * sine;
  const period = height / TILES_PER_VIEW;
  const count = Math.round(field.countPerTile * (isGlance ? 0.3 : 1));
  const particles = scatterPositions(
    random,
    pivot.x - width / 2,
    pivot.x + width / 2,
    count,
  ).flatMap((x) => {
    const lowestY = pivot.y + height / 2 - random(0, period);
    const size = random(0.6, 1) * (isGlance ? 1.8 : 1);
    // One more tile waits above the view, unless the field never moves.
    const tileCount = isGlance ? TILES_PER_VIEW : TILES_PER_VIEW + 1;
    return Array.from({ length: tileCount }, (_, tile) =>
      field.createParticle(x, lowestY - tile * period, size),
    );
  });
  const fall: Motion = {
    durationMs: (period / field.speed) * 1000,
    easing: "linear",
    keyframes: [{ at: 0 }, { at: 1, y: period }],
  };
  const rotationDeg = bindNumber("windSlant", 0, -MAX_SLANT_DEG);
  canvas.addLayer({ pivot, rotationDeg, opacities: [field.intensity], motions: [fall] }, () =>
    canvas.fill(particles, createSolid(SLOTS.precipitation, field.opacity)),
  );
}

function createStreak(x: number, y: number, width: number, length: number): Outline {
  return [
    { x, y: y - length },
    { x: x + width / 2, y },
    { x: x - width / 2, y },
  ];
}

export function drawRain(canvas: Canvas): void {
  drawParticleField(canvas, {
    createParticle: (x, y, size) => createStreak(x, y, 1.5 * size, 28 * size),
    countPerTile: 72,
    speed: 520,
    opacity: 0.5,
    intensity: bindOpacity("rainIntensity", 0, 0.4),
  });
  drawParticleField(canvas, {
    createParticle: (x, y, size) => createStreak(x, y, 2.1 * size, 72 * size),
    countPerTile: 40,
    speed: 900,
    opacity: 0.5,
    intensity: bindOpacity("rainIntensity", 0.5, 0.95),
  });
}

export function drawSnow(canvas: Canvas): void {
  drawParticleField(canvas, {
    createParticle: (x, y, size) => createDiamond(x, y, 2.2 * size),
    countPerTile: 52,
    speed: 34,
    opacity: 0.85,
    intensity: bindOpacity("snowIntensity", 0, 0.4),
  });
  drawParticleField(canvas, {
    createParticle: (x, y, size) => createEllipse(x, y, Math.min(3.9, 3.4 * size)),
    countPerTile: 20,
    speed: 62,
    opacity: 0.9,
    intensity: bindOpacity("snowIntensity", 0.45, 0.85),
  });
}

/** Dims the rain and snow that pass behind a header. */
export function drawPrecipitationScrim(canvas: Canvas): void {
  canvas.addLayer({ opacities: [bindOpacity("rainIntensity", 0, 0.3)] }, () =>
    drawHeaderSky(canvas, 0.55),
  );
  canvas.addLayer({ opacities: [bindOpacity("snowIntensity", 0, 0.3)] }, () =>
    drawHeaderSky(canvas, 0.72),
  );
}
