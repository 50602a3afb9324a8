import { FixedOffsetZone, IANAZone, Info, type Zone } from "luxon";

// Hermes reads zones from the system, whose database can date from 2016 (Android 7). This maps each
// name added since then to an older name or a fixed offset with the same clock.
const SUBSTITUTE_BY_TIMEZONE = new Map([
  ["America/Ciudad_Juarez", "America/Denver"],
  ["America/Coyhaique", "UTC-3"],
  ["America/Nuuk", "America/Godthab"],
  ["America/Punta_Arenas", "UTC-3"],
  ["Asia/Atyrau", "UTC+5"],
  ["Asia/Famagusta", "Asia/Nicosia"],
  ["Asia/Qostanay", "UTC+5"],
  ["Asia/Yangon", "Asia/Rangoon"],
  ["Europe/Kyiv", "Europe/Kiev"],
  ["Europe/Saratov", "UTC+4"],
  ["Pacific/Kanton", "Pacific/Enderbury"],
]);

// One day. No zone changes its offset twice within this time.
const OFFSET_INTERVAL_MS = 86_400_000;

/** Caches offsets, because Luxon formats a date with `Intl` for each one, which is slow on Hermes. */
class CachingZone extends IANAZone {
  private readonly offsetsByInstant = new Map<number, number>();

  override offset(instant: number): number {
    const start = Math.floor(instant / OFFSET_INTERVAL_MS) * OFFSET_INTERVAL_MS;
    const startOffset = this.getCachedOffset(start);
    const hasTransition = startOffset !== this.getCachedOffset(start + OFFSET_INTERVAL_MS);
    return hasTransition ? super.offset(instant) : startOffset;
  }

  private getCachedOffset(instant: number): number {
    const offset = this.offsetsByInstant.get(instant) ?? super.offset(instant);
    this.offsetsByInstant.set(instant, offset);
    return offset;
  }
}

const zonesByName = new Map<string, Zone>();

function createZone(timezone: string): Zone {
  const zone: Zone = FixedOffsetZone.parseSpecifier(timezone) ?? new CachingZone(timezone);
  return zone.isValid ? zone : Info.normalizeZone(SUBSTITUTE_BY_TIMEZONE.get(timezone) ?? "system");
}

/** Always returns a valid zone: `timezone`, else its substitute, else the device's zone. */
export function resolveZone(timezone: string): Zone {
  const zone = zonesByName.get(timezone) ?? createZone(timezone);
  zonesByName.set(timezone, zone);
  return zone;
}
