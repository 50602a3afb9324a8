import { MAX_SEARCH_RESULT_COUNT } from "@/almanac/places/search";
import { getSearchKeys, splitWords } from "./searchKeys";
import type { Town } from "./town";

interface RankedTown {
  town: Town;
  score: number;
  /** Equal for two towns whose result rows would have the same text. */
  displayKey: string;
}

function getDisplayKey({ name, region }: Town): string {
  return `${getSearchKeys(splitWords(name)).at(-1)},${region.name},${region.countryCode}`;
}

/** The five highest-scoring towns so far. It keeps one town per `displayKey`. */
export class Ranking {
  private entries: RankedTown[] = [];
  private minScore = -Infinity;

  get towns(): Town[] {
    return this.entries.map(({ town }) => town);
  }

  get isEmpty(): boolean {
    return this.entries.length === 0;
  }

  get isFull(): boolean {
    return this.entries.length === MAX_SEARCH_RESULT_COUNT;
  }

  canAcceptScore(score: number): boolean {
    const lastScore = this.entries[MAX_SEARCH_RESULT_COUNT - 1]?.score ?? -Infinity;
    return score > lastScore && score > this.minScore;
  }

  addTown(town: Town, score: number): void {
    if (!this.canAcceptScore(score)) return;

    const displayKey = getDisplayKey(town);
    const duplicate = this.entries.find((entry) => entry.displayKey === displayKey);
    if (duplicate && duplicate.score >= score) return;

    this.entries = [
      ...this.entries.filter((entry) => entry !== duplicate),
      { town, score, displayKey },
    ]
      .sort((first, second) => second.score - first.score)
      .slice(0, MAX_SEARCH_RESULT_COUNT);
  }

  /** Rejects later additions that score more than `maxGap` below the present best. */
  limitScoreGap(maxGap: number): void {
    this.minScore = (this.entries[0]?.score ?? -Infinity) - maxGap;
  }
}
