// Writes a contact sheet as a PNG, and prints each landscape's cost against the budgets.
import { mkdirSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { Resvg } from "@resvg/resvg-js";
import { BUDGETED_CROPS, getBudget, measureDrawingCost } from "./budgets";
import { parseOptions, USAGE } from "./options";
import { SAMPLE_FRAMES, type Sample } from "./samples";
import { formatSheetSvg } from "./sheet";

function parseOptionsOrExit() {
  try {
    return parseOptions(process.argv.slice(2));
  } catch (error) {
    console.error(`${(error as Error).message}\n\n${USAGE}`);
    process.exit(2);
  }
}

const options = parseOptionsOrExit();
if (options.help) {
  console.log(USAGE);
  process.exit(0);
}

const samples: Sample[] = options.crop.flatMap((crop) =>
  options.weather.flatMap((conditionCode) =>
    options.tide.flatMap((tideLevel) =>
      options.light.flatMap((light) =>
        options.landscape.map((sceneId) => ({ sceneId, crop, light, conditionCode, tideLevel })),
      ),
    ),
  ),
);
const renderer = new Resvg(formatSheetSvg(samples, options.width, options.text), {
  background: "#000",
  fitTo: { mode: "zoom", value: options.scale },
  font: { loadSystemFonts: false },
});
const outputPath = join(options.output, `${options.name}.png`);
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
