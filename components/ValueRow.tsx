import { View } from "react-native";
import { AppText } from "./AppText";

/** A small label over a large value. */
export function ValueRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible>
      <AppText variant="label" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="title">{value}</AppText>
    </View>
  );
}
