import type { Place } from "@/almanac/places/place";
import { isTideCountry, STATION_RANGE_KM } from "@/almanac/tides/station";
import { useNearbyStations } from "@/contexts/useNearbyStations";
import { usePlaceActions } from "@/contexts/usePlaces";
import { useFormatOptions } from "@/contexts/usePreferences";
import { formatDistance } from "@/utils/format";
import { AppText } from "../AppText";
import { EmptyState } from "../EmptyState";
import { FormScreen } from "../forms/FormScreen";
import { RadioField } from "../forms/RadioField";
import { navigateBack } from "../navigateBack";
import { TextButton } from "../TextButton";

export function StationScreen({ place }: { place: Place }) {
  return (
    <FormScreen title="Choose station">
      <StationList place={place} />
    </FormScreen>
  );
}

function StationList({ place }: { place: Place }) {
  const { data: nearbyStations, hasFailed, retryRequest } = useNearbyStations(place);
  const { setTideStation } = usePlaceActions();
  const units = useFormatOptions(place);

  if (hasFailed) {
    return (
      <EmptyState
        title="Station list unavailable"
        description="It appears as soon as the tide service can be reached."
      >
        <TextButton label="Try again" color="accent" onPress={retryRequest} />
      </EmptyState>
    );
  }
  if (!nearbyStations) return <EmptyState title="Finding stations…" />;
  if (nearbyStations.length === 0) {
    const description = isTideCountry(place.countryCode)
      ? "To see tides, add a place on the coast."
      : "Stations are offered only for places in the U.S. and its territories.";
    return (
      <EmptyState title={`No station within ${STATION_RANGE_KM} km`} description={description} />
    );
  }

  const stationOptions = nearbyStations.map(({ station, distanceKm }) => ({
    value: station.id,
    label: station.name,
    description: formatDistance(distanceKm, units),
  }));

  function handleChange(stationId: string | null) {
    const selected = nearbyStations?.find(({ station }) => station.id === stationId);
    setTideStation(place.id, selected?.station ?? null);
    navigateBack();
  }

  return (
    <>
      <AppText color="secondaryText">
        The nearest station may be on other water, such as a bay instead of the open coast.
      </AppText>
      <RadioField
        label={`Near ${place.name}`}
        options={[...stationOptions, { value: null, label: "No station" }]}
        value={place.tideStation?.id ?? null}
        onChange={handleChange}
      />
    </>
  );
}
