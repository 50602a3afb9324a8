import { NewWidgetScreen } from "@/components/widgets/NewWidgetScreen";

export default function NewWidgetRoute() {
  return <NewWidgetScreen />;
}
