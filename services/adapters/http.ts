import axios, { isAxiosError } from "axios";

const DEFAULT_TIMEOUT_MS = 10_000;

interface RequestOptions {
  signal?: AbortSignal;
  /** Covers the whole response. */
  timeoutMs?: number;
}

/** Returns the unvalidated body. Rejects on a timeout or a status outside 200–299. */
export async function fetchJson(
  baseUrl: string,
  path: string,
  params: object,
  { signal, timeoutMs = DEFAULT_TIMEOUT_MS }: RequestOptions = {},
): Promise<unknown> {
  // Not axios's `timeout`, which on iOS restarts with each received packet.
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  const response = await axios.get<unknown>(path, {
    baseURL: baseUrl,
    params,
    signal: signal ? AbortSignal.any([signal, timeoutSignal]) : timeoutSignal,
    // Unlike a browser, React Native by default stores and returns any host's cookies.
    withCredentials: false,
  });
  return response.data;
}

export function hasErrorStatus(error: unknown, status: number): boolean {
  return isAxiosError(error) && error.response?.status === status;
}
