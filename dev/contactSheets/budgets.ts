import type { SceneId } from "@/almanac/sceneId";
import { SOLAR_PHASES } from "@/almanac/sky/sun";
import type { Frame, Shape } from "@/scenes/drawing";
import { getLayerState } from "@/scenes/layerState";
import { getSceneNumbers } from "@/scenes/numbers";
import { getSceneDrawing } from "@/scenes/sceneDrawing";
import { createSampleMoment, SAMPLE_CONDITION_CODES, SAMPLE_LATITUDE } from "./samples";

export interface DrawingCost {
  shapeCount: number;
  pathBytes: number;
}

export const BUDGETED_CROPS = [
  "phone",
  "phoneSideways",
  "watch",
  "mediumWidget",
  "largeWidget",
] as const;

export function getBudget({ width, height, detail }: Frame): DrawingCost {
  if (detail === "glance") return { shapeCount: 100, pathBytes: 48_000 };
  return { shapeCount: 140, pathBytes: width > height ? 170_000 : 80_000 };
}

function countPathBytes(shapes: Shape[]): number {
  return shapes.reduce((total, shape) => total + shape.path.length, 0);
}

/** Returns the most that is drawn at once, over every solar phase and condition. */
export function measureDrawingCost(sceneId: SceneId, frame: Frame): DrawingCost {
  const { layers } = getSceneDrawing(sceneId, frame);
  const visibleShapeLists = SOLAR_PHASES.flatMap((light) =>
    SAMPLE_CONDITION_CODES.map((conditionCode) => {
      const numbers = getSceneNumbers(
        createSampleMoment({ light, conditionCode }),
        SAMPLE_LATITUDE,
      );
      return layers
        .map((layer) => getLayerState(layer, numbers))
        .flatMap((state) => (state.opacity > 0 ? state.shapes : []));
    }),
  );
  return {
    shapeCount: Math.max(...visibleShapeLists.map((shapes) => shapes.length)),
    pathBytes: Math.max(...visibleShapeLists.map(countPathBytes)),
  };
}
