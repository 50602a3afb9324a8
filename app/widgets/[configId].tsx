import { useLazyComponents } from "@/components/useLazyComponents";

export default function EditWidgetRoute() {
  const { EditWidgetScreen } = useLazyComponents();
  return <EditWidgetScreen />;
}
