import { withInfoPlist, type ConfigPlugin } from "expo/config-plugins";

/** expo-task-manager always declares the "fetch" mode, but the refresh uses only "processing". */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    const modes = modConfig.modResults.UIBackgroundModes as string[];
    modConfig.modResults.UIBackgroundModes = modes.filter((mode) => mode !== "fetch");
    return modConfig;
  });

export default withoutBackgroundFetch;
