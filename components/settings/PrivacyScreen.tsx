import { LinkRow } from "../LinkRow";
import { Screen } from "../Screen";
import { TextSection } from "./TextSection";

export function PrivacyScreen() {
  return (
    <Screen title="Privacy">
      <TextSection
        title="No account, ads or tracking"
        text="Your places, settings and wallpapers stay on your devices. Only what is listed here leaves them."
      />
      <TextSection
        title="Rounded coordinates"
        text="A place’s position, rounded to about 1 km, goes to Ebbsky’s server and on to the weather provider. The server also uses it to name your current location, and does not log it."
      />
      <TextSection
        title="Search text"
        text="What you type in place search goes to Ebbsky’s server alone, which does not log it."
      />
      <TextSection
        title="Tide station numbers"
        text="The number of each linked station goes directly to NOAA."
      />
      <TextSection
        title="The weather provider’s logo"
        text="It loads directly from the provider, with nothing about your places."
      />
      <TextSection
        title="Purchases and crash reports"
        text="Your app store handles the purchase. Your device sends crash reports only if you allow that in its settings."
      />
      <LinkRow title="Data providers" href="/settings/attribution" />
    </Screen>
  );
}
