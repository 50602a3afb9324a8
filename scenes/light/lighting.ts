import type { Moment } from "@/almanac/moment";
import type { SolarPhase } from "@/almanac/sky/sun";
import { getFraction, lerp } from "@/utils/math";
import { getRightwardComponent } from "../skyProjection";
import { getWeatherStyle } from "../weatherStyles";
import { getAtmosphere, type AtmosphereId } from "./atmospheres";
import { mixOklab, parseHex, toOklab, type Oklab } from "./color";
import { KEY_LIGHTS, type LightColors } from "./keyLights";
import { WEATHER_LIGHTS } from "./weatherLights";

/** Everything that the colors of a scene depend on. */
export interface Lighting {
  sunElevationDeg: number;
  isSunRising: boolean;
  atmosphereId: AtmosphereId;
  litSide: "left" | "right";
}

const COLOR_NAMES = Object.keys(KEY_LIGHTS.day) as (keyof LightColors<string>)[];
const BLACK: Oklab = { l: 0, a: 0, b: 0 };

/** Lightness of an obscured sky, relative to midday. */
const BRIGHTNESS_BY_PHASE = { night: 0.64, dusk: 0.68, dawn: 0.82, golden: 0.94, day: 1 };
/** Scales the weather's weight, so that each phase keeps some of its hue under cloud. */
const WEATHER_WEIGHT_BY_PHASE = { night: 0.56, dusk: 0.76, dawn: 0.78, golden: 0.8, day: 1 };

export function getLighting({ sun, moon, weather }: Moment, latitude: number): Lighting {
  const { atmosphereId } = getWeatherStyle(weather);
  const source = sun.phase === "night" && moon.elevationDeg > 0 ? moon : sun;
  const isOnRight = getRightwardComponent(source.azimuthDeg, latitude) > 0;
  return {
    sunElevationDeg: sun.elevationDeg,
    isSunRising: sun.isRising,
    atmosphereId,
    litSide: isOnRight && !getAtmosphere(atmosphereId).isDiffuse ? "right" : "left",
  };
}

/** Each blend is centered on a phase threshold: -6°, 6° or 15°. */
export function getKeyBlend({ sunElevationDeg, isSunRising }: Lighting) {
  const twilight = isSunRising ? "dawn" : "dusk";
  const createBlend = (start: SolarPhase, end: SolarPhase, startDeg: number, endDeg: number) => ({
    start,
    end,
    fraction: getFraction(sunElevationDeg, startDeg, endDeg),
  });
  if (sunElevationDeg < 0) return createBlend("night", twilight, -9.5, -2.5);
  if (sunElevationDeg < 10) return createBlend(twilight, "golden", 3, 9);
  return createBlend("golden", "day", 12, 18);
}

export function getLightColors(lighting: Lighting): LightColors<Oklab> {
  const { start, end, fraction } = getKeyBlend(lighting);
  const { light, weight } = getAtmosphere(lighting.atmosphereId);
  const blendByPhase = (values: Record<SolarPhase, number>) =>
    lerp(values[start], values[end], fraction);
  const entries = COLOR_NAMES.map((name) => {
    const readColor = (colors: LightColors<string>) => toOklab(parseHex(colors[name]));
    const clear = mixOklab(readColor(KEY_LIGHTS[start]), readColor(KEY_LIGHTS[end]), fraction);
    const obscured = mixOklab(
      BLACK,
      readColor(WEATHER_LIGHTS[light]),
      blendByPhase(BRIGHTNESS_BY_PHASE),
    );
    return [name, mixOklab(clear, obscured, weight * blendByPhase(WEATHER_WEIGHT_BY_PHASE))];
  });
  return Object.fromEntries(entries) as LightColors<Oklab>;
}
