import { beforeAll, describe, expect, it } from "vitest";
import { loadPlaceIndex, type PlaceIndex } from "@/server/places/placeIndex";
import { startTestServer } from "@/test/support/server/testServer";

let placeIndex: PlaceIndex;

beforeAll(async () => {
  placeIndex = await loadPlaceIndex();
});

async function requestNearest(lat: number, lon: number) {
  const { client } = await startTestServer({ placeIndex });
  return client.get("/v1/places/nearest", { params: { lat, lon } });
}

describe("GET /v1/places/nearest", () => {
  it.each([
    ["San Francisco", "the Mission District", 37.76, -122.42],
    ["Los Angeles", "Hollywood", 34.1, -118.33],
    ["New York City", "Times Square", 40.76, -73.99],
    ["Washington", "Georgetown", 38.91, -77.07],
    ["London", "Camden Town", 51.54, -0.14],
    ["Paris", "Montmartre", 48.89, 2.34],
    ["Berlin", "Kreuzberg", 52.5, 13.4],
  ])("names %s in %s", async (name, _neighborhood, lat, lon) => {
    expect((await requestNearest(lat, lon)).data.name).toBe(name);
  });

  it.each([
    ["Hoboken", 40.74, -74.03],
    ["Cambridge", 42.37, -71.12],
    ["Santa Monica", 34.02, -118.48],
    ["La Push", 47.91, -124.64],
  ])("names %s and not its larger neighbor", async (name, lat, lon) => {
    expect((await requestNearest(lat, lon)).data.name).toBe(name);
  });

  it.each([
    ["Tijuana", "MX", 32.53, -117.04],
    ["Playas de Tijuana", "MX", 32.52, -117.12],
    ["San Ysidro", "US", 32.55, -117.04],
    ["Detroit", "US", 42.33, -83.04],
    ["Windsor", "CA", 42.31, -83.04],
    ["Point Roberts", "US", 48.99, -123.07],
    ["San Juan", "PR", 18.47, -66.11],
  ])("puts %s in %s", async (_town, countryCode, lat, lon) => {
    expect((await requestNearest(lat, lon)).data.countryCode).toBe(countryCode);
  });

  it("finds a town across the antimeridian", async () => {
    expect((await requestNearest(-16.8, -179.99)).data.lon).toBeGreaterThan(179);
  });

  it("finds a coastal town from beyond territorial waters", async () => {
    expect((await requestNearest(44.6, -124.8)).data.region).toBe("Oregon");
  });

  it("returns 404 with no town within 100 km", async () => {
    expect(await requestNearest(30, -140)).toMatchObject({
      status: 404,
      data: { message: "No town within 100 km." },
    });
  });

  it("returns 400 for a latitude out of range", async () => {
    expect((await requestNearest(91, 0)).status).toBe(400);
  });
});
