// A steel arch carries the railway over a river, below a skyline that rises to one stepped spire.
import { createReflectionCanvas } from "../kit/reflection";
import { drawGlitter } from "../kit/water";
import type { Landscape } from "../landscape";
import { drawBridge, drawBridgeLights, drawBridgeReflection } from "./city/bridge";
import { drawFerrisWheel } from "./city/ferrisWheel";
import { drawFerry, drawTrain } from "./city/life";
import { BRIDGE_WATER_Y, HORIZON_Y, MATERIALS, QUAY_Y } from "./city/materials";
import { drawPromenade } from "./city/promenade";
import { drawMirroredLights, drawRiver, drawRiverSurface } from "./city/river";
import { drawRiverbanks } from "./city/riverbanks";
import { drawDowntown, drawFarSkyline, drawMiddleSkyline, drawWaterfront } from "./city/skyline";

export const city: Landscape = {
  materials: MATERIALS,
  horizonY: HORIZON_Y,
  subject: { x: 800, y: 436, width: 400, height: 474 },
  draw(canvas) {
    drawFarSkyline(canvas);
    drawMiddleSkyline(canvas);
    drawDowntown(canvas);
    drawFerrisWheel(canvas);
    drawWaterfront(canvas);
    drawRiver(canvas);
    drawBridgeReflection(createReflectionCanvas(canvas, BRIDGE_WATER_Y));
    drawRiverSurface(canvas);
    drawGlitter(canvas, QUAY_Y, 930);
    drawMirroredLights(canvas);
    drawTrain(canvas);
    drawBridge(canvas);
    drawBridgeLights(canvas);
    drawRiverbanks(canvas);
    drawFerry(canvas);
    drawPromenade(canvas);
  },
};
