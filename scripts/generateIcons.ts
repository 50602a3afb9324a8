/** Renders the icons and the splash image into assets/. Run with `npm run icons`. */
import { writeFileSync } from "node:fs";
import path from "node:path";

import { Resvg } from "@resvg/resvg-js";

import { drawBackground, drawForeground, drawMonochromeMark } from "./icons/artwork";

const ICON_VIEW_BOX = "0 0 1024 1024";
/** Android displays only the central two thirds of an adaptive icon layer. */
const ADAPTIVE_VIEW_BOX = "-256 -256 1536 1536";

function writePng(fileName: string, sizePx: number, viewBox: string, content: string): void {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${content}</svg>`;
  const renderer = new Resvg(svg, { fitTo: { mode: "width", value: sizePx } });
  writeFileSync(path.join(__dirname, "../assets", fileName), renderer.render().asPng());
}

const squareIcon = drawBackground() + drawForeground();
const roundIcon = `<clipPath id="disc"><circle cx="512" cy="512" r="512"/></clipPath>
  <g clip-path="url(#disc)">${squareIcon}</g>`;

writePng("icon.png", 1024, ICON_VIEW_BOX, squareIcon);
writePng("splash.png", 768, ICON_VIEW_BOX, roundIcon);
writePng("favicon.png", 96, ICON_VIEW_BOX, roundIcon);
writePng("adaptive-background.png", 432, ADAPTIVE_VIEW_BOX, drawBackground());
writePng("adaptive-foreground.png", 432, ADAPTIVE_VIEW_BOX, drawForeground());
writePng("adaptive-monochrome.png", 432, ADAPTIVE_VIEW_BOX, drawMonochromeMark());
