import { Platform } from "react-native";
import { Instructions } from "../Instructions";

const IOS_STEPS = [
  "Open Settings and tap Wallpaper.",
  "Tap Add New Wallpaper, then Photos.",
  "Choose the day or the night image, then tap Add.",
  "Add the other one too. Touch and hold the Lock Screen to switch between them.",
];

const ANDROID_STEPS = [
  "Touch and hold an empty part of the Home screen.",
  "Tap Wallpaper & style, then open your photos.",
  "Choose the day or the night image, and set it for the Home screen, the lock screen or both.",
];

export function ApplyInstructions() {
  const steps = Platform.OS === "android" ? ANDROID_STEPS : IOS_STEPS;
  return <Instructions title="To set your wallpaper" steps={steps} />;
}
