import { expect, test, vi } from "vitest";
import { selectHasPositionFailed } from "@/services/refresh/requestKeys";
import { selectReports } from "@/services/store/selectors";
import {
  createFakeServices,
  deferNextCall,
  FAKE_DEVICE_TIMEZONE,
  FAKE_WEATHER_TIMEZONE,
  flushPromises,
  installFakeClock,
  startLoadedRuntime,
} from "@/test/support/fakeRuntime";
import { DENVER, NEWPORT } from "@/test/support/seedPlaces";
import { MINUTE_MS } from "@/utils/time";

installFakeClock();

const BOSTON = { lat: 42.36, lon: -71.06 };

function createPermittedServices(places = []) {
  return createFakeServices({ places, preferences: { locationPermission: "granted" } });
}

async function reopenApp(services) {
  services.device.setForeground(false);
  services.device.setForeground(true);
  await flushPromises();
}

test("the first fix creates a named place with a station, first in the list", async () => {
  const { store } = await startLoadedRuntime(createPermittedServices([DENVER]));

  expect(store.getState().places[0]).toMatchObject({
    name: "Newport",
    isCurrentLocation: true,
    tideStation: NEWPORT.tideStation,
  });
});

test("the stored position is rounded to two decimals", async () => {
  const services = createPermittedServices();
  services.location.getPosition.mockResolvedValue({ lat: 44.63678, lon: -124.05345 });
  const { store } = await startLoadedRuntime(services);

  expect(store.getState().places[0]).toMatchObject({ lat: 44.64, lon: -124.05 });
});

test("a move of under 10 km changes nothing", async () => {
  const services = createPermittedServices();
  const { store } = await startLoadedRuntime(services);
  const { places } = store.getState();

  services.location.getPosition.mockResolvedValue({ lat: NEWPORT.lat + 0.08, lon: NEWPORT.lon });
  await reopenApp(services);

  expect(store.getState().places).toBe(places);
});

test("after a long move with a failing refresh, nothing of the previous town remains", async () => {
  const services = createPermittedServices();
  const { store } = await startLoadedRuntime(services);

  services.location.getPosition.mockResolvedValue(BOSTON);
  services.weather.fetchWeather.mockRejectedValue(new Error("offline"));
  services.geocoder.findNearestPlace.mockRejectedValue(new Error("offline"));
  await reopenApp(services);

  const [place] = store.getState().places;
  expect(place).toMatchObject({
    name: "Current location",
    timezone: FAKE_DEVICE_TIMEZONE,
    tideStation: null,
  });
  expect(selectReports(store.getState(), place)).toEqual({ weather: null, tides: null });
});

test("a town lookup that finishes after a move is discarded", async () => {
  const services = createPermittedServices();
  const resolveFirstLookup = deferNextCall(services.geocoder.findNearestPlace);
  const { store } = await startLoadedRuntime(services);
  services.location.getPosition.mockResolvedValue(BOSTON);
  services.geocoder.findNearestPlace.mockResolvedValue({ ...NEWPORT, name: "Boston" });
  await reopenApp(services);

  resolveFirstLookup(NEWPORT);
  await flushPromises();

  expect(store.getState().places[0].name).toBe("Boston");
});

test("with no town in range, the place takes the weather's zone", async () => {
  const services = createPermittedServices();
  services.geocoder.findNearestPlace.mockResolvedValue(null);
  const { store } = await startLoadedRuntime(services);

  expect(store.getState().places[0]).toMatchObject({
    name: "Current location",
    timezone: FAKE_WEATHER_TIMEZONE,
  });
});

test("with no town and no weather, the place follows a change of the device's zone", async () => {
  const services = createPermittedServices();
  services.weather.fetchWeather.mockRejectedValue(new Error("offline"));
  services.geocoder.findNearestPlace.mockRejectedValue(new Error("offline"));
  const { store } = await startLoadedRuntime(services);

  services.device.getTimezone = () => "America/New_York";
  await reopenApp(services);

  expect(store.getState().places[0].timezone).toBe("America/New_York");
});

test("no station is linked while the country is unknown because the lookup failed", async () => {
  const services = createPermittedServices();
  services.geocoder.findNearestPlace.mockRejectedValue(new Error("timeout"));
  const { store } = await startLoadedRuntime(services);

  expect(store.getState().places[0].tideStation).toBeNull();
});

test("revoking permission removes the current location from storage and keeps saved places", async () => {
  const services = createPermittedServices([DENVER]);
  const { store } = await startLoadedRuntime(services);

  services.location.getPermission.mockResolvedValue("denied");
  await reopenApp(services);

  expect(store.getState().places).toEqual([DENVER]);
  expect(JSON.stringify([...services.storage.items])).not.toContain("44.64");
});

test("a fix that arrives after permission was revoked is discarded", async () => {
  const services = createPermittedServices();
  const resolvePosition = deferNextCall(services.location.getPosition);
  const { store } = await startLoadedRuntime(services);
  services.location.getPermission.mockResolvedValue("denied");
  await reopenApp(services);

  resolvePosition(BOSTON);
  await flushPromises();

  expect(store.getState().places).toEqual([]);
});

test("a fix that never resolves times out after 15 seconds", async () => {
  const services = createPermittedServices();
  deferNextCall(services.location.getPosition);
  const { store } = await startLoadedRuntime(services);

  await vi.advanceTimersByTimeAsync(15_000);

  expect(selectHasPositionFailed(store.getState())).toBe(true);
});

test("a failed fix is retried", async () => {
  const services = createPermittedServices();
  services.location.getPosition.mockRejectedValueOnce(new Error("unavailable"));
  const { store } = await startLoadedRuntime(services);

  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(store.getState().places).toHaveLength(1);
});
