import { useLazyComponents } from "@/components/useLazyComponents";

export default function BrightnessRoute() {
  const { BrightnessScreen } = useLazyComponents();
  return <BrightnessScreen />;
}
