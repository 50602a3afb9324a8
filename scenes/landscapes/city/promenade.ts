import type { Canvas } from "@/scenes/canvas";
import { LAMP_OPACITIES } from "@/scenes/kit/bindings";
import { flattenLine, getLineY, closeLine } from "@/scenes/kit/edges";
import { createFoliage, type Foliage } from "@/scenes/kit/foliage";
import { drawGlow, drawWindows } from "@/scenes/kit/lamps";
import {
  parseOutline,
  transformOutline,
  transformPath,
  type Outline,
  type Point,
} from "@/scenes/kit/outline";
import { createVerticalGradient } from "@/scenes/kit/paint";
import { createRect, createStroke } from "@/scenes/kit/primitives";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { STAGE_HEIGHT, STAGE_WIDTH } from "@/scenes/landscape";
import { toRadians } from "@/utils/math";
import { MATERIALS } from "./materials";

const { promenade, whitePaint } = MATERIALS;

const WALL_TOP =
  "M0 940Q200 976 420 972Q600 966 720 948Q860 972 1060 970Q1300 964 1500 950Q1760 932 2000 936";
const RAILING_HEIGHT = 22;
const BALUSTER_SPACING = 16;

// Drawn around the base of the post.
const LAMP_POST = `M-7 4-6-14-3.5-20-2-84-5-87-5-90 5-90 5-87 2-84 3.5-20 6-14 7 4 M-11-108Q-4-112-1.5-118L0-125 1.5-118Q4-112 11-108
  M-0.6-108 0.6-108 0.6-90-0.6-90 M-9.6-108-8.2-108-4-90-5.4-90 M8.2-108 9.6-108 5.4-90 4-90 M-10-78 10-78 10-76-10-76`;
const LANTERN = "M-9-108 9-108 5-90-5-90";
const LAMPS: Point[] = [
  { x: 560, y: 966 },
  { x: 1220, y: 966 },
];

const SHOOT =
  "M-1 0-1-8Q-10-9-11-17Q-3-17-0.6-11L-0.6-21Q-6-27 0-35Q6-27 0.6-21L0.6-16Q4-23 11-22Q9-14 1-13L1 0";

const SHRUBS: Foliage[] = [
  { x: 20, y: 900, width: 170, height: 170 },
  { x: 130, y: 950, width: 130, height: 90 },
  { x: 690, y: 945, width: 90, height: 66 },
  { x: 750, y: 930, width: 96, height: 96 },
  { x: 806, y: 956, width: 76, height: 54 },
  { x: 1880, y: 950, width: 130, height: 84 },
  { x: 1984, y: 904, width: 160, height: 160 },
];

/** Leafy shoots that break the outline of a shrub. */
function createShoots({ x, y, width, height }: Foliage): Outline[] {
  const random = createRandom(x);
  return scatterPositions(random, -60, 70, Math.round(width / 26)).flatMap((angleDeg) =>
    transformPath(SHOOT, {
      x: x + Math.sin(toRadians(angleDeg)) * width * 0.42,
      y: y - Math.cos(toRadians(angleDeg)) * height * 0.42,
      scale: random(0.7, 1.15),
      rotationDeg: angleDeg * 0.7,
    }),
  );
}

function createRailing(wallTop: Point[]): Outline[] {
  const ground = flattenLine(wallTop);
  const balusters = Array.from({ length: STAGE_WIDTH / BALUSTER_SPACING }, (_, index) => {
    const x = index * BALUSTER_SPACING;
    const isPost = index % 5 === 0;
    const height = RAILING_HEIGHT + (isPost ? 5 : 0);
    return createRect(x, getLineY(ground, x) - height + 1, isPost ? 4.4 : 1.6, height + 3);
  });
  const createRail = (height: number, width: number) =>
    createStroke(transformOutline(wallTop, { y: -height }), width);
  return [...balusters, createRail(RAILING_HEIGHT, 2.8), createRail(RAILING_HEIGHT - 6, 1.2)];
}

/** The dark foreground: a river wall with its railing, lamps and shrubs. */
export function drawPromenade(canvas: Canvas): void {
  // A glance crop ends above the wall.
  if (canvas.isGlance) return;
  const wallTop = parseOutline(WALL_TOP);
  drawWindows(
    canvas,
    LAMPS.flatMap((lamp) => transformPath(LANTERN, lamp)),
    whitePaint.mid,
  );
  canvas.fill(
    [
      closeLine(wallTop, STAGE_HEIGHT + 1),
      ...createRailing(wallTop),
      ...LAMPS.flatMap((lamp) => transformPath(LAMP_POST, lamp)),
      ...SHRUBS.map((shrub) => createFoliage(canvas, shrub)),
      ...SHRUBS.flatMap(createShoots),
    ],
    createVerticalGradient(860, 990, [promenade.lit, promenade.shade]),
  );
  canvas.addLayer({ opacities: LAMP_OPACITIES }, () => {
    for (const { x, y } of LAMPS) drawGlow(canvas, { x, y: y - 99, radius: 60, opacity: 0.65 });
  });
}
