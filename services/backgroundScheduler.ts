export interface BackgroundScheduler {
  /** Must be called synchronously at start: the system may launch the app only to run `task`. */
  scheduleTask(task: () => Promise<void>, minIntervalMs: number): void;
}
