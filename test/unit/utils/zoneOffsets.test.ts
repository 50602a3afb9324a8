import { IANAZone } from "luxon";
import { expect, test } from "vitest";
import { MINUTE_MS } from "@/utils/time";
import { resolveZone } from "@/utils/timezone";

test.each([
  ["America/Los_Angeles", "2027-03-14T10:00Z"],
  ["America/St_Johns", "2027-11-07T04:30Z"],
  ["Australia/Lord_Howe", "2027-04-03T15:00Z"],
  ["Asia/Jerusalem", "2027-03-26T00:00Z"],
])("the cached offsets of %s equal Intl's around the transition at %s", (timezone, transition) => {
  const instants = [-3000, -720, -1, 0, 1, 720, 3000].map(
    (minuteCount) => Date.parse(transition) + minuteCount * MINUTE_MS,
  );
  const listOffsets = (zone) => instants.map((instant) => zone.offset(instant));
  const expected = listOffsets(new IANAZone(timezone));

  expect(expected[2]).not.toBe(expected[3]);
  expect(listOffsets(resolveZone(timezone))).toEqual(expected);
});
