import { BrightnessScreen } from "@/components/settings/BrightnessScreen";

export default function BrightnessRoute() {
  return <BrightnessScreen />;
}
