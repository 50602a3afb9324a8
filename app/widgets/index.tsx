import { useLazyScreens } from "@/components/useLazyScreens";

export default function WidgetSetupRoute() {
  const { WidgetSetupScreen } = useLazyScreens();
  return <WidgetSetupScreen />;
}
