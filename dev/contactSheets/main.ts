// Writes a contact sheet as a PNG. docs/scenes.md lists the options.
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { parseArgs } from "node:util";
import { Resvg } from "@resvg/resvg-js";
import * as v from "valibot";
import { SCENE_IDS } from "@/almanac/sceneId";
import { SOLAR_PHASES } from "@/almanac/sky/sun";
import { CONDITION_CODES } from "@/almanac/weather/conditions";
import { BUDGETED_CROPS, getBudget, measureDrawingCost } from "./budgets";
import { SAMPLE_CROPS, SAMPLE_FRAMES, SAMPLE_LIGHTS, type Sample } from "./samples";
import { formatSheetSvg } from "./sheet";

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

const numberSchema = v.pipe(v.string(), v.transform(Number), v.number(), v.minValue(0));
const optionsSchema = v.object({
  landscape: createListSchema(v.picklist(SCENE_IDS)),
  light: createListSchema(v.picklist(SAMPLE_LIGHTS)),
  weather: createListSchema(v.picklist(CONDITION_CODES)),
  tide: createListSchema(numberSchema),
  crop: createListSchema(v.picklist(SAMPLE_CROPS)),
  width: numberSchema,
  scale: numberSchema,
  output: v.string(),
});

const { values } = parseArgs({
  options: {
    ...Object.fromEntries(Object.keys(DEFAULTS).map((name) => [name, { type: "string" as const }])),
    preset: { type: "string", default: "custom" },
    name: { type: "string" },
    text: { type: "boolean", default: false },
  },
});
const preset = v.parse(v.picklist(Object.keys(PRESETS) as (keyof typeof PRESETS)[]), values.preset);
const options = v.parse(optionsSchema, { ...DEFAULTS, ...PRESETS[preset], ...values });

const samples: Sample[] = options.crop.flatMap((crop) =>
  options.weather.flatMap((conditionCode) =>
    options.tide.flatMap((tideLevel) =>
      options.light.flatMap((light) =>
        options.landscape.map((sceneId) => ({ sceneId, crop, light, conditionCode, tideLevel })),
      ),
    ),
  ),
);
const renderer = new Resvg(formatSheetSvg(samples, options.width, values.text), {
  background: "#000",
  fitTo: { mode: "zoom", value: options.scale },
  font: { loadSystemFonts: false },
});
const outputPath = join(options.output, `${values.name ?? preset}.png`);
mkdirSync(options.output, { recursive: true });
writeFileSync(outputPath, renderer.render().asPng());
console.log(outputPath);

for (const sceneId of options.landscape) {
  const costs = BUDGETED_CROPS.map((crop) => {
    const cost = measureDrawingCost(sceneId, SAMPLE_FRAMES[crop]);
    const budget = getBudget(SAMPLE_FRAMES[crop]);
    return `${crop} ${cost.shapeCount}/${budget.shapeCount} shapes ${Math.ceil(cost.pathBytes / 1000)}/${budget.pathBytes / 1000} KB`;
  });
  console.log(`${sceneId}: ${costs.join(", ")}`);
}
