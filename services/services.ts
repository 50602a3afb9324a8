import type { BackgroundScheduler } from "./backgroundScheduler";
import type { Device } from "./device";
import type { Geocoder } from "./geocoder";
import type { GlanceLink } from "./glance/glanceLink";
import type { KeyValueStorage } from "./keyValueStorage";
import type { LocationSource } from "./locationSource";
import type { Billing } from "./purchase/billing";
import type { TideSource } from "./tideSource";
import type { WallpaperServices } from "./wallpaper/wallpaperServices";
import type { WeatherSource } from "./weatherSource";

/** Every external dependency of the app. An entry point builds it and passes it to `startApp`. */
export interface Services {
  storage: KeyValueStorage;
  device: Device;
  location: LocationSource;
  backgroundScheduler: BackgroundScheduler;
  weather: WeatherSource;
  geocoder: Geocoder;
  tides: TideSource;
  /** Null where there is no watch and no widget. */
  glanceLink: GlanceLink | null;
  /** Null where there is no app store. */
  billing: Billing | null;
  /** Null where there is no photo library. */
  wallpapers: WallpaperServices | null;
}
