import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import { getMoment, type Moment, type PlaceReports } from "@/almanac/moment";
import type { Observer } from "@/almanac/sky/observer";
import { selectReports } from "@/services/store/selectors";
import { useAppState } from "./RuntimeContext";
import { useNow } from "./useNow";
import { useActivePlace } from "./usePlaces";

export interface PreviewMoment {
  moment: Moment;
  latitude: number;
}

const NO_REPORTS: PlaceReports = { weather: null, tides: null };
const MID_LATITUDE_DEG = 40;
const MINUTES_PER_LONGITUDE_DEG = 4;

/** A position whose solar time is close to the device's clock. */
function estimateObserver(now: number): Observer {
  const lon = -new Date(now).getTimezoneOffset() / MINUTES_PER_LONGITUDE_DEG;
  return { lat: MID_LATITUDE_DEG, lon, timezone: "UTC" };
}

/** The present moment at the active place, or an estimate of it while there is no place. */
export function usePreviewMoment(): PreviewMoment {
  const place = useActivePlace();
  const now = useNow();
  const reports = useAppState(
    useShallow((state) => (place ? selectReports(state, place) : NO_REPORTS)),
  );
  return useMemo(() => {
    const observer = place ?? estimateObserver(now);
    return { moment: getMoment(observer, reports, now), latitude: observer.lat };
  }, [place, reports, now]);
}
