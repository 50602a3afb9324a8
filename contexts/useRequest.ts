import { QueryClient, skipToken, useQuery } from "@tanstack/react-query";
import { useAppState } from "./RuntimeContext";

export interface RequestState<Data> {
  /** Undefined until the request succeeds. */
  data: Data | undefined;
  hasFailed: boolean;
  retryRequest: () => void;
}

const queryClient = new QueryClient({
  // "always", because the system can report no connection while a local server is reachable.
  defaultOptions: { queries: { networkMode: "always", retry: true, gcTime: 0 } },
});

/**
 * Runs `sendRequest` once per `key`, and discards the response to a previous key. A failure is
 * retried with backoff, and immediately on reconnection. A null `sendRequest` sends nothing.
 */
export function useRequest<Data>(
  key: unknown[],
  sendRequest: ((signal: AbortSignal) => Promise<Data>) | null,
): RequestState<Data> {
  const isOnline = useAppState((state) => state.isOnline);
  const queryKey = [...key, isOnline];
  const { data, failureCount } = useQuery(
    { queryKey, queryFn: sendRequest ? ({ signal }) => sendRequest(signal) : skipToken },
    queryClient,
  );
  return {
    data,
    hasFailed: data === undefined && (failureCount > 0 || !isOnline),
    retryRequest: () => void queryClient.resetQueries({ queryKey }),
  };
}
