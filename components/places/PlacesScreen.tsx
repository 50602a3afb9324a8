import addIcon from "@iconify-icons/ic/baseline-add";
import { router } from "expo-router";
import { useDeferredValue } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { usePlaces } from "@/contexts/usePlaces";
import { Screen } from "../Screen";
import { DragHandle } from "./DragHandle";
import { PlaceRow } from "./PlaceRow";
import { PlacesFooter } from "./PlacesFooter";
import { SortablePlaceList } from "./SortablePlaceList";

const ADD_ACTION = {
  icon: addIcon,
  label: "Add a place",
  onPress: () => router.navigate("/search"),
};

export function PlacesScreen() {
  const places = usePlaces();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  // The gestures take most of the time to mount, so the first frame shows the rows without them.
  const hasGestures = useDeferredValue(true, false);

  return (
    <Screen isTab title="Places" headerAction={ADD_ACTION} isScrollable={false}>
      <GestureHandlerRootView style={styles.root}>
        <Animated.ScrollView ref={scrollViewRef}>
          {hasGestures ? (
            <SortablePlaceList places={places} scrollViewRef={scrollViewRef} />
          ) : (
            places.map((place, index) => (
              <PlaceRow key={place.id} place={place} index={index} dragHandle={<DragHandle />} />
            ))
          )}
          <PlacesFooter places={places} />
        </Animated.ScrollView>
      </GestureHandlerRootView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
