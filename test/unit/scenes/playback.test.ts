import { expect, test } from "vitest";
import { bindNumber } from "@/scenes/kit/bindings";
import {
  getFallPlayback,
  getVisibleBounds,
  getWindPlaybackRate,
  groupLayers,
  listNumberNames,
} from "@/scenes/playback";

const DRAWING = { width: 100, height: 100 };
const STILL = { shapes: [], bounds: { x: 10, y: 10, width: 20, height: 20 } };
const MOVING = { ...STILL, motions: [] };

test("a moving layer separates groups of still layers", () => {
  expect(groupLayers([STILL, STILL, MOVING, STILL])).toEqual([
    { type: "still", layers: [STILL, STILL] },
    { type: "moving", layer: MOVING },
    { type: "still", layers: [STILL] },
  ]);
});

test("a group depends on the numbers that its layers bind", () => {
  const layers = [
    { ...STILL, scaleY: bindNumber("tideLevel") },
    { ...STILL, opacities: [bindNumber("darkness")] },
  ];

  expect(listNumberNames({ type: "still", layers })).toEqual(["tideLevel", "darkness"]);
});

test("a wind-driven layer depends on the wind", () => {
  const layer = { ...STILL, motions: [{ isWindDriven: true }] };

  expect(listNumberNames({ type: "moving", layer })).toEqual(["windSlant"]);
});

test("layers that fall at the same speed form one group", () => {
  const snow = { ...STILL, fall: { distance: 20, durationMs: 5000 } };
  const rain = { ...STILL, fall: { distance: 20, durationMs: 400 } };
  const groups = groupLayers([snow, rain, rain, STILL]);
  expect(groups.map((group) => group.layers)).toEqual([[snow], [rain, rain], [STILL]]);
});

test("a slanted fall extends above the drawing and to its windward side", () => {
  const { bounds } = getFallPlayback({ distance: 20, durationMs: 400 }, -30, DRAWING);
  expect(bounds).toEqual({ x: -10, y: -17, width: 110, height: 117 });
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
