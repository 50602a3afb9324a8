import cloud from "@iconify-icons/wi/cloud";
import cloudy from "@iconify-icons/wi/cloudy";
import dayCloudy from "@iconify-icons/wi/day-cloudy";
import dayHaze from "@iconify-icons/wi/day-haze";
import dayShowers from "@iconify-icons/wi/day-showers";
import daySnow from "@iconify-icons/wi/day-snow";
import daySunny from "@iconify-icons/wi/day-sunny";
import daySunnyOvercast from "@iconify-icons/wi/day-sunny-overcast";
import dust from "@iconify-icons/wi/dust";
import fog from "@iconify-icons/wi/fog";
import hail from "@iconify-icons/wi/hail";
import hot from "@iconify-icons/wi/hot";
import hurricane from "@iconify-icons/wi/hurricane";
import nightCloudy from "@iconify-icons/wi/night-alt-cloudy";
import nightPartlyCloudy from "@iconify-icons/wi/night-alt-partly-cloudy";
import nightShowers from "@iconify-icons/wi/night-alt-showers";
import nightSnow from "@iconify-icons/wi/night-alt-snow";
import nightClear from "@iconify-icons/wi/night-clear";
import nightFog from "@iconify-icons/wi/night-fog";
import rain from "@iconify-icons/wi/rain";
import rainMix from "@iconify-icons/wi/rain-mix";
import smoke from "@iconify-icons/wi/smoke";
import snow from "@iconify-icons/wi/snow";
import snowflake from "@iconify-icons/wi/snowflake-cold";
import sprinkle from "@iconify-icons/wi/sprinkle";
import strongWind from "@iconify-icons/wi/strong-wind";
import thermometer from "@iconify-icons/wi/thermometer";
import thunderstorm from "@iconify-icons/wi/thunderstorm";
import tornado from "@iconify-icons/wi/tornado";
import type { ConditionKind } from "@/almanac/weather/conditions";
import type { IconSource } from "./Icon";

const DAY_ICONS: Record<ConditionKind, IconSource> = {
  clear: daySunny,
  mostlyClear: daySunnyOvercast,
  partlyCloudy: dayCloudy,
  mostlyCloudy: cloud,
  cloudy,
  fog,
  haze: dayHaze,
  smoke,
  dust,
  wind: strongWind,
  hot,
  frigid: snowflake,
  drizzle: sprinkle,
  sunShowers: dayShowers,
  rain,
  heavyRain: rain,
  scatteredStorms: thunderstorm,
  thunderstorm,
  hurricane,
  tornado,
  sunFlurries: daySnow,
  flurries: snow,
  snow,
  heavySnow: snow,
  blizzard: snow,
  sleet: rainMix,
  hail,
  unknown: thermometer,
};

// Replacements for the day icons that show a sun.
const NIGHT_ICONS: Partial<Record<ConditionKind, IconSource>> = {
  clear: nightClear,
  hot: nightClear,
  mostlyClear: nightPartlyCloudy,
  partlyCloudy: nightCloudy,
  haze: nightFog,
  sunShowers: nightShowers,
  sunFlurries: nightSnow,
};

export function getConditionIcon(kind: ConditionKind, isDaytime: boolean): IconSource {
  return isDaytime ? DAY_ICONS[kind] : (NIGHT_ICONS[kind] ?? DAY_ICONS[kind]);
}
