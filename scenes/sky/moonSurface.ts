import { toRadians } from "@/utils/math";
import { createControl, type Outline, type Point } from "../kit/outline";
import { createEllipse } from "../kit/primitives";
import { createRandom } from "../kit/random";

/** A roughly circular area, in selenographic degrees. East is on the right with north up. */
export interface LunarFeature {
  name: string;
  lat: number;
  lon: number;
  radiusDeg: number;
}

export const MARIA: LunarFeature[] = [
  { name: "Imbrium", lat: 33, lon: -16, radiusDeg: 17 },
  { name: "Serenitatis", lat: 28, lon: 17.5, radiusDeg: 11 },
  { name: "Tranquillitatis", lat: 8.5, lon: 31, radiusDeg: 13.5 },
  { name: "Crisium", lat: 17, lon: 59, radiusDeg: 9 },
  { name: "Fecunditatis", lat: -6, lon: 51, radiusDeg: 11.5 },
  { name: "Nectaris", lat: -15, lon: 35, radiusDeg: 6 },
  { name: "Asperitatis", lat: -5, lon: 28, radiusDeg: 4.5 },
  { name: "Vaporum", lat: 13, lon: 4, radiusDeg: 5.5 },
  { name: "Aestuum", lat: 9, lon: -8, radiusDeg: 5.5 },
  { name: "Nubium", lat: -21, lon: -17, radiusDeg: 10.5 },
  { name: "Humorum", lat: -24, lon: -39, radiusDeg: 7 },
  { name: "Cognitum", lat: -8, lon: -25, radiusDeg: 9 },
  { name: "Insularum", lat: 7.5, lon: -31, radiusDeg: 10 },
  { name: "Procellarum, north", lat: 36, lon: -54, radiusDeg: 13 },
  { name: "Procellarum, center", lat: 16, lon: -54, radiusDeg: 17 },
  { name: "Procellarum, south", lat: -2, lon: -45, radiusDeg: 11 },
  { name: "Frigoris, west", lat: 57, lon: -30, radiusDeg: 5 },
  { name: "Frigoris, center west", lat: 59, lon: -13, radiusDeg: 5 },
  { name: "Frigoris, center east", lat: 57, lon: 4, radiusDeg: 5 },
  { name: "Frigoris, east", lat: 55, lon: 20, radiusDeg: 5 },
];

/** Projects `features` orthographically onto a disc, each as a curve with `controlCount` controls. */
export function projectFeatures(
  features: LunarFeature[],
  center: Point,
  radius: number,
  controlCount: number,
): Outline[] {
  const random = createRandom("moon");
  const cornerFactor = 1 / Math.cos(Math.PI / controlCount);
  return features.map((feature) =>
    Array.from({ length: controlCount }, (_, index) => {
      const angle = (2 * Math.PI * index) / controlCount;
      const distanceDeg = feature.radiusDeg * cornerFactor * random(0.84, 1.18);
      const lat = toRadians(feature.lat + distanceDeg * Math.sin(angle));
      const lon = toRadians(feature.lon + (distanceDeg * Math.cos(angle)) / Math.cos(lat));
      return createControl(
        center.x + radius * Math.cos(lat) * Math.sin(lon),
        center.y - radius * Math.sin(lat),
      );
    }),
  );
}

/** Returns the lit part of the disc at `stepCount + 1` illuminations from 0 to 1, lit from above. */
export function createPhaseOutlines({ x, y }: Point, radius: number, stepCount: number): Outline[] {
  const limb = createEllipse(x, y, radius).filter((point) => point.y < y);
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    // The terminator is the limb scaled by the cosine of the phase angle.
    const factor = 1 - (2 * step) / stepCount;
    const terminator = limb.map((point) => createControl(point.x, y + (point.y - y) * factor));
    return [{ x: x - radius, y }, ...limb, { x: x + radius, y }, ...terminator.reverse()];
  });
}
