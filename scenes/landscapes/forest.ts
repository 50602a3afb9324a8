// A waterfall among misty ridges of firs. Its stream winds through a clearing with a camp and deer.
import type { Landscape } from "../landscape";
import { drawCampfire, drawTent } from "./forest/camp";
import { drawClearing, drawFallenLog, drawForestEdge } from "./forest/clearing";
import { drawLowerCliff, drawUpperCliff } from "./forest/cliff";
import { drawDeer, drawSongbirds } from "./forest/life";
import { HORIZON_Y, MATERIALS } from "./forest/materials";
import { drawMistyRidges, drawSunbeams, drawWoodedSlopes } from "./forest/ridges";
import { drawStream } from "./forest/stream";
import { drawUndergrowth } from "./forest/undergrowth";
import { drawLowerFall, drawUpperFall } from "./forest/waterfall";

export const forest: Landscape = {
  materials: MATERIALS,
  horizonY: HORIZON_Y,
  subject: { x: 800, y: 446, width: 400, height: 466 },
  draw(canvas) {
    drawMistyRidges(canvas);
    drawSunbeams(canvas);
    drawUpperCliff(canvas);
    drawUpperFall(canvas);
    drawWoodedSlopes(canvas);
    drawLowerCliff(canvas);
    drawClearing(canvas);
    drawStream(canvas);
    drawLowerFall(canvas);
    drawForestEdge(canvas);
    drawFallenLog(canvas);
    drawTent(canvas);
    drawCampfire(canvas);
    drawDeer(canvas);
    drawSongbirds(canvas);
    drawUndergrowth(canvas);
  },
};
