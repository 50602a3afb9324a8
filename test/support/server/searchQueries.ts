import { createRandom } from "@/scenes/kit/random";
import type { Town } from "@/server/places/town";

interface SearchQuery {
  text: string;
  /** The town from which `text` was derived. */
  town: Town;
}

const MIN_NAME_LENGTH = 5;
const MIN_POPULATION = 5000;

/** `index` is a random position inside the name, at least 2. */
const FORMATTERS_BY_KIND = {
  "full name": ({ name }: Town) => name,
  "name and region": ({ name, region }: Town) => `${name}, ${region.name}`,
  "two letters": ({ name }: Town) => name.replace(/\s/g, "").slice(0, 2),
  prefix: ({ name }: Town, index: number) => name.slice(0, index + 1),
  "one typo": ({ name }: Town, index: number) => `${name.slice(0, index)}x${name.slice(index + 1)}`,
  "two typos": ({ name }: Town, index: number) =>
    `${name.slice(0, index)}xq${name.slice(index + 1)}`,
};

/** Derives `countPerKind` queries of each kind from seeded random towns of 5,000 or more people. */
export function generateQueries(towns: Town[], countPerKind: number, seed: number) {
  const getRandom = createRandom(seed);
  const candidates = towns.filter(
    ({ name, population }) => name.length >= MIN_NAME_LENGTH && population >= MIN_POPULATION,
  );
  return Object.entries(FORMATTERS_BY_KIND).map(([kind, formatQuery]) => ({
    kind,
    queries: Array.from({ length: countPerKind }, (): SearchQuery => {
      const town = candidates[Math.floor(getRandom(0, candidates.length))]!;
      const index = Math.floor(getRandom(2, town.name.length));
      return { text: formatQuery(town, index).toLowerCase(), town };
    }),
  }));
}
