import { max } from "d3-array";
import { MAX_SEARCH_RESULT_COUNT, MIN_QUERY_LENGTH } from "@/almanac/places/search";
import type { SearchIndex } from "./placeIndex";
import { type Interpretation, parseQuery } from "./queryParser";
import type { QualifierMatch } from "./regions";
import { getSearchKeys, splitWords } from "./searchKeys";
import type { Town } from "./town";

type ScoresByTown = Map<Town, number>;

// A score is log10(population) plus these weights, so one point equals ten times the population.
const WEIGHTS = {
  exactName: 2,
  namePrefix: 0,
  exactAlternateName: -0.3,
  alternateNamePrefix: -2.5,
  oneEdit: -3,
  twoEdits: -4,
  preferredQualifier: -1,
  otherQualifier: -3.5,
};

// Shorter keys are usually incomplete words, which equal an alternate name only by accident.
const MIN_WORD_LENGTH = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
/** Approximate matches that score further below the best literal match are dropped. */
const MAX_APPROXIMATE_SCORE_GAP = 1;

function scoreTowns(
  scores: ScoresByTown,
  towns: Town[],
  weight: number,
  qualifier: QualifierMatch | null,
  minScore = -Infinity,
): void {
  for (const town of towns) {
    let score = Math.log10(town.population) + weight;
    if (qualifier) {
      if (!qualifier.regions.has(town.region)) continue;
      const isPreferred = qualifier.preferredRegions.has(town.region);
      score += isPreferred ? WEIGHTS.preferredQualifier : WEIGHTS.otherQualifier;
    }
    if (score > (scores.get(town) ?? minScore)) scores.set(town, score);
  }
}

function addLiteralMatches(
  scores: ScoresByTown,
  { names, alternateNames }: SearchIndex,
  { nameKeys, qualifier }: Interpretation,
): void {
  for (const key of nameKeys) {
    const isWord = key.length >= MIN_WORD_LENGTH;
    scoreTowns(scores, names.findExact(key), WEIGHTS.exactName, qualifier);
    if (isWord || (!qualifier && key.length >= MIN_QUERY_LENGTH)) {
      scoreTowns(scores, names.findByPrefix(key), WEIGHTS.namePrefix, qualifier);
    }
    if (isWord || /\P{ASCII}/u.test(key)) {
      scoreTowns(scores, alternateNames.findExact(key), WEIGHTS.exactAlternateName, qualifier);
    }
  }
}

function findSimilarTowns(index: SearchIndex, key: string, maxEditCount: number): Town[] {
  const similarKeys = index.spellings.findSimilarKeys(key, maxEditCount);
  return similarKeys.flatMap((similarKey) => index.names.findExact(similarKey));
}

function addApproximateMatches(
  scores: ScoresByTown,
  index: SearchIndex,
  { nameKeys, qualifier }: Interpretation,
  minScore: number,
): void {
  for (const key of nameKeys) {
    const isWord = key.length >= MIN_WORD_LENGTH;
    if (isWord) {
      scoreTowns(scores, findSimilarTowns(index, key, 1), WEIGHTS.oneEdit, qualifier, minScore);
    }
    if (isWord || (key.length >= MIN_QUERY_LENGTH && scores.size < MAX_SEARCH_RESULT_COUNT)) {
      const towns = index.alternateNames.findByPrefix(key);
      scoreTowns(scores, towns, WEIGHTS.alternateNamePrefix, qualifier, minScore);
    }
  }
}

function findMatches(index: SearchIndex, allInterpretations: Interpretation[]): ScoresByTown {
  const interpretations = allInterpretations.filter(
    ({ qualifier }) => qualifier?.regions.size !== 0,
  );
  const scores: ScoresByTown = new Map();
  for (const interpretation of interpretations) addLiteralMatches(scores, index, interpretation);

  const minScore = (max(scores.values()) ?? -Infinity) - MAX_APPROXIMATE_SCORE_GAP;
  for (const interpretation of interpretations) {
    addApproximateMatches(scores, index, interpretation, minScore);
  }
  if (scores.size > 0) return scores;

  // A two-edit lookup is the slowest, so it runs only when nothing else matches.
  for (const { nameKeys, qualifier } of interpretations) {
    for (const key of nameKeys.filter(({ length }) => length >= MIN_LENGTH_FOR_TWO_EDITS)) {
      scoreTowns(scores, findSimilarTowns(index, key, 2), WEIGHTS.twoEdits, qualifier);
    }
  }
  return scores;
}

/** Equal for two towns whose result rows would read the same. */
function getDisplayKey({ name, region }: Town): string {
  return `${getSearchKeys(splitWords(name)).at(-1)},${region.name},${region.countryCode}`;
}

function selectTopTowns(scores: ScoresByTown): Town[] {
  const townsByDisplayKey = new Map<string, Town>();
  for (const [town] of [...scores].sort((first, second) => second[1] - first[1])) {
    const displayKey = getDisplayKey(town);
    if (!townsByDisplayKey.has(displayKey)) townsByDisplayKey.set(displayKey, town);
    if (townsByDisplayKey.size === MAX_SEARCH_RESULT_COUNT) break;
  }
  return [...townsByDisplayKey.values()];
}

/** Returns up to five towns for `query` as a user types it, best match first. */
export function searchTowns(index: SearchIndex, query: string): Town[] {
  for (const interpretations of parseQuery(query, index.regions)) {
    const scores = findMatches(index, interpretations);
    if (scores.size > 0) return selectTopTowns(scores);
  }
  return [];
}
