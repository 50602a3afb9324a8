import { execFileSync, execSync, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { PROJECT_DIRECTORY } from "@/dev/launcher/expoCli";

export const SERVER_BUNDLE_PATH = path.join(PROJECT_DIRECTORY, "server/dist/main.js");

export function buildReleaseServer(): void {
  execSync("npm run server:build", { cwd: PROJECT_DIRECTORY, stdio: "pipe" });
}

/** Runs the built server in a child process that has no variables but those of `environment`. */
export async function startReleaseServer(environment: Record<string, string>) {
  const child = spawn(process.execPath, [SERVER_BUNDLE_PATH], {
    env: { NODE_ENV: "production", ...environment },
  });
  let output = "";
  const url = await new Promise<string>((resolve, reject) => {
    const appendOutput = (chunk: Buffer) => {
      output += chunk;
      const address = /Listening on (\S+)/.exec(output)?.[1];
      if (address) resolve(`http://${address}`);
    };
    child.stdout.on("data", appendOutput);
    child.stderr.on("data", appendOutput);
    child.once("close", (code) => reject(new Error(`Server exited with code ${code}: ${output}`)));
  });

  return {
    url,
    getOutput: () => output,
    getResidentMemoryMb: () =>
      Number(execFileSync("ps", ["-o", "rss=", "-p", `${child.pid}`])) / 1024,
    /** Sends SIGTERM and returns the exit code. */
    async stop() {
      if (child.kill()) await once(child, "close");
      return child.exitCode;
    },
  };
}
