import { PublicSans_400Regular } from "@expo-google-fonts/public-sans/400Regular";
import { useFonts } from "expo-font";
import { Suspense, useSyncExternalStore } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { COLORS, FONT_FAMILY, SPACING } from "@/components/theme";
import { Choice } from "./Choice";
import { PANELS } from "./panels";

function subscribeToFragment(listener: () => void): () => void {
  window.addEventListener("hashchange", listener);
  return () => window.removeEventListener("hashchange", listener);
}

function getFragment(): string {
  return decodeURIComponent(window.location.hash.slice(1));
}

export default function Workbench() {
  useFonts({ [FONT_FAMILY]: PublicSans_400Regular });
  const fragment = useSyncExternalStore(subscribeToFragment, getFragment);
  const { title, Panel } = PANELS.find((panel) => panel.title === fragment) ?? PANELS[0];

  return (
    <ScrollView style={styles.root} contentContainerStyle={styles.content}>
      <Choice
        label="Ebbsky workbench"
        options={PANELS.map((panel) => panel.title)}
        value={title}
        onChange={(nextTitle) => window.location.assign(`#${nextTitle}`)}
      />
      <Suspense>
        <Panel />
      </Suspense>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.background },
  content: { padding: SPACING.lg, gap: SPACING.md },
});
