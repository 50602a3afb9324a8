import { HttpStatus, Inject, Injectable } from "@nestjs/common";
import axios, { type AxiosError, isAxiosError } from "axios";
import * as v from "valibot";
import type { Coordinates } from "@/utils/coordinates";
import type { WeatherKitConfig } from "../config";
import { WEATHERKIT_CONFIG } from "../dependencies";
import { ProviderError } from "../http/providerError";
import { TokenService } from "./token.service";
import {
  type Branding,
  parseAttributionResponse,
  type ParsedWeather,
  parseWeatherResponse,
} from "./weatherKitResponse";

const DATA_SETS = "currentWeather,forecastDaily,forecastHourly";
const ATTRIBUTION_TIMEOUT_MS = 2000;
const MAX_RESPONSE_BYTES = 2_000_000;
const RETRYABLE_STATUSES = [HttpStatus.TOO_MANY_REQUESTS, HttpStatus.SERVICE_UNAVAILABLE];

// The only part of an error body that is safe to log: other fields repeat the coordinates.
const errorReasonSchema = v.object({ reason: v.pipe(v.string(), v.regex(/^[A-Z_]{1,40}$/)) });

function convertRequestError({ response, code }: AxiosError): ProviderError {
  if (!response || response.status === HttpStatus.OK) {
    return new ProviderError("failed", `WeatherKit request failed with code ${code}`);
  }
  const reason = v.is(errorReasonSchema, response.data) ? ` (${response.data.reason})` : "";
  return new ProviderError(
    RETRYABLE_STATUSES.includes(response.status) ? "unavailable" : "failed",
    `WeatherKit returned HTTP ${response.status}${reason}`,
  );
}

/** The WeatherKit REST API. Every upstream failure is thrown as a ProviderError. */
@Injectable()
export class WeatherKitClient {
  constructor(
    @Inject(WEATHERKIT_CONFIG) private readonly config: WeatherKitConfig,
    @Inject(TokenService) private readonly tokenService: TokenService,
  ) {}

  /** `timezone` sets the boundaries of the forecast days. */
  async fetchWeather({ lat, lon }: Coordinates, timezone: string): Promise<ParsedWeather> {
    const body = await this.fetchBody(`/api/v1/weather/en/${lat}/${lon}`, this.config.timeoutMs, {
      dataSets: DATA_SETS,
      timezone,
    });
    return parseWeatherResponse(body, timezone);
  }

  async fetchBranding(): Promise<Branding> {
    const body = await this.fetchBody("/attribution/en", ATTRIBUTION_TIMEOUT_MS);
    return parseAttributionResponse(body, this.config.baseUrl);
  }

  private async fetchBody(
    path: string,
    timeoutMs: number,
    params?: Record<string, string>,
  ): Promise<unknown> {
    const token = await this.tokenService.getToken();
    // Unlike axios's `timeout`, a signal also bounds a body that arrives slowly.
    const signal = AbortSignal.timeout(timeoutMs);
    try {
      const response = await axios.get<unknown>(this.config.baseUrl + path, {
        params,
        signal,
        headers: { Authorization: `Bearer ${token}` },
        maxContentLength: MAX_RESPONSE_BYTES,
        maxRedirects: 0,
      });
      return response.data;
    } catch (error) {
      if (signal.aborted) {
        throw new ProviderError("timeout", `WeatherKit request timed out after ${timeoutMs} ms`);
      }
      throw isAxiosError(error) ? convertRequestError(error) : error;
    }
  }
}
