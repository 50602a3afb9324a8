// Prebuilds both Expo roots in a temporary copy of the checkout.
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import type { TestProject } from "vitest/node";

export interface PrebuiltRoot {
  name: string;
  directory: string;
  bundleId: string;
  teamId: string;
}

declare module "vitest" {
  interface ProvidedContext {
    roots: [release: PrebuiltRoot, dev: PrebuiltRoot];
    /** The contents before the prebuild, by relative path. */
    originalConfigFiles: Record<string, string>;
  }
}

const TEAM_ID = "ABCDE12345";
const CONFIG_FILES = ["package.json", "dev/package.json", "app.json"];

function copyCheckout(outputDirectory: string): void {
  const gitArguments = ["ls-files", "-z", "--cached", "--others", "--exclude-standard"];
  const files = execFileSync("git", gitArguments, { encoding: "utf8" }).split("\0");
  for (const file of files.filter(existsSync)) {
    cpSync(file, path.join(outputDirectory, file), { verbatimSymlinks: true });
  }
  symlinkSync(path.resolve("node_modules"), path.join(outputDirectory, "node_modules"));
}

function runPrebuild(directory: string, bundleIdSetting: string): void {
  execFileSync("npx", ["expo", "prebuild", "--no-install"], {
    cwd: directory,
    stdio: "pipe",
    encoding: "utf8",
    env: {
      ...process.env,
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      APPLE_TEAM_ID: TEAM_ID,
      APPLE_BUNDLE_ID: bundleIdSetting,
    },
  });
}

export default function prebuildRoots(project: TestProject) {
  const directory = mkdtempSync(path.join(tmpdir(), "ebbsky-prebuild-"));
  const release = { name: "release", directory, bundleId: "app.ebbsky", teamId: TEAM_ID };
  const dev = {
    name: "dev",
    directory: path.join(directory, "dev"),
    bundleId: "com.example.ebbsky",
    teamId: TEAM_ID,
  };

  copyCheckout(directory);
  const configFiles = CONFIG_FILES.map((file) => [
    file,
    readFileSync(path.join(directory, file), "utf8"),
  ]);
  project.provide("originalConfigFiles", Object.fromEntries(configFiles));

  runPrebuild(release.directory, "");
  runPrebuild(dev.directory, dev.bundleId);
  project.provide("roots", [release, dev]);
  return () => rmSync(directory, { recursive: true });
}
