// A snowy horn mirrored in a still lake, with a log cabin and its jetty on a wooded point.
import { createReflectionCanvas } from "../kit/reflection";
import { drawGlitter } from "../kit/water";
import type { Landscape } from "../landscape";
import { drawCabin, drawCabinSmoke, drawJetty, drawMirroredLamplight } from "./lake/cabin";
import { drawCanoe, drawDucks } from "./lake/life";
import { FAR_SHORE_Y, HORIZON_Y, ISLET_Y, JETTY_Y, MATERIALS, POINT_Y } from "./lake/materials";
import { drawFarRidge, drawHorn, drawSideRanges, drawValleyMist } from "./lake/mountains";
import { drawNearBank } from "./lake/nearBank";
import { drawFarShore, drawIslet, drawWoodedPoint } from "./lake/shores";
import { drawMirroredSky, drawWaterSurface } from "./lake/water";

export const lake: Landscape = {
  materials: MATERIALS,
  horizonY: HORIZON_Y,
  subject: { x: 800, y: 432, width: 400, height: 474 },
  draw(canvas) {
    const farReflection = createReflectionCanvas(canvas, FAR_SHORE_Y);
    const nearReflection = createReflectionCanvas(canvas, POINT_Y);
    drawMirroredSky(canvas);
    drawFarRidge(farReflection);
    if (!canvas.isGlance) drawSideRanges(farReflection);
    drawHorn(farReflection);
    drawFarShore(farReflection);
    drawGlitter(canvas, 778, 930);
    drawIslet(createReflectionCanvas(canvas, ISLET_Y));
    drawWoodedPoint(nearReflection);
    drawCabin(nearReflection);
    drawJetty(createReflectionCanvas(canvas, JETTY_Y));
    drawWaterSurface(canvas);
    drawMirroredLamplight(canvas);

    drawFarRidge(canvas);
    drawSideRanges(canvas);
    drawHorn(canvas);
    drawValleyMist(canvas);
    drawFarShore(canvas);
    drawIslet(canvas);
    drawWoodedPoint(canvas);
    drawCabin(canvas);
    drawJetty(canvas);
    drawCabinSmoke(canvas);
    drawCanoe(canvas);
    drawDucks(canvas);
    drawNearBank(canvas);
  },
};
