// The components that the first paint does not need. They share one entry, because Metro moves the
// code that two lazy entries have in common into a bundle that loads at start-up.
export { AnimatedDrawing } from "./scene/AnimatedDrawing";
export { PagerGestures } from "./today/PagerGestures";
export { SearchScreen } from "./search/SearchScreen";
export { ForecastScreen } from "./forecast/ForecastScreen";
export { TidesScreen } from "./tides/TidesScreen";
export { StationScreen } from "./station/StationScreen";
export { PlacesScreen } from "./places/PlacesScreen";
export { PlaceDetailScreen } from "./placeDetail/PlaceDetailScreen";
export { SettingsScreen } from "./settings/SettingsScreen";
export { UnitsScreen } from "./settings/UnitsScreen";
export { PrivacyScreen } from "./settings/PrivacyScreen";
export { AttributionScreen } from "./settings/AttributionScreen";
export { WallpaperStudioScreen } from "./wallpaper/WallpaperStudioScreen";
export { SavedWallpaperScreen } from "./wallpaper/SavedWallpaperScreen";
export { WidgetSetupScreen } from "./widgets/WidgetSetupScreen";
export { NewWidgetScreen } from "./widgets/NewWidgetScreen";
export { EditWidgetScreen } from "./widgets/EditWidgetScreen";
export { ScenesScreen } from "./sceneChoice/ScenesScreen";
export { BrightnessScreen } from "./settings/BrightnessScreen";
