import SearchableMap from "minisearch/SearchableMap";

/** A set of search keys with lookup by edit distance. */
export class FuzzyIndex {
  private readonly keys = new SearchableMap<true>();

  add(keys: string[]): void {
    for (const key of keys) this.keys.set(key, true);
  }

  /** Finds the keys within `maxEditCount` edits of `key`, or one swap of adjacent characters. */
  findSimilarKeys(key: string, maxEditCount: number): string[] {
    const similarKeys = [...this.keys.fuzzyGet(key, maxEditCount).keys()];
    for (let index = 1; index < key.length; index++) {
      const swappedKey =
        key.slice(0, index - 1) + key[index] + key[index - 1] + key.slice(index + 1);
      if (this.keys.has(swappedKey)) similarKeys.push(swappedKey);
    }
    return similarKeys;
  }
}
