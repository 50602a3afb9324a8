import { router } from "expo-router";
import { useTransition } from "react";
import { useLocation } from "@/contexts/useLocation";
import { EmptyState } from "./EmptyState";
import { Screen } from "./Screen";
import { TextButton } from "./TextButton";

/** Replaces a tab that needs a place while location is permitted but has produced no fix. */
export function LocatingScreen({ title }: { title: string }) {
  const { hasPositionFailed, retryPosition } = useLocation();
  const [isRetrying, startRetry] = useTransition();
  const searchButton = (
    <TextButton label="Search a city" color="accent" onPress={() => router.push("/search")} />
  );

  return (
    <Screen title={title} isTab>
      {hasPositionFailed && !isRetrying ? (
        <EmptyState
          title="Couldn’t find your location"
          description="Check that location services are on, or search for your city."
        >
          <TextButton label="Try again" color="accent" onPress={() => startRetry(retryPosition)} />
          {searchButton}
        </EmptyState>
      ) : (
        <EmptyState title="Finding your location…">{searchButton}</EmptyState>
      )}
    </Screen>
  );
}
