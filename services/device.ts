import type { RegionDefaults } from "@/almanac/preferences";

export interface Device {
  getRegionDefaults(): RegionDefaults;
  getTimezone(): string;
  /** Calls `listener` with the initial value, then on each change. */
  observeForeground(listener: (isForeground: boolean) => void): void;
  /** Calls `listener` with the initial value, then on each change. */
  observeConnection(listener: (isOnline: boolean) => void): void;
}
