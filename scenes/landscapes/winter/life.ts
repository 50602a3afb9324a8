import type { Canvas } from "@/scenes/canvas";
import { LIFE_OPACITIES } from "@/scenes/kit/bindings";
import { createCircuitMotion, createSwayMotion } from "@/scenes/kit/motions";
import { transformPath } from "@/scenes/kit/outline";
import { createHorizontalGradient, createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { createLens } from "@/scenes/kit/primitives";
import { MATERIALS } from "./materials";

const { fur, snow, darkTimber, redPaint, plaster, ice } = MATERIALS;

const FOX = { x: 930, y: 914, scale: 0.6 };
const SKATER = { x: 1106, y: 860, scale: 0.44 };

// Drawn facing right, around the ground under the body.
const FOX_BODY = `M-22-32Q-6-36 12-33Q24-34 25-24Q23-17 19-14L18-2 21 0 14.5 0 13-15Q0-14-11-19Q-13-13-19-9L-18-2-15 0-21.5 0-24-11Q-30-24-22-32`;
const FOX_FAR_LEGS = "M17-20 26-13 25-5 22-5 22-11 13-15 M-24-20-18-16-28-9-30-2-28 0-33.5 0-32-11";
const FOX_HEAD =
  "M10-33Q20-34 25-40L25-52 32-43 34-43 38-51 40-39Q42-35 52-32Q50-27 40-27Q30-25 22-17";
const FOX_BIB = "M50-30Q46-26 39-26Q31-24 21-15Q22-28 31-33Q38-30 50-30";
const FOX_FEATURES =
  "M26.5-49 30.5-43 27-41 M37.6-48 38.6-41 35.5-42.5 M50-33.4 53-32.4 51-29.6 M37-37 40.5-35.6 38-34.6";
const FOX_TAIL = "M-21-32Q-34-33-46-29Q-60-25-72-28Q-62-11-45-14Q-31-17-23-26";

// Drawn gliding right on one skate.
const SKATER_LEGS = `M-7-44 5-42 7-22 3-6 9-3 9-1.5 11 0-5 0-3-6 0-22 M-2-46-4-37-20-30-36-27-38-20-41-20-42-33-36-32-21-37`;
const SKATER_COAT = `M-12-42Q-2-54 6-66L15-65 24-58 36-59 36-55 22-53 14-57Q9-48 8-36Q-2-36-12-42 M7-66 5-60-8-60-20-57-21-61-8-65
  M8-74Q8-83 15-82Q21-81 20.5-76 M6-83 9-87 12-83 9-80`;
const SKATER_FACE_AND_SCARF = "M9-75 20-76Q21-68 15-67L16-63 6-66Q-4-66-14-73L-10-76Q-2-70 9-70";

export function drawFox(canvas: Canvas): void {
  const createParts = (path: string) => transformPath(path, FOX);
  const getJoint = (x: number, y: number) => ({
    x: FOX.x + x * FOX.scale,
    y: FOX.y + y * FOX.scale,
  });
  const tracks = Array.from({ length: 8 }, (_, index) =>
    createLens(FOX.x - 34 - index * 12, FOX.y + (index % 2) * 3 - index * index * 0.25, 6, 2),
  );
  const tailSway = createSwayMotion({ rotationDeg: 10 }, 4600);
  canvas.addLayer(
    { pivot: getJoint(-22, -29), opacities: LIFE_OPACITIES, motions: [tailSway] },
    () =>
      canvas.fill(
        createParts(FOX_TAIL),
        createHorizontalGradient(FOX.x - 36, FOX.x - 33, [snow.lit, fur.lit]),
      ),
  );
  canvas.addLayer({ opacities: LIFE_OPACITIES }, () => {
    canvas.fill([createLens(FOX.x - 6, FOX.y, 70, 5), ...tracks], createSolid(snow.shade, 0.7));
    canvas.fill(createParts(FOX_FAR_LEGS), darkTimber.mid);
    canvas.fill(
      createParts(FOX_BODY),
      createVerticalGradient(FOX.y - 15, FOX.y - 4, [fur.lit, fur.mid, darkTimber.mid]),
    );
  });
  const headDip = createSwayMotion({ rotationDeg: 22 }, 9000);
  canvas.addLayer(
    { pivot: getJoint(16, -27), opacities: LIFE_OPACITIES, motions: [headDip] },
    () => {
      canvas.fill(createParts(FOX_HEAD), fur.lit);
      canvas.fill(createParts(FOX_BIB), snow.lit);
      if (!canvas.isGlance) canvas.fill(createParts(FOX_FEATURES), darkTimber.shade);
    },
  );
}

export function drawSkater(canvas: Canvas): void {
  const motions = [createCircuitMotion(62, 11, 26_000)];
  canvas.addLayer({ pivot: SKATER, opacities: LIFE_OPACITIES, motions }, () => {
    canvas.fill(createLens(SKATER.x - 2, SKATER.y + 1, 34, 3), createSolid(ice.shade, 0.6));
    canvas.fill(transformPath(SKATER_LEGS, SKATER), darkTimber.shade);
    canvas.fill(transformPath(SKATER_COAT, SKATER), redPaint.lit);
    canvas.fill(transformPath(SKATER_FACE_AND_SCARF, SKATER), plaster.lit);
  });
}
