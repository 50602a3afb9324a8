// A lighthouse on a chalk headland, above a cove whose sand and pools the ebb uncovers.
import { drawTidalSea } from "../kit/tidalSea";
import type { Landscape } from "../landscape";
import { drawBeach, drawTidePools, SHORE } from "./coastal/beach";
import { drawMooredBoat } from "./coastal/boat";
import { drawDune } from "./coastal/dune";
import { drawHeadland } from "./coastal/headland";
import { drawGulls, drawSailboat, drawWhale } from "./coastal/life";
import { drawBeam, drawCottages, drawLighthouse } from "./coastal/lighthouse";
import { drawDistantCapes, drawDistantForest, drawMainland } from "./coastal/mainland";
import { HORIZON_Y, MATERIALS } from "./coastal/materials";

export const coastal: Landscape = {
  materials: MATERIALS,
  horizonY: HORIZON_Y,
  subject: { x: 800, y: 442, width: 400, height: 462 },
  draw(canvas) {
    drawDistantCapes(canvas);
    drawBeach(canvas);
    drawTidePools(canvas);
    drawTidalSea(canvas, SHORE);
    drawSailboat(canvas);
    drawWhale(canvas);
    drawDistantForest(canvas);
    drawHeadland(canvas);
    drawMainland(canvas);
    drawMooredBoat(canvas);
    drawCottages(canvas);
    drawLighthouse(canvas);
    drawBeam(canvas);
    drawGulls(canvas);
    drawDune(canvas);
  },
};
