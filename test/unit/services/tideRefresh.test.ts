import { expect, test, vi } from "vitest";
import { addPlace, setTideStation } from "@/services/store/placeActions";
import {
  createFakeServices,
  deferNextCall,
  flushPromises,
  installFakeClock,
  startLoadedRuntime,
  toSearchResult,
} from "@/test/support/fakeRuntime";
import { buildTideReport } from "@/test/support/reportFixtures";
import { buildSeedPlaces, DENVER, NEWPORT, TOKYO } from "@/test/support/seedPlaces";
import { DAY_MS, MINUTE_MS } from "@/utils/time";

installFakeClock();

function buildSeed(remainingDays) {
  const report = buildTideReport(Date.now() - (8 - remainingDays) * DAY_MS);
  return { places: [NEWPORT], tidesByStation: { [NEWPORT.tideStation.id]: report } };
}

async function startWithNewPlace(services, place) {
  const { store } = await startLoadedRuntime(services);
  addPlace(store, toSearchResult(place));
  await flushPromises();
  return store;
}

test("a coastal place is linked to the nearest station", async () => {
  const store = await startWithNewPlace(createFakeServices(), NEWPORT);

  expect(store.getState().places[0].tideStation).toEqual(NEWPORT.tideStation);
});

test("an inland place is settled without a station", async () => {
  const store = await startWithNewPlace(createFakeServices(), DENVER);

  expect(store.getState().places[0]).toMatchObject({ tideStation: null, isStationPending: false });
});

test("a foreign place does not fetch the station list", async () => {
  const services = createFakeServices();
  await startWithNewPlace(services, TOKYO);

  expect(services.tides.fetchStations).not.toHaveBeenCalled();
});

test("a place saved while the station list is unreachable is linked once it arrives", async () => {
  const services = createFakeServices();
  services.tides.fetchStations.mockRejectedValueOnce(new Error("timeout"));
  const store = await startWithNewPlace(services, NEWPORT);
  expect(store.getState().places[0].isStationPending).toBe(true);

  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(store.getState().places[0].tideStation).toEqual(NEWPORT.tideStation);
});

test("choosing no station overrides a pending automatic link", async () => {
  const services = createFakeServices();
  const resolveStations = deferNextCall(services.tides.fetchStations);
  const store = await startWithNewPlace(services, NEWPORT);

  setTideStation(store, store.getState().places[0].id, null);
  resolveStations([NEWPORT.tideStation]);
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(store.getState().places[0].tideStation).toBeNull();
});

test("the station list is reused after a restart", async () => {
  const services = createFakeServices();
  await startWithNewPlace(services, DENVER);
  await startWithNewPlace(services, NEWPORT);

  expect(services.tides.fetchStations).toHaveBeenCalledOnce();
});

test.each([
  [2.1, 0],
  [1.9, 1],
])("with %s days of predictions left, %s requests are made", async (remainingDays, expected) => {
  const services = createFakeServices(buildSeed(remainingDays));
  await startLoadedRuntime(services);

  expect(services.tides.fetchPredictions).toHaveBeenCalledTimes(expected);
});

test("places that share a station share one request", async () => {
  const services = createFakeServices({ places: buildSeedPlaces(3) });
  await startLoadedRuntime(services);

  expect(services.tides.fetchPredictions).toHaveBeenCalledOnce();
});

test("a failed request keeps the station and the cached predictions", async () => {
  const seed = buildSeed(1);
  const services = createFakeServices(seed);
  services.tides.fetchPredictions.mockRejectedValue(new Error("No Predictions data was found"));
  const { store } = await startLoadedRuntime(services);

  expect(store.getState()).toMatchObject(seed);
});
