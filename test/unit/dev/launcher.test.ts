import { once } from "node:events";
import { createServer } from "node:net";
import { expect, onTestFinished, test } from "vitest";
import { assertPortsAvailable } from "@/dev/launcher/ports";
import { parseSettings } from "@/dev/launcher/settings";

test("listens on the loopback address by default", () => {
  expect(parseSettings([]).host).toBe("127.0.0.1");
});

test("reads a port option", () => {
  expect(parseSettings(["--server-port", "3100"])["server-port"]).toBe(3100);
});

test.each(["abc", "0", "70000", "80.5"])("names the option whose port is %s", (port) => {
  expect(() => parseSettings(["--app-port", port])).toThrow("--app-port must be a port number");
});

test("names a port that is in use, and its option", async () => {
  const server = createServer().listen(0, "127.0.0.1");
  onTestFinished(() => void server.close());
  await once(server, "listening");
  const { port } = server.address();

  await expect(assertPortsAvailable(parseSettings([`--app-port=${port}`]))).rejects.toThrow(
    `Port ${port} is in use. Select another with: npm run dev -- --app-port PORT`,
  );
});
