import { useLazyScreens } from "@/components/useLazyScreens";

export default function UnitsRoute() {
  const { UnitsScreen } = useLazyScreens();
  return <UnitsScreen />;
}
