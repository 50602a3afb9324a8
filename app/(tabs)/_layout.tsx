import { Redirect } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import { TabBar } from "@/components/TabBar";
import { COLORS } from "@/components/theme";
import { useHasPlaces } from "@/contexts/usePlaces";
import { usePreference } from "@/contexts/usePreferences";

export default function TabsLayout() {
  const isDisclaimerAccepted = usePreference("disclaimerAccepted");
  const locationPermission = usePreference("locationPermission");
  const hasPlaces = useHasPlaces();

  if (!isDisclaimerAccepted) return <Redirect href="/welcome" />;
  if (!hasPlaces && locationPermission !== "granted") return <Redirect href="/search" />;

  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: COLORS.background } }}
      tabBar={({ state, navigation }) => (
        <TabBar
          activeRouteName={state.routes[state.index]?.name}
          onSelect={(routeName) => navigation.navigate(routeName)}
        />
      )}
    />
  );
}
