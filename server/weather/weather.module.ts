import { Module } from "@nestjs/common";
import { AttributionService } from "./attribution.service";
import { DailyQuotaService } from "./dailyQuota.service";
import { TokenService } from "./token.service";
import { WeatherController } from "./weather.controller";
import { WeatherService } from "./weather.service";
import { WeatherKitClient } from "./weatherKit.client";

@Module({
  controllers: [WeatherController],
  providers: [
    AttributionService,
    DailyQuotaService,
    TokenService,
    WeatherKitClient,
    WeatherService,
  ],
})
export class WeatherModule {}
