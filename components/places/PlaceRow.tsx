import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import type { Place } from "@/almanac/places/place";
import { usePlaceActions } from "@/contexts/usePlaces";
import { AppPressable } from "../AppPressable";
import { COLORS, scaleSize, SPACING } from "../theme";
import { PlaceSummary } from "./PlaceSummary";

interface PlaceRowProps {
  place: Place;
  index: number;
  dragHandle: ReactNode;
  isDisabled?: boolean;
}

const MOVE_ACTIONS = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
];
const ALL_ACTIONS = [...MOVE_ACTIONS, { name: "delete", label: "Delete" }];

export function PlaceRow({ place, index, dragHandle, isDisabled }: PlaceRowProps) {
  const { movePlace, deletePlace } = usePlaceActions();

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === "moveUp") movePlace(place.id, index - 1);
    if (actionName === "moveDown") movePlace(place.id, index + 1);
    if (actionName === "delete") deletePlace(place.id);
  }

  return (
    <View testID="place-row" style={styles.row}>
      <AppPressable
        disabled={isDisabled}
        // The next position fix would restore a deleted current location.
        accessibilityActions={place.isCurrentLocation ? MOVE_ACTIONS : ALL_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onPress={() => router.navigate(`/place/${place.id}`)}
        style={styles.summary}
      >
        <PlaceSummary place={place} />
      </AppPressable>
      {dragHandle}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: SPACING.sm,
    backgroundColor: COLORS.background,
  },
  summary: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: scaleSize(12) },
});
