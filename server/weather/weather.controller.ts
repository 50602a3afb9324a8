import { Controller, Get, Header, Inject, Query } from "@nestjs/common";
import type { Coordinates } from "@/utils/coordinates";
import { QueryPipe } from "../http/query.pipe";
import { coordinatesQuerySchema } from "../http/querySchemas";
import { WeatherService } from "./weather.service";

@Controller("v1/weather")
export class WeatherController {
  constructor(@Inject(WeatherService) private readonly weatherService: WeatherService) {}

  @Get()
  @Header("Content-Type", "application/json; charset=utf-8")
  @Header("Cache-Control", "no-store")
  getWeather(
    @Query(new QueryPipe(coordinatesQuerySchema)) coordinates: Coordinates,
  ): Promise<string> {
    return this.weatherService.getReportJson(coordinates);
  }
}
