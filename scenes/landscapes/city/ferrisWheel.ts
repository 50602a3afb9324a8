import type { Canvas } from "@/scenes/canvas";
import { LAMP_OPACITIES } from "@/scenes/kit/bindings";
import { transformPath, type Point } from "@/scenes/kit/outline";
import { createDiamond, createEllipse, createStroke } from "@/scenes/kit/primitives";
import { SLOTS } from "@/scenes/materials";
import { MATERIALS } from "./materials";

const HUB = { x: 1420, y: 672 };
const RADIUS = 70;
const CAR_COUNT = 16;
const LEGS = "M-2-2 2 0-26 90-31 90 M2-2-2 0 26 90 31 90";

function listRimPoints(count: number, radius: number): Point[] {
  return Array.from({ length: count + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / count + 0.1;
    return { x: HUB.x + radius * Math.cos(angle), y: HUB.y + radius * Math.sin(angle) };
  });
}

export function drawFerrisWheel(canvas: Canvas): void {
  const joints = listRimPoints(CAR_COUNT, RADIUS).slice(1);
  const rimRadii = canvas.isGlance ? [RADIUS] : [RADIUS, RADIUS - 8];
  const rims = rimRadii.map((radius) => createStroke(listRimPoints(CAR_COUNT * 2, radius), 1.5));
  const spokes = joints.map((joint) => createStroke([HUB, joint], 0.9));
  canvas.fill(
    [...rims, ...spokes, ...transformPath(LEGS, HUB), createEllipse(HUB.x, HUB.y, 5)],
    MATERIALS.limestone.shade,
  );
  if (canvas.isGlance) return;
  canvas.fill(
    joints.map(({ x, y }) => createEllipse(x, y + 3, 4.4, 3.6)),
    MATERIALS.steel.lit,
  );
  const bulbs = [...joints, ...listRimPoints(CAR_COUNT, RADIUS * 0.6), HUB];
  canvas.addLayer({ opacities: LAMP_OPACITIES }, () =>
    canvas.fill(
      bulbs.map(({ x, y }) => createDiamond(x, y, 2.4)),
      SLOTS.lampCore,
    ),
  );
}
