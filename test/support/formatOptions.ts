import { UNITS_BY_SYSTEM } from "@/utils/units";

export function buildFormatOptions(timezone, overrides = {}) {
  return { ...UNITS_BY_SYSTEM.metric, clock24: true, timezone, ...overrides };
}
