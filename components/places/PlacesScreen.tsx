import addIcon from "@iconify-icons/ic/baseline-add";
import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import Sortable, { type SortableGridRenderItem } from "react-native-sortables";
import type { Place } from "@/almanac/places/place";
import { usePlaceActions, usePlaces } from "@/contexts/usePlaces";
import { Screen } from "../Screen";
import { PlaceRow } from "./PlaceRow";
import { PlacesFooter } from "./PlacesFooter";

const ADD_ACTION = {
  icon: addIcon,
  label: "Add a place",
  onPress: () => router.navigate("/search"),
};

const renderRow: SortableGridRenderItem<Place> = ({ item, index }) => (
  <PlaceRow place={item} index={index} />
);

export function PlacesScreen() {
  const places = usePlaces();
  const { movePlace } = usePlaceActions();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();

  return (
    <Screen isTab title="Places" headerAction={ADD_ACTION} isScrollable={false}>
      <GestureHandlerRootView style={styles.root}>
        <Animated.ScrollView ref={scrollViewRef}>
          <Sortable.Grid
            customHandle
            data={places}
            renderItem={renderRow}
            scrollableRef={scrollViewRef}
            overDrag="vertical"
            dragActivationDelay={0}
            activeItemScale={1}
            onDragEnd={({ key, toIndex }) => movePlace(key, toIndex)}
          />
          <PlacesFooter places={places} />
        </Animated.ScrollView>
      </GestureHandlerRootView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
