import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import sirv from "sirv";
import { LOOPBACK_HOST } from "@/dev/launcher/settings";

/** Serves a web export on a free port until the process exits, and returns its URL. */
export async function startFileServer(directory: string): Promise<string> {
  const fileServer = createServer(sirv(directory, { single: true })).listen(0, LOOPBACK_HOST);
  await once(fileServer, "listening");
  return `http://${LOOPBACK_HOST}:${(fileServer.address() as AddressInfo).port}`;
}
