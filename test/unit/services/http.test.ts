import { once } from "node:events";
import { createServer } from "node:http";
import axios, { isCancel } from "axios";
import { afterAll, beforeAll, expect, test, vi } from "vitest";
import { fetchJson } from "@/services/adapters/http";

// Sends a byte every 10 ms and never ends the body.
const slowServer = createServer((_, response) => {
  const timer = setInterval(() => response.write(" "), 10);
  response.on("close", () => clearInterval(timer));
});

function fetchSlowResponse(options) {
  return fetchJson(`http://127.0.0.1:${slowServer.address().port}`, "/", {}, options);
}

beforeAll(async () => void (await once(slowServer.listen(0, "127.0.0.1"), "listening")));
afterAll(() => void slowServer.close());

test("a response that keeps arriving times out", async () => {
  await expect(fetchSlowResponse({ timeoutMs: 200 })).rejects.toSatisfy(isCancel);
});

test("the caller's signal cancels a request before its timeout", async () => {
  const controller = new AbortController();
  const request = fetchSlowResponse({ signal: controller.signal, timeoutMs: 600_000 });
  controller.abort();

  await expect(request).rejects.toSatisfy(isCancel);
});

test("cookies are disabled", async () => {
  const get = vi.spyOn(axios, "get").mockResolvedValueOnce({ data: null });
  await fetchSlowResponse();

  expect(get.mock.lastCall[1].withCredentials).toBe(false);
});
