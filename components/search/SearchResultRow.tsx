import checkIcon from "@iconify-icons/ic/baseline-check";
import { StyleSheet, View } from "react-native";
import { MAX_PLACE_COUNT, type AddPlaceError } from "@/almanac/places/placeRules";
import type { SearchResult } from "@/almanac/places/search";
import { AppPressable } from "../AppPressable";
import { AppText } from "../AppText";
import { ErrorMessage } from "../forms/ErrorMessage";
import { Icon } from "../Icon";
import { scaleSize } from "../theme";
import type { SearchSelection } from "./useSearchSelection";

const ERROR_MESSAGES: Record<AddPlaceError, string> = {
  duplicate: "Already saved",
  limitReached: `You’ve reached the limit of ${MAX_PLACE_COUNT} places. Delete one to add another.`,
};

interface SearchResultRowProps {
  result: SearchResult;
  /** Null unless this is the selected result. */
  outcome: SearchSelection["outcome"] | null;
  onPress: () => void;
}

export function SearchResultRow({ result, outcome, onPress }: SearchResultRowProps) {
  const area = [result.region, result.country].filter(Boolean).join(", ");
  const isSaved = outcome === "saved";

  return (
    <View testID="search-result">
      <AppPressable aria-label={`${result.name}, ${area}`} onPress={onPress} style={styles.row}>
        <View style={styles.text}>
          <AppText variant="title">{result.name}</AppText>
          <AppText variant="label" color="secondaryText">
            {area}
          </AppText>
        </View>
        {isSaved && <Icon source={checkIcon} size={scaleSize(28)} color="accent" />}
      </AppPressable>
      {outcome !== null && !isSaved && <ErrorMessage message={ERROR_MESSAGES[outcome]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  text: { flex: 1 },
});
