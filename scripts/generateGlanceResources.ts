/** Writes the layouts, drawings and palettes into each target that renders them. Prebuild runs it. */
import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { buildGlanceResources } from "@/glance/resources";

const TARGET_NAMES = ["watch", "watch-widget", "widget"];

const resources = buildGlanceResources();

for (const targetName of TARGET_NAMES) {
  const outputDirectory = path.join(__dirname, "../targets", targetName, "generated");
  rmSync(outputDirectory, { recursive: true, force: true });
  mkdirSync(outputDirectory);
  for (const [name, resource] of Object.entries(resources)) {
    writeFileSync(path.join(outputDirectory, `${name}.json`), JSON.stringify(resource));
  }
}
