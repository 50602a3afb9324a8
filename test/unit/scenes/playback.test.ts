import { expect, test } from "vitest";
import { bindNumber } from "@/scenes/kit/bindings";
import { getVisibleBounds, getWindPlaybackRate, groupStillLayers } from "@/scenes/playback";

const DRAWING = { width: 100, height: 100 };
const STILL = { shapes: [], bounds: { x: 10, y: 10, width: 20, height: 20 } };
const MOVING = { ...STILL, motions: [] };

test("consecutive still layers form one group", () => {
  expect(groupStillLayers([STILL, STILL, MOVING, MOVING, STILL])).toEqual([
    [STILL, STILL],
    MOVING,
    MOVING,
    [STILL],
  ]);
});

test("visible bounds follow a bound offset and end at the drawing's edge", () => {
  const layer = { ...STILL, y: bindNumber("tideLevel", 0, 80) };
  expect(getVisibleBounds([layer], { tideLevel: 1 }, DRAWING)).toEqual({
    x: 10,
    y: 90,
    width: 20,
    height: 10,
  });
});

test("a transparent layer has no visible bounds", () => {
  const layer = { ...STILL, opacities: [bindNumber("lampOpacity")] };
  expect(getVisibleBounds([layer], { lampOpacity: 0 }, DRAWING)).toBeNull();
});

test("a stronger wind plays faster", () => {
  expect(getWindPlaybackRate(0.9)).toBeGreaterThan(getWindPlaybackRate(0.1));
});

test("a wind toward the left plays in reverse", () => {
  expect(getWindPlaybackRate(-0.4)).toBe(-getWindPlaybackRate(0.4));
});
