import { View } from "react-native";
import { AppPressable } from "./AppPressable";
import { AppText } from "./AppText";

interface ValueRowProps {
  label: string;
  value: string;
  onPress?: () => void;
}

/** A small label over a large value; a button when `onPress` is given. */
export function ValueRow({ label, value, onPress }: ValueRowProps) {
  const content = (
    <>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="title">{value}</AppText>
    </>
  );
  if (!onPress) return <View accessible>{content}</View>;
  return <AppPressable onPress={onPress}>{content}</AppPressable>;
}
