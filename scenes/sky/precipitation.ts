import { toRadians } from "@/utils/math";
import type { Canvas } from "../canvas";
import type { Binding } from "../drawing";
import { bindNumber, bindOpacity } from "../kit/bindings";
import { parseOutlines, transformOutline } from "../kit/outline";
import { createSolid } from "../kit/paint";
import { createRandom, scatterPositions } from "../kit/random";
import { SLOTS } from "../materials";

interface ParticleField {
  /** Variants around (0, 0), in points. Whole numbers keep the path data short. */
  particles: string;
  /** Particles in one vertical period of the pattern, on an upright phone. */
  countPerTile: number;
  /** Stage units per second. */
  speed: number;
  opacity: number;
  intensity: Binding;
}

const MAX_SLANT_DEG = 20;
// The light and the heavy field of each kind share a speed, so that one view scrolls both.
const RAIN_SPEED = 680;
const SNOW_SPEED = 48;
const TILES_PER_VIEW = 4;
/** In points. */
const PHONE_FIELD_WIDTH = 635;
/** Below this many points per stage unit, particles are drawn at half size. */
const SMALL_CROP_SCALE = 0.38;

/** Draws a vertically periodic field that covers the view at every slant, and falls by one period. */
function drawParticleField(canvas: Canvas, field: ParticleField): void {
  const { view, scale, isGlance } = canvas;
  const random = createRandom(field.countPerTile);
  const pivot = { x: view.x + view.width / 2, y: view.y + view.height / 2 };
  const slantRad = toRadians(MAX_SLANT_DEG);
  const width = view.width * Math.cos(slantRad) + view.height * Math.sin(slantRad);
  const height = view.height * Math.cos(slantRad) + view.width * Math.sin(slantRad);
  const roundToPoint = (length: number) => Math.round(length * scale) / scale;
  const period = roundToPoint(height / TILES_PER_VIEW);
  // A scrolling field needs one more tile above the view.
  const tileCount = isGlance ? TILES_PER_VIEW : TILES_PER_VIEW + 1;
  const count = Math.round(
    field.countPerTile * (isGlance ? 0.28 : (width * scale) / PHONE_FIELD_WIDTH),
  );
  const variants = parseOutlines(field.particles);
  const particleScale = (scale < SMALL_CROP_SCALE ? 0.5 : 1) / scale;

  const particles = scatterPositions(random, -width / 2, width / 2, count).flatMap(
    (offsetX, index) => {
      const variant = variants[index % variants.length] ?? [];
      const x = pivot.x + roundToPoint(offsetX);
      const lowestY = pivot.y + roundToPoint(height / 2 - random(0, period));
      return Array.from({ length: tileCount }, (_, tile) =>
        transformOutline(variant, { x, y: lowestY - tile * period, scale: particleScale }),
      );
    },
  );
  const fall = { distance: period, durationMs: (period / field.speed) * 1000 };
  const rotationDeg = bindNumber("windSlant", 0, -MAX_SLANT_DEG);
  canvas.addLayer({ pivot, rotationDeg, opacities: [field.intensity], fall }, () =>
    canvas.fill(particles, createSolid(SLOTS.precipitation, field.opacity)),
  );
}

export function drawRain(canvas: Canvas): void {
  drawParticleField(canvas, {
    particles: "M0-12 1 0-1 0 M0-18 1 0-1 0 M0-24 1 0 0 0",
    countPerTile: 76,
    speed: RAIN_SPEED,
    opacity: 0.52,
    intensity: bindOpacity("rainIntensity", 0, 0.4),
  });
  drawParticleField(canvas, {
    particles: "M0-48 1 0-1 0 M0-72 1 0-1 0",
    countPerTile: 44,
    speed: RAIN_SPEED,
    opacity: 0.44,
    intensity: bindOpacity("rainIntensity", 0.5, 0.9),
  });
}

export function drawSnow(canvas: Canvas): void {
  drawParticleField(canvas, {
    particles: "M-2 0 0-2 2 0 0 2 M-1-1 1-2 2 0 0 1 M-2 0-1-2 1-1 0 1",
    countPerTile: 56,
    speed: SNOW_SPEED,
    opacity: 0.95,
    intensity: bindOpacity("snowIntensity", 0, 0.4),
  });
  drawParticleField(canvas, {
    particles: "M0-2Q2-2 2 0 2 2 0 2-2 2-2 0-2-2 0-2 M0-3Q3-3 3 0 3 3 0 3-3 3-3 0-3-3 0-3",
    countPerTile: 25,
    speed: SNOW_SPEED,
    opacity: 0.95,
    intensity: bindOpacity("snowIntensity", 0.45, 0.8),
  });
}
