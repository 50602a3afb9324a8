import autocannon from "autocannon";

/** Lets `sendLoad` act as many clients, so that the default rate limit stays enabled. */
export const LOAD_ENVIRONMENT = {
  TRUSTED_PROXIES: "127.0.0.1",
  WEATHERKIT_DAILY_CALL_LIMIT: "1000000",
};

const CLIENT_COUNT = 5000;

interface LoadOptions {
  requestCount: number;
  connectionCount?: number;
  getPath(requestIndex: number): string;
}

/** Sends `requestCount` requests and returns the rate per second. Throws unless all succeed. */
export async function sendLoad(
  url: string,
  { requestCount, connectionCount = 32, getPath }: LoadOptions,
): Promise<number> {
  let requestIndex = 0;
  const setupRequest = (request: autocannon.Request) => {
    const clientIndex = requestIndex % CLIENT_COUNT;
    // 198.18.0.0/15 is reserved for benchmarks.
    const headers = {
      "X-Forwarded-For": `198.18.${Math.floor(clientIndex / 256)}.${clientIndex % 256}`,
    };
    return { ...request, headers, path: getPath(requestIndex++) };
  };
  const result = await autocannon({
    url,
    amount: requestCount,
    connections: connectionCount,
    requests: [{ setupRequest }],
    // The run ends on a sample, so this is the resolution of `duration` in milliseconds.
    sampleInt: 10,
  });
  if (result["2xx"] !== requestCount) {
    throw new Error(`Only ${result["2xx"]} of ${requestCount} requests succeeded`);
  }
  return requestCount / result.duration;
}
