// The finite set of palettes for renderers that mix no colors: the watch and the widgets.
import type { Moment } from "@/almanac/moment";
import type { SceneId } from "@/almanac/sceneId";
import { SOLAR_PHASES, type SolarPhase } from "@/almanac/sky/sun";
import type { LightNumbers, Palette } from "./drawing";
import { ATMOSPHERE_IDS, getAtmosphere } from "./light/atmospheres";
import { getLighting, type Lighting } from "./light/lighting";
import { getLightNumbers } from "./light/lightNumbers";
import { buildPalette } from "./palette";

const ELEVATION_DEG_BY_PHASE = { night: -18, dawn: 0, dusk: -2, golden: 10, day: 30 };

function formatKey(phase: SolarPhase, { atmosphereId, litSide }: Lighting): string {
  return `${phase}.${atmosphereId}.${litSide}`;
}

const LIGHTINGS_BY_KEY = new Map<string, Lighting>();
for (const phase of SOLAR_PHASES) {
  for (const atmosphereId of ATMOSPHERE_IDS) {
    for (const litSide of ["left", "right"] as const) {
      if (litSide === "right" && getAtmosphere(atmosphereId).isDiffuse) continue;
      const sunElevationDeg = ELEVATION_DEG_BY_PHASE[phase];
      const lighting = { sunElevationDeg, isSunRising: phase === "dawn", atmosphereId, litSide };
      LIGHTINGS_BY_KEY.set(formatKey(phase, lighting), lighting);
    }
  }
}

/** Each key is "phase.atmosphere.side", such as "golden.clear.right". */
export const PALETTE_KEYS = [...LIGHTINGS_BY_KEY.keys()];

function getKeyLighting(key: string): Lighting {
  const lighting = LIGHTINGS_BY_KEY.get(key);
  if (!lighting) throw new Error(`Unknown palette key "${key}".`);
  return lighting;
}

export function getPaletteKey(moment: Moment, latitude: number): string {
  return formatKey(moment.sun.phase, getLighting(moment, latitude));
}

export function getKeyPalette(sceneId: SceneId, key: string): Palette {
  return buildPalette(sceneId, getKeyLighting(key));
}

export function getKeyLightNumbers(key: string): LightNumbers {
  return getLightNumbers(getKeyLighting(key));
}
