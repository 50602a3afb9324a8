import type { Units } from "@/utils/units";

/** Example: "°F · mph · ft". */
export function describeUnits({ tempUnit, speedUnit, heightUnit }: Units): string {
  return `°${tempUnit} · ${speedUnit} · ${heightUnit}`;
}

/** Example: "60%". */
export function describeBrightness(brightness: number): string {
  return `${Math.round(brightness * 100)}%`;
}
