import { expect, test } from "vitest";
import { startRuntime } from "@/services/runtime";
import { updatePreferences } from "@/services/store/preferenceActions";
import { selectReports } from "@/services/store/selectors";
import { buildCachedSeed } from "@/test/support/cachedSeed";
import {
  createFakeServices,
  flushPromises,
  installFakeClock,
  startLoadedRuntime,
} from "@/test/support/fakeRuntime";
import { BEACH_HAVEN, NEWPORT } from "@/test/support/seedPlaces";

const SEED = {
  ...(await buildCachedSeed([BEACH_HAVEN, NEWPORT], Date.parse("2027-01-07T20:00Z"))),
  preferences: { activePlaceId: NEWPORT.id },
};

installFakeClock();

async function startPartialRuntime(options) {
  const runtime = startRuntime(createFakeServices(SEED, options));
  await flushPromises();
  return runtime;
}

test("the first screen has the active place's reports", async () => {
  const { store } = await startPartialRuntime();

  expect(selectReports(store.getState(), NEWPORT)).toEqual(selectReports(SEED, NEWPORT));
});

test("finishing the load adds the other places' reports", async () => {
  const { store } = await startLoadedRuntime(createFakeServices(SEED));

  expect(selectReports(store.getState(), BEACH_HAVEN)).toEqual(selectReports(SEED, BEACH_HAVEN));
});

test("finishing the load rewrites no record", async () => {
  const { services } = await startLoadedRuntime(createFakeServices(SEED));

  expect(services.storage.setItem).not.toHaveBeenCalled();
});

test("a change made before the load finishes is saved", async () => {
  const { store, persistence, services } = await startPartialRuntime();

  updatePreferences(store, { tempUnit: "C" });
  persistence.finishLoad();
  await flushPromises();

  const restarted = await startLoadedRuntime(services);
  expect(restarted.store.getState().preferences.tempUnit).toBe("C");
});

test("the background task finishes the load without a screen", async () => {
  const { store, services } = await startPartialRuntime({ isForeground: false });

  await services.backgroundScheduler.runTask();

  expect(store.getState().loadStatus).toBe("loaded");
});
