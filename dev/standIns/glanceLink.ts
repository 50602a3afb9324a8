import type { GlanceLink } from "@/services/glance/glanceLink";
import type { KeyValueStorage } from "@/services/keyValueStorage";

/** Holds the last published document. In a browser, `storage` is `localStorage`. */
export const PUBLISHED_DOCUMENT_KEY = "ebbsky-dev/glance-document";

export function createStandInGlanceLink(storage: KeyValueStorage): GlanceLink {
  return {
    publishDocument: (documentJson) => storage.setItem(PUBLISHED_DOCUMENT_KEY, documentJson),
  };
}
