import { useLazyScreens } from "@/components/useLazyScreens";

export default function NewWidgetRoute() {
  const { NewWidgetScreen } = useLazyScreens();
  return <NewWidgetScreen />;
}
