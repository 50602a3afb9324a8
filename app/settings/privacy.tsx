import { useLazyScreens } from "@/components/useLazyScreens";

export default function PrivacyRoute() {
  const { PrivacyScreen } = useLazyScreens();
  return <PrivacyScreen />;
}
