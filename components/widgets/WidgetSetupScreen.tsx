import { router } from "expo-router";
import { FOLLOW_APP } from "@/almanac/widgetConfig";
import { usePreference } from "@/contexts/usePreferences";
import { useAreWidgetsAvailable, useWidgetConfigs } from "@/contexts/useWidgetConfigs";
import { AppText } from "../AppText";
import { EmptyState } from "../EmptyState";
import { WidgetPreview } from "../glance/WidgetPreview";
import { Instructions } from "../Instructions";
import { PurchaseSection } from "../purchase/PurchaseSection";
import { Screen } from "../Screen";
import { TextButton } from "../TextButton";
import { WidgetRow } from "./WidgetRow";

const TITLE = "Widget setup";

const STEPS = [
  "Touch and hold the Home Screen, the Today View, the Lock Screen or StandBy.",
  "Tap Edit, Customize or +, then add a widget from Ebbsky.",
  "While still editing, tap the widget, then Show, and choose one that you set up here.",
];

export function WidgetSetupScreen() {
  const isAvailable = useAreWidgetsAvailable();
  const isPurchased = usePreference("purchased");
  const configs = useWidgetConfigs();

  if (!isAvailable) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          title="Widgets are iOS only"
          description="To keep the scene in view on this device, touch and hold Today for ambient mode."
        />
      </Screen>
    );
  }

  return (
    <Screen title={TITLE}>
      {!isPurchased && (
        <>
          <AppText>
            Widgets are locked. You can set them up and preview them before you buy.
          </AppText>
          <PurchaseSection />
        </>
      )}
      {configs.length === 0 && (
        <>
          <WidgetPreview family="medium" placeId={FOLLOW_APP} sceneId={FOLLOW_APP} />
          <AppText color="secondaryText">
            Widgets follow the app’s place and scene. Add one here to give it its own.
          </AppText>
        </>
      )}
      {configs.map((config) => (
        <WidgetRow key={config.id} config={config} />
      ))}
      <TextButton
        label="Add widget"
        color="accent"
        onPress={() => router.navigate("/widgets/new")}
      />
      <Instructions title="To put a widget on your screen" steps={STEPS} />
    </Screen>
  );
}
