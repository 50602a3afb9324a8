import type { KeyValueStorage } from "../keyValueStorage";
import type { MinuteClock } from "../minuteClock";
import type { AppStore } from "../store/state";
import type { GlanceLink } from "./glanceLink";

// Batches a burst of changes into one document, and keeps the first build off the start-up path.
export const PUBLISH_DELAY_MS = 1000;

/** Synchronizes the document of the watch and the widgets with the store. */
export class GlancePublisher {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private publishQueue = Promise.resolve();

  constructor(
    private readonly store: AppStore,
    clock: MinuteClock,
    private readonly storage: KeyValueStorage,
    private readonly link: GlanceLink,
  ) {
    store.subscribe((state, previous) => {
      // iOS suspends timers soon after the app leaves the foreground.
      if (previous.isForeground && !state.isForeground) void this.publishChanges();
      else this.schedulePublish();
    });
    // A tick retries a failed delivery and extends the tracks after midnight.
    clock.subscribe(() => this.schedulePublish());
  }

  /** Resolves once the current state is delivered, or its delivery has failed. Never rejects. */
  publishChanges(): Promise<void> {
    clearTimeout(this.timer);
    this.publishQueue = this.publishQueue
      .then(() => this.publishCurrentState())
      .catch((error: unknown) => console.warn("Failed to publish the glance document", error));
    return this.publishQueue;
  }

  private schedulePublish(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.publishChanges(), PUBLISH_DELAY_MS);
  }

  private async publishCurrentState(): Promise<void> {
    if (this.store.getState().loadStatus !== "loaded") return;
    const { publishDocument } = await import("./publishDocument");
    await publishDocument(this.store.getState(), this.storage, this.link);
  }
}
