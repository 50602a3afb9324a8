import type { Canvas } from "@/scenes/canvas";
import type { Motion } from "@/scenes/drawing";
import { LIFE_OPACITIES } from "@/scenes/kit/bindings";
import { drawBirds } from "@/scenes/kit/birds";
import { parseOutlines, transformOutline, transformPath } from "@/scenes/kit/outline";
import { createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { createLens, createStroke } from "@/scenes/kit/primitives";
import { MATERIALS } from "./materials";

const { hide, ivory, fir, nearWoods } = MATERIALS;

const STAG = { x: 1166, y: 884, scale: 0.56 };
const DOE = { x: 1112, y: 896, scale: 0.52 };

// Drawn facing left, around the middle of the ground under the body.
const BODY = `M-26-56Q-14-60 0-56Q14-55 24-58Q37-58 37-46Q37-38 33-31L38-22 36.5-2 37 0 32 0 33-19Q24-26 20-34
  Q4-28-14-32L-16.5-18-16.5-2-16 0-21 0-21-18-23-33Q-33-42-26-56`;
const FAR_LEGS = `M14-36 26-34 25-27 28-20 22.5-2 23 0 18 0 23-19Q16-26 14-36
  M-25-38-18-34-23.5-18-27.5-2-27 0-32 0-28-19`;
const TAIL = "M33-56Q42-54 42-43Q38-44 36-38Q31-46 33-56";
const RAISED_HEAD = `M-26-37Q-37-50-36-71L-46-72Q-50-74-48-77L-38-83Q-31-87-27-80Q-25-64-10-57L-14-44
  M-30-82Q-26-90-18-88Q-21-81-28-79`;
const THROAT = "M-36-71-43-71.6Q-36-75-32-72Q-32-64-35.5-60";
const ANTLERS = `M-33-83Q-16-96-19-118 M-23-95Q-30-100-30-109 M-20-103Q-12-106-9-114
  M-35-83Q-46-96-42-116 M-39-89Q-47-90-51-97 M-43-101Q-50-104-52-112`;
const GRAZING_HEAD = `M-18-57Q-34-57-46-32L-50-26Q-55-22-56-14L-58-4Q-56-1-53-3L-46-13Q-42-16-41-21Q-34-33-20-36
  M-48-27Q-50-38-45-42Q-42-34-45-27 M-51-24Q-59-28-60-36Q-52-34-48-27`;

/** Nibbles, then lifts the head to look around. */
const GRAZING_MOTION: Motion = {
  durationMs: 15_000,
  easing: "ease-in-out",
  keyframes: [
    { progress: 0 },
    { progress: 0.12, rotationDeg: 4 },
    { progress: 0.24 },
    { progress: 0.36, rotationDeg: 5 },
    { progress: 0.5 },
    { progress: 0.6, rotationDeg: 62 },
    { progress: 0.85, rotationDeg: 58 },
    { progress: 1 },
  ],
};

export function drawDeer(canvas: Canvas): void {
  const createParts = (path: string) => [STAG, DOE].flatMap((deer) => transformPath(path, deer));
  const antlers = parseOutlines(ANTLERS).map((tine) =>
    transformOutline(createStroke(tine, 3, 1), STAG),
  );
  const coat = createVerticalGradient(856, 896, [hide.lit, hide.mid]);
  canvas.addLayer({ opacities: LIFE_OPACITIES }, () => {
    canvas.fill(
      [STAG, DOE].map(({ x, y }) => createLens(x - 2, y, 64, 5)),
      createSolid(fir.shade, 0.4),
    );
    canvas.fill(createParts(FAR_LEGS), hide.shade);
    canvas.fill([...createParts(BODY), ...transformPath(RAISED_HEAD, STAG)], coat);
    canvas.fill([...createParts(TAIL), ...transformPath(THROAT, STAG), ...antlers], ivory.lit);
  });
  const shoulder = { x: DOE.x - 21 * DOE.scale, y: DOE.y - 47 * DOE.scale };
  canvas.addLayer({ pivot: shoulder, opacities: LIFE_OPACITIES, motions: [GRAZING_MOTION] }, () =>
    canvas.fill(transformPath(GRAZING_HEAD, DOE), coat),
  );
}

export function drawSongbirds(canvas: Canvas): void {
  const birds = [
    { x: 892, y: 540, wingspan: 17, bankDeg: -12 },
    { x: 916, y: 556, wingspan: 13, bankDeg: 8 },
    { x: 872, y: 562, wingspan: 11, bankDeg: -4 },
  ];
  drawBirds(canvas, canvas.isGlance ? birds.slice(0, 2) : birds, nearWoods.shade);
}
