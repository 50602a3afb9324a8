import { useLazyComponents } from "@/components/useLazyComponents";

export default function NewWidgetRoute() {
  const { NewWidgetScreen } = useLazyComponents();
  return <NewWidgetScreen />;
}
