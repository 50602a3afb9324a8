import type { SceneId } from "@/almanac/sceneId";
import { recordLayers } from "./canvas";
import { getCrop } from "./crop";
import type { Drawing, Frame } from "./drawing";
import { getLandscape } from "./registry";
import { drawCloudCeiling, drawHighClouds } from "./sky/cloudLayers";
import { drawClouds } from "./sky/clouds";
import { drawFog } from "./sky/fog";
import { drawLightning } from "./sky/lightning";
import { drawMoon, drawMoonGlow } from "./sky/moon";
import { drawRain, drawSnow } from "./sky/precipitation";
import { drawScrims } from "./sky/scrims";
import { drawHeaderSky, drawSkyGradient } from "./sky/skyGradient";
import { drawStars } from "./sky/stars";
import { drawSun, drawSunGlow } from "./sky/sun";

// Holds the seven landscapes at three sizes.
const MAX_CACHE_SIZE = 21;
const drawingsByKey = new Map<string, Drawing>();

export function buildSceneDrawing(sceneId: SceneId, frame: Frame): Drawing {
  const landscape = getLandscape(sceneId);
  const layers = recordLayers(getCrop(landscape, frame), frame.detail, (canvas) => {
    drawSkyGradient(canvas);
    drawSunGlow(canvas);
    drawMoonGlow(canvas);
    drawHeaderSky(canvas);
    drawStars(canvas);
    drawHighClouds(canvas, sceneId);
    landscape.drawSky?.(canvas);
    drawMoon(canvas);
    drawSun(canvas);
    drawClouds(canvas, sceneId);
    drawLightning(canvas);
    landscape.draw(canvas);
    drawFog(canvas);
    drawSnow(canvas);
    drawRain(canvas);
    drawScrims(canvas);
    drawCloudCeiling(canvas);
  });
  return { width: frame.width, height: frame.height, layers };
}

/** Returns the geometry of a landscape in a frame, from a least-recently-used cache. */
export function getSceneDrawing(sceneId: SceneId, frame: Frame): Drawing {
  const key = JSON.stringify([sceneId, frame]);
  const drawing = drawingsByKey.get(key) ?? buildSceneDrawing(sceneId, frame);
  // A Map iterates in insertion order, so reinserting marks the key as the most recent.
  drawingsByKey.delete(key);
  drawingsByKey.set(key, drawing);
  const [oldestKey] = drawingsByKey.keys();
  if (oldestKey && drawingsByKey.size > MAX_CACHE_SIZE) drawingsByKey.delete(oldestKey);
  return drawing;
}
