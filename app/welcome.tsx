import { router } from "expo-router";
import { WelcomeScreen } from "@/components/welcome/WelcomeScreen";
import { useLocation } from "@/contexts/useLocation";
import { useUpdatePreferences } from "@/contexts/usePreferences";

export default function WelcomeRoute() {
  const updatePreferences = useUpdatePreferences();
  const { requestPermission } = useLocation();

  function finishFirstRun(nextHref: "/" | "/search") {
    updatePreferences({ disclaimerAccepted: true });
    router.replace(nextHref);
  }

  async function handleUseLocation() {
    const permission = await requestPermission();
    finishFirstRun(permission === "granted" ? "/" : "/search");
  }

  return (
    <WelcomeScreen onUseLocation={handleUseLocation} onSearch={() => finishFirstRun("/search")} />
  );
}
