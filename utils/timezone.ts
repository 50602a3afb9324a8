import { Info, type Zone } from "luxon";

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

/** Always returns a valid zone: `timezone`, else its substitute, else the device's zone. */
export function resolveZone(timezone: string): Zone {
  const zone = Info.normalizeZone(timezone);
  return zone.isValid ? zone : Info.normalizeZone(SUBSTITUTE_BY_TIMEZONE.get(timezone) ?? "system");
}
