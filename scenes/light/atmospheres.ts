import type { WEATHER_LIGHTS } from "./weatherLights";

/** How the weather changes the light. */
export interface Atmosphere {
  light: keyof typeof WEATHER_LIGHTS;
  /** Weight of `light` against the clear-sky light, 0–1. */
  weight: number;
  /** Multiplies the optical depth of the haze; 1 in clear air. */
  hazeFactor: number;
  /** The light has no direction, so the faces do not follow the sun. */
  isDiffuse?: boolean;
  /** Lamps are also on by day. */
  isDim?: boolean;
}

const ATMOSPHERES = {
  clear: { light: "overcast", weight: 0, hazeFactor: 1 },
  heat: { light: "haze", weight: 0.4, hazeFactor: 1.3 },
  frost: { light: "snow", weight: 0.35, hazeFactor: 1.1 },
  showers: { light: "drizzle", weight: 0.45, hazeFactor: 1.1 },
  broken: { light: "overcast", weight: 0.72, hazeFactor: 1.1 },
  haze: { light: "haze", weight: 0.92, hazeFactor: 3 },
  smoke: { light: "smoke", weight: 0.85, hazeFactor: 2.8, isDiffuse: true },
  overcast: { light: "overcast", weight: 0.96, hazeFactor: 1.2, isDiffuse: true },
  drizzle: { light: "drizzle", weight: 0.94, hazeFactor: 2, isDiffuse: true },
  rain: { light: "rain", weight: 0.92, hazeFactor: 1.6, isDiffuse: true, isDim: true },
  storm: { light: "storm", weight: 0.95, hazeFactor: 1.6, isDiffuse: true, isDim: true },
  snow: { light: "snow", weight: 0.92, hazeFactor: 2.4, isDiffuse: true, isDim: true },
  fog: { light: "fog", weight: 0.94, hazeFactor: 3.6, isDiffuse: true, isDim: true },
} satisfies Record<string, Atmosphere>;

export type AtmosphereId = keyof typeof ATMOSPHERES;

export const ATMOSPHERE_IDS = Object.keys(ATMOSPHERES) as AtmosphereId[];

export function getAtmosphere(atmosphereId: AtmosphereId): Atmosphere {
  return ATMOSPHERES[atmosphereId];
}
