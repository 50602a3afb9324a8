import type { Rect } from "@/scenes/drawing";
import { getSamplePicture, SAMPLE_FRAMES, type Sample } from "./samples";
import { formatDrawingSvg } from "./svg";

const GAP = 10;

function formatSampleSvg(sample: Sample, idPrefix: string): string {
  const { drawing, palette, numbers } = getSamplePicture(sample);
  return formatDrawingSvg(drawing, palette, numbers, idPrefix);
}

function formatRegionOutline({ x, y, width, height }: Rect): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="none" stroke="#fff" stroke-dasharray="4"/>`;
}

/** Lays `samples` out in rows that wrap at `maxWidth` points. */
export function formatSheetSvg(
  samples: Sample[],
  maxWidth: number,
  showsTextRegions: boolean,
): string {
  let x = GAP;
  let y = GAP;
  let sheetWidth = 0;
  let sheetHeight = 0;
  const groups = samples.map((sample, index) => {
    const { width, height, textRegion } = SAMPLE_FRAMES[sample.crop];
    if (x > GAP && x + width > maxWidth) {
      x = GAP;
      y = sheetHeight;
    }
    const outline = showsTextRegions && textRegion ? formatRegionOutline(textRegion) : "";
    const group = `<g transform="translate(${x} ${y})">${formatSampleSvg(sample, `sample${index}`)}${outline}</g>`;
    x += width + GAP;
    sheetWidth = Math.max(sheetWidth, x);
    sheetHeight = Math.max(sheetHeight, y + height + GAP);
    return group;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sheetWidth}" height="${sheetHeight}">${groups.join("")}</svg>`;
}
