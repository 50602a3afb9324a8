import { createContext, useMemo, useState, type PropsWithChildren } from "react";
import { useNow } from "@/contexts/useNow";

interface LookAhead {
  /** The future instant on display, or null for now. */
  instant: number | null;
  setInstant: (instant: number | null) => void;
}

interface LookAheadProviderProps extends PropsWithChildren {
  placeId: string;
  isScreenVisible: boolean;
}

export const LookAheadContext = createContext<LookAhead>({ instant: null, setInstant: () => {} });

/**
 * Holds the instant below `TodayScreen`, so that a drag does not re-render the pager and its
 * gestures. It resets when the place changes, the screen is hidden or `now` reaches it.
 */
export function LookAheadProvider({ placeId, isScreenVisible, children }: LookAheadProviderProps) {
  const now = useNow();
  const [instant, setInstant] = useState<number | null>(null);
  const [previousPlaceId, setPreviousPlaceId] = useState(placeId);
  const hasPlaceChanged = placeId !== previousPlaceId;
  if (hasPlaceChanged) setPreviousPlaceId(placeId);
  if (instant !== null && (hasPlaceChanged || !isScreenVisible || instant <= now)) setInstant(null);

  const lookAhead = useMemo(() => ({ instant, setInstant }), [instant]);
  return <LookAheadContext value={lookAhead}>{children}</LookAheadContext>;
}
