import { useEffect, useEffectEvent } from "react";
import { useIsScreenVisible } from "@/contexts/useIsScreenVisible";
import { usePreference, useUpdatePreferences } from "@/contexts/usePreferences";
import { AppPressable } from "../AppPressable";
import { Badge } from "./Badge";

const HINT_DURATION_MS = 15_000;
const HINT_TEXT =
  "Tap to hide the text · Hold for ambient mode\nSwipe between places · Drag below to look ahead";

/** Shown once, until it is pressed, a gesture is used or it is visible for `HINT_DURATION_MS`. */
export function GestureHint() {
  const isDismissed = usePreference("gestureHintDismissed");
  const isScreenVisible = useIsScreenVisible();
  const updatePreferences = useUpdatePreferences();
  const dismissHint = () => updatePreferences({ gestureHintDismissed: true });
  const handleTimeout = useEffectEvent(dismissHint);

  useEffect(() => {
    if (isDismissed || !isScreenVisible) return;
    const timer = setTimeout(() => handleTimeout(), HINT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isDismissed, isScreenVisible]);

  if (isDismissed) return null;
  return (
    <AppPressable accessibilityHint="Dismisses this tip" onPress={dismissHint}>
      <Badge testID="gesture-hint" text={HINT_TEXT} />
    </AppPressable>
  );
}
