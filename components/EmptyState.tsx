import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { SPACING } from "./theme";

interface EmptyStateProps {
  title: string;
  description?: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** Fills a screen's content area in its loading, empty and error states. */
export function EmptyState({ title, description, children }: EmptyStateProps) {
  return (
    <View aria-live="polite" style={styles.container}>
      <AppText variant="title" style={styles.text}>
        {title}
      </AppText>
      {description !== undefined && (
        <AppText color="secondaryText" style={styles.text}>
          {description}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: SPACING.md },
  text: { textAlign: "center" },
});
