import { getTideHeightM } from "@/almanac/tides/tideState";
import { COASTAL_PLACES } from "@/test/support/coastalPlaces";
import { generateTideReport } from "@/test/support/generatedReports";
import { buildTestDocument } from "@/test/support/glance";
import { BEACH_HAVEN } from "@/test/support/seedPlaces";
import { DAY_MS, MINUTE_MS } from "@/utils/time";

const SAMPLE_STEP_MS = 7 * MINUTE_MS;
const SAMPLE_COUNT = Math.floor((5 * DAY_MS) / SAMPLE_STEP_MS);

/** A document in feet, and the heights that the phone computes for each of its places. */
export async function buildTideHeights() {
  const now = Date.parse("2027-01-20T12:10Z");
  // The three largest tidal ranges, at spring tide, and a station without a curve.
  const places = [...COASTAL_PLACES.slice(0, 3), BEACH_HAVEN];
  const samples = [];
  for (const place of places) {
    const report = await generateTideReport(place.tideStation!, now);
    for (let index = 0; index < SAMPLE_COUNT; index++) {
      const instant = now + index * SAMPLE_STEP_MS;
      samples.push({ placeId: place.id, instant, heightM: getTideHeightM(report, instant) });
    }
  }
  return { document: await buildTestDocument({ places, now }), samples };
}
