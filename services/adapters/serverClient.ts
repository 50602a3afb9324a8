import * as v from "valibot";
import { searchResultSchema } from "@/almanac/places/search";
import { weatherReportSchema } from "@/almanac/weather/report";
import { roundCoordinates } from "@/utils/coordinates";
import type { Geocoder } from "../geocoder";
import type { WeatherSource } from "../weatherSource";
import { fetchJson, hasErrorStatus } from "./http";

export function createServerClient(baseUrl: string): WeatherSource & Geocoder {
  return {
    async fetchWeather(coordinates) {
      const body = await fetchJson(baseUrl, "/v1/weather", roundCoordinates(coordinates));
      return v.parse(weatherReportSchema, body);
    },

    async searchPlaces(query, signal) {
      const body = await fetchJson(baseUrl, "/v1/places", { q: query }, { signal });
      return v.parse(v.array(searchResultSchema), body);
    },

    async findNearestPlace(coordinates) {
      try {
        const body = await fetchJson(baseUrl, "/v1/places/nearest", roundCoordinates(coordinates));
        return v.parse(searchResultSchema, body);
      } catch (error) {
        if (hasErrorStatus(error, 404)) return null;
        throw error;
      }
    },
  };
}
