import type { Canvas } from "@/scenes/canvas";
import { LAMP_OPACITIES } from "@/scenes/kit/bindings";
import { drawGlow, drawWindows } from "@/scenes/kit/lamps";
import { drawSmoke } from "@/scenes/kit/mist";
import { createSwayMotion } from "@/scenes/kit/motions";
import { parseOutlines, transformOutline, transformPath } from "@/scenes/kit/outline";
import { createFadeStops, createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { createLens, createRect } from "@/scenes/kit/primitives";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { SLOTS } from "@/scenes/materials";
import { MATERIALS } from "./materials";

const { logs, planks, roof, darkWood, stone } = MATERIALS;

const BASE = { x: 1124, y: 783 };
const LANTERN = { x: 976, y: 764 };

// Drawn around the center of the cabin's base, with the gable on the left.
const GABLE = "M-50 0-50-31-23-58 4-31 4 0";
const SIDE_WALL = "M3.5 0 3.5-32 52-32 52-1";
const STONEWORK =
  "M-51-2 53-3 53 3 4 5-51 4 M20-52 21-72 19.5-72 19.5-75 32.5-75 32.5-72 31-72 32-46";
const ROOF = "M-24-63Q6-60 34-60L60-28Q34-27 8-27";
const SHADOWS =
  "M4-28 52-28 52-22 4-21 M-50-31-23-58 4-31 4-25-23-50-50-24 M27-72 31-72 32-46 27-48.5";
const TRIM = `M-23.5-64.5-58-29-55-26.5-23.5-58.5 M-23.5-64.5 10.5-28 7.5-25.5-23.5-58.5
  M-28.5-26.5-1.5-26.5-1.5-7.5-28.5-7.5 M-29-45-17-45-17-33-29-33 M18.5-22.5 37.5-22.5 37.5-8 18.5-8
  M-45.5-26-32.5-26-32.5-2-45.5-2`;
const DOOR = "M-44-24.5-34-24.5-34-2-44-2";
const PANES = `M-27-25-19.7-25-19.7-9-27-9 M-18.7-25-11.3-25-11.3-9-18.7-9 M-10.3-25-3-25-3-9-10.3-9
  M-27.6-43.6-18.4-43.6-18.4-34.4-27.6-34.4 M20-21 27.5-21 27.5-9.5 20-9.5 M28.5-21 36-21 36-9.5 28.5-9.5`;
const ROOF_SEAMS =
  "M-10-61.6-9-61.6 21-27 20-27 M2-61 3-61 31.5-27 30.5-27 M13-60 14-60 42-27.5 41-27.5 M24-60 25-60 52-28 51-28";

const DECK = "M972 782 1076 782 1080 786.5 964 787";
const DECK_FRAME = `M964 787 1080 786.5 1078 789 964 789.6 M966 780 969.4 780 969.4 802 966 802 M994 781 997 781 997 801 994 801
  M1020 781 1023 781 1023 800 1020 800 M982 784 982 755 984 755 984 784 M974.5 755 983 755 983 756.6 974.5 756.6
  M972 761 976 756 980 761 M973 767.5 979 767.5 979 769 973 769`;
const LANTERN_GLASS = "M973 761 979 761 978.4 767.5 973.6 767.5";

function drawLogCourses(canvas: Canvas): void {
  const seams = Array.from({ length: 10 }, (_, course) => {
    const y = -6.5 - course * 4.8;
    const gableInset = Math.max(0, -31 - y);
    const width = gableInset > 0 ? 54 - gableInset * 2 : 102;
    return transformOutline(createRect(-50 + gableInset, y, width, 1.1), BASE);
  });
  canvas.fill(seams, createSolid(SLOTS.shadow, 0.3));
}

export function drawCabin(canvas: Canvas): void {
  canvas.fill(transformPath(SIDE_WALL, BASE), logs.right);
  canvas.fill(transformPath(GABLE, BASE), logs.left);
  if (!canvas.isGlance) drawLogCourses(canvas);
  canvas.fill(transformPath(ROOF, BASE), roof.lit);
  if (!canvas.isGlance) canvas.fill(transformPath(ROOF_SEAMS, BASE), roof.shade);
  canvas.fill(transformPath(STONEWORK, BASE), stone.mid);
  if (!canvas.isGlance) canvas.fill(transformPath(SHADOWS, BASE), createSolid(SLOTS.shadow, 0.32));
  canvas.fill(transformPath(TRIM, BASE), planks.lit);
  canvas.fill(transformPath(DOOR, BASE), darkWood.mid);
  drawWindows(canvas, transformPath(PANES, BASE), darkWood.shade);
  canvas.addLayer({ opacities: LAMP_OPACITIES }, () =>
    drawGlow(canvas, { x: BASE.x - 14, y: BASE.y - 16, radius: 76, opacity: 0.55 }),
  );
}

export function drawCabinSmoke(canvas: Canvas): void {
  drawSmoke(canvas, { x: BASE.x + 26, y: BASE.y - 75 }, 62);
}

export function drawJetty(canvas: Canvas): void {
  canvas.fill(parseOutlines(DECK + LANTERN_GLASS), planks.lit);
  canvas.fill(parseOutlines(DECK_FRAME), darkWood.mid);
  canvas.addLayer({ opacities: LAMP_OPACITIES }, () => {
    if (!canvas.isGlance) drawGlow(canvas, { ...LANTERN, radius: 34, opacity: 0.7 });
    canvas.fill(parseOutlines(LANTERN_GLASS), SLOTS.lampCore);
  });
}

/** Ripples stretch the mirrored windows and lantern into columns of light. */
export function drawMirroredLamplight(canvas: Canvas): void {
  const random = createRandom("lamplight");
  const columns = [
    { x: BASE.x - 15, width: 32 },
    { x: BASE.x + 28, width: 20 },
    { x: LANTERN.x, width: 13 },
  ];
  const glints = columns.flatMap(({ x, width }) =>
    scatterPositions(random, 812, 876, 6).map((y) =>
      createLens(x + random(-4, 4), y, width * random(0.6, 1.3), 1.8),
    ),
  );
  const motions = [createSwayMotion({ x: 2, opacity: 0.7 }, 5200)];
  canvas.addLayer({ opacities: LAMP_OPACITIES, motions }, () =>
    canvas.fill(glints, createVerticalGradient(812, 880, createFadeStops(SLOTS.lamp, [0.9, 0.1]))),
  );
}
