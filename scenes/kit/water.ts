import { lerp } from "@/utils/math";
import type { Canvas } from "../canvas";
import type { Binding, Paint, Slot } from "../drawing";
import { STAGE_WIDTH } from "../landscape";
import { SLOTS } from "../materials";
import { bindNumber, bindOpacity } from "./bindings";
import { createSwayMotion } from "./motions";
import { createFadeStops, createVerticalGradient } from "./paint";
import { createLens } from "./primitives";
import { createRandom, scatterPositions } from "./random";

/** Open water: the sky's reflection at `top`, deep color at `bottom`. */
export function createWaterGradient(top: number, bottom: number): Paint {
  return createVerticalGradient(top, bottom, [
    SLOTS.waterFar,
    { slot: SLOTS.waterMiddle, offset: 0.35 },
    SLOTS.water,
  ]);
}

/** Draws one shape: `count` ripples across the stage, which grow toward `bottom`. */
export function drawRipples(canvas: Canvas, top: number, bottom: number, count = 170): void {
  const random = createRandom("ripples");
  const ripples = scatterPositions(
    random,
    0.1,
    1,
    canvas.isGlance ? Math.ceil(count / 3) : count,
  ).map((nearness) =>
    createLens(
      random(0, STAGE_WIDTH),
      lerp(top, bottom, nearness ** 1.6),
      random(16, 52) * (0.5 + nearness),
      lerp(0.6, 1.9, nearness),
    ),
  );
  canvas.fill(
    ripples,
    createVerticalGradient(top, bottom, createFadeStops(SLOTS.skyLower, [0.5, 0.3])),
  );
}

/** Draws the column of reflections under the sun and under the moon, while each is up. */
export function drawGlitter(canvas: Canvas, top: number, bottom: number): void {
  const { x, width } = canvas.skyBand;
  const random = createRandom("glitter");
  // Two interleaved sets sway in opposite directions, which reads as shimmer.
  const glintSets = (canvas.isGlance ? [1] : [1, -1]).map((direction) => ({
    motion: createSwayMotion({ x: 5 * direction, opacity: 0.55 }, 4200 + 700 * direction),
    glints: scatterPositions(random, 0.03, 1, canvas.isGlance ? 20 : 28).map((nearness) => {
      const offset = random(-1, 1) * random(0.3, 1);
      return createLens(
        x + offset * lerp(14, 62, nearness),
        lerp(top, bottom, nearness ** 1.6),
        random(20, 52) * (1.1 - Math.abs(offset) * 0.8),
        lerp(0.9, 2.6, nearness) * (canvas.isGlance ? 1.8 : 1),
      );
    }),
  }));

  function drawColumn(body: "sun" | "moon", slot: Slot, bodyOpacities: Binding[]) {
    const opacities = [
      bindOpacity(`${body}Y`, -0.05, 0.03),
      bindOpacity("skyClarity", 0.3, 1),
      ...bodyOpacities,
    ];
    const paint = createVerticalGradient(top, bottom, createFadeStops(slot, [0.95, 0.75, 0.3]));
    for (const { motion, glints } of glintSets) {
      canvas.addLayer({ x: bindNumber(`${body}X`, 0, width), opacities, motions: [motion] }, () =>
        canvas.fill(glints, paint),
      );
    }
  }

  drawColumn("sun", SLOTS.glitter, [bindNumber("sunY", 1.3, 0.4)]);
  drawColumn("moon", SLOTS.moon, [
    bindOpacity("darkness", 0.4, 1),
    bindNumber("moonIllumination", 0, 0.9),
  ]);
}
