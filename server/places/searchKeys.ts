import anyAscii from "any-ascii";

// Includes the modifier letters that serve as apostrophes (Hawaiʻi).
const APOSTROPHE_PATTERN = /['‘’`\u02b9-\u02bf]/g;

const CANONICAL_WORDS = new Map([
  ["st", "saint"],
  ["sankt", "saint"],
  ["ste", "sainte"],
  ["ft", "fort"],
  ["mt", "mount"],
  ["mtn", "mountain"],
  ["pt", "point"],
  ["bch", "beach"],
  ["hts", "heights"],
  ["harbour", "harbor"],
  ["centre", "center"],
  ["n", "north"],
  ["s", "south"],
  ["e", "east"],
  ["w", "west"],
]);

/** Latin letters become ASCII (ø → o). Other scripts are kept: transliterations would collide. */
function removeAccents(text: string): string {
  return text
    .normalize("NFKD")
    .replace(/\p{M}/gu, "")
    .replace(/(?![a-zA-Z])\p{Script=Latin}/gu, (letter) => anyAscii(letter));
}

/** Splits `text` into lowercase words without accents or punctuation. */
export function splitWords(text: string): string[] {
  // Most names take this path, which shortens the index's load time.
  if (/^[a-zA-Z -]*$/.test(text)) return text.toLowerCase().match(/[a-z]+/g) ?? [];

  const foldedText = removeAccents(text)
    .toLowerCase()
    .replace(APOSTROPHE_PATTERN, "")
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
  const expandedKey = words.map((word) => CANONICAL_WORDS.get(word) ?? word).join("");
  return literalKey === expandedKey ? [literalKey] : [literalKey, expandedKey];
}
