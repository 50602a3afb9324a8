import anyAscii from "any-ascii";

const WORDS_BY_ABBREVIATION = new Map([
  ["st", "saint"],
  ["sankt", "saint"],
  ["ste", "sainte"],
  ["ft", "fort"],
  ["mt", "mount"],
  ["mtn", "mountain"],
  ["pt", "point"],
  ["bch", "beach"],
  ["hts", "heights"],
  ["n", "north"],
  ["s", "south"],
  ["e", "east"],
  ["w", "west"],
]);

/**
 * Splits `text` into lowercase words without accents or punctuation. Latin letters become ASCII
 * (ø → o); other scripts are kept, since their transliterations collide with unrelated names.
 */
export function splitWords(text: string): string[] {
  const foldedText = text
    .normalize("NFKD")
    // Combining marks, and the modifier letters that serve as apostrophes (Hawaiʻi).
    .replace(/[\p{M}\u02b9-\u02bf]/gu, "")
    .replace(/(?![a-zA-Z])\p{Script=Latin}/gu, (letter) => anyAscii(letter))
    .toLowerCase()
    .replace(/['‘’`]/g, "")
    .replaceAll("&", " and ");
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/**
 * Returns the keys under which `words` are indexed and looked up: as written and, if different,
 * with abbreviations expanded. Keys have no spaces, so "Mc Lean" equals "McLean".
 */
export function getSearchKeys(words: string[]): string[] {
  if (words.length === 0) return [];
  const literalKey = words.join("");
  const expandedKey = words.map((word) => WORDS_BY_ABBREVIATION.get(word) ?? word).join("");
  return literalKey === expandedKey ? [literalKey] : [literalKey, expandedKey];
}
