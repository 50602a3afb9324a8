import { useEffect, useState } from "react";
import { PUBLISHED_DOCUMENT_KEY } from "@/dev/standIns/glanceLink";
import type { GlanceDocument } from "@/glance/document";
import { acceptDocument } from "@/glance/reader/acceptance";

/** Returns the document that a watch would hold. It receives none while `isReachable` is false. */
export function useWatchDocument(isReachable: boolean): GlanceDocument | null {
  const [document, setDocument] = useState<GlanceDocument | null>(null);

  useEffect(() => {
    if (!isReachable) return;
    function receiveDocument() {
      const json = localStorage.getItem(PUBLISHED_DOCUMENT_KEY);
      if (json !== null) setDocument((stored) => acceptDocument(json, stored) ?? stored);
    }
    function handleStorageEvent({ key }: StorageEvent) {
      if (key === PUBLISHED_DOCUMENT_KEY) receiveDocument();
    }
    receiveDocument();
    window.addEventListener("storage", handleStorageEvent);
    return () => window.removeEventListener("storage", handleStorageEvent);
  }, [isReachable]);

  return document;
}
