import { useLazyComponents } from "@/components/useLazyComponents";

export default function SearchRoute() {
  const { SearchScreen } = useLazyComponents();
  return <SearchScreen />;
}
