import { TIDE_DATUM_TEXT } from "@/almanac/labels";
import type { Place } from "@/almanac/places/place";
import { getTideState } from "@/almanac/tides/tideState";
import { useNow } from "@/contexts/useNow";
import { useFormatOptions } from "@/contexts/usePreferences";
import { useReports } from "@/contexts/useReports";
import { AppText } from "../AppText";
import { Screen } from "../Screen";
import { StationRow } from "../station/StationRow";
import { ExtremeList } from "./ExtremeList";
import { TideGraph } from "./graph/TideGraph";
import { TidesEmptyState } from "./TidesEmptyState";
import { TideSummary } from "./TideSummary";

export function TidesScreen({ place }: { place: Place }) {
  const now = useNow();
  const options = useFormatOptions(place);
  const report = useReports(place).tides;
  const tide = report && getTideState(report, now);

  if (!tide) {
    return (
      <Screen isTab title={place.name}>
        <TidesEmptyState place={place} />
        {place.tideStation && <StationRow place={place} />}
      </Screen>
    );
  }
  return (
    <Screen isTab title={place.name}>
      <TideSummary tide={tide} now={now} options={options} />
      <TideGraph observer={place} report={report} now={now} options={options} />
      <ExtremeList report={report} now={now} options={options} />
      <StationRow place={place} />
      <AppText variant="caption" color="secondaryText">
        {TIDE_DATUM_TEXT}
      </AppText>
    </Screen>
  );
}
