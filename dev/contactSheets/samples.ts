// The moments and frames that the contact sheets, the gallery and the scene tests draw.
import type { Moment } from "@/almanac/moment";
import type { SceneId } from "@/almanac/sceneId";
import { getIllumination, getMoonPhaseName } from "@/almanac/sky/moon";
import { getSolarPhase } from "@/almanac/sky/sun";
import { CONDITION_CODES, getCondition } from "@/almanac/weather/conditions";
import { SCENE_FRAMES } from "@/glance/art";
import type { Frame } from "@/scenes/drawing";
import { getSceneNumbers } from "@/scenes/numbers";
import { getScenePalette } from "@/scenes/palette";
import { getSceneDrawing } from "@/scenes/sceneDrawing";

export const SAMPLE_LATITUDE = 44.6;

const CONDITION_KINDS = CONDITION_CODES.map((code) => getCondition(code).kind);

/** The first condition code of each kind. */
export const SAMPLE_CONDITION_CODES = CONDITION_CODES.filter(
  (code, index) => CONDITION_KINDS.indexOf(getCondition(code).kind) === index,
);

/** The five solar phases, then other positions of the sun, and a blend of two phases. */
const SAMPLE_SUNS = {
  dawn: { elevationDeg: 0.8, azimuthDeg: 100 },
  day: { elevationDeg: 38, azimuthDeg: 130 },
  golden: { elevationDeg: 9.5, azimuthDeg: 250 },
  dusk: { elevationDeg: -2.5, azimuthDeg: 262 },
  night: { elevationDeg: -30, azimuthDeg: 300 },
  morning: { elevationDeg: 10, azimuthDeg: 110 },
  sunset: { elevationDeg: 0.5, azimuthDeg: 258 },
  winterSunset: { elevationDeg: 0.5, azimuthDeg: 236 },
  winterNoon: { elevationDeg: 22, azimuthDeg: 180 },
  twilight: { elevationDeg: -6, azimuthDeg: 266 },
};

export type SampleLight = keyof typeof SAMPLE_SUNS;
export const SAMPLE_LIGHTS = Object.keys(SAMPLE_SUNS) as SampleLight[];

/** `textWidth` and `textHeight` are the fractions of the frame that text covers, from its top left. */
function createFrame(width: number, height: number, textWidth = 0, textHeight = 0): Frame {
  const region = { x: 0, y: 0, width: textWidth * width, height: textHeight * height };
  return { width, height, detail: "full", textRegion: textWidth > 0 ? region : undefined };
}

function toGlanceFrame(frame: Omit<Frame, "detail">): Frame {
  return { ...frame, detail: "glance" };
}

export const SAMPLE_FRAMES = {
  phone: createFrame(390, 780, 1, 0.42),
  smallPhone: createFrame(320, 510, 1, 0.55),
  wallpaper: createFrame(390, 844),
  tablet: createFrame(820, 1120, 1, 0.42),
  square: createFrame(400, 400),
  phoneSideways: createFrame(844, 390, 0.45, 0.75),
  desktop: createFrame(1280, 740, 0.35, 0.42),
  stage: createFrame(1500, 510),
  watch: toGlanceFrame(SCENE_FRAMES.watch),
  smallWidget: toGlanceFrame(SCENE_FRAMES.small),
  mediumWidget: toGlanceFrame(SCENE_FRAMES.medium),
  largeWidget: toGlanceFrame(SCENE_FRAMES.large),
};

export type SampleCrop = keyof typeof SAMPLE_FRAMES;
export const SAMPLE_CROPS = Object.keys(SAMPLE_FRAMES) as SampleCrop[];

export interface SampleConditions {
  light: SampleLight;
  conditionCode?: string;
  tideLevel?: number;
  /** 0 new, 0.5 full. */
  moonPhase?: number;
}

export interface Sample extends SampleConditions {
  sceneId: SceneId;
  crop: SampleCrop;
}

/** The moon is up whenever the sun is down. */
export function createSampleMoment({
  light,
  conditionCode = "MostlyClear",
  tideLevel = 0.5,
  moonPhase = 0.36,
}: SampleConditions): Moment {
  const sun = SAMPLE_SUNS[light];
  const isRising = sun.azimuthDeg < 180;
  return {
    instant: 0,
    sun: { ...sun, isRising, phase: getSolarPhase(sun.elevationDeg, isRising) },
    moon: {
      elevationDeg: sun.elevationDeg < 0 ? 24 - sun.elevationDeg : -20,
      azimuthDeg: 125,
      phase: moonPhase,
      illumination: getIllumination(moonPhase),
      name: getMoonPhaseName(moonPhase),
      brightLimbAngleDeg: moonPhase < 0.5 ? 65 : 245,
      northAngleDeg: 335,
    },
    weather: {
      source: "current",
      conditionCode,
      tempC: 10,
      windKph: 22,
      windDirDeg: 290,
      humidityPct: 70,
      precipChancePct: 10,
    },
    tide: {
      heightM: tideLevel * 3,
      level: tideLevel,
      isRising: true,
      nextExtreme: { time: 0, heightM: 3, type: "H" },
    },
  };
}

export function getSamplePicture(sample: Sample, moment = createSampleMoment(sample)) {
  return {
    drawing: getSceneDrawing(sample.sceneId, SAMPLE_FRAMES[sample.crop]),
    palette: getScenePalette(sample.sceneId, moment, SAMPLE_LATITUDE),
    numbers: getSceneNumbers(moment, SAMPLE_LATITUDE),
  };
}
