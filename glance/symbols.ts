// The SF Symbols that the watch and the widgets use. All exist in iOS 17 and watchOS 10.
import type { ConditionKind } from "@/almanac/weather/conditions";

export const SYMBOLS = {
  wind: "wind",
  humidity: "humidity",
  precipitation: "umbrella",
  sunrise: "sunrise",
  sunset: "sunset",
  sun: "sun.max",
  night: "moon.stars",
  tide: "water.waves",
  rising: "arrow.up",
  falling: "arrow.down",
  picker: "chevron.down",
  phone: "iphone",
  unreachable: "iphone.slash",
  locked: "lock",
  place: "mappin.and.ellipse",
  expired: "arrow.clockwise",
} as const;

// Condition kind → the symbol by day, then the symbol by night where it differs.
const CONDITION_SYMBOLS = {
  clear: ["sun.max", "moon.stars"],
  mostlyClear: ["sun.max", "moon.stars"],
  partlyCloudy: ["cloud.sun", "cloud.moon"],
  mostlyCloudy: ["cloud"],
  cloudy: ["cloud"],
  fog: ["cloud.fog"],
  haze: ["sun.haze", "moon.haze"],
  smoke: ["smoke"],
  dust: ["sun.dust", "moon.dust"],
  wind: ["wind"],
  hot: ["thermometer.sun"],
  frigid: ["thermometer.snowflake"],
  drizzle: ["cloud.drizzle"],
  sunShowers: ["cloud.sun.rain", "cloud.moon.rain"],
  rain: ["cloud.rain"],
  heavyRain: ["cloud.heavyrain"],
  scatteredStorms: ["cloud.sun.bolt", "cloud.moon.bolt"],
  thunderstorm: ["cloud.bolt.rain"],
  hurricane: ["hurricane"],
  tornado: ["tornado"],
  sunFlurries: ["sun.snow", "cloud.snow"],
  flurries: ["cloud.snow"],
  snow: ["cloud.snow"],
  heavySnow: ["snowflake"],
  blizzard: ["wind.snow"],
  sleet: ["cloud.sleet"],
  hail: ["cloud.hail"],
  unknown: ["thermometer.medium"],
} as const satisfies Record<ConditionKind, readonly [string, string?]>;

export type SymbolName =
  (typeof SYMBOLS)[keyof typeof SYMBOLS] | (typeof CONDITION_SYMBOLS)[ConditionKind][number];

export function getConditionSymbol(kind: ConditionKind, isDaylight: boolean): SymbolName {
  const [daySymbol, nightSymbol = daySymbol] = CONDITION_SYMBOLS[kind];
  return isDaylight ? daySymbol : nightSymbol;
}
