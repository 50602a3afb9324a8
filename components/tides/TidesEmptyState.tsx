import { router } from "expo-router";
import { NO_STATION_TEXT, TIDES_UNAVAILABLE_TEXT } from "@/almanac/labels";
import type { Place } from "@/almanac/places/place";
import { useAreTidesUnreachable } from "@/contexts/useReports";
import { EmptyState } from "../EmptyState";
import { RefreshButton } from "../RefreshButton";
import { TextButton } from "../TextButton";

/** Explains why `place` has no predictions. A failed station lookup is not "no station". */
export function TidesEmptyState({ place }: { place: Place }) {
  const isUnreachable = useAreTidesUnreachable(place);

  if (!place.tideStation && !place.isStationPending) {
    return (
      <EmptyState
        title={NO_STATION_TEXT}
        description="Tides appear for U.S. coastal places that are linked to a station."
      >
        <TextButton
          label="Choose station"
          color="accent"
          onPress={() => router.navigate(`/place/${place.id}/station`)}
        />
      </EmptyState>
    );
  }
  if (!isUnreachable) return <EmptyState title="Loading tides…" />;
  return (
    <EmptyState
      title={TIDES_UNAVAILABLE_TEXT}
      description="They appear as soon as the tide service can be reached."
    >
      <RefreshButton place={place} label="Try again" />
    </EmptyState>
  );
}
