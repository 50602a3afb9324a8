import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { SCENE_IDS } from "@/almanac/sceneId";
import { getSamplePicture, SAMPLE_CROPS, SAMPLE_FRAMES } from "@/dev/contactSheets/samples";
import { getCrop } from "@/scenes/crop";
import { STAGE_WIDTH } from "@/scenes/landscape";
import { getLandscape } from "@/scenes/registry";
import { buildSceneDrawing, getSceneDrawing } from "@/scenes/sceneDrawing";

const POINT = String.raw`-?\d+(\.\d)? -?\d+(\.\d)?`;
const PATH_SYNTAX = new RegExp(`^(M${POINT}(L${POINT}|Q${POINT} ${POINT})+Z)+$`);
const IDENTITY_POSE = { x: 0, y: 0, rotationDeg: 0, scaleX: 1, scaleY: 1, opacity: 1 };

function listShapes(drawing) {
  return drawing.layers.flatMap((layer) => layer.shapes);
}

describe.each(SCENE_IDS)("%s", (sceneId) => {
  test("uses only the path syntax that the watch parses", () => {
    for (const { path } of listShapes(getSceneDrawing(sceneId, SAMPLE_FRAMES.mediumWidget))) {
      expect(path).toMatch(PATH_SYNTAX);
    }
  });

  test("has a color for every slot that it paints", () => {
    const { drawing, palette } = getSamplePicture({ sceneId, crop: "stage", light: "day" });
    const slots = listShapes(drawing).flatMap(({ paint }) =>
      (paint.stops ?? [paint]).map(({ slot }) => slot),
    );
    expect(slots.filter((slot) => !/^#[0-9a-f]{6}$/.test(palette[slot]))).toEqual([]);
  });

  test("is the same on every build", () => {
    const frame = SAMPLE_FRAMES.phone;
    expect(buildSceneDrawing(sceneId, frame)).toEqual(buildSceneDrawing(sceneId, frame));
  });

  test("starts every motion from the still pose", () => {
    const firstKeyframes = getSceneDrawing(sceneId, SAMPLE_FRAMES.stage)
      .layers.filter((layer) => !layer.isTransient)
      .flatMap((layer) => layer.motions ?? [])
      .map((motion) => motion.keyframes[0]);
    expect(firstKeyframes).not.toHaveLength(0);
    for (const keyframe of firstKeyframes) {
      for (const [name, expected] of Object.entries(IDENTITY_POSE)) {
        expect(keyframe[name] ?? expected, name).toBeCloseTo(expected);
      }
    }
  });

  test("has no motion in a glance crop", () => {
    const { layers } = getSceneDrawing(sceneId, SAMPLE_FRAMES.watch);
    expect(layers.filter((layer) => layer.motions || layer.fall || layer.isTransient)).toEqual([]);
  });

  test.each(SAMPLE_CROPS)("keeps its subject inside the %s crop", (crop) => {
    const landscape = getLandscape(sceneId);
    const { subject } = landscape;
    const { view } = getCrop(landscape, SAMPLE_FRAMES[crop]);
    expect(view.x).toBeLessThanOrEqual(subject.x);
    expect(view.y).toBeLessThanOrEqual(subject.y);
    expect(Math.round(view.x + view.width)).toBeGreaterThanOrEqual(subject.x + subject.width);
  });
});

describe("a frame of any size, with text of any size,", () => {
  const size = fc.integer({ min: 20, max: 3000 });
  const fraction = fc.double({ min: 0.05, max: 1.2, noNaN: true });
  const frames = fc
    .tuple(size, size, fraction, fraction)
    .map(([width, height, textWidth, textHeight]) => ({
      width,
      height,
      detail: "full",
      textRegion: { x: 0, y: 0, width: width * textWidth, height: height * textHeight },
    }));

  test("shows nothing beyond the sides of the stage", () => {
    const property = fc.property(frames, (frame) => {
      const { view } = getCrop(getLandscape("coastal"), frame);
      expect(view.x).toBeGreaterThan(-0.001);
      expect(view.x + view.width).toBeLessThan(STAGE_WIDTH + 0.001);
    });
    fc.assert(property, { seed: 1 });
  });

  test("gives only finite numbers", () => {
    const property = fc.property(frames, (frame) => {
      expect(JSON.stringify(buildSceneDrawing("coastal", frame))).not.toMatch(/NaN|Infinity|null/);
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

test("an equal frame returns the cached drawing", () => {
  const frame = SAMPLE_FRAMES.phone;
  expect(getSceneDrawing("coastal", structuredClone(frame))).toBe(
    getSceneDrawing("coastal", frame),
  );
});

test("the cache evicts the least recently used drawing", () => {
  const frame = { width: 40, height: 40, detail: "glance" };
  const first = getSceneDrawing("coastal", frame);
  for (let height = 41; height < 71; height++) getSceneDrawing("coastal", { ...frame, height });
  expect(getSceneDrawing("coastal", frame)).not.toBe(first);
});
