import type { Canvas } from "@/scenes/canvas";
import { bindNumber, LAMP_OPACITIES } from "@/scenes/kit/bindings";
import { drawGlow } from "@/scenes/kit/lamps";
import { parseOutlines, transformPath, type Outline, type Point } from "@/scenes/kit/outline";
import { createSolid } from "@/scenes/kit/paint";
import { createLens } from "@/scenes/kit/primitives";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { SLOTS } from "@/scenes/materials";
import { HORIZON_Y, MATERIALS } from "./materials";

const { timber, planks, weed, whitePaint, coralPaint, iron } = MATERIALS;

const VANISHING_POINT = { x: 905, y: HORIZON_Y };
const FAR_SCALE = 0.28;
const NEAR_SCALE = 1.36;
const LAMP_SCALES = [0.42, 0.55, 0.76, 1.06];
/** High water shortens the piles toward the horizon by this factor. */
const HIGH_WATER_PILE_SCALE = 0.7;

// Cross sections of the pier at scale 1, relative to the vanishing point.
const PILES = "M420 96 429 96 429 164 420 168 M478 96 487 96 487 167 478 164";
const PILE_LEFT_FACES = "M420 96 424 96 424 166 420 168 M478 96 482 96 482 165 478 164";
const BRACES = "M426 110 482 154 482 158 426 114 M482 110 482 114 426 158 426 154";
const WET_PILES = "M420 158 429 158 430 242 419 242 M478 158 487 158 488 242 477 242";
const PILE_REFLECTIONS = "M419 242 430 242 425 286 M477 242 488 242 482 282";
const PILE_RIPPLES = "M412 241Q424 248 438 241 M470 241Q482 248 496 241";
const RAIL_POST = "M416 70 418.6 70 418.6 94 416 94";
const FAR_RAIL_POST = "M490 70 492.4 70 492.4 92 490 92";
const LAMP_POST = "M415.4 94 416.2 22 418.4 22 419.2 94 M409.5 9 417.3 1 425 9";
const LANTERN = "M411.4 9 423.2 9 421 22 413.6 22";
const LANTERN_CENTER = { x: 417.3, y: 15 };

// Drawn around the center of the pavilion's floor.
const PAVILION = { x: 1034, y: 674 };
const PAVILION_WALLS = "M-22 0-22-21 22-21 22 0 M-5-34-5-42 5-42 5-34";
const PAVILION_LEFT_WALLS = "M-22 0-22-21 3-21 3 0 M-5-34-5-42 1-42 1-34";
const PAVILION_ROOF =
  "M-29-19Q-12-26-6-35L6-35Q12-26 29-19 M-9-41Q-2-45-0.5-49L0-58 0.5-49Q2-45 9-41";
const PAVILION_WINDOWS = `M-18-5-18-14Q-15.5-18-13-14L-13-5 M-10-5-10-14Q-7.5-18-5-14L-5-5 M-2-5-2-14Q0-18 2-14L2-5
  M7 0 7-14Q10-18 13-14L13 0 M16-5 16-14Q18-18 20-14L20-5`;

function projectPoint({ x, y }: Point, scale: number): Point {
  return { x: VANISHING_POINT.x + x * scale, y: VANISHING_POINT.y + y * scale };
}

/** Returns the scales of `count` cross sections, which close up with distance. */
function listScales(count: number): number[] {
  return Array.from(
    { length: count },
    (_, index) => FAR_SCALE * (NEAR_SCALE / FAR_SCALE) ** (index / (count - 1)),
  );
}

function repeatSection(path: string, scales: number[]): Outline[] {
  return scales.flatMap((scale) => transformPath(path, { ...VANISHING_POINT, scale }));
}

/** Sweeps each two-point contour of `path` along the whole pier. */
function extrudeSection(path: string): Outline[] {
  return parseOutlines(path).map((edge) => [
    ...edge.map((point) => projectPoint(point, FAR_SCALE)),
    ...edge.map((point) => projectPoint(point, NEAR_SCALE)).reverse(),
  ]);
}

/** The weedy lower piles slide up behind the dry ones as the tide rises. */
function drawPiles(canvas: Canvas): void {
  const scales = listScales(11);
  const scaleY = bindNumber("tideLevel", 1, HIGH_WATER_PILE_SCALE);
  canvas.addLayer({ pivot: VANISHING_POINT, scaleY }, () => {
    if (!canvas.isGlance)
      canvas.fill(repeatSection(PILE_REFLECTIONS, scales), createSolid(SLOTS.shadow, 0.2));
    canvas.fill(repeatSection(WET_PILES, scales), weed.shade);
    canvas.fill(repeatSection(PILE_RIPPLES, scales), createSolid(SLOTS.foam, 0.8));
  });
  canvas.fill(repeatSection(BRACES, scales), timber.shade);
  canvas.fill(repeatSection(PILES, scales), timber.right);
  canvas.fill(repeatSection(PILE_LEFT_FACES, scales), timber.left);
}

export function drawPier(canvas: Canvas): void {
  const postScales = listScales(canvas.isGlance ? 11 : 21);
  drawPiles(canvas);
  canvas.fill(
    [...extrudeSection("M415 92 415 104"), ...transformPath("M-27 0 24 0 24 3.4-27 3.4", PAVILION)],
    timber.mid,
  );
  canvas.fill(extrudeSection("M415 93 494 92"), planks.lit);
  canvas.fill(transformPath(PAVILION_WALLS, PAVILION), whitePaint.right);
  canvas.fill(transformPath(PAVILION_LEFT_WALLS, PAVILION), whitePaint.left);
  canvas.fill(transformPath(PAVILION_ROOF, PAVILION), coralPaint.mid);
  canvas.fill(
    [
      ...repeatSection(RAIL_POST + FAR_RAIL_POST, postScales),
      ...extrudeSection("M417 69 417 72 M417 81 417 82.6 M491 69 491 71.6"),
    ],
    whitePaint.lit,
  );
  canvas.fill(repeatSection(LANTERN, LAMP_SCALES), whitePaint.shade);
  canvas.fill(
    [...repeatSection(LAMP_POST, LAMP_SCALES), ...transformPath(PAVILION_WINDOWS, PAVILION)],
    iron.mid,
  );
}

/** Both the water and the wet sand mirror a lamp. */
function createLampReflection(scale: number): Outline[] {
  const random = createRandom(scale);
  return scatterPositions(random, 215, 310, 6).map((sectionY) => {
    const { x, y } = projectPoint({ x: LANTERN_CENTER.x + random(-5, 5), y: sectionY }, scale);
    return createLens(x, y, random(18, 44) * scale, 2.6 * scale);
  });
}

export function drawPierLamps(canvas: Canvas): void {
  canvas.addLayer({ opacities: LAMP_OPACITIES }, () => {
    drawGlow(canvas, { x: PAVILION.x, y: PAVILION.y - 10, radius: 50, opacity: 0.45 });
    for (const scale of LAMP_SCALES) {
      drawGlow(canvas, {
        ...projectPoint(LANTERN_CENTER, scale),
        radius: 66 * scale,
        opacity: 0.7,
      });
    }
    canvas.fill(extrudeSection("M415 93 494 92"), createSolid(SLOTS.lamp, 0.25));
    canvas.fill(
      [FAR_SCALE, ...LAMP_SCALES].flatMap(createLampReflection),
      createSolid(SLOTS.lamp, 0.55),
    );
    canvas.fill(
      [...repeatSection(LANTERN, LAMP_SCALES), ...transformPath(PAVILION_WINDOWS, PAVILION)],
      SLOTS.lampCore,
    );
  });
}
