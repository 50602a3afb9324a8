// Parts that several surfaces share.
import { WEATHER_UNAVAILABLE_TEXT } from "@/almanac/labels";
import { MOON_ART, type MoonCrop, type SceneCrop } from "../art";
import type { LayoutNode, Template } from "../layout";
import { SYMBOLS } from "../symbols";
import { createColumn, createRow, createSymbol, createText, type NodeOptions } from "./nodes";

export const FORECAST_DAY_LABEL =
  "{weekday}, {condition}, high {high}, low {low}, chance of precipitation {precipChance}";

export const TIDE_LABEL = "Tide {tideDirection}. {tide1Name} of {tide1Height} at {tide1Time}";

export const MOON_LABEL = "{moonName}, {moonPercent} illuminated";

export function createScene(crop: SceneCrop, options: NodeOptions = {}): LayoutNode {
  return { kind: "drawing", artId: "{sceneId}", crop, paletteKey: "{paletteKey}", ...options };
}

export function createMoon(crop: MoonCrop, size: number): LayoutNode {
  const art = { artId: MOON_ART, crop, paletteKey: MOON_ART };
  return { kind: "drawing", ...art, width: size, height: size };
}

/** The temperature; once the hourly forecast has run out, the day's high and low; else a notice. */
export function createTemperature(size: number): LayoutNode {
  const rangeSize = Math.max(12, Math.round(size * 0.4));
  return createColumn({ align: "start" }, [
    createText("{temperature}", size, { weight: size >= 40 ? "light" : "regular" }),
    createText("H {dayHigh}", rangeSize, { label: "High {dayHigh}" }),
    createText("L {dayLow}", rangeSize, { label: "Low {dayLow}" }),
    createText(WEATHER_UNAVAILABLE_TEXT, 12, {
      unless: "condition",
      width: 84,
      maxLines: 3,
      align: "start",
    }),
  ]);
}

/** The condition, marked as a forecast when it is not an observation. */
export function createCondition(size: number): LayoutNode {
  return createColumn({ align: "start" }, [
    createText("{condition}", size, { unless: "forecastLabel" }),
    createText("{forecastLabel} · {condition}", size - 2),
  ]);
}

export function createSymbolText(
  symbol: Template,
  text: Template,
  size: number,
  options: NodeOptions,
): LayoutNode {
  return createRow({ spacing: 2, ...options }, [
    createSymbol(symbol, size - 2),
    createText(text, size),
  ]);
}

export function createPrecipChance(size: number): LayoutNode {
  return createSymbolText(SYMBOLS.precipitation, "{precipChance}", size, {
    when: "precipChance",
    label: "Chance of precipitation {precipChance}",
  });
}

export function createNextTide(size: number): LayoutNode {
  return createSymbolText(SYMBOLS.tide, "{tide1Name} {tide1Time}", size, {
    when: "tide1Name",
    label: TIDE_LABEL,
  });
}
