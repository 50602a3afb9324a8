import type { Place } from "@/almanac/places/place";
import { useFormatOptions } from "@/contexts/usePreferences";
import { getDistanceKm } from "@/utils/coordinates";
import { formatDistance } from "@/utils/format";
import type { Units } from "@/utils/units";
import { LinkRow } from "../LinkRow";

function describeStation(place: Place, units: Units): string {
  const station = place.tideStation;
  if (station) return `${station.name} · ${formatDistance(getDistanceKm(place, station), units)}`;
  return place.isStationPending ? "Not linked yet" : "No station";
}

/** Shows the station of `place` with its distance, and opens the list of the others. */
export function StationRow({ place }: { place: Place }) {
  const title = describeStation(place, useFormatOptions(place));
  return <LinkRow label="Tide station" title={title} href={`/place/${place.id}/station`} />;
}
