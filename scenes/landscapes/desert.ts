// A sandstone butte beyond wind-carved dunes, seen past a saguaro and a camper on a stony rise.
import type { Landscape } from "../landscape";
import { drawButtes, drawFarMesas, drawNightWash, drawPlain } from "./desert/buttes";
import { drawCamper } from "./desert/camper";
import { drawDunes } from "./desert/dunes";
import { drawHawk, drawRoadrunner } from "./desert/life";
import { HORIZON_Y, MATERIALS } from "./desert/materials";
import { drawMilkyWay } from "./desert/milkyWay";
import { drawNearLedge, drawRise, drawScrub } from "./desert/scrub";

export const desert: Landscape = {
  materials: MATERIALS,
  horizonY: HORIZON_Y,
  subject: { x: 810, y: 450, width: 380, height: 468 },
  drawSky: drawMilkyWay,
  draw(canvas) {
    drawPlain(canvas);
    drawFarMesas(canvas);
    drawButtes(canvas);
    drawHawk(canvas);
    drawDunes(canvas);
    drawRise(canvas);
    drawNightWash(canvas);
    drawCamper(canvas);
    drawScrub(canvas);
    drawRoadrunner(canvas);
    drawNearLedge(canvas);
  },
};
