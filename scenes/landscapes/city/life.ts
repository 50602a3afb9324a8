import type { Canvas } from "@/scenes/canvas";
import { LIFE_OPACITIES } from "@/scenes/kit/bindings";
import { createCrossingMotion } from "@/scenes/kit/motions";
import { transformPath, type Outline, type Point } from "@/scenes/kit/outline";
import { createSolid } from "@/scenes/kit/paint";
import { createRect } from "@/scenes/kit/primitives";
import { SLOTS } from "@/scenes/materials";
import { DECK_Y, MATERIALS } from "./materials";

const { whitePaint, yellowPaint, iron } = MATERIALS;

// Drawn heading left, from the nose at rail level.
const TRAIN_CARS =
  "M0-1Q2-8 14-13L50-13 50-1 M51.5-13 97-13 97-1 51.5-1 M98.5-13 134-13Q146-8 148-1L98.5-1";
const TRAIN_WINDOWS = `M6-7 12-10.5 16-10.5 16-7 M20-10.5 46-10.5 46-7 20-7 M56-10.5 93-10.5 93-7 56-7 M103-10.5 128-10.5 128-7 103-7
  M132-10.5 136-10.5 142-7 132-7 M2-2.4 146-2.4 146 0 2 0`;

// Drawn heading right, around the middle of the water line.
const FERRY_HULL_AND_FUNNEL = "M-44 0-48-11Q0-8 52-14Q49-5 42 0 M-12-30-14-44-4-44-2-30";
const FERRY_CABINS = `M-41-9-41-20-45-20-45-22-31-22-31-30-35-30-35-32 10-32 10-39 8-39 8-41 27-41 25-38 26-22 39-22 37-20 40-10
  M16-41 16.4-53 17.4-53 17.8-41 M-44-27-31-27-31-26-43-26-43-22-44-22`;
const FERRY_TRIM =
  "M-45-3 46-3.5 42 1-44 1 M-14.4-46-4.2-46-3.6-42-13.8-42 M13-38 24-38 24.4-34 13-34";
const FERRY_REFLECTION = "M-44 0 42 0 48 6 30 8 38 12 14 15 22 19-20 20-12 16-38 13-30 9-48 6";
const FERRY_WAKE =
  "M54 0Q44-4 36 1Q-20 2-110 7Q-10 6 54 0 M-42-1Q-56-4-70-1Q-96-1-124 0Q-70 3-42 1";

function createWindowRow({ x, y }: Point, count: number): Outline[] {
  return Array.from({ length: count }, (_, index) => createRect(x + index * 8, y, 5.4, 4.6));
}

export function drawTrain(canvas: Canvas): void {
  const nose = { x: 960, y: DECK_Y };
  canvas.addLayer(
    { opacities: LIFE_OPACITIES, motions: [createCrossingMotion(560, -620, 46_000)] },
    () => {
      canvas.fill(transformPath(TRAIN_CARS, nose), whitePaint.lit);
      canvas.fill(transformPath(TRAIN_WINDOWS, nose), iron.lit);
    },
  );
}

export function drawFerry(canvas: Canvas): void {
  const ferry = { x: 950, y: 892 };
  const windows = [
    ...createWindowRow({ x: ferry.x - 37, y: ferry.y - 18.5 }, 9),
    ...createWindowRow({ x: ferry.x - 26, y: ferry.y - 28.5 }, 6),
  ];
  canvas.addLayer(
    { opacities: LIFE_OPACITIES, motions: [createCrossingMotion(-260, 340, 170_000)] },
    () => {
      if (!canvas.isGlance)
        canvas.fill(transformPath(FERRY_REFLECTION, ferry), createSolid(SLOTS.shadow, 0.22));
      canvas.fill(transformPath(FERRY_CABINS + FERRY_WAKE, ferry), whitePaint.lit);
      canvas.fill(transformPath(FERRY_HULL_AND_FUNNEL, ferry), yellowPaint.lit);
      canvas.fill([...transformPath(FERRY_TRIM, ferry), ...windows], iron.mid);
    },
  );
}
