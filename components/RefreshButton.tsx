import type { Place } from "@/almanac/places/place";
import { useManualRefresh } from "@/contexts/useManualRefresh";
import type { AppTextProps } from "./AppText";
import { TextButton } from "./TextButton";

interface RefreshButtonProps extends Pick<AppTextProps, "variant"> {
  place: Place;
  label: string;
}

export function RefreshButton({ place, label, variant }: RefreshButtonProps) {
  const { isRefreshing, refreshPlace } = useManualRefresh(place);
  return (
    <TextButton
      label={isRefreshing ? "Updating…" : label}
      variant={variant}
      color="accent"
      disabled={isRefreshing}
      onPress={refreshPlace}
    />
  );
}
