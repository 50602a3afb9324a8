import type { ReactNode } from "react";
import { Animated, StyleSheet, View } from "react-native";
import type { Place } from "@/almanac/places/place";
import { PagerGestures } from "./PagerGestures";
import { usePagerOffset } from "./usePagerOffset";

interface PlacePagerProps {
  places: Place[];
  activeIndex: number;
  pageWidth: number;
  tapLabel: string;
  /** `isIdle` marks the page on which the pager has come to rest and stayed. */
  renderPage: (place: Place, isIdle: boolean) => ReactNode;
  onSelect: (place: Place) => void;
  onTap: () => void;
  onLongPress: () => void;
}

/** A horizontal pager that mounts the active page first and its two neighbors afterwards. */
export function PlacePager({
  places,
  activeIndex,
  pageWidth,
  renderPage,
  onSelect,
  ...pressProps
}: PlacePagerProps) {
  const { offset, settledIndex, idleIndex, dragPage, snapToActivePage } = usePagerOffset(
    activeIndex,
    pageWidth,
  );

  function isPageMounted(index: number) {
    return index === activeIndex || (settledIndex !== null && Math.abs(index - settledIndex) <= 1);
  }

  function handleStep(step: number) {
    const place = step === 0 ? undefined : places[activeIndex + step];
    if (place) onSelect(place);
    else snapToActivePage();
  }

  return (
    <>
      <Animated.View style={[styles.track, { transform: [{ translateX: offset }] }]}>
        {places.map(
          (place, index) =>
            isPageMounted(index) && (
              <View
                key={place.id}
                testID={index === activeIndex ? "today-page" : undefined}
                aria-hidden={index !== activeIndex}
                style={[styles.page, { left: index * pageWidth, width: pageWidth }]}
              >
                {renderPage(place, index === settledIndex && index === idleIndex)}
              </View>
            ),
        )}
      </Animated.View>

      <PagerGestures
        {...pressProps}
        hasPrevious={activeIndex > 0}
        hasNext={activeIndex < places.length - 1}
        onDrag={dragPage}
        onStep={handleStep}
      />
    </>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1 },
  page: { position: "absolute", top: 0, bottom: 0, overflow: "hidden" },
});
