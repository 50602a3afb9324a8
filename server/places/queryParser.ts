import type { QualifierMatch, RegionIndex } from "./regions";
import { getSearchKeys, splitWords } from "./searchKeys";

/** One way to divide a query into a town's name and the region or country after it. */
export interface Interpretation {
  nameKeys: string[];
  qualifier: QualifierMatch | null;
}

const ZIP_CODE_PATTERN = /\b\d{5}(-\d{4})?\b/g;
// Town, county, region and country. Also bounds the work that one query can cause.
const MAX_SEGMENT_COUNT = 4;

/**
 * Returns groups of interpretations, most specific first. A later group applies only when the
 * earlier ones match nothing, so "La Jolla, San Diego" falls back to "La Jolla".
 */
export function parseQuery(query: string, regions: RegionIndex): Interpretation[][] {
  const segments = query
    .replace(ZIP_CODE_PATTERN, "")
    .split(/[,，、]/)
    .map(splitWords)
    .filter((words) => words.length > 0)
    .slice(0, MAX_SEGMENT_COUNT);
  const [nameWords = [], ...qualifierSegments] = segments;

  const createInterpretation = (name: string[], qualifier: string[]): Interpretation => ({
    nameKeys: getSearchKeys(name),
    qualifier: qualifier.length > 0 ? regions.matchQualifier(qualifier) : null,
  });
  const splitAtEachWord = (words: string[]) =>
    words.map((_, index) =>
      createInterpretation(words.slice(0, index + 1), words.slice(index + 1)),
    );

  const interpretations = splitAtEachWord(segments.flat());
  if (qualifierSegments.length === 0) return [interpretations];
  return [
    // The name ends at or before the first comma: "Portland, ME" or "Portland ME, USA".
    interpretations.slice(0, nameWords.length),
    // The name contains the comma: "Winston, Salem".
    interpretations.slice(nameWords.length),
    // Only one segment is a known qualifier: "Newport, Lincoln County, Oregon".
    ...qualifierSegments.map((words) => [createInterpretation(nameWords, words)]),
    splitAtEachWord(nameWords),
  ];
}
