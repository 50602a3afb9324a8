import { Controller, Get, Inject, NotFoundException, Query } from "@nestjs/common";
import type { SearchResult } from "@/almanac/places/search";
import type { Coordinates } from "@/utils/coordinates";
import { PLACE_INDEX } from "../dependencies";
import { QueryPipe } from "../http/query.pipe";
import { coordinatesQuerySchema, placesQuerySchema } from "../http/querySchemas";
import { findNearestTown, MAX_TOWN_DISTANCE_KM } from "./nearestTown";
import type { PlaceIndex } from "./placeIndex";
import { searchTowns } from "./searchTowns";
import { convertToSearchResult } from "./town";

@Controller("v1/places")
export class PlacesController {
  constructor(@Inject(PLACE_INDEX) private readonly placeIndex: PlaceIndex) {}

  @Get()
  searchPlaces(@Query(new QueryPipe(placesQuerySchema)) query: { q: string }): SearchResult[] {
    return searchTowns(this.placeIndex, query.q).map(convertToSearchResult);
  }

  @Get("nearest")
  getNearestPlace(@Query(new QueryPipe(coordinatesQuerySchema)) point: Coordinates): SearchResult {
    const town = findNearestTown(this.placeIndex, point);
    if (!town) throw new NotFoundException(`No town within ${MAX_TOWN_DISTANCE_KM} km.`);
    return convertToSearchResult(town);
  }
}
