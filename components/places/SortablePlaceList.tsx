import { useState } from "react";
import type Animated from "react-native-reanimated";
import type { AnimatedRef } from "react-native-reanimated";
import Sortable, { type SortableGridRenderItem } from "react-native-sortables";
import type { Place } from "@/almanac/places/place";
import { useIsScreenVisible } from "@/contexts/useIsScreenVisible";
import { usePlaceActions } from "@/contexts/usePlaces";
import { DragHandle } from "./DragHandle";
import { PlaceRow } from "./PlaceRow";
import { SwipeToDelete } from "./SwipeToDelete";

interface SortablePlaceListProps {
  places: Place[];
  scrollViewRef: AnimatedRef<Animated.ScrollView>;
}

const renderRow: SortableGridRenderItem<Place> = ({ item, index }) => (
  <SortablePlaceRow place={item} index={index} />
);

export function SortablePlaceList({ places, scrollViewRef }: SortablePlaceListProps) {
  const { movePlace } = usePlaceActions();
  const isScreenVisible = useIsScreenVisible();

  return (
    <Sortable.Grid
      customHandle
      data={places}
      renderItem={renderRow}
      scrollableRef={scrollViewRef}
      // Auto-scroll runs a callback on every frame for as long as it is enabled.
      autoScrollEnabled={isScreenVisible}
      overDrag="vertical"
      dragActivationDelay={0}
      activeItemScale={1}
      onDragEnd={({ key, toIndex }) => movePlace(key, toIndex)}
    />
  );
}

function SortablePlaceRow({ place, index }: { place: Place; index: number }) {
  const { deletePlace } = usePlaceActions();
  const [isSwiping, setIsSwiping] = useState(false);
  const dragHandle = (
    <Sortable.Handle>
      <DragHandle />
    </Sortable.Handle>
  );

  return (
    <SwipeToDelete
      isEnabled={!place.isCurrentLocation}
      onSwipingChange={setIsSwiping}
      onDelete={() => deletePlace(place.id)}
    >
      <PlaceRow place={place} index={index} dragHandle={dragHandle} isDisabled={isSwiping} />
    </SwipeToDelete>
  );
}
