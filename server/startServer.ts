import "reflect-metadata";
import { ConsoleLogger } from "@nestjs/common";
import { NestFactory } from "@nestjs/core";
import { FastifyAdapter, type NestFastifyApplication } from "@nestjs/platform-fastify";
import type { AddressInfo } from "node:net";
import { AppModule } from "./app.module";
import type { ServerDependencies, ServerLogger } from "./dependencies";

export type ServerOptions = Omit<ServerDependencies, "logger"> & { logger?: ServerLogger };

export interface RunningServer {
  url: string;
  port: number;
  /** Stops listening and resolves once the requests in flight have finished. */
  close(): Promise<void>;
}

/** Starts a server with empty caches and counters. Servers can share one `placeIndex`. */
export async function startServer({
  logger = new ConsoleLogger("Server"),
  ...dependencies
}: ServerOptions): Promise<RunningServer> {
  const { config } = dependencies;
  const app = await NestFactory.create<NestFastifyApplication>(
    AppModule.forRoot({ ...dependencies, logger }),
    new FastifyAdapter({ trustProxy: config.trustedProxies }),
    // Nest's own error log can contain request URLs; ErrorFilter logs instead.
    { logger: false, abortOnError: false },
  );
  app.enableCors({
    origin: config.corsOrigins.includes("*") ? "*" : config.corsOrigins,
    methods: ["GET"],
    exposedHeaders: ["Retry-After"],
  });
  await app.listen(config.port, config.host);

  const { port } = app.getHttpServer().address() as AddressInfo;
  return { url: await app.getUrl(), port, close: () => app.close() };
}
