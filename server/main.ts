import { ConsoleLogger } from "@nestjs/common";
import { ConfigError, parseConfig } from "./config";
import { loadPlaceIndex } from "./places/placeIndex";
import { startServer } from "./startServer";

const logger = new ConsoleLogger("Server", { colors: process.stdout.isTTY === true });

try {
  const config = parseConfig(process.env);
  const placeIndex = await loadPlaceIndex();
  const server = await startServer({ config, placeIndex, getNow: Date.now, logger });
  for (const signal of ["SIGINT", "SIGTERM"]) process.once(signal, server.close);
  logger.log(`Listening on ${config.host}:${server.port}`);
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  logger.error(error.message);
  process.exitCode = 1;
}
