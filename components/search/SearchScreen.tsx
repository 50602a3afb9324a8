import { router } from "expo-router";
import { useState } from "react";
import { useHasPlaces } from "@/contexts/usePlaces";
import { usePlaceSearch } from "@/contexts/usePlaceSearch";
import { FormScreen } from "../forms/FormScreen";
import { TextField } from "../forms/TextField";
import { LocationPrompt } from "../LocationPrompt";
import { navigateBack } from "../navigateBack";
import { SearchResultRow } from "./SearchResultRow";
import { SearchStatus } from "./SearchStatus";
import { useSearchSelection } from "./useSearchSelection";

function navigateToToday(): void {
  router.dismissTo("/");
}

export function SearchScreen() {
  // Read once, because saving the first place must not change where the screen leads.
  const [isFirstPlace] = useState(!useHasPlaces());
  const [text, setText] = useState("");
  const search = usePlaceSearch(text);
  const results = search.status === "done" ? search.results : [];
  const { selection, selectResult } = useSearchSelection(
    isFirstPlace ? navigateToToday : navigateBack,
  );

  return (
    <FormScreen title="Add a place" hasBackButton={!isFirstPlace}>
      <TextField
        autoFocus
        label="City or town"
        placeholder="Search"
        enterKeyHint="search"
        value={text}
        onChangeText={setText}
      />
      {results.length === 0 && <SearchStatus search={search} />}
      {results.map((result, index) => (
        <SearchResultRow
          key={index}
          result={result}
          outcome={selection?.result === result ? selection.outcome : null}
          onPress={() => selectResult(result)}
        />
      ))}
      {isFirstPlace && <LocationPrompt onGranted={navigateToToday} />}
    </FormScreen>
  );
}
