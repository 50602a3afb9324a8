import SearchableMap from "minisearch/SearchableMap";

/** A multimap from search keys to values, with prefix and approximate lookup. */
export class KeyIndex<Value> {
  private readonly valuesByKey = new SearchableMap<Value[]>();

  /** Calls for one `value` must be consecutive for repeated keys to be ignored. */
  add(keys: string[], value: Value): void {
    for (const key of keys) {
      const values = this.valuesByKey.fetch(key, () => [value]);
      if (values.at(-1) !== value) values.push(value);
    }
  }

  findExact(key: string): Value[] {
    return this.valuesByKey.get(key) ?? [];
  }

  /** Includes exact matches. A value can occur more than once. */
  findByPrefix(prefix: string): Value[] {
    const matches: Value[] = [];
    for (const values of this.valuesByKey.atPrefix(prefix).values()) matches.push(...values);
    return matches;
  }

  /** Finds keys within `maxEditCount` edits of `key`, or one swap of adjacent characters. */
  findSimilar(key: string, maxEditCount: number): Value[] {
    const matches = [...this.valuesByKey.fuzzyGet(key, maxEditCount).values()].flatMap(
      ([values]) => values,
    );
    for (let index = 1; index < key.length; index++) {
      const swappedKey =
        key.slice(0, index - 1) + key[index] + key[index - 1] + key.slice(index + 1);
      matches.push(...this.findExact(swappedKey));
    }
    return matches;
  }
}
