// A lifeguard hut under leaning palms, and a pier whose piles stand on the flats at low water.
import { drawTidalSea } from "../kit/tidalSea";
import type { Landscape } from "../landscape";
import { drawBeachGear } from "./beach/beachGear";
import { drawBluff, drawLeaningPalms, drawNearDune } from "./beach/dunes";
import { drawHut } from "./beach/hut";
import { drawIslands, drawPalmPoint } from "./beach/islands";
import { drawPelicans, drawSandpipers } from "./beach/life";
import { HORIZON_Y, MATERIALS, SHORE } from "./beach/materials";
import { drawPier, drawPierLamps } from "./beach/pier";
import { drawDrySand, drawFlats } from "./beach/sand";

export const beach: Landscape = {
  materials: MATERIALS,
  horizonY: HORIZON_Y,
  subject: { x: 800, y: 446, width: 400, height: 476 },
  draw(canvas) {
    drawIslands(canvas);
    drawFlats(canvas);
    drawDrySand(canvas);
    drawTidalSea(canvas, SHORE);
    drawPalmPoint(canvas);
    drawPelicans(canvas);
    drawPier(canvas);
    drawPierLamps(canvas);
    drawSandpipers(canvas);
    drawBluff(canvas);
    drawBeachGear(canvas);
    drawLeaningPalms(canvas);
    drawHut(canvas);
    drawNearDune(canvas);
  },
};
