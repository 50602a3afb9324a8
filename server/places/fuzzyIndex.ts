import SearchableMap from "minisearch/SearchableMap";

/** A set of search keys with lookup by edit distance. */
export class FuzzyIndex {
  private readonly treesByInitial = new Map<string, SearchableMap<true>>();

  addKeys(keys: string[]): void {
    for (const key of keys) {
      const tree = this.getTree(key) ?? new SearchableMap<true>();
      this.treesByInitial.set(key.charAt(0), tree.set(key, true));
    }
  }

  /** A swap of adjacent characters counts as one edit. */
  findWithinOneEdit(key: string): string[] {
    const matches = [...this.treesByInitial.values()].flatMap((tree) => [
      ...tree.fuzzyGet(key, 1).keys(),
    ]);
    for (let index = 1; index < key.length; index++) {
      const swappedKey =
        key.slice(0, index - 1) + key[index] + key[index - 1] + key.slice(index + 1);
      if (this.getTree(swappedKey)?.has(swappedKey)) matches.push(swappedKey);
    }
    return matches;
  }

  /** Assumes that the first character matches: searching every tree takes several milliseconds. */
  findWithinTwoEdits(key: string): string[] {
    return [...(this.getTree(key)?.fuzzyGet(key, 2).keys() ?? [])];
  }

  private getTree(key: string): SearchableMap<true> | undefined {
    return this.treesByInitial.get(key.charAt(0));
  }
}
