import type { PlaceSearch } from "@/contexts/usePlaceSearch";
import { AppText } from "../AppText";
import { TextButton } from "../TextButton";
import { SearchNotice } from "./SearchNotice";

/** Explains why there are no results. Top-aligned, so that the keyboard does not cover it. */
export function SearchStatus({ search }: { search: PlaceSearch }) {
  switch (search.status) {
    case "invalid":
      return <AppText color="secondaryText">{search.message}</AppText>;
    case "pending":
      return <AppText color="secondaryText">Searching…</AppText>;
    case "failed":
      return (
        <SearchNotice
          title="Search needs a connection"
          description="It continues as soon as you’re back online."
        >
          {search.retryRequest && (
            <TextButton
              variant="heading"
              color="accent"
              label="Try again"
              onPress={search.retryRequest}
            />
          )}
        </SearchNotice>
      );
    case "done":
      return (
        <SearchNotice
          title={`No places match “${search.query}”`}
          description="Check the spelling, or try a larger town nearby."
        />
      );
  }
}
