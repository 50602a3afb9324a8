import { Linking } from "react-native";
import { useWeatherAttribution } from "@/contexts/useWeatherAttribution";
import { AttributionLink } from "../AttributionLink";
import { Screen } from "../Screen";
import { TextButton } from "../TextButton";
import { TextSection } from "./TextSection";

const CREDITS = [
  {
    title: "Tides",
    text: "Predictions and stations from NOAA’s Center for Operational Oceanographic Products and Services.",
    sites: ["tidesandcurrents.noaa.gov"],
  },
  {
    title: "Place names",
    text: "Adapted from GeoNames, under CC BY 4.0.",
    sites: ["geonames.org", "creativecommons.org/licenses/by/4.0"],
  },
  {
    title: "Time zone boundaries",
    text: "© OpenStreetMap contributors, under the Open Database License.",
    sites: ["openstreetmap.org/copyright"],
  },
  {
    title: "Typeface",
    text: "Public Sans, under the SIL Open Font License 1.1.",
    sites: ["public-sans.digital.gov"],
  },
  {
    title: "Icons",
    text: "Weather Icons by Erik Flowers, under the SIL Open Font License 1.1. Material Icons by Google, under the Apache License 2.0.",
    sites: ["erikflowers.github.io/weather-icons", "fonts.google.com/icons"],
  },
];

export function AttributionScreen() {
  const attribution = useWeatherAttribution();
  const weatherText = attribution
    ? `Conditions and forecasts from ${attribution.serviceName}.`
    : "The provider is named here once a forecast has loaded.";

  return (
    <Screen title="Attribution">
      <TextSection title="Weather" text={weatherText}>
        {attribution && <AttributionLink attribution={attribution} color="accent" />}
      </TextSection>
      {CREDITS.map(({ title, text, sites }) => (
        <TextSection key={title} title={title} text={text}>
          {sites.map((site) => (
            <TextButton
              key={site}
              role="link"
              variant="caption"
              color="accent"
              label={site}
              onPress={() => void Linking.openURL(`https://${site}`)}
            />
          ))}
        </TextSection>
      ))}
    </Screen>
  );
}
