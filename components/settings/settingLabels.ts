import type { Units } from "@/utils/units";

/** Example: "°F · mph · ft". */
export function describeUnits({ tempUnit, speedUnit, heightUnit }: Units): string {
  return `°${tempUnit} · ${speedUnit} · ${heightUnit}`;
}
