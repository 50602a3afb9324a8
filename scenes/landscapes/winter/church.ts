import type { Canvas } from "@/scenes/canvas";
import { drawWindows } from "@/scenes/kit/lamps";
import { transformPath } from "@/scenes/kit/outline";
import { createVerticalGradient } from "@/scenes/kit/paint";
import { createEllipse } from "@/scenes/kit/primitives";
import { MATERIALS } from "./materials";

const { plaster, slate, snow, darkTimber } = MATERIALS;

const BASE = { x: 976, y: 742 };

// Drawn around the foot of the tower's nearest corner.
const NAVE = "M8-46 78-44 78 8 8 8";
const NAVE_ROOF = "M6-78 58-76Q63-76 66-71L83-46Q85-40 78-40Q66-38 56-41Q40-38 30-41Q16-39 6-41";
const NAVE_SHADOWS =
  "M8-46 78-44 78-35 20-35 20 8 8 8 M35-35 37-35 38 8 35 8 M52-35 54-35 55 8 52 8 M70-35 72-35 73 8 70 8";
const TOWER_FRONT = "M-23 8-22-122-11-135 0.4-122 0.4 8";
const TOWER_SIDE = "M0 8 0-122 7-134 14-121 15 8";
const SPIRE_LEFT = "M-25-119Q-12-146-4-204L-1-150 0-120-11-133";
const SPIRE_RIGHT = `M-4-204Q4-146 17-118L7-132 0-120-1.4-150
  M-4.6-219-3.4-219-3.4-200-4.6-200 M-8-214.6 0-214.6 0-213.4-8-213.4`;
const SNOW_LEDGES = `M-26-119-11-138 0-124 7-137 18-118 7-132.5 0-119.5-11-133.5
  M-24-72Q-24-76-18-75.5L0-76 16-74 16.4-71 0-72 M-20-26Q-19-31-11.5-36Q-4-31-3-26L-11.5-31`;
const WINDOWS = `M-15-103-15-116Q-11-123-7-116L-7-103 M5-103 5-115Q7.5-121 10-115L10-103 M-14-48-14-58Q-11.5-63-9-58L-9-48
  M24-14 24-29Q27.5-36 31-29L31-14 M41-14 41-29Q44.5-36 48-29L48-14 M58-14 58-29Q61.5-36 65-29L65-14`;
const DOOR_AND_HANDS =
  "M-17 6-17-20Q-11.5-30-6-20L-6 6 M-11.8-93-10.6-93-10.6-88.5-7.6-86.6-8.2-85.6-11.8-87.6";

export function drawChurch(canvas: Canvas): void {
  canvas.fill(transformPath(NAVE, BASE), plaster.mid);
  if (!canvas.isGlance) canvas.fill(transformPath(NAVE_SHADOWS, BASE), plaster.shade);
  canvas.fill(
    transformPath(NAVE_ROOF, BASE),
    createVerticalGradient(BASE.y - 62, BASE.y - 38, [snow.lit, snow.mid]),
  );
  canvas.fill(transformPath(TOWER_FRONT, BASE), plaster.left);
  canvas.fill(transformPath(TOWER_SIDE, BASE), plaster.right);
  canvas.fill(
    [...transformPath(SPIRE_LEFT, BASE), createEllipse(BASE.x - 11.2, BASE.y - 88, 7.2)],
    slate.left,
  );
  canvas.fill(transformPath(SPIRE_RIGHT, BASE), slate.right);
  canvas.fill(
    [...transformPath(SNOW_LEDGES, BASE), createEllipse(BASE.x - 11.2, BASE.y - 88, 6)],
    snow.lit,
  );
  canvas.fill(transformPath(DOOR_AND_HANDS, BASE), darkTimber.mid);
  drawWindows(canvas, transformPath(WINDOWS, BASE), slate.shade);
}
