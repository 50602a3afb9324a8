import type { Canvas } from "@/scenes/canvas";
import { bindOpacity, LAMP_OPACITIES } from "@/scenes/kit/bindings";
import { closeLine, getLineY } from "@/scenes/kit/edges";
import { drawGlow } from "@/scenes/kit/lamps";
import { createControl, parseOutline, parseOutlines, type Outline } from "@/scenes/kit/outline";
import { createFadeStops, createVerticalGradient } from "@/scenes/kit/paint";
import { createDiamond, createRect } from "@/scenes/kit/primitives";
import { createRandom, scatterPositions } from "@/scenes/kit/random";
import { snapOutline } from "@/scenes/kit/snap";
import { STAGE_WIDTH } from "@/scenes/landscape";
import { SLOTS } from "@/scenes/materials";
import { MATERIALS, QUAY_Y } from "./materials";
import { drawGlazing, drawLitWindows, drawTowers, type Tower } from "./towers";

const { farTowers, middleTowers, limestone, glass, terracotta, copper, farTrees } = MATERIALS;

// The tallest roofs of each row. Both dip where the sun rises and sets.
const FAR_ROOF_LIMIT =
  "M0 650 300 620 500 580 640 630 690 668 830 668 880 590 1000 540 1120 580 1166 668 1310 668 1400 660 1520 640 1640 600 1760 630 2000 650";
const LOW_ROOF_LIMIT =
  "M0 680 500 660 720 696 840 692 1000 650 1160 692 1300 696 1500 660 2000 680";

const MIDDLE_TOWERS: Tower[] = [
  { x: 396, width: 36, roofY: 624, setbackCount: 1 },
  { x: 486, width: 40, roofY: 572, setbackCount: 2 },
  { x: 590, width: 34, roofY: 606 },
  { x: 868, width: 30, roofY: 618, setbackCount: 1 },
  { x: 950, width: 36, roofY: 540, setbackCount: 2 },
  { x: 1030, width: 30, roofY: 566 },
  { x: 1104, width: 36, roofY: 556, setbackCount: 2 },
  { x: 1146, width: 24, roofY: 628, setbackCount: 1 },
  { x: 1580, width: 34, roofY: 630, setbackCount: 1 },
  { x: 1650, width: 36, roofY: 606 },
];

const GLASS_TOWERS: Tower[] = [
  { x: 536, width: 46, roofY: 596, isBanded: true },
  { x: 912, width: 42, roofY: 574, setbackCount: 1, isBanded: true },
  { x: 1064, width: 46, roofY: 536, isBanded: true },
];

const LIMESTONE_TOWERS: Tower[] = [
  { x: 440, width: 50, roofY: 640, setbackCount: 2 },
  { x: 630, width: 44, roofY: 646, setbackCount: 1 },
  { x: 764, width: 40, roofY: 696, setbackCount: 1 },
  { x: 872, width: 40, roofY: 664, setbackCount: 1 },
  { x: 992, width: 72, roofY: 512, setbackCount: 3 },
  { x: 1122, width: 44, roofY: 622, setbackCount: 1 },
  { x: 1262, width: 50, roofY: 716 },
  { x: 1544, width: 52, roofY: 676, setbackCount: 1 },
];

const TERRACOTTA_TOWERS: Tower[] = [
  { x: 574, width: 46, roofY: 676, setbackCount: 1 },
  { x: 700, width: 54, roofY: 704 },
  { x: 798, width: 34, roofY: 714 },
  { x: 938, width: 44, roofY: 634, setbackCount: 2 },
  { x: 1052, width: 46, roofY: 648, setbackCount: 1 },
  { x: 1222, width: 40, roofY: 698, setbackCount: 1 },
];

export const DOWNTOWN_ROWS = [
  { towers: GLASS_TOWERS, material: glass },
  { towers: LIMESTONE_TOWERS, material: limestone },
  { towers: TERRACOTTA_TOWERS, material: terracotta },
];

const SPIRE =
  "M978 513Q978 500 982 496Q982 486 986 482Q987 472 990.6 467L992 437 993.4 467Q997 472 998 482Q1002 486 1002 496Q1006 500 1006 513";
const SPIRE_LEFT_FACE =
  "M978 513Q978 500 982 496Q982 486 986 482Q987 472 990.6 467L992 437 995.5 513";
const SPIRE_WINDOWS = `M982 510 984.5 501 987 510 M989.5 509 992 499 994.5 509 M997 510 999.5 501 1002 510
  M986 496 988.5 487 990.5 495 M993.5 495 995.5 487 998 496 M990 483 992 473 994 483`;
const GLASS_CROWNS =
  "M1041 537 1041 524 1069.5 500 1087 514 1087 537 M513 597 513 574 541.5 584 559 597 M908 575 909 544 910.5 575";
const GLASS_CROWN_LEFT_FACES =
  "M1041 537 1041 524 1069.5 500 1069.5 537 M513 597 513 574 541.5 584 541.5 597";
const COPPER_ROOFS = `M1104 623 1121 596 1122 584 1123 596 1140 623 M924 635Q926 620 937 617L938 606 939 617Q950 620 952 635
  M612 647 630 620 648 647 M1033 649 1038 640 1066 640 1071 649`;
const COPPER_LEFT_FACES = `M1104 623 1122 594 1126 623 M924 635Q926 620 938 617Q942 624 941 635 M612 647 630 620 634 647
  M1033 649 1038 640 1055 640 1056 649`;

function createRoofline(canvas: Canvas, limitPath: string): Outline {
  const limit = parseOutline(limitPath);
  const random = createRandom(limitPath);
  const edges = scatterPositions(random, -30, STAGE_WIDTH + 60, canvas.isGlance ? 56 : 130);
  const roofs = edges.flatMap((left, index) => {
    const right = edges[index + 1] ?? left;
    const top = Math.max(getLineY(limit, left), getLineY(limit, right));
    const y = top + random() * Math.max(14, 676 - top);
    return [
      { x: left, y },
      { x: right, y },
    ];
  });
  return snapOutline(canvas, closeLine(roofs, QUAY_Y));
}

function drawStreetHaze(canvas: Canvas, top: number, opacity: number): void {
  canvas.fill(
    createRect(0, top, STAGE_WIDTH, QUAY_Y - top),
    createVerticalGradient(top, QUAY_Y, createFadeStops(SLOTS.haze, [0, opacity])),
  );
}

export function drawFarSkyline(canvas: Canvas): void {
  canvas.addLayer({ opacities: [bindOpacity("darkness", 0.5, 1)] }, () =>
    canvas.fill(
      createRect(0, 480, STAGE_WIDTH, 220),
      createVerticalGradient(480, 690, createFadeStops(MATERIALS.skyglow.lit, [0, 0.08, 0.34])),
    ),
  );
  canvas.fill(
    createRoofline(canvas, FAR_ROOF_LIMIT),
    createVerticalGradient(600, 800, [farTowers.mid, SLOTS.haze]),
  );
}

export function drawMiddleSkyline(canvas: Canvas): void {
  drawTowers(canvas, MIDDLE_TOWERS, middleTowers);
  canvas.fill(createRoofline(canvas, LOW_ROOF_LIMIT), middleTowers.mid);
  drawStreetHaze(canvas, 650, 0.5);
  if (!canvas.isGlance) drawLitWindows(canvas, MIDDLE_TOWERS, 0.12, 0.45);
}

export function drawDowntown(canvas: Canvas): void {
  canvas.fill(parseOutlines(GLASS_CROWNS), glass.right);
  canvas.fill(parseOutlines(GLASS_CROWN_LEFT_FACES), glass.left);
  canvas.fill(parseOutlines(SPIRE), limestone.right);
  canvas.fill(parseOutlines(SPIRE_LEFT_FACE), limestone.left);
  canvas.fill(parseOutlines(SPIRE_WINDOWS), glass.shade);
  for (const { towers, material } of DOWNTOWN_ROWS) {
    drawTowers(canvas, towers, material);
    drawGlazing(canvas, towers);
    drawLitWindows(canvas, towers, 0.3, 0.92);
  }
  canvas.fill(parseOutlines(COPPER_ROOFS), copper.right);
  canvas.fill(parseOutlines(COPPER_LEFT_FACES), copper.left);
  canvas.addLayer({ opacities: LAMP_OPACITIES }, () => {
    drawGlow(canvas, { x: 992, y: 498, radius: 54, opacity: 0.6 });
    canvas.fill(parseOutlines(SPIRE_WINDOWS), SLOTS.lampCore);
  });
  drawStreetHaze(canvas, 680, 0.26);
}

/** The park along the far bank. */
export function drawWaterfront(canvas: Canvas): void {
  const random = createRandom("waterfront");
  const gaps = scatterPositions(random, -30, STAGE_WIDTH + 30, canvas.isGlance ? 70 : 170);
  const treetops = gaps.flatMap((x, index) => {
    const y = QUAY_Y - 11 - 4 * Math.sin(x / 23) - random(0, 4);
    const width = (gaps[index + 1] ?? x) - x;
    return [{ x, y }, createControl(x + width / 2, y - Math.min(12, width * 0.7))];
  });
  canvas.fill(
    snapOutline(canvas, closeLine(treetops, QUAY_Y)),
    createVerticalGradient(QUAY_Y - 22, QUAY_Y, [farTrees.lit, farTrees.shade]),
  );
  canvas.fill(createRect(0, QUAY_Y - 3, STAGE_WIDTH, 4), limestone.mid);
  if (canvas.isGlance) return;
  const streetLights = scatterPositions(random, 0, STAGE_WIDTH, 150).map((x, index) =>
    createDiamond(x, index % 2 === 0 ? QUAY_Y - 7 : random(700, 742), random(1, 1.7)),
  );
  canvas.addLayer({ opacities: LAMP_OPACITIES }, () => canvas.fill(streetLights, SLOTS.lamp));
}
