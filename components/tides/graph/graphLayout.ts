import { scaleLinear, type ScaleLinear } from "d3-scale";
import { area, curveMonotoneX, line } from "d3-shape";
import { EXTREME_NAMES } from "@/almanac/labels";
import { listNights } from "@/almanac/sky/nights";
import type { Observer } from "@/almanac/sky/observer";
import type { TideExtreme, TideReport } from "@/almanac/tides/report";
import { getTideHeightM } from "@/almanac/tides/tideState";
import {
  formatDayAndTime,
  formatHeight,
  formatNumber,
  formatTime,
  formatWeekday,
  type FormatOptions,
} from "@/utils/format";
import {
  addDays,
  getDayStart,
  getLocalDate,
  getLocalNoon,
  HOUR_MS,
  MINUTE_MS,
  type TimeRange,
} from "@/utils/time";
import { convertHeight } from "@/utils/units";

export interface GraphInput {
  observer: Observer;
  report: TideReport;
  now: number;
  options: FormatOptions;
}

export type GraphLayout = ReturnType<typeof buildGraphLayout>;

type Scale = ScaleLinear<number, number>;

const DURATION_HOURS = 48;
const PAST_DURATION_MS = 4 * HOUR_MS;
const SAMPLE_STEP_MS = 15 * MINUTE_MS;

// In display units. Keeps the ticks of a nearly flat curve at least 0.1 apart.
const MIN_HEIGHT_RANGE = 0.5;
const HEIGHT_TICK_COUNT = 4;

// Lengths in points. The curve's insets leave room for the labels of its extremes.
const HEIGHT_AXIS_WIDTH = 46;
const TIME_AXIS_HEIGHT = 22;
const CURVE_TOP_INSET = 48;
const CURVE_BOTTOM_INSET = 26;
const TICK_LABEL_WIDTH = 32;
const EXTREME_LABEL_HALF_WIDTH = 25;

function sampleHeights(report: TideReport, { startTime, endTime }: TimeRange) {
  const samples: { time: number; heightM: number }[] = [];
  for (let time = startTime; time <= endTime; time += SAMPLE_STEP_MS) {
    const heightM = getTideHeightM(report, time);
    if (heightM !== null) samples.push({ time, heightM });
  }
  return samples;
}

/** The domain always includes the datum, at height 0. */
function createHeightScale(heights: number[], plotHeight: number): Scale {
  const minHeight = Math.min(0, ...heights);
  const maxHeight = Math.max(0, minHeight + MIN_HEIGHT_RANGE, ...heights);
  return scaleLinear([minHeight, maxHeight], [plotHeight - CURVE_BOTTOM_INSET, CURVE_TOP_INSET]);
}

function listHeightTicks(heightScale: Scale, { heightUnit }: FormatOptions) {
  const heights = heightScale.ticks(HEIGHT_TICK_COUNT);
  const decimalCount = heights.every(Number.isInteger) ? 0 : 1;
  return heights.map((height) => ({
    y: heightScale(height),
    label: `${formatNumber(height, decimalCount)} ${heightUnit}`,
    isDatum: height === 0,
  }));
}

/** One tick at each local midnight, labeled with the day that it starts, and one at each noon. */
function listTimeTicks(interval: TimeRange, timeScale: Scale, options: FormatOptions) {
  const { timezone, clock24 } = options;
  const lastDate = getLocalDate(interval.endTime, timezone);
  const ticks: { x: number; label: string; isDayStart: boolean }[] = [];
  let date = getLocalDate(interval.startTime, timezone);
  for (; date <= lastDate; date = addDays(date, 1)) {
    const noonLabel = clock24 ? "12:00" : "Noon";
    ticks.push(
      { x: timeScale(getDayStart(date, timezone)), label: formatWeekday(date), isDayStart: true },
      { x: timeScale(getLocalNoon(date, timezone)), label: noonLabel, isDayStart: false },
    );
  }
  return ticks;
}

function describeGraph(extremes: TideExtreme[], now: number, options: FormatOptions): string {
  const sentences = extremes.map(
    ({ type, time, heightM }) =>
      `${EXTREME_NAMES[type]} ${formatHeight(heightM, options)}, ${formatDayAndTime(time, now, options)}.`,
  );
  return [`Tide graph for ${DURATION_HOURS} hours.`, ...sentences].join(" ");
}

/** Positions every part of the graph, in points from its top left corner. */
export function buildGraphLayout(input: GraphInput, width: number, height: number) {
  const { observer, report, now, options } = input;
  const startTime = now - PAST_DURATION_MS;
  const interval = { startTime, endTime: startTime + DURATION_HOURS * HOUR_MS };
  const samples = sampleHeights(report, interval);
  const extremes = report.extremes.filter(({ time }) => now < time && time <= interval.endTime);

  const plotWidth = width - HEIGHT_AXIS_WIDTH;
  const plotHeight = height - TIME_AXIS_HEIGHT;
  const heights = samples.map(({ heightM }) => convertHeight(heightM, options.heightUnit));
  const heightScale = createHeightScale(heights, plotHeight);
  const timeScale = scaleLinear([interval.startTime, interval.endTime], [0, plotWidth]);
  const getY = (heightM: number) => heightScale(convertHeight(heightM, options.heightUnit));

  const points = samples.map(({ time, heightM }): [number, number] => [
    timeScale(time),
    getY(heightM),
  ]);
  const nowX = timeScale(now);
  const buildLinePath = line().curve(curveMonotoneX);
  const buildAreaPath = area().curve(curveMonotoneX).y0(plotHeight);

  return {
    width,
    height,
    plotWidth,
    plotHeight,
    summary: describeGraph(extremes, now, options),
    areaPath: buildAreaPath(points) ?? "",
    pastPath: buildLinePath(points.filter(([x]) => x <= nowX)) ?? "",
    futurePath: buildLinePath(points.filter(([x]) => x >= nowX)) ?? "",
    nowPoint: { x: nowX, y: getY(getTideHeightM(report, now) ?? 0) },
    nights: listNights(observer, interval).map((night) => ({
      x: timeScale(night.startTime),
      width: timeScale(night.endTime) - timeScale(night.startTime),
    })),
    heightTicks: listHeightTicks(heightScale, options),
    timeTicks: listTimeTicks(interval, timeScale, options).filter(
      ({ x }) => x >= nowX + TICK_LABEL_WIDTH && x <= plotWidth,
    ),
    extremes: extremes.map(({ type, time, heightM }) => {
      const x = timeScale(time);
      // The line below the now marker would cross the label of a nearby low.
      const minX = type === "L" ? nowX : 0;
      const isLabeled = Math.min(x - minX, plotWidth - x) >= EXTREME_LABEL_HALF_WIDTH;
      return { type, x, y: getY(heightM), label: isLabeled ? formatTime(time, options) : null };
    }),
  };
}
