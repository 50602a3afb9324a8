/** Parses and lints every Swift file, then tests the core against TypeScript's results. */
import { execFileSync } from "node:child_process";
import { mkdirSync, readdirSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { buildGlanceResources } from "@/glance/resources";
import { buildDrawingCases } from "./drawingCases";
import { buildScenarios } from "./scenarios";
import { buildTideHeights } from "./tideHeights";

const FIXTURE_DIRECTORY = ".build/fixtures";
const SOURCE_DIRECTORIES = ["targets", "modules", "test/swift"];

function runCommand(command: string, commandArguments: string[]): void {
  execFileSync(command, commandArguments, { stdio: "inherit" });
}

function listSwiftFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && entry.name.endsWith(".swift"))
    .map((entry) => path.join(entry.parentPath, entry.name));
}

async function writeFixtures(): Promise<void> {
  const fixtures = {
    ...buildGlanceResources(),
    ...(await buildScenarios()),
    drawingCases: await buildDrawingCases(),
    tideHeights: await buildTideHeights(),
  };
  rmSync(FIXTURE_DIRECTORY, { recursive: true, force: true });
  mkdirSync(FIXTURE_DIRECTORY, { recursive: true });
  for (const [name, fixture] of Object.entries(fixtures)) {
    writeFileSync(path.join(FIXTURE_DIRECTORY, `${name}.json`), JSON.stringify(fixture));
  }
}

async function main(): Promise<void> {
  const swiftFiles = SOURCE_DIRECTORIES.flatMap(listSwiftFiles);
  runCommand("swiftc", ["-parse", ...swiftFiles]);
  runCommand("swift", ["format", "lint", "--strict", "Package.swift", ...swiftFiles]);
  console.log(`Parsed and linted ${swiftFiles.length} Swift files`);

  await writeFixtures();
  runCommand("swift", ["test", "--disable-swift-testing"]);
}

void main();
