import type { Canvas } from "../canvas";
import { bindNumber, bindOpacity, NIGHT_SKY_OPACITIES } from "../kit/bindings";
import { drawGlow } from "../kit/lamps";
import { parseOutlines } from "../kit/outline";
import { createSolid } from "../kit/paint";
import { createEllipse } from "../kit/primitives";
import { SLOTS } from "../materials";
import { bindBodyPosition, getBodyRadius } from "./bodyPosition";
import { createPhaseOutlines, MARIA, projectOntoDisc } from "./moonSurface";

const ABOVE_HORIZON_OPACITY = bindOpacity("moonY", -0.08, -0.02);

export function drawMoonGlow(canvas: Canvas): void {
  const position = bindBodyPosition(canvas, "moon");
  const opacities = [
    ABOVE_HORIZON_OPACITY,
    bindNumber("skyClarity", 0.25, 1),
    bindNumber("darkness"),
    bindNumber("moonIllumination", 0, 1.3),
  ];
  canvas.addLayer({ ...position, opacities }, () =>
    drawGlow(canvas, { ...position.pivot, radius: 150, opacity: 0.3, slot: SLOTS.precipitation }),
  );
}

export function drawMoon(canvas: Canvas): void {
  const position = bindBodyPosition(canvas, "moon");
  const { pivot } = position;
  const radius = getBodyRadius(canvas);
  const phaseStepCount = canvas.isGlance ? 16 : 32;
  const opacities = [
    ABOVE_HORIZON_OPACITY,
    bindOpacity("skyClarity", 0, 0.7),
    bindNumber("darkness", 0.6, 1.4),
  ];

  // The earthlit disc hides the stars behind the unlit part.
  const earthshineOpacities = [ABOVE_HORIZON_OPACITY, ...NIGHT_SKY_OPACITIES];
  canvas.addLayer({ ...position, opacities: earthshineOpacities }, () =>
    canvas.fill(createEllipse(pivot.x, pivot.y, radius * 0.985), SLOTS.haze),
  );
  canvas.addLayer(
    {
      ...position,
      opacities,
      rotationDeg: bindNumber("moonLimbAngleDeg"),
      shapeIndex: bindNumber("moonIllumination", 0, phaseStepCount),
    },
    () =>
      createPhaseOutlines(pivot, radius, phaseStepCount).forEach((phase) =>
        canvas.fill(phase, SLOTS.moon),
      ),
  );
  const maria = parseOutlines(MARIA).map((mare) => projectOntoDisc(mare, pivot, radius));
  // The maria have the color of the earthlit disc, so they show only on the lit part.
  canvas.addLayer(
    {
      ...position,
      opacities: [...opacities, bindOpacity("moonIllumination", 0.1, 0.5)],
      rotationDeg: bindNumber("moonNorthAngleDeg"),
    },
    () => canvas.fill(maria, createSolid(SLOTS.haze, 0.24)),
  );
}
