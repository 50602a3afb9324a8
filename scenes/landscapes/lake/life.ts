import type { Canvas } from "@/scenes/canvas";
import { LIFE_OPACITIES } from "@/scenes/kit/bindings";
import { createCrossingMotion, createSwayMotion } from "@/scenes/kit/motions";
import { reflectOutline, transformPath } from "@/scenes/kit/outline";
import { createSolid } from "@/scenes/kit/paint";
import { SLOTS } from "@/scenes/materials";
import { MATERIALS } from "./materials";

const { redPaint, jacket, planks, darkWood, feathers, henFeathers, nearFir, logs } = MATERIALS;

// Drawn heading right, around the middle of the water line.
const HULL = "M-33 0Q-41-4-38-13Q-30-7.5 0-7.5Q30-7.5 38-13Q41-4 33 0Q0 2-33 0";
const GUNWALE_AND_FACE = `M-38-13.6Q-30-8.4 0-8.4Q30-8.4 38-13.6Q31-6.4 0-6.8Q-31-6.4-38-13.6
  M-14.5-28-9-28Q-8.5-22.5-12-22.5Q-14.5-23-14.5-28`;
const TORSO = "M-19-7Q-19.5-19-14.5-23L-10.5-22.5-3-20-3.5-17.6-9.5-18.5-10-7";
const HAT_AND_PACK = `M-18.5-27-15-28.5Q-15-32-11.5-32Q-8.5-32-8.5-29L-5-28Q-12-26-18.5-27
  M8-8Q8-14 14-14Q19-14 20-11Q24-12 25-8.5`;
const PADDLE = "M0-3 1.2-2.4-6.5 13-7 17-10.5 23.5-14 21.6-10.5 15-7.7 12.4";
const CANOE_WAKE = "M42 0Q0 5-84 5Q-10 2.5 42 0 M-34-1Q-60 0-96-2Q-60-2-34-1";

// Drawn heading left.
const DUCK_BODY = "M-8 0Q-11-4-7-6.5Q0-8.5 6-6L12-8Q11-2 7 0";
const DUCK_HEAD =
  "M-8.5-5.5-8.5-9-13.5-9-10.4-11.2Q-9.5-14.5-6.5-14Q-3.5-13-4.5-9.5L-4.5-6 M7-6.3 12-8Q11-3 8-1";
const DUCK_WING = "M-8 0Q-11-4-8.5-6L-4.5-6.5-4.5 0 M-2-6.6Q4-8 9-5Q3-2-2-6.6";
const DUCK_WAKE = "M-13 0Q4 4 30 2.5Q6 1.5-13 0";

export function drawCanoe(canvas: Canvas): void {
  const position = { x: 884, y: 822 };
  const crossing = createCrossingMotion(-70, 60, 150_000);
  canvas.addLayer({ opacities: LIFE_OPACITIES, motions: [crossing] }, () => {
    canvas.fill(
      transformPath(HULL + TORSO, position).map((part) => reflectOutline(part, position.y, 0.8)),
      createSolid(redPaint.shade, 0.4),
    );
    canvas.fill(transformPath(TORSO, position), jacket.lit);
    canvas.fill(transformPath(HULL, position), redPaint.lit);
    canvas.fill(transformPath(GUNWALE_AND_FACE, position), planks.lit);
    canvas.fill(transformPath(HAT_AND_PACK, position), darkWood.mid);
    if (!canvas.isGlance)
      canvas.fill(transformPath(CANOE_WAKE, position), createSolid(SLOTS.foam, 0.7));
  });
  const hand = { x: position.x - 3.5, y: position.y - 19 };
  const stroke = createSwayMotion({ rotationDeg: -42 }, 3400);
  canvas.addLayer({ pivot: hand, opacities: LIFE_OPACITIES, motions: [crossing, stroke] }, () =>
    canvas.fill(transformPath(PADDLE, hand), darkWood.mid),
  );
}

export function drawDucks(canvas: Canvas): void {
  if (canvas.isGlance) return;
  const drake = { x: 1030, y: 900, scale: 0.95 };
  const hens = [
    { x: 1058, y: 891, scale: 0.82 },
    { x: 1080, y: 903, scale: 0.72 },
  ];
  const wakes = [drake, ...hens].flatMap((duck) => transformPath(DUCK_WAKE, duck));
  const henBodies = hens.flatMap((hen) => transformPath(DUCK_BODY + DUCK_HEAD, hen));
  const motions = [createCrossingMotion(50, -30, 80_000)];
  canvas.addLayer({ opacities: LIFE_OPACITIES, motions }, () => {
    canvas.fill(wakes, createSolid(SLOTS.foam, 0.6));
    canvas.fill(henBodies, henFeathers.lit);
    canvas.fill(transformPath(DUCK_BODY, drake), feathers.lit);
    canvas.fill(
      [drake, ...hens].flatMap((duck) => transformPath(DUCK_WING, duck)),
      logs.shade,
    );
    canvas.fill(transformPath(DUCK_HEAD, drake), nearFir.lit);
  });
}
