import type { Place } from "@/almanac/places/place";
import { NEWPORT } from "./seedPlaces";

// Name, NOAA reference station, latitude, longitude and zone.
const COASTAL_TOWNS: [string, string, number, number, string][] = [
  ["Anchorage", "9455920", 61.24, -149.89, "America/Anchorage"],
  ["Eastport", "8410140", 44.9, -66.98, "America/New_York"],
  ["Boston", "8443970", 42.35, -71.05, "America/New_York"],
  ["Montauk", "8510560", 41.05, -71.96, "America/New_York"],
  ["Atlantic City", "8534720", 39.36, -74.42, "America/New_York"],
  ["Charleston", "8665530", 32.78, -79.92, "America/New_York"],
  ["Key West", "8724580", 24.55, -81.81, "America/New_York"],
  ["Pensacola", "8729840", 30.4, -87.21, "America/Chicago"],
  ["Galveston", "8771450", 29.31, -94.79, "America/Chicago"],
  ["San Juan", "9755371", 18.46, -66.12, "America/Puerto_Rico"],
  ["La Jolla", "9410230", 32.87, -117.26, "America/Los_Angeles"],
  ["San Francisco", "9414290", 37.81, -122.47, "America/Los_Angeles"],
  ["Crescent City", "9419750", 41.75, -124.18, "America/Los_Angeles"],
  ["Seattle", "9447130", 47.6, -122.34, "America/Los_Angeles"],
  ["Juneau", "9452210", 58.3, -134.41, "America/Juneau"],
  ["Adak", "9461380", 51.86, -176.63, "America/Adak"],
  ["Prudhoe Bay", "9497645", 70.41, -148.53, "America/Anchorage"],
  ["Honolulu", "1612340", 21.3, -157.86, "Pacific/Honolulu"],
  ["Apra Harbor", "1630000", 13.44, 144.66, "Pacific/Guam"],
  ["Pago Pago", "1770000", -14.28, -170.69, "Pacific/Pago_Pago"],
];

/** Twenty places that share no weather, sky or station. The first has the largest tidal range. */
export const COASTAL_PLACES: Place[] = COASTAL_TOWNS.map(([name, id, lat, lon, timezone]) => ({
  ...NEWPORT,
  id: `place-${id}`,
  name,
  lat,
  lon,
  timezone,
  tideStation: { id, name, lat, lon, state: "", type: "reference" },
}));
