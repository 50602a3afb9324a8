import { useLazyScreens } from "@/components/useLazyScreens";

export default function ScenesRoute() {
  const { ScenesScreen } = useLazyScreens();
  return <ScenesScreen />;
}
