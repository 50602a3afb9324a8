import type { Moment } from "@/almanac/moment";
import { MID_TIDE_LEVEL } from "@/almanac/tides/tideState";
import type { WeatherState } from "@/almanac/weather/weatherState";
import { getFraction, lerp } from "@/utils/math";
import type { PositionNumbers, SceneNumbers, WeatherNumbers } from "./drawing";
import { getLighting } from "./light/lighting";
import { getLightNumbers } from "./light/lightNumbers";
import { getRightwardComponent, projectAzimuth, projectElevation } from "./skyProjection";
import { getWeatherStyle } from "./weatherStyles";

const GALE_KPH = 60;

// A light westerly, for reports that carry no wind.
const DEFAULT_WIND = { windKph: 10, windDirDeg: 270 };

function getWindSlant(weather: WeatherState | null, latitude: number): number {
  const { windKph, windDirDeg } = weather && weather.source !== "daily" ? weather : DEFAULT_WIND;
  // `windDirDeg` is the bearing that the wind comes from.
  const rightward = -getRightwardComponent(windDirDeg ?? DEFAULT_WIND.windDirDeg, latitude);
  // A wind along the line of sight keeps half of its strength, so that a gale never looks calm.
  const strength = getFraction(windKph, 0, GALE_KPH) * lerp(0.5, 1, Math.abs(rightward));
  // Each change of slant redraws the rain, so small changes are rounded away.
  const rounded = Math.ceil(strength * 10) / 10;
  return (rightward < 0 ? -1 : 1) * Math.max(rounded, getWeatherStyle(weather).minWind ?? 0);
}

export function getWeatherNumbers(weather: WeatherState | null, latitude: number): WeatherNumbers {
  const style = getWeatherStyle(weather);
  return {
    skyClarity: style.clarity ?? 0,
    cloudCover: style.clouds ?? 0,
    rainIntensity: style.rain ?? 0,
    snowIntensity: style.snow ?? 0,
    fogDensity: style.fog ?? 0,
    lightningOpacity: style.lightning ?? 0,
    windSlant: getWindSlant(weather, latitude),
  };
}

export function getPositionNumbers({ sun, moon, tide }: Moment, latitude: number): PositionNumbers {
  return {
    tideLevel: tide?.level ?? MID_TIDE_LEVEL,
    sunX: projectAzimuth(sun.azimuthDeg, latitude),
    sunY: projectElevation(sun.elevationDeg, sun.azimuthDeg),
    moonX: projectAzimuth(moon.azimuthDeg, latitude),
    moonY: projectElevation(moon.elevationDeg, moon.azimuthDeg),
    moonIllumination: moon.illumination,
    moonLimbAngleDeg: moon.brightLimbAngleDeg,
    moonNorthAngleDeg: moon.northAngleDeg,
  };
}

export function getSceneNumbers(moment: Moment, latitude: number): SceneNumbers {
  return {
    ...getPositionNumbers(moment, latitude),
    ...getWeatherNumbers(moment.weather, latitude),
    ...getLightNumbers(getLighting(moment, latitude)),
  };
}
