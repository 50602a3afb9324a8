import { GlancePublisher } from "./glance/glancePublisher";
import { createMinuteClock, type MinuteClock } from "./minuteClock";
import { PurchaseManager } from "./purchase/purchaseManager";
import { LocationTracker } from "./refresh/locationTracker";
import { PlaceRefresher } from "./refresh/placeRefresher";
import { PERIODIC_MAX_AGE_MS } from "./refresh/policy";
import { RefreshScheduler } from "./refresh/refreshScheduler";
import { RequestRunner } from "./refresh/requestRunner";
import type { Services } from "./services";
import { StationCatalog } from "./stationCatalog";
import { Persistence } from "./store/persistence";
import { createAppStore, type AppStore } from "./store/state";

/** The long-lived objects that the screens and the background task share. */
export interface Runtime {
  services: Services;
  store: AppStore;
  clock: MinuteClock;
  persistence: Persistence;
  stationCatalog: StationCatalog;
  locationTracker: LocationTracker;
  refreshScheduler: RefreshScheduler;
  /** Null when `services.billing` is. */
  purchaseManager: PurchaseManager | null;
}

/** Wires the store to `services`, starts loading it and defines the background task. */
export function startRuntime(services: Services): Runtime {
  const store = createAppStore();
  const clock = createMinuteClock(store);
  const persistence = new Persistence(store, services);
  const stationCatalog = new StationCatalog(services);
  const requestRunner = new RequestRunner(store);
  const locationTracker = new LocationTracker(store, services, requestRunner);
  const placeRefresher = new PlaceRefresher(store, services, requestRunner, stationCatalog);
  const refreshScheduler = new RefreshScheduler(
    store,
    requestRunner,
    placeRefresher,
    locationTracker,
  );
  const purchaseManager = services.billing && new PurchaseManager(store, services.billing);
  const glancePublisher =
    services.glanceLink && new GlancePublisher(store, clock, services.storage, services.glanceLink);

  const initialLoad = persistence.loadState();
  services.device.observeForeground((isForeground) => store.setState({ isForeground }));
  services.device.observeConnection((isOnline) => store.setState({ isOnline }));

  services.backgroundScheduler.scheduleTask(async () => {
    await initialLoad;
    persistence.finishLoad();
    if (store.getState().loadStatus !== "loaded") return;
    await locationTracker.syncPermission();
    await refreshScheduler.refreshDuePlaces();
    await persistence.saveChanges();
    await glancePublisher?.publishChanges();
  }, PERIODIC_MAX_AGE_MS);

  return {
    services,
    store,
    clock,
    persistence,
    stationCatalog,
    locationTracker,
    refreshScheduler,
    purchaseManager,
  };
}
