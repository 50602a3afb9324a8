import axios, { isAxiosError } from "axios";

const REQUEST_TIMEOUT_MS = 10_000;

/** Returns the unvalidated body. Rejects on a timeout or a status outside 200–299. */
export async function fetchJson(
  baseUrl: string,
  path: string,
  params: object,
  signal?: AbortSignal,
): Promise<unknown> {
  const response = await axios.get<unknown>(path, {
    baseURL: baseUrl,
    params,
    signal,
    timeout: REQUEST_TIMEOUT_MS,
  });
  return response.data;
}

export function isNotFoundError(error: unknown): boolean {
  return isAxiosError(error) && error.response?.status === 404;
}
