import { type DynamicModule, Module } from "@nestjs/common";
import { APP_FILTER, APP_GUARD } from "@nestjs/core";
import { ThrottlerGuard, ThrottlerModule } from "@nestjs/throttler";
import { MINUTE_MS } from "@/utils/time";
import {
  CLOCK,
  LOGGER,
  PLACE_INDEX,
  type ServerDependencies,
  WEATHERKIT_CONFIG,
} from "./dependencies";
import { HealthModule } from "./health/health.module";
import { ErrorFilter } from "./http/error.filter";
import { PlacesModule } from "./places/places.module";
import { WeatherModule } from "./weather/weather.module";

@Module({ imports: [HealthModule, PlacesModule, WeatherModule] })
export class AppModule {
  static forRoot({ config, placeIndex, getNow, logger }: ServerDependencies): DynamicModule {
    return {
      module: AppModule,
      global: true,
      imports: [
        ThrottlerModule.forRoot({
          throttlers: [{ ttl: MINUTE_MS, limit: config.rateLimitPerMinute }],
          errorMessage: `Rate limit of ${config.rateLimitPerMinute} requests per minute exceeded.`,
        }),
      ],
      providers: [
        { provide: WEATHERKIT_CONFIG, useValue: config.weatherKit },
        { provide: PLACE_INDEX, useValue: placeIndex },
        { provide: CLOCK, useValue: getNow },
        { provide: LOGGER, useValue: logger },
        { provide: APP_GUARD, useClass: ThrottlerGuard },
        { provide: APP_FILTER, useClass: ErrorFilter },
      ],
      exports: [WEATHERKIT_CONFIG, PLACE_INDEX, CLOCK, LOGGER],
    };
  }
}
