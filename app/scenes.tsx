import { useLazyComponents } from "@/components/useLazyComponents";

export default function ScenesRoute() {
  const { ScenesScreen } = useLazyComponents();
  return <ScenesScreen />;
}
