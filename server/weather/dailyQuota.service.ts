import { Inject, Injectable } from "@nestjs/common";
import { DAY_MS } from "@/utils/time";
import type { WeatherKitConfig } from "../config";
import { CLOCK, type Clock, WEATHERKIT_CONFIG } from "../dependencies";
import { ProviderError } from "../http/providerError";

/** Limits WeatherKit calls per UTC day. Failed calls count, since Apple may bill them. */
@Injectable()
export class DailyQuotaService {
  private epochDay = 0;
  private callCount = 0;

  constructor(
    @Inject(WEATHERKIT_CONFIG) private readonly config: WeatherKitConfig,
    @Inject(CLOCK) private readonly getNow: Clock,
  ) {}

  /** Counts one call, or throws a ProviderError once `dailyCallLimit` is reached. */
  reserveCall(): void {
    const now = this.getNow();
    const epochDay = Math.floor(now / DAY_MS);
    if (epochDay !== this.epochDay) {
      this.epochDay = epochDay;
      this.callCount = 0;
    }
    if (this.callCount >= this.config.dailyCallLimit) {
      const secondsUntilReset = Math.ceil(((epochDay + 1) * DAY_MS - now) / 1000);
      const logDetail = `WEATHERKIT_DAILY_CALL_LIMIT of ${this.config.dailyCallLimit} reached`;
      throw new ProviderError("unavailable", logDetail, secondsUntilReset);
    }
    this.callCount += 1;
  }
}
