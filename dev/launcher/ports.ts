import { once } from "node:events";
import { createServer, type Server } from "node:net";
import type { Settings } from "./settings";

const PORT_OPTIONS = ["app-port", "server-port", "providers-port"] as const;

/** Holds all ports at once, so that one port given to two options is also reported. */
export async function assertPortsAvailable(settings: Settings): Promise<void> {
  const probes: Server[] = [];
  try {
    for (const option of PORT_OPTIONS) {
      const probe = createServer().listen(settings[option], settings.host);
      await once(probe, "listening").catch((error: NodeJS.ErrnoException) => {
        if (error.code !== "EADDRINUSE") throw error;
        throw new Error(
          `Port ${settings[option]} is in use. Select another with: npm run dev -- --${option} PORT`,
        );
      });
      probes.push(probe);
    }
  } finally {
    await Promise.all(probes.map((probe) => once(probe.close(), "close")));
  }
}
