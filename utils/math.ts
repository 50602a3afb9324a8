export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

/** Linear interpolation: `start` at `fraction` 0, `end` at `fraction` 1. */
export function lerp(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** Returns the position of `value` between `start` and `end`, clamped to 0–1. */
export function getFraction(value: number, start: number, end: number): number {
  return clamp((value - start) / (end - start), 0, 1);
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Wraps `degrees` into [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}
