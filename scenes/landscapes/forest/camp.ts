import type { Canvas } from "@/scenes/canvas";
import { LAMP_OPACITIES } from "@/scenes/kit/bindings";
import { drawGlow, drawLightPool } from "@/scenes/kit/lamps";
import { drawSmoke } from "@/scenes/kit/mist";
import { createSwayMotion } from "@/scenes/kit/motions";
import { transformPath } from "@/scenes/kit/outline";
import { createRadialGradient, createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { createLens } from "@/scenes/kit/primitives";
import { SLOTS } from "@/scenes/materials";
import { MATERIALS } from "./materials";

const { tent, bark, flame, fir, cliff } = MATERIALS;

const TENT = { x: 866, y: 872 };
const FIRE = { x: 942, y: 882 };

// Drawn around the center of the tent's base, with the entrance on the right.
const SIDE = "M16-46Q-8-39-30-40Q-36-20-50-4L-10 2Q6-20 16-46";
const FRONT = "M16-46Q6-20-10.5 2L44-1Q26-20 16-46";
const ENTRANCE = "M16-38Q13-16 3 1.3L30-0.2Q19-16 16-38";
const FLAPS = "M16-38Q13-16 3 1.3L0-9Q10-20 16-38 M16-38Q19-16 30-0.2L32-10Q22-20 16-38";
const RIGGING = `M15.3-51 16.7-51 16.7 0.6 15.3 0.6 M-30.6-45-29.4-45-29.4-39-30.6-39 M16-46.5 59 2 58 2 16-45.5
  M-30-40.5-64-3-63-3-30-39.5 M-8-41Q-16-20-30-1L-29.4-1Q-15.4-20-7.5-41 M-50-4-10 2-9 0.4-48.8-5.4`;

const FIREWOOD = "M-10-1 7-9 9-6-8 1 M10-1-7-9-9-6 8 1";
const FIRE_RING =
  "M-15 2Q-14-4-8-1Q-7 4-15 2 M-8 4Q-6-3 0 1Q1 5-8 4 M1 4Q3-2 8 1Q9 5 1 4 M8 2Q10-5 15 0Q16 3 8 2";
const FLAMES = "M-6-2Q-10-9-5-16Q-4-12-2-12Q-4-20 2-26Q1-19 5-15L7-18Q10-8 6-2";

export function drawTent(canvas: Canvas): void {
  canvas.fill(
    [createLens(TENT.x - 2, TENT.y, 132, 11), createLens(FIRE.x, FIRE.y + 2, 46, 7)],
    createSolid(fir.shade, 0.45),
  );
  drawLightPool(canvas, { x: TENT.x + 36, y: TENT.y + 10, width: 320, height: 84, opacity: 0.75 });
  canvas.fill(
    transformPath(SIDE, TENT),
    createVerticalGradient(TENT.y - 56, TENT.y + 10, [tent.lit, tent.left]),
  );
  canvas.fill(transformPath(FRONT, TENT), tent.right);
  canvas.fill(transformPath(ENTRANCE, TENT), bark.shade);
  canvas.fill(transformPath(FLAPS, TENT), tent.mid);

  const lantern = { x: TENT.x + 2, y: TENT.y - 10 };
  canvas.addLayer({ opacities: LAMP_OPACITIES }, () => {
    drawGlow(canvas, { ...lantern, radius: 96, opacity: 0.45 });
    canvas.fill(
      transformPath(SIDE + FRONT, TENT),
      createRadialGradient(lantern, 56, [
        { slot: SLOTS.lamp, opacity: 0.9 },
        { slot: flame.lit, opacity: 0.8 },
        { slot: flame.lit, opacity: 0.45 },
      ]),
    );
    canvas.fill(transformPath(ENTRANCE, TENT), SLOTS.lampCore);
  });
  canvas.fill([...transformPath(RIGGING, TENT), ...transformPath(FIREWOOD, FIRE)], bark.mid);
}

export function drawCampfire(canvas: Canvas): void {
  if (!canvas.isGlance) drawSmoke(canvas, { x: FIRE.x, y: FIRE.y - 7 }, 56);
  const flicker = createSwayMotion({ scaleX: 1.08, scaleY: 0.8, rotationDeg: 4 }, 1300);
  canvas.addLayer({ pivot: FIRE, opacities: LAMP_OPACITIES, motions: [flicker] }, () =>
    canvas.fill(
      transformPath(FLAMES, FIRE),
      createVerticalGradient(FIRE.y - 22, FIRE.y, [flame.lit, SLOTS.lamp, SLOTS.lampCore]),
    ),
  );
  canvas.fill(transformPath(FIRE_RING, FIRE), cliff.mid);
}
