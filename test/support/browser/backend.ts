import { fork } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { PROJECT_DIRECTORY } from "@/dev/launcher/expoCli";
import { createControlClient, type ControlClient } from "@/dev/providers/controlClient";

export interface BackendUrls {
  appUrl: string;
  serverUrl: string;
  providersUrl: string;
}

export interface Backend extends BackendUrls, ControlClient {
  /** Empties the server's cache, and restores the stand-ins' controls, clock and call counts. */
  reset(): Promise<void>;
  close(): void;
}

/**
 * Serves `exportDirectory`, the real server and the stand-ins on free ports. They run in a child
 * process under tsx, because Playwright's transpiler lacks the parameter decorators of NestJS.
 */
export async function startBackend(exportDirectory: string): Promise<Backend> {
  const child = fork(path.join(__dirname, "backendProcess.ts"), [exportDirectory], {
    cwd: PROJECT_DIRECTORY,
    execArgv: ["--import", "tsx"],
  });
  const exitController = new AbortController();
  child.on("exit", (exitCode) => {
    exitController.abort(new Error(`The backend process exited with code ${exitCode}.`));
  });

  async function waitUntilReady(): Promise<BackendUrls> {
    const [urls] = await once(child, "message", { signal: exitController.signal });
    return urls;
  }

  const urls = await waitUntilReady();
  return {
    ...urls,
    ...createControlClient(urls.providersUrl),
    async reset() {
      child.send("reset");
      await waitUntilReady();
    },
    close: () => void child.kill(),
  };
}
