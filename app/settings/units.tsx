import { UnitsScreen } from "@/components/settings/UnitsScreen";

export default function UnitsRoute() {
  return <UnitsScreen />;
}
