import { WidgetSetupScreen } from "@/components/widgets/WidgetSetupScreen";

export default function WidgetSetupRoute() {
  return <WidgetSetupScreen />;
}
