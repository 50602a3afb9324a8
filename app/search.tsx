import { useLazyScreens } from "@/components/useLazyScreens";

export default function SearchRoute() {
  const { SearchScreen } = useLazyScreens();
  return <SearchScreen />;
}
