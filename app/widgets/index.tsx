import { useLazyComponents } from "@/components/useLazyComponents";

export default function WidgetSetupRoute() {
  const { WidgetSetupScreen } = useLazyComponents();
  return <WidgetSetupScreen />;
}
