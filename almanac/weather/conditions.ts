/** Groups the condition codes that share an icon and a style in the scene. */
export type ConditionKind = keyof typeof LABELS_BY_KIND | "unknown";

export interface Condition {
  kind: ConditionKind;
  label: string;
}

// Kind → WeatherKit condition code → display label. Includes the codes of the 2022 API.
const LABELS_BY_KIND = {
  clear: { Clear: "Clear" },
  mostlyClear: { MostlyClear: "Mostly clear" },
  partlyCloudy: { PartlyCloudy: "Partly cloudy" },
  mostlyCloudy: { MostlyCloudy: "Mostly cloudy" },
  cloudy: { Cloudy: "Cloudy" },
  fog: { Foggy: "Fog", Fog: "Fog" },
  haze: { Haze: "Haze" },
  smoke: { Smoky: "Smoke", Smoke: "Smoke" },
  dust: { BlowingDust: "Blowing dust", Dust: "Dust" },
  wind: { Breezy: "Breezy", Windy: "Windy" },
  hot: { Hot: "Hot" },
  frigid: { Frigid: "Frigid" },
  drizzle: { Drizzle: "Drizzle", FreezingDrizzle: "Freezing drizzle" },
  sunShowers: { SunShowers: "Sun showers", ScatteredShowers: "Scattered showers" },
  rain: { Rain: "Rain", Showers: "Showers", MixedRainfall: "Mixed rainfall" },
  heavyRain: { HeavyRain: "Heavy rain" },
  scatteredStorms: {
    IsolatedThunderstorms: "Isolated storms",
    ScatteredThunderstorms: "Scattered storms",
  },
  thunderstorm: {
    Thunderstorms: "Thunderstorms",
    Thunderstorm: "Thunderstorm",
    StrongStorms: "Strong storms",
    SevereThunderstorm: "Severe storm",
  },
  hurricane: { TropicalStorm: "Tropical storm", Hurricane: "Hurricane" },
  tornado: { Tornado: "Tornado" },
  sunFlurries: { SunFlurries: "Sun and flurries", ScatteredSnowShowers: "Scattered snow" },
  flurries: { Flurries: "Flurries" },
  snow: { Snow: "Snow", SnowShowers: "Snow showers" },
  heavySnow: { HeavySnow: "Heavy snow" },
  blizzard: { BlowingSnow: "Blowing snow", Blizzard: "Blizzard" },
  sleet: {
    Sleet: "Sleet",
    WintryMix: "Wintry mix",
    FreezingRain: "Freezing rain",
    MixedRainAndSleet: "Rain and sleet",
    MixedRainAndSnow: "Rain and snow",
    MixedSnowAndSleet: "Snow and sleet",
  },
  hail: { Hail: "Hail" },
};

const CONDITIONS_BY_CODE = new Map<string, Condition>();
for (const [kind, labelsByCode] of Object.entries(LABELS_BY_KIND)) {
  for (const [code, label] of Object.entries(labelsByCode)) {
    CONDITIONS_BY_CODE.set(code, { kind: kind as ConditionKind, label });
  }
}

const UNKNOWN_CONDITION: Condition = { kind: "unknown", label: "No description" };

export const CONDITION_CODES = [...CONDITIONS_BY_CODE.keys()];

export function getCondition(conditionCode: string): Condition {
  return CONDITIONS_BY_CODE.get(conditionCode) ?? UNKNOWN_CONDITION;
}
