import dragIcon from "@iconify-icons/ic/baseline-drag-handle";
import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View, type AccessibilityActionEvent } from "react-native";
import Sortable from "react-native-sortables";
import type { Place } from "@/almanac/places/place";
import { usePlaceActions } from "@/contexts/usePlaces";
import { AppPressable } from "../AppPressable";
import { Icon } from "../Icon";
import { COLORS, scaleSize, SPACING } from "../theme";
import { PlaceSummary } from "./PlaceSummary";
import { SwipeToDelete } from "./SwipeToDelete";

interface PlaceRowProps {
  place: Place;
  index: number;
}

const MOVE_ACTIONS = [
  { name: "moveUp", label: "Move up" },
  { name: "moveDown", label: "Move down" },
];
const ALL_ACTIONS = [...MOVE_ACTIONS, { name: "delete", label: "Delete" }];

export function PlaceRow({ place, index }: PlaceRowProps) {
  const { movePlace, deletePlace } = usePlaceActions();
  const [isSwiping, setIsSwiping] = useState(false);
  // The next position fix would restore a deleted current location.
  const isDeletable = !place.isCurrentLocation;

  function handleAccessibilityAction({ nativeEvent: { actionName } }: AccessibilityActionEvent) {
    if (actionName === "moveUp") movePlace(place.id, index - 1);
    if (actionName === "moveDown") movePlace(place.id, index + 1);
    if (actionName === "delete") deletePlace(place.id);
  }

  return (
    <SwipeToDelete
      isEnabled={isDeletable}
      onSwipingChange={setIsSwiping}
      onDelete={() => deletePlace(place.id)}
    >
      <View testID="place-row" style={styles.row}>
        <AppPressable
          disabled={isSwiping}
          accessibilityActions={isDeletable ? ALL_ACTIONS : MOVE_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onPress={() => router.navigate(`/place/${place.id}`)}
          style={styles.summary}
        >
          <PlaceSummary place={place} />
        </AppPressable>
        <Sortable.Handle>
          <View testID="drag-handle" style={styles.handle}>
            <Icon source={dragIcon} size={scaleSize(26)} color="secondaryText" />
          </View>
        </Sortable.Handle>
      </View>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: SPACING.sm,
    backgroundColor: COLORS.background,
  },
  summary: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.lg / 2 },
  handle: { padding: SPACING.md },
});
