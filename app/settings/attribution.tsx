import { useLazyComponents } from "@/components/useLazyComponents";

export default function AttributionRoute() {
  const { AttributionScreen } = useLazyComponents();
  return <AttributionScreen />;
}
