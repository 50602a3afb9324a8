import type { Canvas } from "@/scenes/canvas";
import { LAMP_OPACITIES } from "@/scenes/kit/bindings";
import { flattenLine, getLineY } from "@/scenes/kit/edges";
import { drawGlow, drawLightPool, drawWindows } from "@/scenes/kit/lamps";
import { transformPath } from "@/scenes/kit/outline";
import { createHorizontalGradient, createSolid } from "@/scenes/kit/paint";
import { createDiamond, createEllipse, createLens, createStroke } from "@/scenes/kit/primitives";
import { SLOTS, type Material } from "@/scenes/materials";
import { MATERIALS } from "./materials";

const { whitePaint, turquoisePaint, ledge } = MATERIALS;

const BASE = { x: 1112, y: 884 };

// Drawn around the point of the ground below the center of the body.
const BODY = "M-46-9Q-54-9-54-26Q-52-62-20-62L16-62Q50-60 54-22Q54-9 46-9";
const LOWER_PANEL = "M-46-9Q-54-9-54-27L53.4-27Q56-9 46-9";
const DOOR = "M-30-10-30-46Q-30-54-21-54Q-12-54-12-46L-12-10";
const PANES =
  "M-26-34-26-45Q-21-52-16-45L-16-34 M-2-49 14-49 14-34-2-34 M16-49 28-49Q36-46 38-34L16-34";
const CHASSIS_AND_POLE = `M50-13 76-12 76-10 50-9 M68-16 70-16 70 0 68 0 M-32-6-10-6-10-4-32-4 M-44-9-42-9-42 0-44 0
  M-4-66 10-66 11-62-5-62 M-129-60-127-60-126 2-128 2`;
const STRING_OF_LIGHTS = "M-128-58Q-84-32-40-56";

function createBodyPaint({ left, lit, right }: Material) {
  return createHorizontalGradient(BASE.x - 54, BASE.x + 54, [left, lit, lit, lit, right]);
}

/** A travel trailer, which gives the butte its scale and the night a warm light. */
export function drawCamper(canvas: Canvas): void {
  const wheel = { x: BASE.x + 16, y: BASE.y - 9 };
  const wire = transformPath(STRING_OF_LIGHTS, BASE).flat();
  const bulbs = Array.from({ length: 7 }, (_, index) => {
    const x = BASE.x - 120 + index * 11;
    return createDiamond(x, getLineY(flattenLine(wire), x) + 2.6, 2.8);
  });
  drawLightPool(canvas, { x: BASE.x - 50, y: BASE.y + 4, width: 380, height: 80, opacity: 0.6 });
  canvas.fill(createLens(BASE.x + 4, BASE.y, 150, 7), createSolid(SLOTS.shadow, 0.34));
  canvas.fill(transformPath(BODY, BASE), createBodyPaint(whitePaint));
  canvas.fill(transformPath(LOWER_PANEL, BASE), createBodyPaint(turquoisePaint));
  canvas.fill(transformPath(DOOR, BASE), turquoisePaint.mid);
  canvas.fill(
    [
      ...transformPath(CHASSIS_AND_POLE, BASE),
      createStroke(wire, 0.9),
      createEllipse(wheel.x, wheel.y, 9.5),
    ],
    ledge.mid,
  );
  canvas.fill([createEllipse(wheel.x, wheel.y, 4.4), ...bulbs], whitePaint.lit);
  drawWindows(canvas, transformPath(PANES, BASE), ledge.lit);
  canvas.addLayer({ opacities: LAMP_OPACITIES }, () => {
    drawGlow(canvas, { x: BASE.x - 60, y: BASE.y - 38, radius: 110, opacity: 0.3 });
    canvas.fill(bulbs, SLOTS.lampCore);
  });
}
