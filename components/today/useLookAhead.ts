import { useState } from "react";
import { useNow } from "@/contexts/useNow";

/** The future instant on display, or null for now. Resets once hidden or overtaken by the clock. */
export function useLookAhead(isScreenVisible: boolean) {
  const now = useNow();
  const [lookAheadInstant, setLookAheadInstant] = useState<number | null>(null);
  if (lookAheadInstant !== null && (!isScreenVisible || lookAheadInstant <= now)) {
    setLookAheadInstant(null);
  }
  return { lookAheadInstant, setLookAheadInstant };
}
