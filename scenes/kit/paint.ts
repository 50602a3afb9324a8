import type { GradientStop, Paint, Slot } from "../drawing";
import type { Point } from "./outline";

/** A bare slot is opaque. Stops without an `offset` are evenly spaced. */
export type StopInput = Slot | { slot: Slot; opacity?: number; offset?: number };

function toStops(inputs: StopInput[]): GradientStop[] {
  const roundToThousandths = (value: number) => Math.round(value * 1000) / 1000;
  return inputs.map((input, index) => {
    const stop: Exclude<StopInput, Slot> = typeof input === "number" ? { slot: input } : input;
    const { slot, opacity = 1, offset = index / (inputs.length - 1) } = stop;
    return { offset: roundToThousandths(offset), slot, opacity: roundToThousandths(opacity) };
  });
}

export function createSolid(slot: Slot, opacity = 1): Paint {
  return { type: "solid", slot, opacity };
}

export function createLinearGradient(start: Point, end: Point, stops: StopInput[]): Paint {
  return { type: "linear", x1: start.x, y1: start.y, x2: end.x, y2: end.y, stops: toStops(stops) };
}

export function createVerticalGradient(top: number, bottom: number, stops: StopInput[]): Paint {
  return createLinearGradient({ x: 0, y: top }, { x: 0, y: bottom }, stops);
}

export function createHorizontalGradient(left: number, right: number, stops: StopInput[]): Paint {
  return createLinearGradient({ x: left, y: 0 }, { x: right, y: 0 }, stops);
}

export function createRadialGradient(center: Point, radius: number, stops: StopInput[]): Paint {
  return { type: "radial", cx: center.x, cy: center.y, radius, stops: toStops(stops) };
}

/** Returns evenly spaced stops of one color, one for each of `opacities`. */
export function createFadeStops(slot: Slot, opacities: number[]): StopInput[] {
  return opacities.map((opacity) => ({ slot, opacity }));
}
