import { useEffect, useState } from "react";
import type { AddPlaceError } from "@/almanac/places/placeRules";
import type { SearchResult } from "@/almanac/places/search";
import { usePlaceActions } from "@/contexts/usePlaces";

// Longer than a double tap, whose second tap would otherwise land on the next screen.
const SAVED_FEEDBACK_MS = 350;

export interface SearchSelection {
  result: SearchResult;
  outcome: AddPlaceError | "saved";
}

/** Saves at most one selected result, and calls `onSaved` shortly after. */
export function useSearchSelection(onSaved: () => void) {
  const { addPlace } = usePlaceActions();
  const [selection, setSelection] = useState<SearchSelection | null>(null);
  const isSaved = selection?.outcome === "saved";

  useEffect(() => {
    if (!isSaved) return;
    const timer = setTimeout(onSaved, SAVED_FEEDBACK_MS);
    return () => clearTimeout(timer);
  }, [isSaved, onSaved]);

  function selectResult(result: SearchResult) {
    if (!isSaved) setSelection({ result, outcome: addPlace(result) ?? "saved" });
  }

  return { selection, selectResult };
}
