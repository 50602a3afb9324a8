import { useDebounce } from "use-debounce";
import * as v from "valibot";
import { searchQuerySchema, type SearchResult } from "@/almanac/places/search";
import { useRuntime } from "./RuntimeContext";
import { useRequest } from "./useRequest";

const SEARCH_DEBOUNCE_MS = 400;

export type PlaceSearch =
  | { status: "invalid"; message: string }
  | { status: "pending" }
  | { status: "failed"; retryRequest: (() => void) | null }
  | { status: "done"; query: string; results: SearchResult[] };

/** Searches for `text` once it is valid and has not changed for 400 ms. */
export function usePlaceSearch(text: string): PlaceSearch {
  const { geocoder } = useRuntime().services;
  const parsedText = v.safeParse(searchQuerySchema, text);
  const [query] = useDebounce(parsedText.success ? parsedText.output : null, SEARCH_DEBOUNCE_MS);
  const { data, hasFailed, retryRequest } = useRequest(
    ["places", query],
    query === null ? null : (signal) => geocoder.searchPlaces(query, signal),
  );

  if (hasFailed) return { status: "failed", retryRequest: query === null ? null : retryRequest };
  if (!parsedText.success) return { status: "invalid", message: parsedText.issues[0].message };
  if (query === null || data === undefined) return { status: "pending" };
  return { status: "done", query, results: data };
}
