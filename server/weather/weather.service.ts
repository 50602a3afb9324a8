import { Inject, Injectable } from "@nestjs/common";
import { LRUCache } from "lru-cache";
import type { WeatherReport } from "@/almanac/weather/report";
import type { Coordinates } from "@/utils/coordinates";
import { clamp } from "@/utils/math";
import { CLOCK, type Clock } from "../dependencies";
import { findTimezone } from "../timezone";
import { AttributionService } from "./attribution.service";
import { DailyQuotaService } from "./dailyQuota.service";
import { WeatherKitClient } from "./weatherKit.client";
import { CURRENT_WEATHER_TTL_MS } from "./weatherKitResponse";

interface CacheEntry {
  /** A serialized WeatherReport of about 9 KB, so a cache hit does no serialization. */
  reportJson: string;
  cachedAt: number;
  expiresAt: number;
}

const MAX_CACHE_ENTRY_COUNT = 2000;

@Injectable()
export class WeatherService {
  private readonly cache = new LRUCache<string, CacheEntry, Coordinates>({
    max: MAX_CACHE_ENTRY_COUNT,
    perf: { now: () => this.getNow() },
    ttl: CURRENT_WEATHER_TTL_MS,
    ttlResolution: 0,
    // Apple permits only brief storage, so expired entries are deleted and not merely ignored.
    ttlAutopurge: true,
    // A request still gets its response when its entry is evicted in flight.
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleEntry, { context: coordinates, options }) => {
      const entry = await this.fetchEntry(coordinates);
      // The minimum is 1 because a ttl of 0 disables expiry.
      options.ttl = clamp(entry.expiresAt - entry.cachedAt, 1, CURRENT_WEATHER_TTL_MS);
      return entry;
    },
  });

  constructor(
    @Inject(WeatherKitClient) private readonly client: WeatherKitClient,
    @Inject(AttributionService) private readonly attributionService: AttributionService,
    @Inject(DailyQuotaService) private readonly dailyQuota: DailyQuotaService,
    @Inject(CLOCK) private readonly getNow: Clock,
  ) {}

  /** Concurrent calls with equal `coordinates` share one WeatherKit call. Failures are not cached. */
  async getReportJson(coordinates: Coordinates): Promise<string> {
    const key = `${coordinates.lat},${coordinates.lon}`;
    const wasClockSetBack = this.getNow() < (this.cache.peek(key)?.cachedAt ?? 0);
    const entry = await this.cache.forceFetch(key, {
      context: coordinates,
      forceRefresh: wasClockSetBack,
    });
    return entry.reportJson;
  }

  private async fetchEntry(coordinates: Coordinates): Promise<CacheEntry> {
    this.dailyQuota.reserveCall();
    const { legalUrl, expiresAt, ...forecast } = await this.client.fetchWeather(
      coordinates,
      findTimezone(coordinates),
    );
    const branding = await this.attributionService.getBranding();
    const report: WeatherReport = { ...forecast, attribution: { ...branding, legalUrl } };
    return { reportJson: JSON.stringify(report), cachedAt: this.getNow(), expiresAt };
  }
}
