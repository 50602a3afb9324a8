import { ScenesScreen } from "@/components/sceneChoice/ScenesScreen";

export default function ScenesRoute() {
  return <ScenesScreen />;
}
