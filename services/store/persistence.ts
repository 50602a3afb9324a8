import type { Services } from "../services";
import { readState, type UnreadableRecord } from "./readState";
import {
  BACKUP_KEY_PREFIX,
  DISMISSED_KEY_PREFIX,
  encodeRecord,
  isCacheKey,
  listRecords,
  listReportRecords,
} from "./records";
import type { AppStore, Reports } from "./state";

/** Loads the store from storage, then mirrors each change to it, one write at a time. */
export class Persistence {
  private persistedRecords = new Map<string, unknown>();
  private unreadableRecords = new Map<string, UnreadableRecord>();
  private decodeOtherReports: (() => Reports) | null = null;
  private writeQueue = Promise.resolve();

  constructor(
    private readonly store: AppStore,
    private readonly services: Services,
  ) {
    store.subscribe(() => void this.saveChanges());
  }

  /**
   * Loads what the first screen shows; `finishLoad` must follow. Never rejects: a storage failure
   * sets `loadStatus` to "failed", which disables writes.
   */
  async loadState(): Promise<void> {
    const result = await readState(this.services).catch(() => null);
    if (["partial", "loaded"].includes(this.store.getState().loadStatus)) return;
    if (!result) {
      this.store.setState({ loadStatus: "failed" });
      return;
    }
    this.persistedRecords = listRecords(result.state);
    this.unreadableRecords = result.unreadableRecords;
    this.decodeOtherReports = result.decodeOtherReports;
    const reportedRecord = [...this.unreadableRecords.values()].find(
      (record) => !record.isDismissed,
    );
    const readError = reportedRecord?.error ?? null;
    this.store.setState({ ...result.state, loadStatus: "partial", readError });
  }

  /** Adds the other places' reports, which are too slow to validate before the first paint. */
  finishLoad(): void {
    if (!this.decodeOtherReports) return;
    const reports = this.decodeOtherReports();
    this.decodeOtherReports = null;
    for (const [key, report] of listReportRecords(reports)) this.persistedRecords.set(key, report);
    this.store.setState(({ weatherByLocation, tidesByStation }) => ({
      weatherByLocation: { ...weatherByLocation, ...reports.weatherByLocation },
      tidesByStation: { ...tidesByStation, ...reports.tidesByStation },
      loadStatus: "loaded",
    }));
  }

  /** Later launches report a record of a newer version again, but not a corrupt one. */
  async dismissReadError(): Promise<void> {
    this.store.setState({ readError: null });
    const corruptRecords = [...this.unreadableRecords].filter(
      ([, { error }]) => error === "corrupt",
    );
    // A failed write only repeats the report.
    await Promise.allSettled(
      corruptRecords.map(([key]) => this.services.storage.setItem(DISMISSED_KEY_PREFIX + key, "")),
    );
  }

  /** Writes every record that differs from storage, including those whose last write failed. */
  saveChanges(): Promise<void> {
    this.writeQueue = this.writeQueue.then(() => this.writeChangedRecords());
    return this.writeQueue;
  }

  private async writeChangedRecords(): Promise<void> {
    if (this.store.getState().loadStatus !== "loaded") return;
    const records = listRecords(this.store.getState());
    const removedKeys = [...this.persistedRecords.keys()].filter((key) => !records.has(key));
    let hasWriteError = false;

    // Removals come first because they free space on a full device.
    for (const key of [...removedKeys, ...records.keys()]) {
      const data = records.get(key);
      if (data === this.persistedRecords.get(key)) continue;
      try {
        await (data === undefined ? this.removeRecord(key) : this.writeRecord(key, data));
      } catch {
        if (!isCacheKey(key)) hasWriteError = true;
      }
    }
    if (hasWriteError !== this.store.getState().hasWriteError) {
      this.store.setState({ hasWriteError });
    }
  }

  private async writeRecord(key: string, data: unknown): Promise<void> {
    const { storage } = this.services;
    const unreadableRecord = this.unreadableRecords.get(key);
    if (unreadableRecord?.error === "newerVersion") return;
    if (unreadableRecord) {
      await storage.setItem(`${BACKUP_KEY_PREFIX}${Date.now()}/${key}`, unreadableRecord.text);
      await storage.removeItem(DISMISSED_KEY_PREFIX + key);
      this.unreadableRecords.delete(key);
    }
    await storage.setItem(key, encodeRecord(data));
    this.persistedRecords.set(key, data);
  }

  private async removeRecord(key: string): Promise<void> {
    await this.services.storage.removeItem(key);
    this.persistedRecords.delete(key);
  }
}
