import { describe, expect, test } from "vitest";
import { parseCurve, parseExtremes, parseStations } from "@/services/adapters/noaaParsers";
import { normalizeStationName } from "@/services/adapters/noaaStationName";

const STATION_ROW = {
  id: "TWC0001",
  name: "Gull Cove",
  lat: 44.6,
  lng: -124,
  state: "OR",
  type: "R",
};

describe("parseStations", () => {
  test("maps NOAA's fields and ignores unknown ones", () => {
    expect(parseStations({ stations: [{ ...STATION_ROW, timezonecorr: -8 }] })).toEqual([
      { id: "TWC0001", name: "Gull Cove", lat: 44.6, lon: -124, state: "OR", type: "reference" },
    ]);
  });

  test("reads type S as subordinate", () => {
    expect(parseStations({ stations: [{ ...STATION_ROW, type: "S" }] })[0].type).toBe(
      "subordinate",
    );
  });

  test.each(["", null, undefined])("reads the state %j as empty", (state) => {
    expect(parseStations({ stations: [{ ...STATION_ROW, state }] })[0].state).toBe("");
  });

  test.each([null, { ...STATION_ROW, lat: null }, { ...STATION_ROW, lng: 999 }])(
    "keeps the other stations when a row is %j",
    (invalidRow) => {
      expect(parseStations({ stations: [invalidRow, STATION_ROW] })).toHaveLength(1);
    },
  );

  test("rejects an empty list, which would mean that no station is nearby", () => {
    expect(() => parseStations({ stations: [] })).toThrow("no valid row");
  });
});

describe("normalizeStationName", () => {
  test.each([
    ["HONOLULU", "Honolulu"],
    ["SEATTLE (Madison St.), Elliott Bay", "Seattle (Madison St.), Elliott Bay"],
    ["YAQUINA USCG STA, NEWPORT", "Yaquina USCG Sta, Newport"],
    ["PORT O'CONNOR", "Port O'Connor"],
    ["MARTHA'S VINEYARD", "Martha's Vineyard"],
    ["WASHINGTON, Washington Channel, D.C.", "Washington, Washington Channel, D.C."],
    [" Peck  Lake, ICWW ", "Peck Lake, ICWW"],
  ])("turns %j into %j", (name, expected) => {
    expect(normalizeStationName(name)).toBe(expected);
  });
});

describe("parseExtremes", () => {
  test("reads times as UTC, whatever the device's zone", () => {
    const [extreme] = parseExtremes({
      predictions: [{ t: "2027-01-07 20:00", v: "0.7", type: "H" }],
    });
    expect(extreme.time).toBe(Date.parse("2027-01-07T20:00:00Z"));
  });

  test("keeps the sign of a height below the datum", () => {
    const [extreme] = parseExtremes({
      predictions: [{ t: "2027-01-07 02:10", v: "-0.150", type: "L" }],
    });
    expect(extreme.heightM).toBe(-0.15);
  });

  test("keeps two consecutive lows and adds no high between them", () => {
    const predictions = [
      { t: "2026-12-31 11:18", v: "-0.05", type: "L" },
      { t: "2027-01-01 11:36", v: "-0.11", type: "L" },
    ];
    expect(parseExtremes({ predictions }).map(({ type }) => type)).toEqual(["L", "L"]);
  });

  test("reads HH as a high", () => {
    const [extreme] = parseExtremes({
      predictions: [{ t: "2027-01-07 20:00", v: "2", type: "HH" }],
    });
    expect(extreme.type).toBe("H");
  });

  test("reports the message of an error body", () => {
    expect(() => parseExtremes({ error: { message: " No data." } })).toThrow(
      "NOAA error: No data.",
    );
  });

  test.each([
    ["an empty array", { predictions: [] }],
    ["a gateway message", { message: "Forbidden" }],
    ["HTML", "<html></html>"],
    ["a blank height", { predictions: [{ t: "2027-01-07 20:00", v: " ", type: "H" }] }],
    ["an invalid time", { predictions: [{ t: "2027-13-07 20:00", v: "1", type: "H" }] }],
    ["a row with no type", { predictions: [{ t: "2027-01-07 20:00", v: "1" }] }],
  ])("rejects %s", (_description, body) => {
    expect(() => parseExtremes(body)).toThrow();
  });
});

describe("parseCurve", () => {
  const predictions = [
    { t: "2027-01-07 00:00", v: "1.0" },
    { t: "2027-01-07 00:06", v: "1.05" },
  ];

  test("stores evenly spaced rows as a start time, a step and heights", () => {
    expect(parseCurve({ predictions })).toEqual({
      startTime: Date.parse("2027-01-07T00:00:00Z"),
      stepMs: 360_000,
      heightsM: [1, 1.05],
    });
  });

  test("rejects a gap between rows", () => {
    const body = { predictions: [...predictions, { t: "2027-01-07 01:00", v: "1.4" }] };
    expect(() => parseCurve(body)).toThrow("not evenly spaced");
  });
});
