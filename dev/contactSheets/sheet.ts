import type { SceneId } from "@/almanac/sceneId";
import type { Rect } from "@/scenes/drawing";
import { getSceneNumbers } from "@/scenes/numbers";
import { getScenePalette } from "@/scenes/palette";
import { getSceneDrawing } from "@/scenes/sceneDrawing";
import {
  createSampleMoment,
  SAMPLE_FRAMES,
  SAMPLE_LATITUDE,
  type SampleConditions,
  type SampleCrop,
} from "./samples";
import { formatDrawingSvg } from "./svg";

export interface Cell extends SampleConditions {
  sceneId: SceneId;
  crop: SampleCrop;
}

const GAP = 10;

export function formatCellSvg(cell: Cell, idPrefix?: string): string {
  const moment = createSampleMoment(cell);
  return formatDrawingSvg(
    getSceneDrawing(cell.sceneId, SAMPLE_FRAMES[cell.crop]),
    getScenePalette(cell.sceneId, moment, SAMPLE_LATITUDE),
    getSceneNumbers(moment, SAMPLE_LATITUDE),
    idPrefix,
  );
}

function formatRegionOutline({ x, y, width, height }: Rect): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="none" stroke="#fff" stroke-dasharray="4"/>`;
}

/** Lays `cells` out in rows that wrap at `maxWidth` points. */
export function formatSheetSvg(cells: Cell[], maxWidth: number, showsTextRegions: boolean): string {
  let x = GAP;
  let y = GAP;
  let sheetWidth = 0;
  let sheetHeight = 0;
  const groups = cells.map((cell, index) => {
    const { width, height, textRegions = [] } = SAMPLE_FRAMES[cell.crop];
    if (x > GAP && x + width > maxWidth) {
      x = GAP;
      y = sheetHeight;
    }
    const outlines = showsTextRegions ? textRegions.map(formatRegionOutline).join("") : "";
    const group = `<g transform="translate(${x} ${y})">${formatCellSvg(cell, `cell${index}`)}${outlines}</g>`;
    x += width + GAP;
    sheetWidth = Math.max(sheetWidth, x);
    sheetHeight = Math.max(sheetHeight, y + height + GAP);
    return group;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sheetWidth}" height="${sheetHeight}">${groups.join("")}</svg>`;
}
