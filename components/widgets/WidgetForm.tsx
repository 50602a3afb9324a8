import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { FOLLOW_APP_TEXT } from "@/almanac/labels";
import {
  FOLLOW_APP,
  WIDGET_FAMILIES,
  WIDGET_FAMILY_NAMES,
  type WidgetConfig,
} from "@/almanac/widgetConfig";
import { usePlaces } from "@/contexts/usePlaces";
import { AppText } from "../AppText";
import { getPlaceOptions, SCENE_OPTIONS } from "../forms/options";
import { SelectField } from "../forms/SelectField";
import { WidgetPreview } from "../glance/WidgetPreview";
import { SPACING } from "../theme";

const FOLLOW_OPTION = { value: FOLLOW_APP, label: FOLLOW_APP_TEXT } as const;
const FOLLOW_PLACE_OPTION = { ...FOLLOW_OPTION, description: "The place shown on Today" };
const FOLLOW_SCENE_OPTION = { ...FOLLOW_OPTION, description: "The place’s own scene" };
const SIZE_OPTIONS = WIDGET_FAMILIES.map((value) => ({ value, label: WIDGET_FAMILY_NAMES[value] }));

interface WidgetFormProps {
  config: WidgetConfig;
  onChange: (config: WidgetConfig) => void;
  /** The screen's action, between the fields and the other sizes. */
  children: ReactNode;
}

export function WidgetForm({ config, onChange, children }: WidgetFormProps) {
  const places = usePlaces();
  const otherFamilies = WIDGET_FAMILIES.filter((family) => family !== config.family);

  return (
    <>
      <View style={styles.figure}>
        <WidgetPreview key={config.family} {...config} />
      </View>
      <View style={styles.fields}>
        <SelectField
          label="Place"
          options={[FOLLOW_PLACE_OPTION, ...getPlaceOptions(places)]}
          value={config.placeId}
          onChange={(placeId) => onChange({ ...config, placeId })}
        />
        <SelectField
          label="Scene"
          options={[FOLLOW_SCENE_OPTION, ...SCENE_OPTIONS]}
          value={config.sceneId}
          onChange={(sceneId) => onChange({ ...config, sceneId })}
        />
        <SelectField
          label="Size"
          options={SIZE_OPTIONS}
          value={config.family}
          onChange={(family) => onChange({ ...config, family })}
        />
      </View>
      {children}
      <AppText color="secondaryText">You can also add it in any of these sizes.</AppText>
      {otherFamilies.map((family) => (
        <View key={family} style={styles.figure}>
          <AppText variant="label" color="secondaryText">
            {WIDGET_FAMILY_NAMES[family]}
          </AppText>
          <WidgetPreview {...config} family={family} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md },
  figure: { alignItems: "center", gap: SPACING.sm },
});
