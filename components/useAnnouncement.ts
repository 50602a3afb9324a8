import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a screen reader speak `message` when it changes. On a phone, `role="alert"` does not. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message !== null) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
