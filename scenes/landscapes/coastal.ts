// A lighthouse on an arched headland, above a cove whose sand and pools the ebb uncovers.
import { drawTidalSea } from "../kit/tidalSea";
import type { Landscape } from "../landscape";
import { drawBeach, drawTidePools, SHORE } from "./coastal/beach";
import { drawDune } from "./coastal/dune";
import { drawFootbridge, drawHeadland } from "./coastal/headland";
import { drawGulls, drawSailboat, drawWhale } from "./coastal/life";
import { drawBeam, drawKeepersHouse, drawLighthouse } from "./coastal/lighthouse";
import { drawDistantCapes, drawMainland } from "./coastal/mainland";
import { HORIZON_Y, MATERIALS } from "./coastal/materials";
import { drawIntertidalRock, drawSeaStacks } from "./coastal/seaStacks";

export const coastal: Landscape = {
  materials: MATERIALS,
  horizonY: HORIZON_Y,
  subject: { x: 850, y: 452, width: 300, height: 470 },
  draw(canvas) {
    drawDistantCapes(canvas);
    drawBeach(canvas);
    drawTidePools(canvas);
    drawTidalSea(canvas, SHORE);
    drawSailboat(canvas);
    drawWhale(canvas);
    drawIntertidalRock(canvas);
    drawMainland(canvas);
    drawSeaStacks(canvas);
    drawHeadland(canvas);
    drawFootbridge(canvas);
    drawKeepersHouse(canvas);
    drawLighthouse(canvas);
    drawBeam(canvas);
    drawGulls(canvas);
    drawDune(canvas);
  },
};
