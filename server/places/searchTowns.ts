import { MIN_QUERY_LENGTH } from "@/almanac/places/search";
import type { SearchIndex } from "./placeIndex";
import { type Interpretation, parseQuery } from "./queryParser";
import { Ranking } from "./ranking";
import type { QualifierMatch } from "./regions";
import type { Town } from "./town";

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
/** The score of a town of 30 million. The slow fuzzy lookup is skipped when that cannot rank. */
const MAX_ONE_EDIT_SCORE = Math.log10(30_000_000) + WEIGHTS.oneEdit;

function rankTowns(
  ranking: Ranking,
  towns: Town[],
  weight: number,
  qualifier: QualifierMatch | null,
): void {
  for (const town of towns) {
    const score = Math.log10(town.population) + weight;
    if (!qualifier) {
      ranking.addTown(town, score);
    } else if (qualifier.preferredRegions.has(town.region)) {
      ranking.addTown(town, score + WEIGHTS.preferredQualifier);
    } else if (qualifier.regions.has(town.region)) {
      ranking.addTown(town, score + WEIGHTS.otherQualifier);
    }
  }
}

function addLiteralMatches(
  ranking: Ranking,
  { names, alternateNames }: SearchIndex,
  { nameKeys, qualifier }: Interpretation,
): void {
  for (const key of nameKeys) {
    const isWord = key.length >= MIN_WORD_LENGTH;
    const isNonLatin = /\P{ASCII}/u.test(key);
    rankTowns(ranking, names.findExact(key), WEIGHTS.exactName, qualifier);
    if (isWord || (!qualifier && key.length >= MIN_QUERY_LENGTH)) {
      rankTowns(ranking, names.findByPrefix(key), WEIGHTS.namePrefix, qualifier);
    }
    if (isWord || isNonLatin) {
      rankTowns(ranking, alternateNames.findExact(key), WEIGHTS.exactAlternateName, qualifier);
    }
  }
}

function addApproximateMatches(
  ranking: Ranking,
  { names, alternateNames, spellings }: SearchIndex,
  { nameKeys, qualifier }: Interpretation,
): void {
  for (const key of nameKeys) {
    const isWord = key.length >= MIN_WORD_LENGTH;
    if (isWord && ranking.canAcceptScore(MAX_ONE_EDIT_SCORE)) {
      const towns = spellings.findWithinOneEdit(key).flatMap((match) => names.findExact(match));
      rankTowns(ranking, towns, WEIGHTS.oneEdit, qualifier);
    }
    if (isWord || (key.length >= MIN_QUERY_LENGTH && !ranking.isFull)) {
      rankTowns(ranking, alternateNames.findByPrefix(key), WEIGHTS.alternateNamePrefix, qualifier);
    }
  }
}

function addTwoEditMatches(
  ranking: Ranking,
  { names, spellings }: SearchIndex,
  { nameKeys, qualifier }: Interpretation,
): void {
  for (const key of nameKeys.filter(({ length }) => length >= MIN_LENGTH_FOR_TWO_EDITS)) {
    const towns = spellings.findWithinTwoEdits(key).flatMap((match) => names.findExact(match));
    rankTowns(ranking, towns, WEIGHTS.twoEdits, qualifier);
  }
}

function findMatches(index: SearchIndex, allInterpretations: Interpretation[]): Town[] {
  const interpretations = allInterpretations.filter(
    ({ qualifier }) => qualifier?.regions.size !== 0,
  );
  const ranking = new Ranking();
  for (const interpretation of interpretations) {
    addLiteralMatches(ranking, index, interpretation);
  }
  ranking.limitScoreGap(MAX_APPROXIMATE_SCORE_GAP);
  for (const interpretation of interpretations) {
    addApproximateMatches(ranking, index, interpretation);
  }
  if (ranking.isEmpty) {
    for (const interpretation of interpretations) addTwoEditMatches(ranking, index, interpretation);
  }
  return ranking.towns;
}

/** Returns up to five towns for `query` as a user types it, best match first. */
export function searchTowns(index: SearchIndex, query: string): Town[] {
  for (const interpretations of parseQuery(query, index.regions)) {
    const towns = findMatches(index, interpretations);
    if (towns.length > 0) return towns;
  }
  return [];
}
