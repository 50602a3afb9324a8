import { expect, test } from "vitest";
import { listRecords } from "@/services/store/records";
import {
  createFakeServices,
  installFakeClock,
  startLoadedRuntime,
} from "@/test/support/fakeRuntime";
// Frozen: every later release must open this sample, unchanged or by migration.
import FORMAT_1_RECORDS from "@/test/support/fixtures/storageFormat1.json";

installFakeClock();

test.each(Object.entries(FORMAT_1_RECORDS))(
  "format 1 record %s loads whole",
  async (key, record) => {
    const services = createFakeServices({}, { isForeground: false });
    services.storage.items.set(key, JSON.stringify(record));
    const { store } = await startLoadedRuntime(services);

    expect(listRecords(store.getState()).get(key)).toEqual(record.data);
  },
);
