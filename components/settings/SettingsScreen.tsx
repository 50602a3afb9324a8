import { SCENE_NAMES } from "@/almanac/sceneId";
import { usePreference } from "@/contexts/usePreferences";
import { formatPercent } from "@/utils/format";
import { AppText } from "../AppText";
import { DISCLAIMER_TEXT } from "../disclaimer";
import { LinkRow } from "../LinkRow";
import { PurchaseSection } from "../purchase/PurchaseSection";
import { Screen } from "../Screen";
import { describeUnits } from "./settingLabels";

export function SettingsScreen() {
  const units = describeUnits({
    tempUnit: usePreference("tempUnit"),
    speedUnit: usePreference("speedUnit"),
    heightUnit: usePreference("heightUnit"),
  });
  const clock = usePreference("clock24") ? "24-hour" : "12-hour";
  const sceneName = SCENE_NAMES[usePreference("defaultScene")];
  const brightness = formatPercent(usePreference("ambientBrightness"));

  return (
    <Screen isTab title="Settings">
      <LinkRow label="Units and time" title={`${units} · ${clock}`} href="/settings/units" />
      <LinkRow label="Default scene" title={sceneName} href="/scenes" />
      <LinkRow label="Ambient brightness" title={brightness} href="/settings/brightness" />
      <LinkRow title="Widget setup" href="/widgets" />
      <LinkRow title="Wallpaper studio" href="/wallpapers" />
      <PurchaseSection />
      <LinkRow title="Privacy" href="/settings/privacy" />
      <LinkRow title="Attribution" href="/settings/attribution" />
      <AppText variant="label" color="secondaryText">
        {DISCLAIMER_TEXT}
      </AppText>
    </Screen>
  );
}
