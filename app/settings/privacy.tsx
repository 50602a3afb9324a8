import { useLazyComponents } from "@/components/useLazyComponents";

export default function PrivacyRoute() {
  const { PrivacyScreen } = useLazyComponents();
  return <PrivacyScreen />;
}
