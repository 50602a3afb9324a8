import { parseArgs } from "node:util";
import * as v from "valibot";
import { SCENE_IDS } from "@/almanac/sceneId";
import { SOLAR_PHASES } from "@/almanac/sky/sun";
import { CONDITION_CODES } from "@/almanac/weather/conditions";
import { SAMPLE_CROPS, SAMPLE_LIGHTS } from "./samples";

const DEFAULTS = {
  landscape: "coastal",
  light: SOLAR_PHASES.join(),
  weather: "MostlyClear",
  tide: "0.3",
  crop: "phone",
  width: "2010",
  scale: "1",
  output: "build/sheets",
};

const PRESETS = {
  custom: {},
  landscapes: { landscape: SCENE_IDS.join(), width: "2810", scale: "0.7" },
  weather: {
    light: "day",
    weather:
      "Clear,PartlyCloudy,MostlyCloudy,Cloudy,Foggy,Haze,Smoky,Drizzle,SunShowers,HeavyRain,Thunderstorms,Sleet,Snow,Blizzard",
    width: "2810",
    scale: "0.7",
  },
  crops: {
    light: "golden",
    crop: "phone,smallPhone,desktop,phoneSideways,square,watch,smallWidget,mediumWidget",
    width: "2030",
  },
};

function createListSchema<Item>(itemSchema: v.GenericSchema<string, Item>) {
  return v.pipe(
    v.string(),
    v.transform((list) => list.split(",")),
    v.array(itemSchema),
  );
}

const PRESET_NAMES = Object.keys(PRESETS) as (keyof typeof PRESETS)[];

export const USAGE = `Usage: npm run sheets -- [options]

Writes a PNG with one picture for each combination of the comma-separated lists.

  --preset NAME       ${PRESET_NAMES.join(", ")}
  --landscape LIST    ${SCENE_IDS.join(", ")}
  --light LIST        ${SAMPLE_LIGHTS.join(", ")}
  --weather LIST      WeatherKit condition codes, such as Rain
  --tide LIST         Levels from 0 to 1
  --crop LIST         ${SAMPLE_CROPS.join(", ")}
  --text              Outline the text regions
  --width POINTS      Width of a row
  --scale NUMBER      Pixels per point
  --output DIRECTORY  Default: ${DEFAULTS.output}
  --name NAME         File name without .png. Default: the preset's name
  --help              Print this message`;

const numberSchema = v.pipe(v.string(), v.decimal(), v.transform(Number));
const presetSchema = v.object({ preset: v.picklist(PRESET_NAMES) });
const optionsSchema = v.object({
  landscape: createListSchema(v.picklist(SCENE_IDS)),
  light: createListSchema(v.picklist(SAMPLE_LIGHTS)),
  weather: createListSchema(v.picklist(CONDITION_CODES)),
  tide: createListSchema(v.pipe(numberSchema, v.minValue(0), v.maxValue(1))),
  crop: createListSchema(v.picklist(SAMPLE_CROPS)),
  width: v.pipe(numberSchema, v.gtValue(0)),
  scale: v.pipe(numberSchema, v.gtValue(0)),
  output: v.string(),
  name: v.string(),
  text: v.boolean(),
  help: v.boolean(),
});

function validateOptions<Output>(
  schema: v.GenericSchema<unknown, Output>,
  values: unknown,
): Output {
  const result = v.safeParse(schema, values);
  if (result.success) return result.output;
  const [{ path, message }] = result.issues;
  throw new Error(`--${String(path?.[0].key)}: ${message}`);
}

/** Throws an error that names the first invalid option in `args`. */
export function parseOptions(args: string[]) {
  const { values } = parseArgs({
    args,
    options: {
      ...Object.fromEntries(
        Object.keys(DEFAULTS).map((name) => [name, { type: "string" as const }]),
      ),
      preset: { type: "string", default: "custom" },
      name: { type: "string" },
      text: { type: "boolean", default: false },
      help: { type: "boolean", short: "h", default: false },
    },
  });
  const { preset } = validateOptions(presetSchema, values);
  return validateOptions(optionsSchema, {
    ...DEFAULTS,
    name: preset,
    ...PRESETS[preset],
    ...values,
  });
}
