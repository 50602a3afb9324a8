const BUCKET_PREFIX_LENGTH = 2;

/** A multimap from search keys to values, with prefix lookup. Far smaller than a radix tree. */
export class PrefixIndex<Value> {
  private readonly bucketsByPrefix = new Map<string, Map<string, Value[]>>();

  /** A repeated key is ignored as long as the calls for one `value` are consecutive. */
  addKeys(keys: string[], value: Value): void {
    for (const key of keys) {
      let bucket = this.getBucket(key);
      if (!bucket) {
        bucket = new Map<string, Value[]>();
        this.bucketsByPrefix.set(key.slice(0, BUCKET_PREFIX_LENGTH), bucket);
      }
      const values = bucket.get(key);
      if (!values) bucket.set(key, [value]);
      else if (values.at(-1) !== value) values.push(value);
    }
  }

  findExact(key: string): Value[] {
    return this.getBucket(key)?.get(key) ?? [];
  }

  /** Includes exact matches. A value can occur more than once. */
  findByPrefix(prefix: string): Value[] {
    const bucketPrefixes =
      prefix.length >= BUCKET_PREFIX_LENGTH
        ? [prefix]
        : [...this.bucketsByPrefix.keys()].filter((bucketPrefix) =>
            bucketPrefix.startsWith(prefix),
          );
    const matches: Value[] = [];
    for (const bucketPrefix of bucketPrefixes) {
      this.getBucket(bucketPrefix)?.forEach((values, key) => {
        if (key.startsWith(prefix)) matches.push(...values);
      });
    }
    return matches;
  }

  private getBucket(key: string): Map<string, Value[]> | undefined {
    return this.bucketsByPrefix.get(key.slice(0, BUCKET_PREFIX_LENGTH));
  }
}
