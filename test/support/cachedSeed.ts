import type { Place } from "@/almanac/places/place";
import type { WeatherOverrides } from "@/dev/providers/weatherModel";
import { getLocationKey } from "@/services/store/selectors";
import { generateWeatherReport } from "./generatedReports";
import { buildTestState } from "./glance";
import type { StorageSeed } from "./storageSeed";

/** Builds the storage of a user whose `places` all have full reports, fetched at `fetchTime`. */
export async function buildCachedSeed(
  places: Place[],
  fetchTime: number,
  overrides?: Partial<WeatherOverrides>,
): Promise<StorageSeed> {
  const { tidesByStation } = await buildTestState({ places, now: fetchTime, weather: null });
  const weatherByLocation = Object.fromEntries(
    places.map((place) => [
      getLocationKey(place),
      generateWeatherReport(place, fetchTime, overrides),
    ]),
  );
  return { places, weatherByLocation, tidesByStation };
}
