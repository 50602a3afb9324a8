import type { Canvas } from "@/scenes/canvas";
import type { Paint } from "@/scenes/drawing";
import { NIGHT_SKY_OPACITIES } from "@/scenes/kit/bindings";
import type { Outline, Point } from "@/scenes/kit/outline";
import { createRadialGradient } from "@/scenes/kit/paint";
import { createRect } from "@/scenes/kit/primitives";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { snapOutline } from "@/scenes/kit/snap";
import { HORIZON_Y, MATERIALS } from "./materials";

const { auroraGreen, auroraViolet } = MATERIALS;

interface Arc {
  left: number;
  right: number;
  center: Point;
  radius: number;
}

/** The curtain's lower edge is a chain of tangent circles, so that radial gradients follow it. */
const ARCS: Arc[] = [
  { left: 0, right: 595, center: { x: 270, y: 1249.5 }, radius: 800 },
  { left: 595, right: 985, center: { x: 790, y: 80 }, radius: 480 },
  { left: 985, right: 2000, center: { x: 1432, y: 1523.5 }, radius: 1100 },
];

const CURTAIN_HEIGHT = 200;

/** The curtain's light by height above its lower edge. */
const PROFILE = [
  { height: -26, slot: auroraGreen.lit, opacity: 0 },
  { height: -6, slot: auroraGreen.lit, opacity: 0.25 },
  { height: 10, slot: auroraGreen.lit, opacity: 1 },
  { height: 50, slot: auroraGreen.lit, opacity: 0.5 },
  { height: 110, slot: auroraViolet.lit, opacity: 0.42 },
  { height: CURTAIN_HEIGHT, slot: auroraViolet.lit, opacity: 0 },
];

/** Returns 1 when the sky above the arc is outside its circle, and -1 when it is inside. */
function getUpwardSign({ center }: Arc): number {
  return center.y > HORIZON_Y ? 1 : -1;
}

function createCurtainPaint(arc: Arc, peakOpacity: number): Paint {
  const outerRadius = arc.radius + CURTAIN_HEIGHT;
  const stops = PROFILE.map(({ height, slot, opacity }) => ({
    slot,
    opacity: opacity * peakOpacity,
    offset: (arc.radius + height * getUpwardSign(arc)) / outerRadius,
  })).sort((first, second) => first.offset - second.offset);
  return createRadialGradient(arc.center, outerRadius, stops);
}

function createRays(arc: Arc, spacing: number): Outline[] {
  const { left, right, center, radius } = arc;
  const random = createRandom(left + spacing);
  return scatterPositions(random, left, right, Math.round((right - left) / spacing)).map((x) => {
    const y = center.y - getUpwardSign(arc) * Math.sqrt(radius ** 2 - (x - center.x) ** 2);
    const halfWidth = spacing * random(0.12, 0.5);
    const height = CURTAIN_HEIGHT * random(0.7, 1.7);
    return [
      { x: x - halfWidth, y: y + 30 },
      { x: x + height * 0.08, y: y - height },
      { x: x + halfWidth, y: y + 30 },
    ];
  });
}

export function drawAurora(canvas: Canvas): void {
  const raySpacings = canvas.isGlance ? [34] : [52, 23, 11];
  canvas.addLayer({ opacities: NIGHT_SKY_OPACITIES }, () => {
    for (const arc of ARCS) {
      // Whole-point edges leave no seam between neighboring arcs.
      const sky = snapOutline(canvas, createRect(arc.left, 0, arc.right - arc.left, HORIZON_Y));
      canvas.fill(sky, createCurtainPaint(arc, 0.2));
      for (const spacing of raySpacings) {
        const rays = createRays(arc, spacing).map((ray) => snapOutline(canvas, ray));
        canvas.fill(rays, createCurtainPaint(arc, 0.07));
      }
    }
  });
}
