import type { AddressInfo } from "node:net";
import { fastifyCors } from "@fastify/cors";
import { fastify, type FastifyInstance } from "fastify";
import * as v from "valibot";
import {
  applyControlUpdate,
  controlUpdateSchema,
  createControlState,
  getBackendNow,
  type ControlState,
  type ControlUpdate,
} from "./controls";
import { addNoaaRoutes } from "./noaaRoutes";
import { createWeatherKitAuth, type WeatherKitCredentials } from "./weatherKitAuth";
import { addWeatherKitRoutes } from "./weatherKitRoutes";

export interface Providers {
  /** The base URL of both WeatherKit and NOAA. */
  url: string;
  credentials: WeatherKitCredentials;
  /** The backend's clock, which the server under test shares. */
  getNow(): number;
  getState(): ControlState;
  updateControls(update: ControlUpdate): void;
  /** Restores the default controls, the system clock and zero call counts. */
  reset(): void;
  /** Drops open connections, which ends the requests that `delayMs` is holding. */
  closeConnections(): void;
  close(): Promise<void>;
}

async function addControlRoutes(app: FastifyInstance, { state }: { state: ControlState }) {
  await app.register(fastifyCors, { methods: ["GET", "PATCH"] });
  app.get("/control", () => state);
  app.patch("/control", (request, reply) => {
    const parsed = v.safeParse(controlUpdateSchema, request.body);
    if (!parsed.success) return reply.code(400).send({ message: v.summarize(parsed.issues) });
    return applyControlUpdate(state, parsed.output);
  });
}

/** Starts the WeatherKit and NOAA stand-ins on one port. Port 0 selects a free port. */
export async function startProviders({ port = 0, host = "127.0.0.1" } = {}): Promise<Providers> {
  const state = createControlState();
  const auth = createWeatherKitAuth();
  const app = fastify({ forceCloseConnections: true });
  addWeatherKitRoutes(app, state, auth);
  addNoaaRoutes(app, state);
  // As a plugin, so that its CORS policy does not apply to the providers' routes.
  await app.register(addControlRoutes, { state });
  await app.listen({ port, host });

  return {
    url: `http://${host}:${(app.server.address() as AddressInfo).port}`,
    credentials: auth.credentials,
    getNow: () => getBackendNow(state),
    getState: () => structuredClone(state),
    updateControls: (update) => void applyControlUpdate(state, update),
    reset: () => void Object.assign(state, createControlState()),
    closeConnections: () => app.server.closeAllConnections(),
    close: () => app.close(),
  };
}
