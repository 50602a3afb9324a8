import { expect, test } from "vitest";
import { addPlace, deletePlace, movePlace } from "@/services/store/placeActions";
import { updatePreferences } from "@/services/store/preferenceActions";
import { selectActivePlace } from "@/services/store/selectors";
import {
  createFakeServices,
  flushPromises,
  installFakeClock,
  startLoadedRuntime,
  toSearchResult,
} from "@/test/support/fakeRuntime";
import { DENVER, NEWPORT, TOKYO } from "@/test/support/seedPlaces";

installFakeClock();

const NEWER_RECORD = JSON.stringify({ version: 2, data: { unknownField: true } });

async function readPlaceNames(services) {
  const { store } = await startLoadedRuntime(services);
  return store.getState().places.map(({ name }) => name);
}

test("a first launch takes its units from the device's region", async () => {
  const services = createFakeServices();
  services.storage.items.clear();
  const { store } = await startLoadedRuntime(services);

  expect(store.getState().preferences).toMatchObject(services.device.getRegionDefaults());
});

test("a new order survives a restart", async () => {
  const services = createFakeServices({ places: [DENVER, NEWPORT, TOKYO] });
  const { store } = await startLoadedRuntime(services);

  movePlace(store, DENVER.id, 2);
  await flushPromises();

  expect(await readPlaceNames(services)).toEqual(["Newport", "Tokyo", "Denver"]);
});

test("reordering keeps the active place", async () => {
  const { store } = await startLoadedRuntime(createFakeServices({ places: [DENVER, TOKYO] }));

  movePlace(store, DENVER.id, 1);

  expect(selectActivePlace(store.getState()).name).toBe("Denver");
});

test("adding one result twice saves it once", async () => {
  const { store } = await startLoadedRuntime(createFakeServices());

  addPlace(store, toSearchResult(TOKYO));

  expect(addPlace(store, toSearchResult(TOKYO))).toBe("duplicate");
  expect(store.getState().places).toHaveLength(1);
});

test("deleting a place deletes its cached weather and tides", async () => {
  const services = createFakeServices({ places: [NEWPORT] });
  const { store } = await startLoadedRuntime(services);

  deletePlace(store, NEWPORT.id);
  await flushPromises();

  const appKeys = [...services.storage.items.keys()].filter((key) => key.startsWith("ebbsky/"));
  expect(appKeys).toEqual(["ebbsky/preferences"]);
});

test.each([
  ["truncated", '{"version":1,"data":{"id":"den', "corrupt"],
  ["invalid", JSON.stringify({ version: 1, data: { ...DENVER, lat: "north" } }), "corrupt"],
  ["newer", NEWER_RECORD, "newerVersion"],
])("a %s place record is reported and left unchanged", async (_, text, expectedError) => {
  const services = createFakeServices({ places: [DENVER, TOKYO] });
  services.storage.items.set("ebbsky/place/denver", text);
  const { store } = await startLoadedRuntime(services);

  addPlace(store, toSearchResult(NEWPORT));
  await flushPromises();

  expect(store.getState().readError).toBe(expectedError);
  expect(services.storage.items.get("ebbsky/place/denver")).toBe(text);
});

test.each(["ebbsky/place/other", "ebbsky/preferences", "ebbsky/cache/weather/39.74,-104.98"])(
  "a corrupt record at %s leaves the other places readable",
  async (key) => {
    const services = createFakeServices({ places: [DENVER, TOKYO] });
    services.storage.items.set(key, "{");

    expect(await readPlaceNames(services)).toEqual(["Denver", "Tokyo"]);
  },
);

test("a cache file that fails the whole read leaves the places readable", async () => {
  const services = createFakeServices({ places: [DENVER] });
  const cacheKey = "ebbsky/cache/weather/39.74,-104.98";
  const { items, multiGet } = services.storage;
  items.set(cacheKey, "");
  services.storage.multiGet = async (keys) => {
    if (keys.includes(cacheKey)) throw new Error("Failed to read storage file");
    return multiGet(keys);
  };

  expect(await readPlaceNames(services)).toEqual(["Denver"]);
});

test.each([
  ["corrupt", "{", null],
  ["newer", NEWER_RECORD, "newerVersion"],
])("a dismissed %s record %j has the error %s after a restart", async (_, text, expectedError) => {
  const services = createFakeServices();
  services.storage.items.set("ebbsky/place/denver", text);
  await (await startLoadedRuntime(services)).persistence.dismissReadError();

  const { store } = await startLoadedRuntime(services);

  expect(store.getState().readError).toBe(expectedError);
});

test("corrupt preferences are copied to a backup key before new ones are written", async () => {
  const services = createFakeServices({ places: [DENVER] });
  services.storage.items.set("ebbsky/preferences", "{corrupt");
  const { store } = await startLoadedRuntime(services);

  updatePreferences(store, { tempUnit: "F" });
  await flushPromises();

  expect(services.storage.items.get(`ebbsky/backup/${Date.now()}/ebbsky/preferences`)).toBe(
    "{corrupt",
  );
});

test("preferences of a newer version are never overwritten", async () => {
  const services = createFakeServices({ places: [DENVER] });
  services.storage.items.set("ebbsky/preferences", NEWER_RECORD);
  const { store } = await startLoadedRuntime(services);

  updatePreferences(store, { tempUnit: "F" });
  await flushPromises();

  expect(services.storage.items.get("ebbsky/preferences")).toBe(NEWER_RECORD);
});

async function addPlaceOnFullDisk(services) {
  const runtime = await startLoadedRuntime(services);
  services.storage.setItem.mockRejectedValue(new Error("disk full"));
  addPlace(runtime.store, toSearchResult(TOKYO));
  await flushPromises();
  return runtime;
}

test("a failed write is reported", async () => {
  const { store } = await addPlaceOnFullDisk(createFakeServices({ places: [DENVER] }));

  expect(store.getState().hasWriteError).toBe(true);
});

test("a failed write is completed by the next save", async () => {
  const services = createFakeServices({ places: [DENVER] });
  const { persistence } = await addPlaceOnFullDisk(services);

  services.storage.setItem.mockReset();
  await persistence.saveChanges();

  expect(await readPlaceNames(services)).toEqual(["Denver", "Tokyo"]);
});

test("nothing is written after a failed read", async () => {
  const services = createFakeServices({ places: [DENVER] });
  services.storage.getAllKeys.mockRejectedValueOnce(new Error("database locked"));
  const { store } = await startLoadedRuntime(services);

  updatePreferences(store, { tempUnit: "F" });
  await services.backgroundScheduler.runTask();

  expect(services.storage.setItem).not.toHaveBeenCalled();
});

test("a failed read can be retried", async () => {
  const services = createFakeServices({ places: [DENVER] });
  services.storage.getAllKeys.mockRejectedValueOnce(new Error("database locked"));
  const { store, persistence } = await startLoadedRuntime(services);

  await persistence.loadState();

  expect(store.getState().places).toEqual([DENVER]);
});
