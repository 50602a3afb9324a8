import { describeLastUpdate } from "@/almanac/labels";
import type { Place } from "@/almanac/places/place";
import { getFetchTime, isReportStale } from "@/almanac/weather/weatherState";
import { useNow } from "@/contexts/useNow";
import { useFormatOptions } from "@/contexts/usePreferences";
import { useIsWeatherUnreachable, useReports } from "@/contexts/useReports";

/** Returns "Last updated …" while the cached weather is stale or cannot be refreshed, else null. */
export function useDataAgeLabel(place: Place): string | null {
  const now = useNow();
  const options = useFormatOptions(place);
  const isUnreachable = useIsWeatherUnreachable(place);
  const { weather } = useReports(place);
  if (!weather) return null;

  const isStale = isReportStale(weather, now);
  if (!isStale && !isUnreachable) return null;
  const label = describeLastUpdate(getFetchTime(weather), now, options);
  return isStale ? `Stale · ${label}` : label;
}
