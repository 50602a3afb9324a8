import type { ServerConfig } from "./config";
import type { PlaceIndex } from "./places/placeIndex";

/** Returns the current time in epoch milliseconds. */
export type Clock = () => number;

/** Messages must contain no coordinates, search text or client addresses. */
export type ServerLogger = Record<"log" | "warn" | "error", (message: string) => void>;

/** What an entry point supplies. Each value is injectable by its token below. */
export interface ServerDependencies {
  config: ServerConfig;
  placeIndex: PlaceIndex;
  getNow: Clock;
  logger: ServerLogger;
}

export const WEATHERKIT_CONFIG = Symbol("WEATHERKIT_CONFIG");
export const PLACE_INDEX = Symbol("PLACE_INDEX");
export const CLOCK = Symbol("CLOCK");
export const LOGGER = Symbol("LOGGER");
