import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";
import { SPACING } from "./theme";

export function Instructions({ title, steps }: { title: string; steps: string[] }) {
  return (
    <View style={styles.list}>
      <AppText role="heading" aria-level={2} variant="label" color="secondaryText">
        {title}
      </AppText>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <AppText color="secondaryText" style={styles.number}>
            {index + 1}
          </AppText>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  step: { flexDirection: "row", gap: SPACING.sm },
  number: { minWidth: SPACING.md },
  text: { flex: 1 },
});
