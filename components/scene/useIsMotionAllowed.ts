import { AccessibilityInfo } from "react-native";
import { create } from "zustand";

/** False while Reduce Motion is on, and until the system has reported the setting. */
export const useIsMotionAllowed = create<boolean>((setState) => {
  const handleChange = (isReduceMotionEnabled: boolean) => setState(!isReduceMotionEnabled);
  void AccessibilityInfo.isReduceMotionEnabled().then(handleChange);
  AccessibilityInfo.addEventListener("reduceMotionChanged", handleChange);
  return false;
});
