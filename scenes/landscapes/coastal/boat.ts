import type { Canvas } from "@/scenes/canvas";
import { bindNumber, bindOpacity } from "@/scenes/kit/bindings";
import { transformPath, type Placement } from "@/scenes/kit/outline";
import { createSolid } from "@/scenes/kit/paint";
import { SLOTS } from "@/scenes/materials";
import { MATERIALS } from "./materials";

const { redPaint, whitewash, iron } = MATERIALS;

const MOORING = { x: 930, y: 828 };
/** The tide level at which the water's edge has passed the mooring. */
const AFLOAT_LEVEL = 0.34;
/** Narrow, so that the two poses never show together. */
const SWITCH_WIDTH = 0.0001;

// Drawn around the center of the waterline, with the bow on the left.
const HULL = "M-38-19Q-10-9 32-13L30 0-29 0Q-35-8-38-19";
const CABIN_AND_GUNWALE = "M4-11 5-29 22-29 23-11 M-39-21Q-10-11 33-15L32.5-12Q-10-8-37.5-18";
const MAST_AND_WINDOWS = `M-14-13-13.4-50-12.4-50-12-13 M-13-47-37-20-36-20-13-45.6 M2-31.5 25-31.5 25-28.5 2-28.5
  M7.5-26 12.5-26 12.5-19.5 7.5-19.5 M15-26 20-26 20-19.5 15-19.5`;
const KEEL = "M-29.4-1 30.2-1 27 8-16 9Q-25 7-29.4-1";
const GROUND_SHADOW = "M-42 9Q0 0 46 10Q4 18-42 9";
const MOORING_ROPE = "M-36-21Q-46 10-84 12Q-44 13-35-20";
const REFLECTION = "M-31 1 31 1 27 5-27 5 M-26 8Q0 5 28 8Q0 12-26 8 M-14 14Q2 12 18 14Q2 16-14 14";
const WAVELETS = "M-44 0Q-22-3 0 0Q-22 3-44 0 M4 0.5Q24-2 42 0.5Q24 3 4 0.5";

function drawTopsides(canvas: Canvas, placement: Placement): void {
  canvas.fill(transformPath(HULL, placement), redPaint.lit);
  canvas.fill(transformPath(CABIN_AND_GUNWALE, placement), whitewash.lit);
  canvas.fill(transformPath(MAST_AND_WINDOWS, placement), iron.lit);
}

/** A fishing boat that floats at high water and lies on the sand at low water. */
export function drawMooredBoat(canvas: Canvas): void {
  const agroundOpacity = bindOpacity("tideLevel", AFLOAT_LEVEL + SWITCH_WIDTH, AFLOAT_LEVEL);
  canvas.addLayer({ opacities: [agroundOpacity] }, () => {
    const heeled = { ...MOORING, rotationDeg: 9 };
    canvas.fill(
      transformPath(GROUND_SHADOW + MOORING_ROPE, MOORING),
      createSolid(SLOTS.shadow, 0.34),
    );
    canvas.fill(transformPath(KEEL, heeled), iron.lit);
    drawTopsides(canvas, heeled);
  });
  const afloatOpacity = bindOpacity("tideLevel", AFLOAT_LEVEL, AFLOAT_LEVEL + SWITCH_WIDTH);
  canvas.addLayer({ opacities: [afloatOpacity], y: bindNumber("tideLevel", -8, -14) }, () => {
    canvas.fill(transformPath(REFLECTION, MOORING), createSolid(redPaint.shade, 0.45));
    drawTopsides(canvas, MOORING);
    canvas.fill(transformPath(WAVELETS, MOORING), SLOTS.foam);
  });
}
