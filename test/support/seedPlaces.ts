import type { Place } from "@/almanac/places/place";

export const DENVER: Place = {
  id: "denver",
  name: "Denver",
  region: "Colorado",
  lat: 39.74,
  lon: -104.98,
  countryCode: "US",
  timezone: "America/Denver",
  isCurrentLocation: false,
  sceneId: "auto",
  tideStation: null,
  isTownPending: false,
  isStationPending: false,
  unitsOverride: null,
  sortIndex: 0,
  createdAt: "2027-01-01T00:00:00.000Z",
};

/** Its station has a curve. */
export const NEWPORT: Place = {
  ...DENVER,
  id: "newport",
  name: "Newport",
  region: "Oregon",
  lat: 44.64,
  lon: -124.05,
  timezone: "America/Los_Angeles",
  tideStation: {
    id: "9435380",
    name: "South Beach",
    lat: 44.625,
    lon: -124.045,
    state: "OR",
    type: "reference",
  },
};

/** Its station has no curve. */
export const BEACH_HAVEN: Place = {
  ...DENVER,
  id: "beach-haven",
  name: "Beach Haven",
  region: "New Jersey",
  lat: 39.56,
  lon: -74.24,
  timezone: "America/New_York",
  tideStation: {
    id: "8533941",
    name: "Cedar Run",
    lat: 39.653,
    lon: -74.257,
    state: "NJ",
    type: "subordinate",
  },
};

export const BOSTON: Place = {
  ...DENVER,
  id: "boston",
  name: "Boston",
  region: "Massachusetts",
  lat: 42.36,
  lon: -71.06,
  timezone: "America/New_York",
};

export const TOKYO: Place = {
  ...DENVER,
  id: "tokyo",
  name: "Tokyo",
  region: "Tokyo",
  lat: 35.69,
  lon: 139.69,
  countryCode: "JP",
  timezone: "Asia/Tokyo",
};

export const TROMSO: Place = {
  ...DENVER,
  id: "tromso",
  name: "Tromsø",
  region: "Troms",
  lat: 69.65,
  lon: 18.96,
  countryCode: "NO",
  timezone: "Europe/Oslo",
};

function buildForeignPlace(name: string, lat: number, lon: number, timezone: string): Place {
  return { ...TOKYO, id: name.toLowerCase(), name, region: "", lat, lon, timezone };
}

export const APIA = buildForeignPlace("Apia", -13.83, -171.76, "Pacific/Apia");
export const REYKJAVIK = buildForeignPlace("Reykjavík", 64.15, -21.94, "Atlantic/Reykjavik");
export const SYDNEY = buildForeignPlace("Sydney", -33.87, 151.21, "Australia/Sydney");
export const UTRECHT = buildForeignPlace("Utrecht", 52.09, 5.12, "Europe/Amsterdam");
export const WELLINGTON = buildForeignPlace("Wellington", -41.29, 174.78, "Pacific/Auckland");

/** Builds "Place 1" to "Place N", 2 km apart along the coast at Newport's station. */
export function buildSeedPlaces(count: number): Place[] {
  return Array.from({ length: count }, (_, index) => ({
    ...NEWPORT,
    id: `place-${index + 1}`,
    name: `Place ${index + 1}`,
    lat: 44.6 - index * 0.02,
  }));
}
