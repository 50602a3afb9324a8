import type { ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from "react-native";
import { SafeAreaView, type Edge } from "react-native-safe-area-context";
import type { IconButtonProps } from "./IconButton";
import { ScreenHeader } from "./ScreenHeader";
import { COLORS, MAX_COLUMN_WIDTH, SPACING } from "./theme";

interface ScreenProps extends Pick<ScrollViewProps, "refreshControl"> {
  title: string;
  children: ReactNode;
  /** A tab has no back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
  hasBackButton?: boolean;
  headerAction?: IconButtonProps;
  /** Pass false when `children` provide their own scroll view. */
  isScrollable?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

const TAB_EDGES: Edge[] = ["top", "left", "right"];

/** A centered title above a centered, scrolling column. */
export function Screen({
  title,
  children,
  isTab = false,
  hasBackButton = !isTab,
  headerAction,
  isScrollable = true,
  refreshControl,
  footer,
}: ScreenProps) {
  return (
    <SafeAreaView edges={isTab ? TAB_EDGES : undefined} style={styles.screen}>
      <View style={styles.column}>
        <ScreenHeader title={title} hasBackButton={hasBackButton} action={headerAction} />
      </View>
      {isScrollable ? (
        // The keyboard does not resize Android's edge-to-edge window. iOS adjusts the insets.
        <KeyboardAvoidingView
          enabled={Platform.OS === "android"}
          behavior="padding"
          style={styles.screen}
        >
          <ScrollView
            automaticallyAdjustKeyboardInsets
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={[styles.column, styles.content]}
          >
            {children}
          </ScrollView>
        </KeyboardAvoidingView>
      ) : (
        <View style={[styles.column, styles.screen]}>{children}</View>
      )}
      {footer && <View style={styles.column}>{footer}</View>}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: COLORS.background },
  column: { width: "100%", maxWidth: MAX_COLUMN_WIDTH, alignSelf: "center" },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingTop: SPACING.md },
});
