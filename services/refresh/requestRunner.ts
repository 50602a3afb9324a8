import { getAgeMs, MINUTE_MS } from "@/utils/time";
import type { AppStore } from "../store/state";

const INITIAL_BACKOFF_MS = 15_000;
const MAX_BACKOFF_MS = 5 * MINUTE_MS;

interface Failure {
  time: number;
  backoffMs: number;
}

/**
 * Runs at most one request per key at a time, so responses cannot arrive out of order, and applies
 * exponential backoff to a key that fails.
 */
export class RequestRunner {
  private readonly pendingRequests = new Map<string, Promise<void>>();
  private readonly failures = new Map<string, Failure>();

  constructor(private readonly store: AppStore) {}

  /** Never rejects: a failure is recorded in `failedRequestKeys`. Does nothing during backoff. */
  async runRequest(key: string, request: () => Promise<void>): Promise<void> {
    if (!this.pendingRequests.has(key) && !this.isInBackoff(key)) {
      const pendingRequest = Promise.resolve()
        .then(request)
        .then(
          () => this.recordSuccess(key),
          () => this.recordFailure(key),
        );
      this.pendingRequests.set(key, pendingRequest);
    }
    await this.pendingRequests.get(key);
  }

  resetBackoff(): void {
    this.failures.clear();
  }

  private isInBackoff(key: string): boolean {
    const failure = this.failures.get(key);
    return failure !== undefined && getAgeMs(failure.time, Date.now()) < failure.backoffMs;
  }

  private recordSuccess(key: string): void {
    this.pendingRequests.delete(key);
    this.failures.delete(key);
    const { failedRequestKeys } = this.store.getState();
    if (failedRequestKeys.includes(key)) {
      this.store.setState({
        failedRequestKeys: failedRequestKeys.filter((other) => other !== key),
      });
    }
  }

  private recordFailure(key: string): void {
    this.pendingRequests.delete(key);
    const previous = this.failures.get(key);
    const backoffMs = previous
      ? Math.min(previous.backoffMs * 2, MAX_BACKOFF_MS)
      : INITIAL_BACKOFF_MS;
    this.failures.set(key, { time: Date.now(), backoffMs });
    const { failedRequestKeys } = this.store.getState();
    if (!failedRequestKeys.includes(key)) {
      this.store.setState({ failedRequestKeys: [...failedRequestKeys, key] });
    }
  }
}
