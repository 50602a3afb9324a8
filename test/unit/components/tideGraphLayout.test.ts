import { expect, test } from "vitest";
import { buildGraphLayout } from "@/components/tides/graph/graphLayout";
import { buildFormatOptions } from "@/test/support/formatOptions";
import { buildTideReport } from "@/test/support/reportFixtures";
import { NEWPORT } from "@/test/support/seedPlaces";
import { HOUR_MS } from "@/utils/time";

const THURSDAY_NOON = Date.parse("2027-01-07T12:00-08:00");

/** The next extreme is a high in five hours. */
function buildLayout({ now = THURSDAY_NOON, lowM = 0, highM = 2, heightUnit = "m" } = {}) {
  const report = buildTideReport(now - 13 * HOUR_MS);
  for (const extreme of report.extremes) extreme.heightM = extreme.type === "H" ? highM : lowM;
  const options = buildFormatOptions(NEWPORT.timezone, { heightUnit });
  return buildGraphLayout({ observer: NEWPORT, report, now, options }, 390, 236);
}

test("extremes alone give a curve across the whole plot", () => {
  const { pastPath, futurePath, plotWidth } = buildLayout();

  expect(pastPath).toMatch(/^M0,/);
  expect(futurePath).toMatch(new RegExp(`,${plotWidth},[\\d.]+$`));
});

test("a negative height lies below the datum and inside the plot", () => {
  const layout = buildLayout({ lowM: -0.15, highM: 5.1, heightUnit: "ft" });
  const [high, low] = layout.extremes;

  expect(high.y).toBeGreaterThan(0);
  expect(low.y).toBeGreaterThan(layout.heightTicks.find((tick) => tick.isDatum).y);
  expect(low.y).toBeLessThan(layout.plotHeight);
});

test("a flat curve has distinct height labels", () => {
  const labels = buildLayout({ highM: 0 }).heightTicks.map((tick) => tick.label);

  expect(labels).toEqual(["0.0 m", "0.1 m", "0.2 m", "0.3 m", "0.4 m", "0.5 m"]);
});

test("the time axis names each local midnight and noon", () => {
  const labels = buildLayout().timeTicks.map((tick) => tick.label);

  expect(labels).toEqual(["Fri", "12:00", "Sat"]);
});

test("noon is 13 hours after midnight when the clocks go back", () => {
  const { timeTicks, plotWidth } = buildLayout({ now: Date.parse("2027-11-06T12:00-07:00") });
  const [midnight, noon] = timeTicks;

  expect(((noon.x - midnight.x) / plotWidth) * 48).toBeCloseTo(13);
});

test("the summary lists the upcoming extremes", () => {
  expect(buildLayout().summary).toMatch(
    /^Tide graph for 48 hours\. High 2\.0 m, 17:00\. Low 0\.0 m, 23:00\. High 2\.0 m, Fri 05:00\./,
  );
});
