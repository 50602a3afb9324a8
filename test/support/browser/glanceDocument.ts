import type { Page } from "@playwright/test";
import { PUBLISHED_DOCUMENT_KEY } from "@/dev/standIns/glanceLink";
import type { GlanceDocument } from "@/glance/document";
import { parseDocument } from "@/glance/reader/acceptance";

/** Returns the last document that the app gave the stand-in link, or null before the first. */
export async function readPublishedDocument(page: Page): Promise<GlanceDocument | null> {
  const json = await page.evaluate((key) => localStorage.getItem(key), PUBLISHED_DOCUMENT_KEY);
  return json === null ? null : parseDocument(json);
}
