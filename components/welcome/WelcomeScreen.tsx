import { ScrollView, StyleSheet, useWindowDimensions } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { AppText } from "../AppText";
import { DISCLAIMER_TEXT } from "../disclaimer";
import { TextButton } from "../TextButton";
import { MAX_COLUMN_WIDTH, SPACING } from "../theme";
import { WelcomeBanner } from "./WelcomeBanner";

const BANNER_HEIGHT_FRACTION = 0.58;
const MIN_BANNER_HEIGHT = 220;

interface WelcomeScreenProps {
  onUseLocation: () => void;
  onSearch: () => void;
}

export function WelcomeScreen({ onUseLocation, onSearch }: WelcomeScreenProps) {
  const { width, height } = useWindowDimensions();
  const bannerHeight = Math.max(MIN_BANNER_HEIGHT, Math.round(height * BANNER_HEIGHT_FRACTION));

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.content}>
      <WelcomeBanner width={width} height={bannerHeight} />
      <SafeAreaView edges={["bottom"]} style={styles.column}>
        <TextButton label="Use my location" color="accent" onPress={onUseLocation} />
        <TextButton label="Search a city" color="accent" onPress={onSearch} />
        <AppText variant="caption" color="secondaryText" style={styles.disclaimer}>
          {DISCLAIMER_TEXT}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          No account, no ads, no tracking.
        </AppText>
      </SafeAreaView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: "center" },
  column: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    maxWidth: MAX_COLUMN_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  disclaimer: { marginTop: SPACING.md, textAlign: "center" },
});
