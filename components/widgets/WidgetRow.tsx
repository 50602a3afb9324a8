import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { WIDGET_FAMILY_NAMES, type WidgetConfig } from "@/almanac/widgetConfig";
import { usePlaces } from "@/contexts/usePlaces";
import { getWidgetName } from "@/glance/builder/buildWidget";
import { AppPressable } from "../AppPressable";
import { WidgetPreview } from "../glance/WidgetPreview";
import { SPACING } from "../theme";
import { ValueRow } from "../ValueRow";

export function WidgetRow({ config }: { config: WidgetConfig }) {
  const name = getWidgetName(config, usePlaces());
  const familyName = WIDGET_FAMILY_NAMES[config.family];
  return (
    <AppPressable
      aria-label={`Edit ${name}, ${familyName}`}
      onPress={() => router.navigate(`/widgets/${config.id}`)}
      style={styles.row}
    >
      <ValueRow label={familyName} value={name} />
      <WidgetPreview key={config.family} {...config} />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm },
});
