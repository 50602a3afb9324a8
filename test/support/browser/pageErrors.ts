import type { ConsoleMessage, Page } from "@playwright/test";
import { NOAA_ORIGIN, SERVER_ORIGIN } from "./origins";

/** Chromium itself logs each failed request, and tests make those to the backend fail. */
function isBackendRequestFailure(message: ConsoleMessage): boolean {
  const { url } = message.location();
  return (
    message.text().startsWith("Failed to load resource") &&
    (url.startsWith(SERVER_ORIGIN) || url.startsWith(NOAA_ORIGIN))
  );
}

/** Returns a live list of the page's console errors, uncaught exceptions and dialogs. */
export function collectPageErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on("console", (message) => {
    if (message.type() === "error" && !isBackendRequestFailure(message)) {
      errors.push(`Console error: ${message.text()} (${message.location().url})`);
    }
  });
  page.on("pageerror", (error) => errors.push(`Uncaught exception: ${error.stack || error}`));
  page.on("dialog", async (dialog) => {
    errors.push(`Dialog: ${dialog.message()}`);
    await dialog.dismiss();
  });
  return errors;
}
