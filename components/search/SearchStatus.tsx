import { View } from "react-native";
import type { PlaceSearch } from "@/contexts/usePlaceSearch";
import { AppText } from "../AppText";
import { TextButton } from "../TextButton";

/** Explains why there are no results. Top-aligned, so that the keyboard does not cover it. */
export function SearchStatus({ search }: { search: PlaceSearch }) {
  switch (search.status) {
    case "invalid":
      return <AppText color="secondaryText">{search.message}</AppText>;
    case "pending":
      return <AppText color="secondaryText">Searching…</AppText>;
    case "failed":
      return (
        <View aria-live="polite">
          <AppText variant="title">Search needs a connection</AppText>
          <AppText color="secondaryText">It continues as soon as you’re back online.</AppText>
          {search.retry && (
            <TextButton variant="heading" color="accent" label="Try again" onPress={search.retry} />
          )}
        </View>
      );
    case "done":
      return (
        <View aria-live="polite">
          <AppText variant="title">No places match “{search.query}”</AppText>
          <AppText color="secondaryText">Check the spelling, or try a larger town nearby.</AppText>
        </View>
      );
  }
}
