// Passes recorded provider responses through the real parsers. A file's name selects its parser.
import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import * as v from "valibot";
import { weatherReportSchema } from "@/almanac/weather/report";
import { ProviderError } from "@/server/http/providerError";
import { findTimezone } from "@/server/timezone";
import {
  parseAttributionResponse,
  parseWeatherResponse,
} from "@/server/weather/weatherKitResponse";
import { parseCurve, parseExtremes, parseStations } from "@/services/adapters/noaaParsers";
import type { Measurement } from "../support/benchmark";

type FileCheck = (filePath: string) => void;

const DATA_SET_PREFIXES = ["current", "hourly", "daily"];

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, "utf8"));
}

function checkWeatherFiles(...filePaths: string[]) {
  const body = Object.assign({}, ...filePaths.map(readJson));
  const { latitude, longitude } = body.currentWeather.metadata;
  const report = parseWeatherResponse(body, findTimezone({ lat: latitude, lon: longitude }));

  v.parse(v.omit(weatherReportSchema, ["attribution"]), report);
  assert.equal(report.current.tempC, body.currentWeather.temperature);
  assert.ok(report.hourly.length >= 24, `hourly has ${report.hourly.length} entries`);
  assert.equal(report.daily.length, 7);
}

/** The server requests three data sets at once, so their separate recordings are merged. */
function checkDataSetFile(filePath: string) {
  const suffix = path.basename(filePath).replace(/^[a-z]+/, "");
  const directory = path.dirname(filePath);
  checkWeatherFiles(...DATA_SET_PREFIXES.map((prefix) => path.join(directory, prefix + suffix)));
}

const WEATHERKIT_CHECKS: Record<string, FileCheck> = {
  full: checkWeatherFiles,
  current: checkDataSetFile,
  hourly: checkDataSetFile,
  daily: checkDataSetFile,
  attribution(filePath) {
    const { logoUrl } = parseAttributionResponse(readJson(filePath), "https://example.com");
    assert.match(logoUrl ?? "", /^https:\/\/example\.com\/.+\.png$/);
  },
  error(filePath) {
    const body = readJson(filePath);
    assert.throws(() => parseWeatherResponse(body, "UTC"), ProviderError);
  },
};

const NOAA_CHECKS: Record<string, FileCheck> = {
  stations(filePath) {
    const body = readJson(filePath);
    assert.equal(parseStations(body).length, body.count);
  },
  hilo(filePath) {
    const body = readJson(filePath);
    assert.equal(parseExtremes(body).length, body.predictions.length);
  },
  curve(filePath) {
    const body = readJson(filePath);
    assert.equal(parseCurve(body).heightsM.length, body.predictions.length);
  },
  error(filePath) {
    const body = readJson(filePath);
    assert.throws(() => parseExtremes(body), /NOAA error/);
  },
};

function checkDirectory(directory: string, checksByPrefix: Record<string, FileCheck>): Measurement {
  const fileNames = readdirSync(directory);
  let passCount = 0;
  for (const fileName of fileNames) {
    try {
      const checkFile = checksByPrefix[fileName.split("-")[0]!];
      assert.ok(checkFile, "the file name's prefix matches no parser");
      checkFile(path.join(directory, fileName));
      passCount++;
    } catch (error) {
      console.error(`${fileName}: ${error}`);
    }
  }
  const name = `Responses handled in ${path.basename(directory)}/`;
  return { name, measured: passCount, unit: "files", atLeast: Math.max(1, fileNames.length) };
}

export function checkResponses(recordedDirectory: string): Measurement[] {
  return [
    checkDirectory(path.join(recordedDirectory, "weatherkit"), WEATHERKIT_CHECKS),
    checkDirectory(path.join(recordedDirectory, "noaa"), NOAA_CHECKS),
  ];
}
