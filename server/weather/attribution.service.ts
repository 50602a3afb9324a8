import { Inject, Injectable } from "@nestjs/common";
import { LRUCache } from "lru-cache";
import { DAY_MS, MINUTE_MS } from "@/utils/time";
import { CLOCK, type Clock, LOGGER, type ServerLogger } from "../dependencies";
import { ProviderError } from "../http/providerError";
import { WeatherKitClient } from "./weatherKit.client";
import type { Branding } from "./weatherKitResponse";

const FALLBACK_BRANDING: Branding = { serviceName: "Apple Weather", logoUrl: null };
const RETRY_INTERVAL_MS = MINUTE_MS;

@Injectable()
export class AttributionService {
  private readonly cache = new LRUCache<"branding", Branding>({
    max: 1,
    perf: { now: () => this.getNow() },
    ttl: DAY_MS,
    ttlResolution: 0,
    fetchMethod: async (_key, staleBranding, { options }) => {
      try {
        return await this.client.fetchBranding();
      } catch (error) {
        if (!(error instanceof ProviderError)) throw error;
        this.logger.warn(`Attribution request failed: ${error.logDetail}`);
        options.ttl = RETRY_INTERVAL_MS;
        return staleBranding ?? FALLBACK_BRANDING;
      }
    },
  });

  constructor(
    @Inject(WeatherKitClient) private readonly client: WeatherKitClient,
    @Inject(CLOCK) private readonly getNow: Clock,
    @Inject(LOGGER) private readonly logger: ServerLogger,
  ) {}

  /** After a provider failure, returns the last known branding, or else the name with no logo. */
  getBranding(): Promise<Branding> {
    return this.cache.forceFetch("branding");
  }
}
