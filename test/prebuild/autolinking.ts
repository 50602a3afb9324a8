import { execFileSync } from "node:child_process";
import path from "node:path";

function runAutolinking(rootDirectory: string, command: string, platform: string) {
  const commandArguments = ["expo-modules-autolinking", command, "--platform", platform, "--json"];
  return JSON.parse(
    execFileSync("npx", commandArguments, { cwd: rootDirectory, encoding: "utf8" }),
  );
}

/** Returns the directories of the Expo and React Native modules that a native build links. */
export function listLinkedModules(rootDirectory: string, platform: "ios" | "android"): string[] {
  const expoPlatform = platform === "ios" ? "apple" : platform;
  const expoModules = runAutolinking(rootDirectory, "search", expoPlatform);
  const { dependencies } = runAutolinking(rootDirectory, "react-native-config", platform);
  const directories = [
    ...Object.values(expoModules).map((expoModule) => expoModule.path),
    ...Object.values(dependencies).map((dependency) => dependency.root),
  ];
  return [...new Set(directories.map((directory) => path.resolve(directory)))].sort();
}
