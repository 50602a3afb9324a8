import type { Canvas } from "../canvas";
import { bindNumber } from "../kit/bindings";
import { getHorizonY } from "./skyGradient";

/** Returns layer options that move shapes drawn around `pivot` to the body's position. */
export function bindBodyPosition(canvas: Canvas, body: "sun" | "moon") {
  const { x, width, height } = canvas.skyBand;
  return {
    pivot: { x, y: getHorizonY(canvas) },
    x: bindNumber(`${body}X`, 0, width),
    y: bindNumber(`${body}Y`, 0, -height),
  };
}

/** In stage units. A glance crop enlarges the discs, so that the moon's phase stays legible. */
export function getBodyRadius(canvas: Canvas): number {
  return canvas.isGlance ? 30 : 23;
}
