import { describe, expect, test } from "vitest";
import { recordLayers } from "@/scenes/canvas";
import { drawCastShadow } from "@/scenes/kit/castShadows";
import { createMirrorCanvas } from "@/scenes/kit/mirror";
import { createCircuitMotion, createDartMotion } from "@/scenes/kit/motions";
import { createVerticalGradient } from "@/scenes/kit/paint";
import { createRect } from "@/scenes/kit/primitives";
import { snapOutline } from "@/scenes/kit/snap";
import { getLayerState } from "@/scenes/layerState";

const VIEW = { x: 0, y: 0, width: 200, height: 200 };
const CROP = { view: VIEW, scale: 1, text: {}, skyBand: VIEW };

describe("createMirrorCanvas", () => {
  function recordReflection() {
    const [layer] = recordLayers(CROP, "full", (canvas) =>
      createMirrorCanvas(canvas, 100, 0.5).fill(
        createRect(10, 40, 20, 40),
        createVerticalGradient(40, 80, [0, 1]),
      ),
    );
    return layer;
  }

  test("draws a shape below the water line, scaled by heightFactor", () => {
    expect(recordReflection().bounds).toEqual({ x: 10, y: 110, width: 20, height: 20 });
  });

  test("mirrors the shape's gradient", () => {
    expect(recordReflection().shapes[0].paint).toMatchObject({ y1: 130, y2: 110 });
  });
});

describe("snapOutline", () => {
  test("yields whole frame points in a crop with a fractional origin and scale", () => {
    const crop = { ...CROP, view: { ...VIEW, x: 0.4, y: 0.7 }, scale: 0.73 };
    const [layer] = recordLayers(crop, "full", (canvas) =>
      canvas.fill(snapOutline(canvas, createRect(10, 40, 20, 40)), 0),
    );
    expect(layer.shapes[0].path).toBe("M7 29L22 29L22 58L7 58Z");
  });
});

describe("createCircuitMotion", () => {
  test("faces the figure in its direction of travel", () => {
    const { keyframes } = createCircuitMotion(60, 10, 20_000);
    const steps = keyframes
      .slice(1)
      .map(({ x, scaleX }, index) => ({ scaleX, direction: Math.sign(x - keyframes[index].x) }))
      .filter(({ direction }) => direction !== 0);
    expect(steps.map((step) => step.scaleX)).toEqual(steps.map((step) => step.direction));
  });
});

test("createDartMotion faces the direction of each run", () => {
  const poses = createDartMotion(40, 1000).keyframes.map((pose) => ({ x: 0, scaleX: 1, ...pose }));
  const runs = poses
    .slice(1)
    .map((pose, index) => ({ distance: pose.x - poses[index].x, scaleX: pose.scaleX }))
    .filter(({ distance }) => distance !== 0);
  expect(runs).toEqual([
    { distance: 40, scaleX: 1 },
    { distance: -40, scaleX: -1 },
  ]);
});

describe("drawCastShadow", () => {
  function getShadowState(numbers) {
    const [layer] = recordLayers(CROP, "full", (canvas) =>
      drawCastShadow(canvas, { x: 100, y: 100 }, [createRect(99, 50, 2, 50)]),
    );
    const state = getLayerState(layer, { sunY: 0.4, skyClarity: 1, ...numbers });
    return { ...state, tipOffset: (layer.bounds.x + layer.bounds.width) * state.scaleX };
  }

  test("points right when the sun is on the left", () => {
    expect(getShadowState({ sunX: 0.1 }).tipOffset).toBeGreaterThan(20);
  });

  test("points left when the sun is on the right", () => {
    expect(getShadowState({ sunX: 0.9 }).tipOffset).toBeLessThan(-20);
  });

  test("is hidden after sunset", () => {
    expect(getShadowState({ sunY: -0.01 }).opacity).toBe(0);
  });
});
