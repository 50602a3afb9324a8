import type { QualifierMatch, RegionIndex } from "./regions";
import { getSearchKeys, splitWords } from "./searchKeys";

/** One way to divide a query into a town's name and the region or country after it. */
export interface Interpretation {
  nameKeys: string[];
  qualifier: QualifierMatch | null;
}

const ZIP_CODE_PATTERN = /\b\d{5}(-\d{4})?\b/g;

/**
 * Returns groups of interpretations, most specific first. A later group applies only when the
 * earlier ones match nothing, so "La Jolla, San Diego" falls back to "La Jolla".
 */
export function parseQuery(query: string, regions: RegionIndex): Interpretation[][] {
  const segments = query
    .replace(ZIP_CODE_PATTERN, "")
    .split(/[,，、]/)
    .map(splitWords)
    .filter((words) => words.length > 0);
  const [nameWords = [], ...qualifierSegments] = segments;

  const createInterpretation = (name: string[], qualifier: string[]): Interpretation => ({
    nameKeys: getSearchKeys(name),
    qualifier: qualifier.length > 0 ? regions.matchQualifier(qualifier) : null,
  });
  const splitAtEachWord = (words: string[]) =>
    words.map((_, index) =>
      createInterpretation(words.slice(0, index + 1), words.slice(index + 1)),
    );

  if (qualifierSegments.length === 0) return [splitAtEachWord(nameWords)];
  return [
    [createInterpretation(nameWords, qualifierSegments.flat())],
    // "Portland Oregon, USA"
    splitAtEachWord(segments.flat()),
    // "Newport, Lincoln County, Oregon"
    ...qualifierSegments.map((words) => [createInterpretation(nameWords, words)]),
    splitAtEachWord(nameWords),
  ];
}
