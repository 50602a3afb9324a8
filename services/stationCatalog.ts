import * as v from "valibot";
import type { Place } from "@/almanac/places/place";
import {
  findNearbyStations,
  isTideCountry,
  tideStationSchema,
  type NearbyStation,
} from "@/almanac/tides/station";
import { DAY_MS, getAgeMs } from "@/utils/time";
import type { Services } from "./services";
import { CACHE_KEY_PREFIX, decodeRecord, encodeRecord } from "./store/records";

const STATION_LIST_KEY = `${CACHE_KEY_PREFIX}stations`;
const STATION_LIST_MAX_AGE_MS = 30 * DAY_MS;

const stationListSchema = v.object({ fetchTime: v.number(), stations: v.array(tideStationSchema) });

type StationList = v.InferOutput<typeof stationListSchema>;

function isExpired({ fetchTime }: StationList): boolean {
  return getAgeMs(fetchTime, Date.now()) >= STATION_LIST_MAX_AGE_MS;
}

/** The cached list of tide stations. It is large, so it loads on demand and not with the store. */
export class StationCatalog {
  private cachedList: StationList | null = null;
  private pendingLoad: Promise<StationList> | null = null;

  constructor(private readonly services: Services) {}

  /** Rejects when the list is needed, is not cached and cannot be fetched. */
  async findStationsNear(place: Place): Promise<NearbyStation[]> {
    if (!isTideCountry(place.countryCode)) return [];
    this.pendingLoad ??= this.loadList().finally(() => (this.pendingLoad = null));
    const { stations } = await this.pendingLoad;
    return findNearbyStations(stations, place);
  }

  private async loadList(): Promise<StationList> {
    this.cachedList ??= await this.readList();
    if (this.cachedList && !isExpired(this.cachedList)) return this.cachedList;
    try {
      const stations = await this.services.tides.fetchStations();
      this.cachedList = { fetchTime: Date.now(), stations };
      await this.services.storage.setItem(STATION_LIST_KEY, encodeRecord(this.cachedList));
    } catch (error) {
      // An expired list, or one that could not be stored, is still usable.
      if (!this.cachedList) throw error;
    }
    return this.cachedList;
  }

  private async readList(): Promise<StationList | null> {
    const text = await this.services.storage.getItem(STATION_LIST_KEY).catch(() => null);
    return decodeRecord(text, stationListSchema).data;
  }
}
