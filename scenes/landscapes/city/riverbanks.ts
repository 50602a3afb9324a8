import type { Canvas } from "@/scenes/canvas";
import { LAMP_OPACITIES } from "@/scenes/kit/bindings";
import { drawFoliage, type Foliage } from "@/scenes/kit/foliage";
import { drawWindows } from "@/scenes/kit/lamps";
import { parseOutlines, transformPath, type Outline } from "@/scenes/kit/outline";
import { createFadeStops, createSolid, createVerticalGradient } from "@/scenes/kit/paint";
import { createEllipse, createRect } from "@/scenes/kit/primitives";
import { createRandom } from "@/scenes/kit/random";
import { SLOTS } from "@/scenes/materials";
import { MATERIALS } from "./materials";

const { brick, masonry, stucco, slate, copper, trees, whitePaint, iron } = MATERIALS;

interface Townhouse {
  left: number;
  width: number;
  floorCount: number;
  /** A brick house has a stepped gable; a stone house has a mansard roof. */
  isBrick?: boolean;
}

const STREET_Y = 850;
const FLOOR_HEIGHT = 21;

const TOWNHOUSES: Townhouse[] = [
  { left: -6, width: 78, floorCount: 6 },
  { left: 72, width: 52, floorCount: 5, isBrick: true },
  { left: 124, width: 84, floorCount: 5 },
  { left: 208, width: 48, floorCount: 5, isBrick: true },
  { left: 256, width: 68, floorCount: 4 },
  { left: 324, width: 52, floorCount: 4, isBrick: true },
  { left: 1884, width: 50, floorCount: 4, isBrick: true },
  { left: 1934, width: 72, floorCount: 5 },
];

// Drawn 100 units wide, from the left end of the eaves.
const STEPPED_GABLE =
  "M0 1 0-8 14-8 14-17 28-17 28-26 40-26 40-34 60-34 60-26 72-26 72-17 86-17 86-8 100-8 100 1";
const MANSARD = "M-3 2 8-20 18-22 18-32 27-32 27-23 76-23 76-30 84-30 84-22 92-20 103 2";

// The railway station, drawn around the base of its clock tower.
const STATION = { x: 1716, y: STREET_Y };
const STATION_WALLS = "M-17 0-16-150-20-154-20-190 20-190 20-154 16-150 17-70 170-70 170 0";
const STATION_ROOFS = "M-24-189Q-8-204-1-236L0-250 1-236Q8-204 24-189 M16-69 16-94 160-94 172-69";
const STATION_SHADOWS =
  "M8 0 8-150 11-154 11-190 20-190 20-154 16-150 17-70 170-70 170-65 24-65 24 0 M-20-154 11-154 8-147-16-147";
const STATION_WINDOW = "M-8-14-8-46Q0-62 8-46L8-14";
const STATION_TOWER_DETAILS =
  "M-5.4-180-3.6-180-3.6-172 2-169 1-167.6-5.4-171 M-7-136-2-136-2-116-7-116 M-7-100-2-100-2-80-7-80";

const QUAYS = "M0 848 470 848 476 868 0 868 M1530 848 2000 848 2000 868 1524 868";
const QUAY_REFLECTIONS =
  "M0 864 476 864 462 880 440 886 452 894 380 904 392 914 330 930 0 950 M1524 864 2000 864 2000 950 1670 930 1610 914 1622 904 1550 894 1560 886 1538 880";

const QUAY_TREES: Foliage[] = [
  { x: 120, y: 830, width: 60, height: 48 },
  { x: 392, y: 808, width: 76, height: 88 },
  { x: 438, y: 828, width: 56, height: 50 },
  { x: 1562, y: 826, width: 58, height: 54 },
  { x: 1606, y: 806, width: 72, height: 92 },
  { x: 1664, y: 822, width: 70, height: 62 },
  { x: 1866, y: 824, width: 62, height: 58 },
];

function getEavesY({ floorCount }: Townhouse): number {
  return STREET_Y - floorCount * FLOOR_HEIGHT - 4;
}

function createWall(house: Townhouse): Outline {
  return createRect(house.left, getEavesY(house), house.width, STREET_Y - getEavesY(house));
}

function createRoof(house: Townhouse): Outline[] {
  const placement = { x: house.left, y: getEavesY(house), scaleX: house.width / 100 };
  return transformPath(house.isBrick ? STEPPED_GABLE : MANSARD, placement);
}

function createWindows(house: Townhouse): Outline[] {
  const bayCount = Math.round(house.width / 17);
  return Array.from({ length: bayCount * house.floorCount }, (_, index) => {
    const x = house.left + (house.width * ((index % bayCount) + 0.7)) / (bayCount + 0.4);
    return createRect(
      x - 3,
      getEavesY(house) + 7 + Math.floor(index / bayCount) * FLOOR_HEIGHT,
      6,
      11,
    );
  });
}

/** The shadows under the eaves, above the ground floor and along the party wall. */
function createWallShadows(house: Townhouse): Outline[] {
  const { left, width } = house;
  const eavesY = getEavesY(house);
  return [
    createRect(left, eavesY + 1, width, house.isBrick ? 1.5 : 4),
    createRect(left, STREET_Y - FLOOR_HEIGHT - 2, width, FLOOR_HEIGHT + 2),
    createRect(left + width - 5, eavesY, 5, STREET_Y - eavesY),
  ];
}

function drawStation(canvas: Canvas): void {
  const windows = [44, 72, 100, 128].flatMap((offset) =>
    transformPath(STATION_WINDOW, { x: STATION.x + offset, y: STREET_Y }),
  );
  canvas.fill(transformPath(STATION_WALLS, STATION), masonry.lit);
  canvas.fill(transformPath(STATION_SHADOWS, STATION), createSolid(SLOTS.shadow, 0.24));
  canvas.fill(transformPath(STATION_ROOFS, STATION), copper.mid);
  drawWindows(canvas, windows, iron.lit);
  drawWindows(canvas, [createEllipse(STATION.x - 4.5, STREET_Y - 172, 11)], whitePaint.lit);
  canvas.fill(transformPath(STATION_TOWER_DETAILS, STATION), iron.lit);
}

/** The old quarter and the station at the ends of the bridge, which only wide crops show. */
export function drawRiverbanks(canvas: Canvas): void {
  const houses = TOWNHOUSES.filter(({ left, width }) =>
    canvas.isInView(left + width / 2, width * 0.55),
  );
  const brickHouses = houses.filter((house) => house.isBrick);
  const stoneHouses = houses.filter((house) => !house.isBrick);
  const litWindows = houses.flatMap((house) => {
    const random = createRandom(house.left);
    return createWindows(house).filter(() => random() < 0.4);
  });
  canvas.fill(
    stoneHouses.map(createWall),
    createVerticalGradient(720, STREET_Y, [masonry.lit, masonry.mid]),
  );
  canvas.fill(stoneHouses.filter((_, index) => index % 2 === 1).map(createWall), stucco.lit);
  canvas.fill(stoneHouses.flatMap(createRoof), slate.mid);
  canvas.fill(
    [...brickHouses.map(createWall), ...brickHouses.flatMap(createRoof)],
    createVerticalGradient(720, STREET_Y, [brick.lit, brick.shade]),
  );
  canvas.fill(houses.flatMap(createWallShadows), createSolid(SLOTS.shadow, 0.2));
  canvas.fill(houses.flatMap(createWindows), slate.mid);
  canvas.addLayer({ opacities: LAMP_OPACITIES }, () => canvas.fill(litWindows, SLOTS.lamp));
  drawStation(canvas);
  drawFoliage(canvas, QUAY_TREES, trees);
  canvas.fill(parseOutlines(QUAYS), masonry.shade);
  canvas.fill(
    parseOutlines(QUAY_REFLECTIONS),
    createVerticalGradient(864, 940, createFadeStops(SLOTS.shadow, [0.45, 0])),
  );
}
