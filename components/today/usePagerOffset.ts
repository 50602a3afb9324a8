import { startTransition, useEffect, useEffectEvent, useRef, useState } from "react";
import { Animated, Easing, Platform } from "react-native";
import { useDebouncedCallback } from "use-debounce";

const SNAP_DURATION_MS = 280;
// Mounting a scene's moving layers drops frames, so a page that is only swiped past stays still.
const IDLE_DELAY_MS = 300;

/**
 * Owns the pager's horizontal offset. `settledIndex` is the page where the last snap ended, and null
 * until after the first paint. `idleIndex` follows it unless another drag starts first.
 */
export function usePagerOffset(activeIndex: number, pageWidth: number) {
  const restingOffset = -activeIndex * pageWidth;
  const [offset] = useState(() => new Animated.Value(restingOffset));
  const [settledIndex, setSettledIndex] = useState<number | null>(null);
  const [idleIndex, setIdleIndex] = useState<number | null>(null);
  const isDragging = useRef(false);
  const markIdle = useDebouncedCallback(
    (index: number) => startTransition(() => setIdleIndex(index)),
    IDLE_DELAY_MS,
  );

  function dragPage(translationX: number) {
    // A drag may interrupt a snap; the next neighbor must then mount at once.
    if (!isDragging.current) setSettledIndex(activeIndex);
    isDragging.current = true;
    markIdle.cancel();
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
      if (!finished) return;
      requestAnimationFrame(() => startTransition(() => setSettledIndex(activeIndex)));
      markIdle(activeIndex);
    });
  }

  const handleRestingOffsetChange = useEffectEvent(snapToActivePage);
  useEffect(() => handleRestingOffsetChange(), [restingOffset]);

  return { offset, settledIndex, idleIndex, dragPage, snapToActivePage };
}
