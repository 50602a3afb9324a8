import { afterEach, expect, test, vi } from "vitest";
import { GlancePublisher, PUBLISH_DELAY_MS } from "@/services/glance/glancePublisher";
import { getBuiltPlace } from "@/services/glance/placeCache";
import { createMinuteClock } from "@/services/minuteClock";
import { updatePreferences } from "@/services/store/preferenceActions";
import { createAppStore } from "@/services/store/state";
import {
  createFakeServices,
  deferNextCall,
  installFakeClock,
  startLoadedRuntime,
} from "@/test/support/fakeRuntime";
import { buildTestState, resolveSurface } from "@/test/support/glance";
import { DENVER, NEWPORT } from "@/test/support/seedPlaces";
import { DAY_MS, MINUTE_MS } from "@/utils/time";

installFakeClock();
afterEach(() => void vi.restoreAllMocks());

function createFakeLink() {
  const documents = [];
  return {
    documents,
    publishDocument: vi.fn(async (json) => void documents.push(JSON.parse(json))),
  };
}

async function advanceTime(durationMs = PUBLISH_DELAY_MS) {
  await vi.advanceTimersByTimeAsync(durationMs);
  await vi.dynamicImportSettled();
  // The builder yields through a timer.
  await vi.advanceTimersByTimeAsync(1);
}

/** Starts a publisher on a loaded store and waits for its first attempt. */
async function startPublisher(storage = createFakeServices().storage) {
  const store = createAppStore();
  const link = createFakeLink();
  new GlancePublisher(store, createMinuteClock(store), storage, link);
  const now = Date.parse("2027-01-07T20:00Z");
  const state = await buildTestState({ places: [NEWPORT, DENVER], now });
  store.setState({ ...state, loadStatus: "loaded", isForeground: true });
  await advanceTime();
  return { store, storage, link, documents: link.documents };
}

test("nothing is published before the store has loaded", async () => {
  const store = createAppStore();
  const link = createFakeLink();
  const { storage } = createFakeServices();
  await new GlancePublisher(store, createMinuteClock(store), storage, link).publishChanges();
  expect(link.documents).toEqual([]);
});

test.each([
  [{ tempUnit: "C" }, { places: [{ formatOptions: { tempUnit: "C" } }, {}] }],
  [{ activePlaceId: DENVER.id }, { activePlaceId: DENVER.id }],
  [{ purchased: false }, { isPurchased: false }],
])("the change %o is published with the next counter", async (changes, expected) => {
  const { store, documents } = await startPublisher();
  updatePreferences(store, changes);
  await advanceTime();
  expect(documents[1]).toMatchObject({ ...expected, counter: 2 });
});

test("a removed place leaves the document", async () => {
  const { store, documents } = await startPublisher();
  store.setState({ places: [DENVER] });
  await advanceTime();
  expect(JSON.stringify(documents[1])).not.toContain("Newport");
});

test("a change that the document does not hold publishes nothing", async () => {
  const { store, documents } = await startPublisher();
  updatePreferences(store, { ambientBrightness: 0.3 });
  await advanceTime(3 * MINUTE_MS);
  expect(documents).toHaveLength(1);
});

test("a restart with the same content publishes nothing", async () => {
  const { storage } = await startPublisher();
  expect((await startPublisher(storage)).documents).toEqual([]);
});

test("a restart keeps the install id and continues the counter", async () => {
  const first = await startPublisher();
  const second = await startPublisher(first.storage);
  updatePreferences(second.store, { clock24: true });
  await advanceTime();
  expect(second.documents).toMatchObject([{ installId: first.documents[0].installId, counter: 2 }]);
});

test("a new day extends the tracks", async () => {
  const { documents } = await startPublisher();
  vi.setSystemTime(Date.now() + DAY_MS);
  await advanceTime(MINUTE_MS + PUBLISH_DELAY_MS);
  expect(documents[1].places[0].endTime).toBe(documents[0].places[0].endTime + DAY_MS);
});

test("a failed delivery is retried the next minute, with a new counter", async () => {
  vi.spyOn(console, "warn").mockReturnValue();
  const { store, link, documents } = await startPublisher();
  link.publishDocument.mockRejectedValueOnce(new Error("No space left on device"));
  updatePreferences(store, { purchased: false });
  await advanceTime();
  await advanceTime(MINUTE_MS);
  expect(documents.slice(1)).toMatchObject([{ isPurchased: false, counter: 3 }]);
});

test("a change during a delivery is published after it", async () => {
  const { store, link, documents } = await startPublisher();
  const resolveDelivery = deferNextCall(link.publishDocument);
  updatePreferences(store, { purchased: false });
  await advanceTime();
  updatePreferences(store, { activePlaceId: DENVER.id });
  await advanceTime();
  expect(link.publishDocument).toHaveBeenCalledTimes(2);

  resolveDelivery();
  await advanceTime();
  expect(documents.at(-1)).toMatchObject({ activePlaceId: DENVER.id, counter: 3 });
});

test("leaving the foreground publishes a pending change without the delay", async () => {
  const { store, documents } = await startPublisher();
  updatePreferences(store, { activePlaceId: DENVER.id });
  store.setState({ isForeground: false });
  await advanceTime(0);
  expect(documents).toHaveLength(2);
});

test("the background task publishes what it fetched before it ends", async () => {
  const glanceLink = createFakeLink();
  const services = createFakeServices({ places: [NEWPORT] }, { isForeground: false });
  await startLoadedRuntime({ ...services, glanceLink });
  await services.backgroundScheduler.runTask();

  const { texts } = resolveSurface("widget.lockInline", glanceLink.documents.at(-1), Date.now());
  expect(texts).toEqual([expect.stringMatching(/^\d+° /)]);
});

test("a reordered place is not rebuilt", async () => {
  const state = await buildTestState({ places: [DENVER], now: Date.now() });
  const first = await getBuiltPlace(state, DENVER, Date.now());
  expect(await getBuiltPlace(state, { ...DENVER, sortIndex: 7 }, Date.now())).toBe(first);
});
