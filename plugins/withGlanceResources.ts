import { execFileSync } from "node:child_process";
import path from "node:path";
import { withDangerousMod, type ConfigPlugin } from "expo/config-plugins";

/** Generates layouts and art into the targets. A plugin cannot resolve `@/`, so tsx runs the script. */
const withGlanceResources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "ios",
    (modConfig) => {
      execFileSync(process.execPath, ["--import", "tsx", "scripts/generateGlanceResources.ts"], {
        cwd: path.join(__dirname, ".."),
        stdio: "inherit",
      });
      return modConfig;
    },
  ]);

export default withGlanceResources;
