import type { Coordinates } from "@/utils/coordinates";

/** A position and the IANA zone that defines its calendar days. */
export interface Observer extends Coordinates {
  timezone: string;
}

export interface SkyPosition {
  /** Degrees above the horizon. */
  elevationDeg: number;
  /** Degrees clockwise from north. */
  azimuthDeg: number;
}
