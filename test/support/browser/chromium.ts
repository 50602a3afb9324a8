import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";
import which from "which";
import type { BackendUrls } from "./backend";
import { APP_ORIGIN, NOAA_ORIGIN, SERVER_ORIGIN } from "./origins";

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"];

/** A U.S. phone. Its zone differs from most test places', which exposes times in the wrong zone. */
export const PHONE_OPTIONS = {
  baseURL: APP_ORIGIN,
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: "en-US",
  timezoneId: "Europe/London",
} satisfies BrowserContextOptions;

export function findChromium(): string {
  const commands = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : CHROMIUM_COMMANDS;
  for (const command of commands) {
    const executablePath = which.sync(command, { nothrow: true });
    if (executablePath) return executablePath;
  }
  throw new Error(`Not found: ${commands.join(", ")}. Install Chromium or set CHROMIUM_PATH.`);
}

/** Resolves the three test origins to the backend, and no other host name. */
export function buildLaunchOptions(urls: BackendUrls): LaunchOptions {
  const buildRule = (origin: string, url: string) =>
    `MAP ${new URL(origin).host} ${new URL(url).host}`;
  const resolverRules = [
    buildRule(APP_ORIGIN, urls.appUrl),
    buildRule(SERVER_ORIGIN, urls.serverUrl),
    buildRule(NOAA_ORIGIN, urls.providersUrl),
    "MAP * ~NOTFOUND",
  ];
  return {
    executablePath: findChromium(),
    args: [
      `--host-resolver-rules=${resolverRules.join(",")}`,
      // A page loaded in airplane mode counts as public, and may call only public addresses.
      "--ip-address-space-overrides=127.0.0.1:0=public",
      "--disable-background-networking",
      "--disable-component-update",
      "--disable-quic",
      "--disable-sync",
      "--no-proxy-server",
    ],
  };
}
