import { group, least, median, rollup } from "d3-array";
import { type Coordinates, getDistanceKm } from "@/utils/coordinates";
import { readZipCodeRows } from "./geonamesFiles";

export interface PostalTown extends Coordinates {
  name: string;
  stateCode: string;
  countyCode: string;
  /** The first three digits of the ZIP code, which identify a compact area. */
  zipPrefix: string;
}

function getCenter(points: Coordinates[]): Coordinates {
  return {
    lat: median(points, ({ lat }) => lat) ?? 0,
    lon: median(points, ({ lon }) => lon) ?? 0,
  };
}

/** Returns one entry for each name and state in the U.S. ZIP code list. */
export async function loadPostalTowns(): Promise<PostalTown[]> {
  const entries: PostalTown[] = [];
  for (const row of await readZipCodeRows()) {
    const [, zipCode, postalName, , stateCode, , countyCode, , , lat, lon] = row;
    // Military post offices have no state, and the Marshall Islands are a separate country.
    if (stateCode === "" || stateCode === "MH") continue;
    const name = postalName.replace(/\bMc /, "Mc");
    const zipPrefix = zipCode.slice(0, 3);
    entries.push({ name, stateCode, countyCode, zipPrefix, lat: Number(lat), lon: Number(lon) });
  }

  // Some P.O. box codes have a position far from their town, so the most central code is used.
  const centersByPrefix = rollup(entries, getCenter, ({ zipPrefix }) => zipPrefix);
  const getOffsetKm = (entry: PostalTown) =>
    getDistanceKm(entry, centersByPrefix.get(entry.zipPrefix) ?? entry);
  const entriesByTown = group(entries, ({ name, stateCode }) => `${name},${stateCode}`);
  return [...entriesByTown.values()].flatMap(
    (townEntries) => least(townEntries, getOffsetKm) ?? [],
  );
}
