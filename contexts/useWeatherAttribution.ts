import type { Attribution } from "@/almanac/weather/report";
import { useAppState } from "./RuntimeContext";

/** The attribution arrives with each weather report, so it is null until one is cached. */
export function useWeatherAttribution(): Attribution | null {
  return useAppState((state) => Object.values(state.weatherByLocation)[0]?.attribution ?? null);
}
