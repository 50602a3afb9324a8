// Parts that several surfaces share.
import { WEATHER_UNAVAILABLE_TEXT } from "@/almanac/labels";
import { MOON_ART, type MoonCrop, type SceneCrop } from "../art";
import type { LayoutNode, Template } from "../layout";
import { SYMBOLS } from "../symbols";
import {
  createColumn,
  createFill,
  createGradient,
  createOverlay,
  createRow,
  createSymbol,
  createText,
  type NodeOptions,
} from "./nodes";

export const FORECAST_DAY_LABEL =
  "{weekday}, {condition}, high {high}, low {low}, chance of precipitation {precipChance}";
export const TIDE_LABEL = "Tide {tideDirection}. {tide1Name} of {tide1Height} at {tide1Time}";
export const MOON_LABEL = "{moonName}, {moonPercent} illuminated";

export const BLUE_BACKDROP = createGradient(["#1b3d69", "#0a172b"]);

export function createScene(crop: SceneCrop, options: NodeOptions = {}): LayoutNode {
  return { kind: "drawing", artId: "{sceneId}", crop, paletteKey: "{paletteKey}", ...options };
}

export function createMoon(crop: MoonCrop, size: number): LayoutNode {
  const art = { artId: MOON_ART, crop, paletteKey: MOON_ART };
  return { kind: "drawing", ...art, width: size, height: size };
}

/** The temperature; once the hourly forecast has ended, the day's high and low; else a notice. */
export function createTemperature(size: number): LayoutNode {
  const rangeSize = Math.round(size * 0.4);
  // The fixed width fits "−40°", so that neighbors shrink rather than the temperature.
  const frame = { width: Math.ceil(size * 2.3), height: Math.ceil(size * 1.2) };
  return createColumn({ ...frame, align: "start" }, [
    createText("{temperature}", size, { weight: "light" }),
    createText("H {dayHigh}", rangeSize, { label: "High {dayHigh}" }),
    createText("L {dayLow}", rangeSize, { label: "Low {dayLow}" }),
    createText(WEATHER_UNAVAILABLE_TEXT, 11, { unless: "condition", maxLines: 3, align: "start" }),
  ]);
}

/** The condition, marked as a forecast when it is not an observation. */
export function createCondition(size: number): LayoutNode {
  return createColumn({ align: "start" }, [
    createText("{condition}", size, { unless: "forecastLabel" }),
    createText("{forecastLabel} · {condition}", size - 2),
  ]);
}

/** A line of a right-aligned list: `text`, then its symbol. */
export function createReading(
  text: Template,
  symbol: Template,
  size: number,
  options: NodeOptions,
): LayoutNode {
  return createRow({ spacing: 2, ...options }, [
    createText(text, size),
    createSymbol(symbol, size - 2.5, { width: size + 1 }),
  ]);
}

export function createWeatherReadings(size: number): LayoutNode[] {
  return [
    createReading("{windSpeed}", SYMBOLS.wind, size, { when: "wind", label: "Wind {wind}" }),
    createReading("{humidity}", SYMBOLS.humidity, size, {
      when: "humidity",
      label: "Humidity {humidity}",
    }),
    createReading("{precipChance}", SYMBOLS.precipitation, size, {
      when: "precipChance",
      label: "Chance of precipitation {precipChance}",
    }),
  ];
}

export const LAST_UPDATED = createText("{lastUpdated}", 10);

/** A dark band across the bottom of a scene. It keeps `lines` legible over any landscape. */
export function createStatusBand(options: NodeOptions, lines: LayoutNode[]): LayoutNode {
  return createOverlay({ ...options, height: 11 + 13 * lines.length }, [
    createFill("#000000b3"),
    createColumn({ padding: [0, 0, 4, 0] }, lines),
  ]);
}
