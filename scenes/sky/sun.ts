import type { Canvas } from "../canvas";
import { bindConstant, bindNumber, bindOpacity } from "../kit/bindings";
import { drawGlow } from "../kit/lamps";
import { createRadialGradient } from "../kit/paint";
import { createEllipse } from "../kit/primitives";
import { SLOTS } from "../materials";
import { bindBodyPosition, getBodyRadius } from "./bodyPosition";

/** Draws the halo around the sun, and the wide glow on the horizon that outlasts sunset. */
export function drawSunGlow(canvas: Canvas): void {
  const position = bindBodyPosition(canvas, "sun");
  const { pivot, x } = position;
  const clarity = bindNumber("skyClarity", 0.15, 1);
  const twilightOpacities = [
    clarity,
    bindOpacity("sunY", -0.48, -0.15),
    bindOpacity("sunY", 0.65, 0.3),
  ];
  canvas.addLayer({ pivot, x, scaleY: bindConstant(0.4), opacities: twilightOpacities }, () =>
    drawGlow(canvas, { ...pivot, radius: 480, opacity: 1, slot: SLOTS.glow }),
  );
  canvas.addLayer({ ...position, opacities: [clarity, bindOpacity("sunY", -0.3, 0)] }, () =>
    drawGlow(canvas, { ...pivot, radius: 190, opacity: 0.7, slot: SLOTS.glow }),
  );
}

export function drawSun(canvas: Canvas): void {
  const position = bindBodyPosition(canvas, "sun");
  const { pivot } = position;
  const coronaRadius = getBodyRadius(canvas) / 0.58;
  // The disc is gone at -1.5°, shortly after the almanac's sunset at -0.83°.
  const opacities = [bindOpacity("skyClarity", 0, 0.6), bindOpacity("sunY", -0.095, -0.05)];
  canvas.addLayer({ ...position, opacities }, () =>
    canvas.fill(
      createEllipse(pivot.x, pivot.y, coronaRadius),
      createRadialGradient(pivot, coronaRadius, [
        { slot: SLOTS.sun, offset: 0.57 },
        { slot: SLOTS.sun, offset: 0.59, opacity: 0.42 },
        { slot: SLOTS.sun, offset: 0.75, opacity: 0.16 },
        { slot: SLOTS.sun, opacity: 0 },
      ]),
    ),
  );
}
