import { HttpException, HttpStatus } from "@nestjs/common";

const RESPONSES_BY_KIND = {
  failed: { status: HttpStatus.BAD_GATEWAY, message: "The weather provider request failed." },
  unavailable: {
    status: HttpStatus.SERVICE_UNAVAILABLE,
    message: "Weather is temporarily unavailable.",
  },
  timeout: {
    status: HttpStatus.GATEWAY_TIMEOUT,
    message: "The weather provider request timed out.",
  },
};

/** An upstream failure. The client receives a fixed message; `logDetail` goes to the log only. */
export class ProviderError extends HttpException {
  constructor(
    kind: keyof typeof RESPONSES_BY_KIND,
    readonly logDetail: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(RESPONSES_BY_KIND[kind].message, RESPONSES_BY_KIND[kind].status);
  }
}
