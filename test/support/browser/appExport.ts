import { once } from "node:events";
import { existsSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { DEV_DIRECTORY, spawnExpoCli } from "@/dev/launcher/expoCli";
import { NOAA_ORIGIN, SERVER_ORIGIN } from "./origins";

/** Creates a directory that is deleted when this process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), "ebbsky-export-"));
  process.on("exit", () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs `expo export` with the test origins on the Expo root in `rootDirectory`. */
export async function exportApp(
  rootDirectory: string,
  outputDirectory: string,
  args: string[],
  serverUrl = SERVER_ORIGIN,
) {
  const expo = spawnExpoCli(["export", "--output-dir", outputDirectory, ...args], rootDirectory, {
    EXPO_PUBLIC_SERVER_URL: serverUrl,
    EXPO_PUBLIC_NOAA_URL: NOAA_ORIGIN,
  });
  const [exitCode] = await once(expo, "exit");
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}.`);
}

/**
 * Returns the optimized web export of `rootDirectory`: the directory `name` in `WEB_EXPORT_DIR`, or
 * else in a temporary one that child processes inherit. Builds the export unless it exists.
 */
export async function prepareWebExport(
  name = "ebbsky-web",
  rootDirectory = DEV_DIRECTORY,
): Promise<string> {
  process.env.WEB_EXPORT_DIR ||= createTemporaryDirectory();
  // A subdirectory, because `expo export` deletes the contents of its output directory.
  const directory = path.resolve(process.env.WEB_EXPORT_DIR, name);
  if (!existsSync(path.join(directory, "index.html"))) {
    await exportApp(rootDirectory, directory, ["--platform", "web"]);
  }
  return directory;
}
