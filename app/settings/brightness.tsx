import { useLazyScreens } from "@/components/useLazyScreens";

export default function BrightnessRoute() {
  const { BrightnessScreen } = useLazyScreens();
  return <BrightnessScreen />;
}
