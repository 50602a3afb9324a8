import { LocatingScreen } from "@/components/LocatingScreen";

export default function TodayRoute() {
  return <LocatingScreen title="Today" />;
}
