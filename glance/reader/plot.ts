import { getFraction, lerp } from "@/utils/math";
import type { GlanceTide } from "../document";
import type { GraphNode, Plot } from "../layout";
import { getNumber } from "./values";

const SEGMENT_COUNT = 72;

// A tick label closer than this fraction to an edge would be clipped.
const TICK_MARGIN = 0.1;

/** Returns null when `tide` has no height at `minute`. */
export function buildPlot(node: GraphNode, tide: GlanceTide, minute: number): Plot | null {
  const firstMinute = minute - node.minutesBefore;
  const lastMinute = minute + node.minutesAfter;
  const getX = (pointMinute: number) => getFraction(pointMinute, firstMinute, lastMinute);
  const getPoint = (pointMinute: number) => {
    const height = getNumber(tide.heights, pointMinute);
    if (height === null) return null;
    return { x: getX(pointMinute), y: getFraction(height, tide.minHeight, tide.maxHeight) };
  };

  const marker = getPoint(minute);
  if (!marker) return null;
  return {
    marker,
    points: Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
      getPoint(lerp(firstMinute, lastMinute, index / SEGMENT_COUNT)),
    ).filter((point) => point !== null),
    nights: tide.nights
      .map((night) => ({ startX: getX(night.startMinute), endX: getX(night.endMinute) }))
      .filter(({ startX, endX }) => startX < endX),
    ticks: tide.ticks
      .map((tick) => ({ x: getX(tick.minute), text: tick.text }))
      .filter(({ x }) => x > TICK_MARGIN && x < 1 - TICK_MARGIN),
  };
}
