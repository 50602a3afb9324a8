import type { Canvas } from "@/scenes/canvas";
import { LAMP_OPACITIES } from "@/scenes/kit/bindings";
import type { Rect } from "@/scenes/drawing";
import type { Outline } from "@/scenes/kit/outline";
import { createSolid } from "@/scenes/kit/paint";
import { createRect } from "@/scenes/kit/primitives";
import { createRandom } from "@/scenes/kit/random";
import { snapOutline } from "@/scenes/kit/snap";
import { SLOTS, type Material } from "@/scenes/materials";
import { QUAY_Y } from "./materials";

/** A tower seen from a corner, standing on the far bank. */
export interface Tower {
  x: number;
  width: number;
  roofY: number;
  /** How many times the tower narrows below its roof. */
  setbackCount?: number;
  /** Windows run in horizontal bands instead of vertical bays. */
  isBanded?: boolean;
}

/** The position of the near corner across a tower. */
const CORNER_FRACTION = 0.62;
const BAY_WIDTH = 6.4;
const FLOOR_HEIGHT = 7.7;
/** The waterfront hides everything below this line. */
const LOWEST_WINDOW_Y = 738;
/** Below this scale, rounding to whole points would distort a window. */
const MIN_SNAP_SCALE = 0.7;

/** Returns the blocks of a tower from the top down. */
function listBlocks({ x, width, roofY, setbackCount = 0 }: Tower): Rect[] {
  const getTop = (index: number) => roofY + width * 0.24 * index ** 1.7;
  return Array.from({ length: setbackCount + 1 }, (_, index) => {
    const blockWidth = width * 0.76 ** (setbackCount - index);
    const bottom = index === setbackCount ? QUAY_Y : getTop(index + 1);
    return {
      x: x - blockWidth / 2,
      y: getTop(index),
      width: blockWidth,
      height: bottom - getTop(index),
    };
  });
}

/** Returns the starts of the equal cells, about `size` long, that fill `length` inside a margin. */
function listCells(start: number, length: number, size: number): number[] {
  const count = Math.max(0, Math.floor((length - 3) / size));
  const margin = (length - (count - 0.55) * size) / 2;
  return Array.from({ length: count }, (_, index) => start + margin + index * size);
}

function filterVisibleTowers(canvas: Canvas, towers: Tower[]): Tower[] {
  return towers.filter(({ x, width }) => canvas.isInView(x, width / 2));
}

/** Draws two shapes. Towers that overlap belong in separate calls. */
export function drawTowers(canvas: Canvas, towers: Tower[], material: Material): void {
  const blocks = filterVisibleTowers(canvas, towers).flatMap(listBlocks);
  const createFaces = (fraction: number) =>
    blocks.map(({ x, y, width, height }) => createRect(x, y, width * fraction, height + 1));
  canvas.fill(createFaces(1), material.right);
  canvas.fill(createFaces(CORNER_FRACTION), material.left);
}

/** Draws one shape: the bays or bands of unlit windows. */
export function drawGlazing(canvas: Canvas, towers: Tower[]): void {
  const spacing = canvas.isGlance ? 1.6 : 1;
  const strips = filterVisibleTowers(canvas, towers).flatMap((tower) =>
    listBlocks(tower).flatMap(({ x, y, width, height }) =>
      tower.isBanded
        ? listCells(y, Math.min(height, LOWEST_WINDOW_Y - y), FLOOR_HEIGHT * spacing).map(
            (floorY) => createRect(x + 1.5, floorY, width - 3, 3.6),
          )
        : listCells(x, width, BAY_WIDTH * spacing).map((bayX) =>
            createRect(bayX, y + 4, 2.8, height - 5),
          ),
    ),
  );
  canvas.fill(strips, createSolid(SLOTS.water, 0.3));
}

function createLitWindows(tower: Tower, litFraction: number): Outline[] {
  const random = createRandom(tower.x);
  return listBlocks(tower).flatMap(({ x, y, width, height }) =>
    listCells(y, Math.min(height, LOWEST_WINDOW_Y - y), FLOOR_HEIGHT).flatMap((floorY) => {
      // Some floors are busy and others are empty.
      const threshold = litFraction * 3 * random() ** 2;
      return listCells(x, width, BAY_WIDTH)
        .filter(() => random() < threshold)
        .map((bayX) =>
          tower.isBanded
            ? createRect(bayX - 1.4, floorY, 5.6, 3.2)
            : createRect(bayX, floorY, 2.8, 4),
        );
    }),
  );
}

/** Draws one shape after dark. */
export function drawLitWindows(
  canvas: Canvas,
  towers: Tower[],
  litFraction: number,
  opacity: number,
): void {
  const windows = filterVisibleTowers(canvas, towers).flatMap((tower) =>
    createLitWindows(tower, canvas.isGlance ? litFraction / 2 : litFraction),
  );
  const panes =
    canvas.scale > MIN_SNAP_SCALE ? windows.map((pane) => snapOutline(canvas, pane)) : windows;
  canvas.addLayer({ opacities: LAMP_OPACITIES }, () =>
    canvas.fill(panes, createSolid(SLOTS.lamp, opacity)),
  );
}
