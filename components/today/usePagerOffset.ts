import { startTransition, useEffect, useEffectEvent, useRef, useState } from "react";
import { Animated, Easing, Platform } from "react-native";

const SNAP_DURATION_MS = 280;

/** Owns the pager's horizontal offset. `settledIndex` is null until after the first paint. */
export function usePagerOffset(activeIndex: number, pageWidth: number) {
  const restingOffset = -activeIndex * pageWidth;
  const [offset] = useState(() => new Animated.Value(restingOffset));
  const [settledIndex, setSettledIndex] = useState<number | null>(null);
  const isDragging = useRef(false);

  function dragPage(translationX: number) {
    // A drag may interrupt a snap; the next neighbor must then mount at once.
    if (!isDragging.current) setSettledIndex(activeIndex);
    isDragging.current = true;
    offset.setValue(restingOffset + translationX);
  }

  /** Animates after a drag. Any other change of page or size applies immediately. */
  function snapToActivePage() {
    const animation = Animated.timing(offset, {
      toValue: restingOffset,
      duration: isDragging.current ? SNAP_DURATION_MS : 0,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== "web",
    });
    isDragging.current = false;
    animation.start(({ finished }) => {
      if (finished)
        requestAnimationFrame(() => startTransition(() => setSettledIndex(activeIndex)));
    });
  }

  const handleRestingOffsetChange = useEffectEvent(snapToActivePage);
  useEffect(() => handleRestingOffsetChange(), [restingOffset]);

  return { offset, settledIndex, dragPage, snapToActivePage };
}
