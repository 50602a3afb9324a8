import { assert, asyncProperty, string } from "fast-check";
import * as v from "valibot";
import { beforeAll, describe, expect, it } from "vitest";
import { searchResultSchema } from "@/almanac/places/search";
import { loadPlaceIndex, type PlaceIndex } from "@/server/places/placeIndex";
import { searchTowns } from "@/server/places/searchTowns";
import { startTestServer } from "@/test/support/server/testServer";

let placeIndex: PlaceIndex;

beforeAll(async () => {
  placeIndex = await loadPlaceIndex();
});

function listResultLabels(query: string) {
  return searchTowns(placeIndex, query).map(
    ({ name, region }) => `${name}, ${region.name}, ${region.countryCode}`,
  );
}

// Kind of input → query → the start of the expected first row.
const EXPECTED_FIRST_RESULTS = {
  "plain letters": {
    tromso: "Tromsø",
    bodo: "Bodø",
    lodz: "Łódź",
    "sao paulo": "São Paulo",
    Kraków: "Kraków, Lesser Poland",
    "Krako\u0301w": "Kraków, Lesser Poland",
    München: "Munich",
    muenchen: "Munich",
    Līhuʻe: "Lihue",
    ＴＯＫＹＯ: "Tokyo",
  },
  qualifiers: {
    portland: "Portland, Oregon",
    "Portland, ME": "Portland, Maine",
    " PORTLAND oregon ": "Portland, Oregon",
    "portland or": "Portland, Oregon",
    "paris tx": "Paris, Texas",
    "paris fr": "Paris, Île-de-France",
    "Newport, Oregon": "Newport, Oregon",
    "london uk": "London, England",
    "london ontario": "London, Ontario",
    "san juan pr": "San Juan, San Juan, PR",
    "washington dc": "Washington, District of Columbia",
    "Washington, D.C.": "Washington, District of Columbia",
    "victoria bc": "Victoria, British Columbia",
    "richmond ca": "Richmond, California",
    "new york ny": "New York City",
    "Newport, NE": "Newport, Nebraska",
  },
  "incomplete text": {
    "portland, ore": "Portland, Oregon",
    "portland, mai": "Portland, Maine",
    "portland o": "Portland, Oregon",
    "portland,": "Portland, Oregon",
    "newport ne": "Newport News",
    "san fran": "San Francisco, California",
    los: "Los Angeles",
    sa: "São Paulo",
  },
  addresses: {
    "Portland, Maine, USA": "Portland, Maine",
    "portland maine usa": "Portland, Maine",
    "Portland ME, USA": "Portland, Maine",
    "paris usa": "Paris, Texas",
    "Newport, OR 97365, United States": "Newport, Oregon",
    "Newport, Lincoln County, Oregon": "Newport, Oregon",
    "La Jolla, San Diego": "La Jolla",
    "San Juan, PR, USA": "San Juan, San Juan, PR",
  },
  "short forms and punctuation": {
    "st louis": "St. Louis, Missouri",
    "ft lauderdale": "Fort Lauderdale",
    nyc: "New York City",
    la: "Los Angeles",
    "coeur d’alene": "Coeur d'Alene",
    "winston salem": "Winston-Salem",
    "saint paul": "Saint Paul, Minnesota",
    "st. paul": "Saint Paul, Minnesota",
    "mt vernon": "Mount Vernon",
    vegas: "Las Vegas, Nevada",
    "bar harbour": "Bar Harbor",
  },
  misspellings: {
    "san fransisco": "San Francisco, California",
    seatle: "Seattle",
    tokoy: "Tokyo",
    cincinatti: "Cincinnati, Ohio",
    "portlnd me": "Portland, Maine",
  },
  "small coastal towns": {
    "Cannon Beach": "Cannon Beach, Oregon",
    Montauk: "Montauk, New York",
    Ocracoke: "Ocracoke, North Carolina",
    "La Push": "La Push, Washington",
    Hanalei: "Hanalei, Hawaii",
    Rodanthe: "Rodanthe, North Carolina",
  },
  "other scripts and names": {
    東京: "Tokyo",
    Москва: "Moscow, Moscow",
    моск: "Moscow, Moscow",
    서울: "Seoul",
    القاهرة: "Cairo",
    bombay: "Mumbai",
    manhattan: "Manhattan, New York",
  },
};

describe.each(Object.entries(EXPECTED_FIRST_RESULTS))("%s", (_kind, expectedByQuery) => {
  it.each(Object.entries(expectedByQuery))("%j finds %s first", (query, expectedLabel) => {
    expect(listResultLabels(query)[0]).toMatch(new RegExp(`^${expectedLabel}(,|$)`));
  });
});

describe("result list", () => {
  it("has at most five rows", () => {
    expect(listResultLabels("springfield")).toHaveLength(5);
  });

  it("is not padded with approximate matches", () => {
    expect(listResultLabels("tromso")).toHaveLength(1);
  });

  it("offers a large city one edit away from a tiny town's name", () => {
    expect(listResultLabels("huston")).toContain("Houston, Texas, US");
  });

  it("has no duplicate rows for any name that a region repeats", () => {
    const seenLabels = new Set();
    const repeatedLabels = new Set<string>();
    for (const { name, region } of placeIndex.towns) {
      const label = `${name}, ${region.name}`;
      if (seenLabels.has(label)) repeatedLabels.add(label);
      seenLabels.add(label);
    }
    expect(repeatedLabels.size).toBeGreaterThan(0);
    for (const query of repeatedLabels) {
      const labels = listResultLabels(query);
      expect(labels).toEqual([...new Set(labels)]);
    }
  });

  it.each(["🌊🌊", "...", ",,,", "%$#", "\0\0", "a.", "zzzzqqqq", "a ".repeat(50)])(
    "is empty for %j",
    (query) => {
      expect(listResultLabels(query)).toEqual([]);
    },
  );

  it("positions a postal town by its most central ZIP code", () => {
    expect(searchTowns(placeIndex, "San Ysidro, CA")[0]?.lat).toBeCloseTo(32.56, 1);
  });
});

describe("GET /v1/places", () => {
  it("returns every field of a place", async () => {
    const { client } = await startTestServer({ placeIndex });
    const { data } = await client.get("/v1/places", { params: { q: "Newport, Oregon" } });
    expect(data).toEqual([
      {
        name: "Newport",
        region: "Oregon",
        country: "United States",
        countryCode: "US",
        lat: expect.closeTo(44.64),
        lon: expect.closeTo(-124.05),
        timezone: "America/Los_Angeles",
      },
    ]);
  });

  it.each([
    ["missing", "", "q: Required parameter is missing."],
    ["too short", "q=+a+", "q: Type at least 2 characters."],
    ["too long", `q=${"a".repeat(101)}`, "q: Use 100 characters or fewer."],
    ["repeated", "q=paris&q=rome", "q: Enter one place name."],
  ])("rejects a q that is %s", async (_problem, query, message) => {
    const { client } = await startTestServer({ placeIndex });
    expect(await client.get(`/v1/places?${query}`)).toMatchObject({
      status: 400,
      data: { message },
    });
  });

  it("returns valid results for arbitrary text", async () => {
    const { client } = await startTestServer({ placeIndex });
    const property = asyncProperty(string({ unit: "grapheme", maxLength: 8 }), async (text) => {
      const { data } = await client.get("/v1/places", { params: { q: `s${text}a` } });
      expect(v.is(v.array(searchResultSchema), data)).toBe(true);
    });
    await assert(property, { seed: 1, numRuns: 100 });
  });
});
