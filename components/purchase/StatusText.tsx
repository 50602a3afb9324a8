import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { AppText } from "../AppText";

/** The progress or result of an action. It is announced explicitly: iOS has no live regions. */
export function StatusText({ text }: { text: string | null }) {
  useEffect(() => {
    if (text !== null) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);

  return text === null ? null : <AppText role="status">{text}</AppText>;
}
