import { expect, test } from "vitest";
import { COASTAL_PLACES } from "@/test/support/coastalPlaces";
import { buildTestDocument, getCompressedByteCount } from "@/test/support/glance";
import { NEWPORT } from "@/test/support/seedPlaces";

test("20 coastal places and a current location compress to at most 100 KB", async () => {
  // Spring tides need the shortest steps, and early in the day the most tides lie ahead.
  const now = Date.parse("2027-08-03T11:00Z");
  const document = await buildTestDocument({ places: [NEWPORT, ...COASTAL_PLACES], now });
  expect(getCompressedByteCount(JSON.stringify(document))).toBeLessThanOrEqual(100_000);
});
