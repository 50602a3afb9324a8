import { IANAZone, Settings } from "luxon";
import { afterEach, expect, test, vi } from "vitest";
import { getDayStart, toZonedDateTime } from "@/utils/time";

const WINTER_AND_SUMMER = ["2027-01-07T12:00Z", "2027-07-07T12:00Z"].map(Date.parse);

function listOffsets(timezone: string) {
  return WINTER_AND_SUMMER.map((instant) => toZonedDateTime(instant, timezone).offset);
}

function removeSystemZone(timezone: string) {
  vi.spyOn(IANAZone, "isValidZone").mockImplementation((name) => name !== timezone);
  Settings.resetCaches();
}

afterEach(() => {
  vi.restoreAllMocks();
  Settings.resetCaches();
});

test.each([
  "America/Ciudad_Juarez",
  "America/Nuuk",
  "America/Punta_Arenas",
  "Asia/Atyrau",
  "Asia/Famagusta",
  "Asia/Qostanay",
  "Asia/Yangon",
  "Europe/Kyiv",
  "Europe/Saratov",
  "Pacific/Kanton",
])("%s has the same offsets on a system that lacks it", (timezone) => {
  const expectedOffsets = listOffsets(timezone);
  removeSystemZone(timezone);

  expect(listOffsets(timezone)).toEqual(expectedOffsets);
});

test("a date starts at local midnight on a system that lacks its zone", () => {
  removeSystemZone("America/Coyhaique");

  expect(getDayStart("2027-07-07", "America/Coyhaique")).toBe(Date.parse("2027-07-07T03:00Z"));
});

test("a zone with no substitute takes the device's offsets", () => {
  expect(listOffsets("Europe/Unknown")).toEqual(listOffsets(process.env.TZ));
});
