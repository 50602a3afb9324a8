import { useLazyComponents } from "@/components/useLazyComponents";

export default function UnitsRoute() {
  const { UnitsScreen } = useLazyComponents();
  return <UnitsScreen />;
}
