import { StyleSheet, View } from "react-native";
import { MIN_AMBIENT_BRIGHTNESS } from "@/almanac/preferences";
import { usePreference, useUpdatePreferences } from "@/contexts/usePreferences";
import { usePreviewMoment } from "@/contexts/usePreviewMoment";
import { formatPercent } from "@/utils/format";
import { AppText } from "../AppText";
import { FormScreen } from "../forms/FormScreen";
import { SliderField } from "../forms/SliderField";
import { Scene } from "../scene/Scene";
import { COLORS, scaleSize } from "../theme";
import { useColumnWidth } from "../useColumnWidth";

const BRIGHTNESS_STEP = 0.05;
const PREVIEW_HEIGHT = scaleSize(300);

export function BrightnessScreen() {
  const brightness = usePreference("ambientBrightness");
  const sceneId = usePreference("defaultScene");
  const updatePreferences = useUpdatePreferences();
  const preview = usePreviewMoment();
  const width = useColumnWidth();

  return (
    <FormScreen title="Ambient mode">
      <View>
        <Scene
          sceneId={sceneId}
          {...preview}
          width={width}
          height={PREVIEW_HEIGHT}
          isAnimated={false}
        />
        <View style={[StyleSheet.absoluteFill, styles.dimmer, { opacity: 1 - brightness }]} />
      </View>
      <SliderField
        label="Ambient brightness"
        value={brightness}
        valueText={formatPercent(brightness)}
        min={MIN_AMBIENT_BRIGHTNESS}
        max={1}
        step={BRIGHTNESS_STEP}
        onChange={(ambientBrightness) => updatePreferences({ ambientBrightness })}
      />
      <AppText color="secondaryText">
        Touch and hold the scene on Today to start ambient mode. The screen stays on until you tap
        it.
      </AppText>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  dimmer: { backgroundColor: COLORS.background },
});
