// A snowy horn mirrored in a still lake, with a log cabin and its jetty on a wooded point.
import { createMirrorCanvas } from "../kit/mirror";
import type { Landscape } from "../landscape";
import { drawCabin, drawCabinSmoke, drawJetty, drawMirroredLamplight } from "./lake/cabin";
import { drawCanoe, drawDucks } from "./lake/life";
import { FAR_SHORE_Y, HORIZON_Y, ISLET_Y, MATERIALS, POINT_Y } from "./lake/materials";
import { drawMountains } from "./lake/mountains";
import { drawNearBank } from "./lake/nearBank";
import { drawFarShore, drawIslet, drawWoodedPoint } from "./lake/shores";
import { drawMirroredSky, drawWaterSurface } from "./lake/water";

export const lake: Landscape = {
  materials: MATERIALS,
  horizonY: HORIZON_Y,
  subject: { x: 800, y: 440, width: 400, height: 470 },
  draw(canvas) {
    drawMirroredSky(canvas);
    drawMountains(createMirrorCanvas(canvas, FAR_SHORE_Y, 0.86));
    drawFarShore(createMirrorCanvas(canvas, FAR_SHORE_Y));
    drawIslet(createMirrorCanvas(canvas, ISLET_Y));
    const pointMirror = createMirrorCanvas(canvas, POINT_Y, 0.9);
    drawWoodedPoint(pointMirror);
    drawCabin(pointMirror);
    drawJetty(pointMirror);
    drawWaterSurface(canvas);
    drawMirroredLamplight(canvas);

    drawMountains(canvas);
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
