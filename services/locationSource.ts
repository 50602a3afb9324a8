import type { LocationPermission } from "@/almanac/preferences";
import type { Coordinates } from "@/utils/coordinates";

export interface LocationSource {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system prompt, if the system still allows it. */
  requestPermission(): Promise<LocationPermission>;
  /** May never settle when the device cannot get a fix. */
  getPosition(): Promise<Coordinates>;
}
