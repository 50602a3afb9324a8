import { useLazyScreens } from "@/components/useLazyScreens";

export default function EditWidgetRoute() {
  const { EditWidgetScreen } = useLazyScreens();
  return <EditWidgetScreen />;
}
