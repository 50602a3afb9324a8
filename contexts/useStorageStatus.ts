import { useAppState, useRuntime } from "./RuntimeContext";

export function useStorageStatus() {
  const { persistence } = useRuntime();
  return {
    loadStatus: useAppState((state) => state.loadStatus),
    readError: useAppState((state) => state.readError),
    hasWriteError: useAppState((state) => state.hasWriteError),
    retryLoad: () => persistence.loadState(),
    retrySave: () => persistence.saveChanges(),
    dismissReadError: () => persistence.dismissReadError(),
  };
}
