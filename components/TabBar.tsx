import calendarIcon from "@iconify-icons/ic/baseline-calendar-today";
import landscapeIcon from "@iconify-icons/ic/baseline-landscape";
import placeIcon from "@iconify-icons/ic/baseline-place";
import settingsIcon from "@iconify-icons/ic/baseline-settings";
import wavesIcon from "@iconify-icons/ic/baseline-water";
import { Platform, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { AppPressable } from "./AppPressable";
import { Icon } from "./Icon";
import { COLORS, MAX_COLUMN_WIDTH, scaleSize, TAB_BAR_HEIGHT } from "./theme";

const TABS = [
  { routeName: "index", label: "Today", icon: landscapeIcon },
  { routeName: "forecast", label: "Forecast", icon: calendarIcon },
  { routeName: "tides", label: "Tides", icon: wavesIcon },
  { routeName: "places", label: "Places", icon: placeIcon },
  { routeName: "settings", label: "Settings", icon: settingsIcon },
];

// iOS has no traits for "tablist" and "tab". To VoiceOver, a tab is a button in a tab bar.
const TAB_LIST_ROLE = Platform.OS === "ios" ? "tabbar" : "tablist";
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

interface TabBarProps {
  activeRouteName: string | undefined;
  onSelect: (routeName: string) => void;
}

export function TabBar({ activeRouteName, onSelect }: TabBarProps) {
  return (
    <SafeAreaView edges={["bottom", "left", "right"]} style={styles.bar}>
      <View accessibilityRole={TAB_LIST_ROLE} collapsable={false} style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }) => (
          <AppPressable
            key={routeName}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={routeName === activeRouteName}
            onPress={() => onSelect(routeName)}
            style={styles.tab}
          >
            <Icon
              source={icon}
              size={scaleSize(30)}
              color={routeName === activeRouteName ? "text" : "secondaryText"}
            />
          </AppPressable>
        ))}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  bar: { alignItems: "center", backgroundColor: COLORS.background },
  tabs: { flexDirection: "row", width: "100%", maxWidth: MAX_COLUMN_WIDTH, height: TAB_BAR_HEIGHT },
  tab: { flex: 1, alignItems: "center" },
});
