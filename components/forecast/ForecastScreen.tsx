import { RefreshControl } from "react-native";
import { WEATHER_UNAVAILABLE_TEXT } from "@/almanac/labels";
import type { Place } from "@/almanac/places/place";
import { getForecastDays, isReportStale } from "@/almanac/weather/weatherState";
import { useManualRefresh } from "@/contexts/useManualRefresh";
import { useNow } from "@/contexts/useNow";
import { useIsWeatherUnreachable, useReports } from "@/contexts/useReports";
import { EmptyState } from "../EmptyState";
import { RefreshButton } from "../RefreshButton";
import { Screen } from "../Screen";
import { COLORS } from "../theme";
import { ForecastList } from "./ForecastList";

export function ForecastScreen({ place }: { place: Place }) {
  const now = useNow();
  const report = useReports(place).weather;
  const isUnreachable = useIsWeatherUnreachable(place);
  const { isRefreshing, refreshPlace } = useManualRefresh(place);
  const days = report ? getForecastDays(report, now, place.timezone) : [];

  function renderContent() {
    if (report && days.length > 0) {
      return <ForecastList place={place} report={report} days={days} now={now} />;
    }
    if (report && !isReportStale(report, now)) {
      return (
        <EmptyState
          title="No forecast for this date"
          description="Check the date on this device."
        />
      );
    }
    if (!isUnreachable) return <EmptyState title="Loading the forecast…" />;
    return (
      <EmptyState
        title={WEATHER_UNAVAILABLE_TEXT}
        description="The forecast appears as soon as it can be reached."
      >
        <RefreshButton place={place} label="Try again" />
      </EmptyState>
    );
  }

  return (
    <Screen
      isTab
      title={place.name}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshPlace}
          tintColor={COLORS.text}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
