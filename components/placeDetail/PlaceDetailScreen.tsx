import type { Place } from "@/almanac/places/place";
import { usePlaceActions } from "@/contexts/usePlaces";
import { UNITS_BY_SYSTEM } from "@/utils/units";
import { FormScreen } from "../forms/FormScreen";
import { RadioField, type RadioOption } from "../forms/RadioField";
import { describeUnits } from "../settings/settingLabels";
import { StationRow } from "../station/StationRow";
import { DeletePlaceButton } from "./DeletePlaceButton";
import { PlaceNameField } from "./PlaceNameField";
import { PlaceSceneField } from "./PlaceSceneField";

const UNITS_OPTIONS: RadioOption<Place["unitsOverride"]>[] = [
  { value: null, label: "Same as Settings" },
  { value: "metric", label: "Metric", description: describeUnits(UNITS_BY_SYSTEM.metric) },
  { value: "imperial", label: "Imperial", description: describeUnits(UNITS_BY_SYSTEM.imperial) },
];

export function PlaceDetailScreen({ place }: { place: Place }) {
  const { updatePlace } = usePlaceActions();

  return (
    <FormScreen title={place.name}>
      <PlaceNameField place={place} />
      <PlaceSceneField place={place} />
      <StationRow place={place} />
      <RadioField
        label="Units"
        options={UNITS_OPTIONS}
        value={place.unitsOverride}
        onChange={(unitsOverride) => updatePlace(place.id, { unitsOverride })}
      />
      <DeletePlaceButton place={place} />
    </FormScreen>
  );
}
