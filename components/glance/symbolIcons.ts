// Previews substitute the app's icons for SF Symbols, which only Apple's platforms have.
import arrowDown from "@iconify-icons/ic/round-arrow-downward";
import arrowUp from "@iconify-icons/ic/round-arrow-upward";
import chevronDown from "@iconify-icons/ic/round-expand-more";
import lock from "@iconify-icons/ic/outline-lock";
import phoneOff from "@iconify-icons/ic/round-mobile-off";
import phone from "@iconify-icons/ic/round-phone-iphone";
import place from "@iconify-icons/ic/outline-place";
import refresh from "@iconify-icons/ic/round-refresh";
import waves from "@iconify-icons/ic/round-water";
import cloud from "@iconify-icons/wi/cloud";
import dayCloudy from "@iconify-icons/wi/day-cloudy";
import dayHaze from "@iconify-icons/wi/day-haze";
import dayShowers from "@iconify-icons/wi/day-showers";
import daySnow from "@iconify-icons/wi/day-snow";
import daySunny from "@iconify-icons/wi/day-sunny";
import dust from "@iconify-icons/wi/dust";
import fog from "@iconify-icons/wi/fog";
import hail from "@iconify-icons/wi/hail";
import hot from "@iconify-icons/wi/hot";
import humidity from "@iconify-icons/wi/humidity";
import hurricane from "@iconify-icons/wi/hurricane";
import nightCloudy from "@iconify-icons/wi/night-alt-cloudy";
import nightShowers from "@iconify-icons/wi/night-alt-showers";
import nightClear from "@iconify-icons/wi/night-clear";
import nightFog from "@iconify-icons/wi/night-fog";
import rain from "@iconify-icons/wi/rain";
import rainMix from "@iconify-icons/wi/rain-mix";
import smoke from "@iconify-icons/wi/smoke";
import snow from "@iconify-icons/wi/snow";
import snowflake from "@iconify-icons/wi/snowflake-cold";
import sprinkle from "@iconify-icons/wi/sprinkle";
import strongWind from "@iconify-icons/wi/strong-wind";
import sunrise from "@iconify-icons/wi/sunrise";
import sunset from "@iconify-icons/wi/sunset";
import thermometer from "@iconify-icons/wi/thermometer";
import thunderstorm from "@iconify-icons/wi/thunderstorm";
import tornado from "@iconify-icons/wi/tornado";
import umbrella from "@iconify-icons/wi/umbrella";
import type { IconSource } from "@/components/Icon";
import type { SymbolName } from "@/glance/symbols";

export const SYMBOL_ICONS: Record<SymbolName, IconSource> = {
  "arrow.clockwise": refresh,
  "arrow.down": arrowDown,
  "arrow.up": arrowUp,
  "chevron.down": chevronDown,
  cloud,
  "cloud.bolt.rain": thunderstorm,
  "cloud.drizzle": sprinkle,
  "cloud.fog": fog,
  "cloud.hail": hail,
  "cloud.heavyrain": rain,
  "cloud.moon": nightCloudy,
  "cloud.moon.bolt": thunderstorm,
  "cloud.moon.rain": nightShowers,
  "cloud.rain": rain,
  "cloud.sleet": rainMix,
  "cloud.snow": snow,
  "cloud.sun": dayCloudy,
  "cloud.sun.bolt": thunderstorm,
  "cloud.sun.rain": dayShowers,
  humidity,
  hurricane,
  iphone: phone,
  "iphone.slash": phoneOff,
  lock,
  "mappin.and.ellipse": place,
  "moon.dust": dust,
  "moon.haze": nightFog,
  "moon.stars": nightClear,
  smoke,
  snowflake,
  "sun.dust": dust,
  "sun.haze": dayHaze,
  "sun.max": daySunny,
  "sun.snow": daySnow,
  sunrise,
  sunset,
  "thermometer.medium": thermometer,
  "thermometer.snowflake": snowflake,
  "thermometer.sun": hot,
  tornado,
  umbrella,
  "water.waves": waves,
  wind: strongWind,
  "wind.snow": snow,
};
