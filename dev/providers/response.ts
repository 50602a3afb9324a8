import { setTimeout as sleep } from "node:timers/promises";
import type { FastifyReply } from "fastify";
import type { NoaaControls, WeatherKitControls } from "./controls";

export interface ProviderResponse {
  status: number;
  body: object;
}

const CAPTIVE_PORTAL_HTML = "<!doctype html><title>Wi-Fi</title><h1>Sign in to this network</h1>";

/** Sends `response` after `delayMs`, unless a transport-level `fault` replaces or damages it. */
export async function sendResponse(
  reply: FastifyReply,
  response: ProviderResponse,
  { delayMs, fault }: WeatherKitControls | NoaaControls,
  buildErrorResponse: (status: number) => ProviderResponse,
): Promise<FastifyReply> {
  if (delayMs > 0) await sleep(delayMs, undefined, { ref: false });

  switch (fault) {
    case "reset":
      reply.hijack().request.socket.resetAndDestroy();
      return reply;
    case "html":
      return reply.type("text/html").send(CAPTIVE_PORTAL_HTML);
    case "truncated": {
      const json = JSON.stringify(response.body);
      return reply.type("application/json").send(json.slice(0, Math.floor(json.length / 2)));
    }
    case "401":
    case "403":
    case "429":
    case "500": {
      const { status, body } = buildErrorResponse(Number(fault));
      return reply.code(status).send(body);
    }
    default:
      return reply.code(response.status).send(response.body);
  }
}
