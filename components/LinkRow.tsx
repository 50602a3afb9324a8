import chevronIcon from "@iconify-icons/ic/baseline-chevron-right";
import { router, type Href } from "expo-router";
import { StyleSheet, View } from "react-native";
import { AppPressable } from "./AppPressable";
import { AppText } from "./AppText";
import { Icon } from "./Icon";
import { scaleSize } from "./theme";

interface LinkRowProps {
  /** Names the setting when `title` is its current value. */
  label?: string;
  title: string;
  href: Href;
}

/** A row that opens another screen. */
export function LinkRow({ label, title, href }: LinkRowProps) {
  return (
    <AppPressable onPress={() => router.navigate(href)} style={styles.row}>
      <View style={styles.text}>
        {label !== undefined && (
          <AppText variant="label" color="secondaryText">
            {label}
          </AppText>
        )}
        <AppText variant="title">{title}</AppText>
      </View>
      <Icon source={chevronIcon} size={scaleSize(26)} color="secondaryText" />
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
});
