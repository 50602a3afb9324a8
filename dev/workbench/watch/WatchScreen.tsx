import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { AppPressable } from "@/components/AppPressable";
import { AppText } from "@/components/AppText";
import { getLayoutScale, LayoutView } from "@/components/glance/LayoutView";
import { NodeView } from "@/components/glance/NodeView";
import { COLORS, SPACING } from "@/components/theme";
import { removeDayPeriod } from "@/glance/builder/text";
import type { GlanceDocument } from "@/glance/document";
import type { GlanceAction } from "@/glance/layout";
import { LAYOUTS, type LayoutId } from "@/glance/layouts/catalog";
import { resolveLayout, type GlanceRequest } from "@/glance/reader/resolveLayout";
import { selectPlace } from "@/glance/reader/selection";
import { CROWN_STEP_MS, getCrownRange } from "@/glance/reader/timeline";
import { formatTime } from "@/utils/format";
import { clamp } from "@/utils/math";
import type { WatchCase } from "./watchCases";

const CROWN_TURNS = [
  { label: "Crown −1 h", stepCount: -4 },
  { label: "Crown +1 h", stepCount: 4 },
];

interface WatchScreenProps {
  layoutId: LayoutId;
  watchCase: WatchCase;
  document: GlanceDocument | null;
  request: GlanceRequest;
  onSelectPlace: (placeId: string | null) => void;
}

/** One page of the watch app, with the parts that watchOS and the SwiftUI app add to its layout. */
export function WatchScreen(props: WatchScreenProps) {
  const { layoutId, watchCase, document, request, onSelectPlace } = props;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [crownPosition, setCrownPosition] = useState<number | null>(null);

  const place = selectPlace(document, request.placeId);
  const crownRange = place && getCrownRange(place, request.now);
  const crownTime =
    crownRange && crownPosition !== null
      ? clamp(crownPosition, crownRange.startTime, crownRange.endTime)
      : undefined;
  const layout = resolveLayout(LAYOUTS[layoutId], document, { ...request, crownTime });
  const scale = getLayoutScale(layout, watchCase.screen);

  function handleAction(action: GlanceAction) {
    if (action === "pickPlace") setIsPickerOpen(true);
    else setCrownPosition(crownPosition === null ? request.now : null);
  }

  function choosePlace(placeId: string | null) {
    setIsPickerOpen(false);
    onSelectPlace(placeId);
  }

  return (
    <View testID={layoutId}>
      <View style={[styles.bezel, { borderRadius: watchCase.cornerRadius + 9 }]}>
        <View style={[styles.screen, watchCase.screen, { borderRadius: watchCase.cornerRadius }]}>
          {isPickerOpen ? (
            <ScrollView contentContainerStyle={styles.picker}>
              {[{ id: null, name: "Follow iPhone" }, ...(document?.places ?? [])].map((option) => (
                <AppPressable key={option.id} onPress={() => choosePlace(option.id)}>
                  <AppText color={option.id === request.placeId ? "accent" : "text"}>
                    {option.name}
                  </AppText>
                </AppPressable>
              ))}
            </ScrollView>
          ) : (
            <ScrollView showsVerticalScrollIndicator={false}>
              <LayoutView layout={layout} {...watchCase.screen} onAction={handleAction} />
              {layout.details.map((node, index) => (
                <NodeView
                  key={index}
                  node={node}
                  parentAxis="height"
                  scale={scale}
                  onAction={handleAction}
                />
              ))}
            </ScrollView>
          )}
          {place && (
            <AppText
              style={[
                styles.clock,
                {
                  top: 10 * scale,
                  right: 15 * scale,
                  fontSize: 14 * scale,
                  lineHeight: 18 * scale,
                },
              ]}
            >
              {removeDayPeriod(formatTime(request.now, place.formatOptions))}
            </AppText>
          )}
        </View>
      </View>
      {crownTime !== undefined && (
        <View style={styles.crown}>
          {CROWN_TURNS.map(({ label, stepCount }) => (
            <AppPressable
              key={label}
              onPress={() => setCrownPosition(crownTime + stepCount * CROWN_STEP_MS)}
            >
              <AppText variant="caption">{label}</AppText>
            </AppPressable>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bezel: { padding: 6, borderWidth: 3, borderColor: "#3a3a3c" },
  screen: { overflow: "hidden", backgroundColor: COLORS.background },
  picker: { paddingVertical: SPACING.lg, paddingHorizontal: SPACING.md },
  clock: { position: "absolute" },
  crown: { flexDirection: "row", justifyContent: "space-around" },
});
