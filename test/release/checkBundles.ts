// Exports the release entry for each platform, and lists its modules from the source maps.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { PROJECT_DIRECTORY } from "@/dev/launcher/expoCli";
import { createTemporaryDirectory, exportApp } from "../support/browser/appExport";

const PLATFORMS = ["ios", "android", "web"];
// Source paths start at the project directory.
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|server)\/|\/node_modules\/@neaps\//;

function listSources(bundleDirectory: string): string[] {
  return readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .map((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName), "utf8")))
    .flatMap((sourceMap) => sourceMap.sources);
}

async function main() {
  const outputDirectory = createTemporaryDirectory();
  const args = ["--platform", "all", "--source-maps"];
  // The Hermes compiler has no Linux build for Arm.
  if (process.platform === "linux" && process.arch !== "x64") args.push("--no-bytecode");
  await exportApp(PROJECT_DIRECTORY, outputDirectory, args);

  for (const platform of PLATFORMS) {
    const sources = listSources(path.join(outputDirectory, "_expo/static/js", platform));
    // Also proves that the paths have the form that FORBIDDEN_SOURCE_PATTERN expects.
    assert.ok(sources.includes("/index.ts"), `The ${platform} bundle lacks /index.ts.`);
    assert.deepEqual(
      sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source)),
      [],
    );
    console.log(`${platform}: ${sources.length} modules, none from dev/, test/ or server/.`);
  }
}

void main();
