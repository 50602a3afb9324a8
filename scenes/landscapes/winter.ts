// A snowed-in hamlet around its church, above a frozen pond, between spruces heavy with snow.
import type { Landscape } from "../landscape";
import { drawAurora } from "./winter/aurora";
import { drawLowerChalets, drawUpperChalets } from "./winter/chalets";
import { drawChurch } from "./winter/church";
import { drawFells } from "./winter/fells";
import { drawLane } from "./winter/lane";
import { drawFox, drawSkater } from "./winter/life";
import { HORIZON_Y, MATERIALS } from "./winter/materials";
import { drawNearDrifts } from "./winter/nearDrifts";
import { drawPond } from "./winter/pond";
import { drawChurchHill, drawSnowfield } from "./winter/snowfields";

export const winter: Landscape = {
  materials: MATERIALS,
  horizonY: HORIZON_Y,
  subject: { x: 800, y: 452, width: 400, height: 470 },
  drawSky: drawAurora,
  draw(canvas) {
    drawFells(canvas);
    drawChurch(canvas);
    drawUpperChalets(canvas);
    drawChurchHill(canvas);
    drawLowerChalets(canvas);
    drawSnowfield(canvas);
    drawPond(canvas);
    drawLane(canvas);
    drawSkater(canvas);
    drawFox(canvas);
    drawNearDrifts(canvas);
  },
};
