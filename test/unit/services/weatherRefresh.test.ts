import { expect, test, vi } from "vitest";
import { selectIsWeatherUnreachable } from "@/services/refresh/requestKeys";
import { deletePlace, setActivePlace } from "@/services/store/placeActions";
import { getLocationKey, selectReports } from "@/services/store/selectors";
import {
  createFakeServices,
  deferNextCall,
  flushPromises,
  installFakeClock,
  startLoadedRuntime,
} from "@/test/support/fakeRuntime";
import { buildWeatherReport } from "@/test/support/reportFixtures";
import { DENVER, TOKYO } from "@/test/support/seedPlaces";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@/utils/time";

installFakeClock();

/** Denver is active and Tokyo is not. Both have weather that is `ageMs` old. */
function buildSeed(ageMs) {
  const report = buildWeatherReport(Date.now() - ageMs, "UTC");
  return {
    places: [DENVER, TOKYO],
    weatherByLocation: { [getLocationKey(DENVER)]: report, [getLocationKey(TOKYO)]: report },
  };
}

function listRequestedNames(services) {
  return services.weather.fetchWeather.mock.calls.map(([place]) => place.name);
}

test.each([
  [14, []],
  [16, ["Denver"]],
])("opening the app with %s-minute-old weather requests %j", async (ageMinutes, expected) => {
  const services = createFakeServices(buildSeed(ageMinutes * MINUTE_MS));
  await startLoadedRuntime(services);

  expect(listRequestedNames(services)).toEqual(expected);
});

test("an open app refreshes the active place every 30 minutes", async () => {
  const services = createFakeServices(buildSeed(0));
  await startLoadedRuntime(services);

  await vi.advanceTimersByTimeAsync(89 * MINUTE_MS);

  expect(listRequestedNames(services)).toEqual(["Denver", "Denver"]);
});

test("a place refreshes when it comes on display", async () => {
  const services = createFakeServices(buildSeed(HOUR_MS));
  const { store } = await startLoadedRuntime(services);

  setActivePlace(store, TOKYO.id);
  await flushPromises();

  expect(listRequestedNames(services)).toEqual(["Denver", "Tokyo"]);
});

test("no timer runs in the background", async () => {
  const services = createFakeServices(buildSeed(0));
  await startLoadedRuntime(services);

  services.device.setForeground(false);
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(vi.getTimerCount()).toBe(0);
});

test.each([
  [29 * MINUTE_MS, []],
  [31 * MINUTE_MS, ["Denver"]],
  [43 * HOUR_MS, ["Denver", "Tokyo"]],
])("the background task with weather %s ms old requests %j", async (ageMs, expected) => {
  const services = createFakeServices(buildSeed(ageMs), { isForeground: false });
  await startLoadedRuntime(services);

  await services.backgroundScheduler.runTask();

  expect(listRequestedNames(services)).toEqual(expected);
});

test("the background task refreshes a place that is bound to a widget", async () => {
  const widgetConfig = {
    id: "w",
    family: "small",
    placeId: TOKYO.id,
    sceneId: "follow",
    createdAt: TOKYO.createdAt,
  };
  const seed = { ...buildSeed(HOUR_MS), widgetConfigs: [widgetConfig] };
  const services = createFakeServices(seed, { isForeground: false });
  await startLoadedRuntime(services);

  await services.backgroundScheduler.runTask();

  expect(listRequestedNames(services)).toEqual(["Denver", "Tokyo"]);
});

test("the background task joins the app's pending request", async () => {
  const services = createFakeServices(buildSeed(HOUR_MS));
  const resolveRequest = deferNextCall(services.weather.fetchWeather);
  await startLoadedRuntime(services);

  const task = services.backgroundScheduler.runTask();
  await flushPromises();
  resolveRequest(buildWeatherReport(Date.now(), "UTC"));
  await task;

  expect(listRequestedNames(services)).toEqual(["Denver"]);
});

test("a failed request keeps the cached report and marks the weather unreachable", async () => {
  const seed = buildSeed(HOUR_MS);
  const services = createFakeServices(seed);
  services.weather.fetchWeather.mockRejectedValue(new Error("timeout"));
  const { store } = await startLoadedRuntime(services);

  expect(store.getState().weatherByLocation).toEqual(seed.weatherByLocation);
  expect(selectIsWeatherUnreachable(store.getState(), DENVER)).toBe(true);
});

test("retries back off exponentially", async () => {
  const services = createFakeServices(buildSeed(HOUR_MS));
  services.weather.fetchWeather.mockRejectedValue(new Error("timeout"));
  await startLoadedRuntime(services);

  await vi.advanceTimersByTimeAsync(4 * MINUTE_MS);

  // At 0, 15, 45, 105 and 225 seconds.
  expect(services.weather.fetchWeather).toHaveBeenCalledTimes(5);
});

test("the weather recovers within five minutes of a long outage's end", async () => {
  const services = createFakeServices(buildSeed(HOUR_MS));
  services.weather.fetchWeather.mockRejectedValue(new Error("timeout"));
  const { store } = await startLoadedRuntime(services);
  await vi.advanceTimersByTimeAsync(HOUR_MS);

  services.weather.fetchWeather.mockReset();
  await vi.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(selectIsWeatherUnreachable(store.getState(), DENVER)).toBe(false);
});

test("reconnecting retries without waiting for the backoff", async () => {
  const services = createFakeServices(buildSeed(HOUR_MS));
  services.weather.fetchWeather.mockRejectedValueOnce(new Error("offline"));
  const { store } = await startLoadedRuntime(services);

  services.device.setOnline(false);
  services.device.setOnline(true);
  await flushPromises();

  expect(selectIsWeatherUnreachable(store.getState(), DENVER)).toBe(false);
});

test("responses that arrive out of order reach their own places", async () => {
  const services = createFakeServices({ places: [DENVER, TOKYO] });
  const resolveDenver = deferNextCall(services.weather.fetchWeather);
  const resolveTokyo = deferNextCall(services.weather.fetchWeather);
  const { store } = await startLoadedRuntime(services);
  setActivePlace(store, TOKYO.id);

  resolveTokyo(buildWeatherReport(Date.now(), TOKYO.timezone));
  await flushPromises();
  resolveDenver(buildWeatherReport(Date.now(), DENVER.timezone));
  await flushPromises();

  expect(selectReports(store.getState(), TOKYO).weather.current.timezone).toBe(TOKYO.timezone);
});

test("a response for a deleted place is discarded", async () => {
  const services = createFakeServices({ places: [DENVER] });
  const resolveRequest = deferNextCall(services.weather.fetchWeather);
  const { store } = await startLoadedRuntime(services);

  deletePlace(store, DENVER.id);
  resolveRequest(buildWeatherReport(Date.now(), "UTC"));
  await flushPromises();

  expect(store.getState().weatherByLocation).toEqual({});
});

test("a device clock that differs from the server's causes no request loop", async () => {
  const services = createFakeServices({ places: [DENVER] });
  services.weather.fetchWeather.mockResolvedValue(buildWeatherReport(Date.now() - DAY_MS, "UTC"));
  await startLoadedRuntime(services);

  await vi.advanceTimersByTimeAsync(10 * MINUTE_MS);

  expect(listRequestedNames(services)).toEqual(["Denver"]);
});

test("setting the clock back triggers a refresh", async () => {
  const services = createFakeServices(buildSeed(0));
  await startLoadedRuntime(services);

  vi.setSystemTime(Date.now() - DAY_MS);
  await vi.advanceTimersByTimeAsync(MINUTE_MS);

  expect(listRequestedNames(services)).toEqual(["Denver"]);
});
