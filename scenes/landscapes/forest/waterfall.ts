import type { Canvas } from "@/scenes/canvas";
import type { Motion } from "@/scenes/drawing";
import { drawMist } from "@/scenes/kit/mist";
import { createCrossingMotion } from "@/scenes/kit/motions";
import { createControl, parseOutline, type Outline, type Point } from "@/scenes/kit/outline";
import { createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { SLOTS } from "@/scenes/materials";
import { MATERIALS } from "./materials";

const { whitewater } = MATERIALS;

/** (x, y) is the middle of the lip. */
interface Plunge extends Point {
  width: number;
  height: number;
}

const UPPER_PLUNGE: Plunge = { x: 1055, y: 596, width: 26, height: 146 };
const LOWER_PLUNGE: Plunge = { x: 1026, y: 733, width: 48, height: 88 };
const SIDE_PLUNGE: Plunge = { x: 1072, y: 734, width: 7, height: 86 };

const UPPER_SPLASH =
  "M1000 736Q1010 728 1022 728Q1024 718 1034 722Q1040 714 1048 721Q1058 716 1064 722Q1076 712 1082 722Q1092 724 1090 736";
const LOWER_SPLASH = `M974 822Q976 814 985 816Q988 806 998 812Q1006 804 1014 812Q1022 808 1028 814Q1040 804 1048 812Q1058 808 1064 816
  Q1074 810 1080 818Q1090 816 1094 823Q1030 828 974 822`;

/** `across` runs from -1 to 1, and `down` from 0 at the lip to 1. The water spreads as it falls. */
function getPlungePoint(
  { x, y, width, height }: Plunge,
  across: number,
  down: number,
  isControl = false,
): Point {
  return {
    x: x + ((across * width) / 2) * (1 + 0.6 * Math.sqrt(down)),
    y: y + height * down,
    isControl,
  };
}

function createSheet(plunge: Plunge, spread: number): Outline {
  return [
    getPlungePoint(plunge, -spread, 1),
    getPlungePoint(plunge, -1.08, 0.12, true),
    getPlungePoint(plunge, -1, 0),
    createControl(plunge.x, plunge.y - plunge.width * 0.12),
    getPlungePoint(plunge, 1, 0),
    getPlungePoint(plunge, 1.08, 0.12, true),
    getPlungePoint(plunge, spread, 1),
  ];
}

/** Thin spindles of foam that start between the fractions `minStart` and `maxStart` of the drop. */
function createStreaks(
  plunge: Plunge,
  minStart: number,
  maxStart: number,
  maxLength: number,
): Outline[] {
  const random = createRandom(plunge.x + minStart);
  return scatterPositions(random, -0.9, 0.9, Math.round(plunge.width / 6)).map((across) => {
    const start = random(minStart, maxStart);
    const length = Math.min(maxLength * random(0.55, 1), 1 - start);
    const halfWidth = random(2, 4.5) / plunge.width;
    return [
      getPlungePoint(plunge, across, start),
      getPlungePoint(plunge, across + halfWidth, start + length * 0.4, true),
      getPlungePoint(plunge, across, start + length),
      getPlungePoint(plunge, across - halfWidth, start + length * 0.4, true),
    ];
  });
}

function createFallMotion(distance: number): Motion {
  const crossing = createCrossingMotion(-distance / 2, distance / 2, distance * 26);
  return {
    ...crossing,
    keyframes: crossing.keyframes.map(({ x, ...pose }) => ({ ...pose, y: x })),
  };
}

function drawPlunges(canvas: Canvas, main: Plunge, ...others: Plunge[]): void {
  const plunges = [main, ...others];
  if (!canvas.isGlance) {
    canvas.fill(
      plunges.map((plunge) => createSheet(plunge, 1.3)),
      createSolid(whitewater.mid, 0.35),
    );
  }
  canvas.fill(
    plunges.map((plunge) => createSheet(plunge, 1)),
    createVerticalGradient(main.y, main.y + main.height, [
      whitewater.lit,
      whitewater.mid,
      whitewater.lit,
      SLOTS.foam,
    ]),
  );
  canvas.fill(
    plunges.flatMap((plunge) => [
      ...createStreaks(plunge, 0, 0, 0.6),
      ...createStreaks(plunge, 0.1, 0.6, 0.9),
    ]),
    createSolid(SLOTS.precipitation, 0.65),
  );
  if (canvas.isGlance) return;
  canvas.addLayer({ motions: [createFallMotion(main.height * 0.5)] }, () =>
    canvas.fill(
      createStreaks({ ...main, width: main.width * 0.85 }, 0.26, 0.46, 0.32),
      createSolid(SLOTS.precipitation, 0.7),
    ),
  );
}

export function drawUpperFall(canvas: Canvas): void {
  drawPlunges(canvas, UPPER_PLUNGE);
  canvas.fill(parseOutline(UPPER_SPLASH), SLOTS.foam);
  drawMist(canvas, [{ x: 1046, y: 732, width: 300, height: 150, opacity: 0.62 }]);
}

export function drawLowerFall(canvas: Canvas): void {
  drawPlunges(canvas, LOWER_PLUNGE, SIDE_PLUNGE);
  canvas.fill(parseOutline(LOWER_SPLASH), SLOTS.precipitation);
  drawMist(canvas, [{ x: 1030, y: 812, width: 260, height: 80, opacity: 0.7 }]);
}
