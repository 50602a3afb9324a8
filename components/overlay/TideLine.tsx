import { describeTide, TIDES_UNAVAILABLE_TEXT } from "@/almanac/labels";
import type { Moment } from "@/almanac/moment";
import type { Place } from "@/almanac/places/place";
import { useFormatOptions } from "@/contexts/usePreferences";
import { useAreTidesUnreachable } from "@/contexts/useReports";
import { OverlayText } from "./OverlayText";

/** Renders nothing for a place with no station, or while its first predictions load. */
export function TideLine({ place, moment }: { place: Place; moment: Moment }) {
  const options = useFormatOptions(place);
  const hasFailed = useAreTidesUnreachable(place) && place.tideStation !== null;
  if (!moment.tide && !hasFailed) return null;

  return (
    <OverlayText testID="tide-line">
      {moment.tide ? describeTide(moment.tide, moment.instant, options) : TIDES_UNAVAILABLE_TEXT}
    </OverlayText>
  );
}
