import { EditWidgetScreen } from "@/components/widgets/EditWidgetScreen";

export default function EditWidgetRoute() {
  return <EditWidgetScreen />;
}
