import { Resvg } from "@resvg/resvg-js";
import { wcagContrast, wcagLuminance } from "culori";
import { formatDrawingSvg } from "@/dev/contactSheets/svg";

/** Rasterizes `region` of a picture at one pixel per point, and returns its 0xrrggbb colors. */
export function renderPixels({ drawing, palette, numbers }, region = { x: 0, y: 0, ...drawing }) {
  const [x, y, width, height] = [region.x, region.y, region.width, region.height].map(Math.floor);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${x} ${y} ${width} ${height}">${formatDrawingSvg(drawing, palette, numbers)}</svg>`;
  const { pixels } = new Resvg(svg, {
    background: "#000",
    font: { loadSystemFonts: false },
  }).render();
  return new Uint32Array(width * height).map((_, index) => pixels.readUIntBE(index * 4, 3));
}

function formatPixel(color) {
  return `#${color.toString(16).padStart(6, "0")}`;
}

export function getPixelLuminance(color) {
  return wcagLuminance(formatPixel(color));
}

/** Returns the lowest WCAG contrast ratio between white and any of `pixels`. */
export function getMinWhiteContrast(pixels) {
  return Math.min(
    ...[...new Set(pixels)].map((color) => wcagContrast("white", formatPixel(color))),
  );
}
