import KDBush from "kdbush";
import { FuzzyIndex } from "./fuzzyIndex";
import { type CityRow, readCityRows } from "./geonamesFiles";
import { loadPostalTowns, type PostalTown } from "./postalTowns";
import { PrefixIndex } from "./prefixIndex";
import { RegionIndex } from "./regions";
import { getSearchKeys, splitWords } from "./searchKeys";
import { MIN_POPULATION, type Town } from "./town";

export interface SearchIndex {
  towns: Town[];
  regions: RegionIndex;
  names: PrefixIndex<Town>;
  /** Translations, former names, airport codes and trailing words ("vegas"). */
  alternateNames: PrefixIndex<Town>;
  /** The keys of `names` to which a misspelling is corrected. */
  spellings: FuzzyIndex;
}

/** Immutable once loaded. */
export interface PlaceIndex extends SearchIndex {
  /** Item ids are indexes into `towns`. */
  spatialIndex: KDBush;
}

// These thresholds bound the index's memory and load time.
const MIN_POPULATION_FOR_ALTERNATE_NAMES = 50_000;
const MIN_POPULATION_FOR_TRAILING_WORDS = 10_000;
/** Does not apply in the United States, where tides make small towns relevant. */
const MIN_POPULATION_FOR_SPELLINGS = 5000;

const HISTORICAL_FEATURE_CODES = ["PPLH", "PPLCH", "PPLQ", "PPLW"];
const NEIGHBORHOOD_FEATURE_CODE = "PPLX";

function addTown(index: SearchIndex, town: Town): void {
  const words = splitWords(town.name);
  const keys = getSearchKeys(words);
  index.towns.push(town);
  index.names.addKeys(keys, town);
  if (town.population >= MIN_POPULATION_FOR_SPELLINGS || town.region.countryCode === "US") {
    index.spellings.addKeys(keys);
  }
  if (town.population >= MIN_POPULATION_FOR_TRAILING_WORDS) {
    for (let start = 1; start < words.length; start++) {
      index.alternateNames.addKeys(getSearchKeys(words.slice(start)), town);
    }
  }
}

function addAlternateNames(index: SearchIndex, town: Town, alternateNames: string[]): void {
  for (const alternateName of alternateNames) {
    // Lowercase entries are machine transliterations ("twkyw"), which are never queries.
    if (/^[a-z]/.test(alternateName)) continue;
    index.alternateNames.addKeys(getSearchKeys(splitWords(alternateName)), town);
  }
  // Initials in common use ("NYC", "LA") rank as the name itself.
  const initials = splitWords(town.name)
    .map((word) => word[0])
    .join("");
  if (alternateNames.includes(initials.toUpperCase())) index.names.addKeys([initials], town);
}

function addCity(index: SearchIndex, row: CityRow): void {
  const [, name, asciiName, alternateNames, lat, lon, , featureCode, ...remainingFields] = row;
  const [countryCode, , regionCode, countyCode, , , population] = remainingFields;
  if (HISTORICAL_FEATURE_CODES.includes(featureCode)) return;

  const town: Town = {
    name,
    lat: Number(lat),
    lon: Number(lon),
    region: index.regions.getRegion(countryCode, regionCode),
    countyCode,
    population: Math.max(Number(population), MIN_POPULATION),
    isNeighborhood: featureCode === NEIGHBORHOOD_FEATURE_CODE,
  };
  addTown(index, town);
  if (asciiName !== name) index.names.addKeys(getSearchKeys(splitWords(asciiName)), town);
  if (town.population >= MIN_POPULATION_FOR_ALTERNATE_NAMES) {
    addAlternateNames(index, town, alternateNames.split(","));
  }
}

/** Postal coordinates are less precise, so a name that the state already has is skipped. */
function addPostalTown(index: SearchIndex, postalTown: PostalTown): void {
  const { name, lat, lon, stateCode, countyCode } = postalTown;
  const region = index.regions.getRegion("US", stateCode);
  const sameNameTowns = getSearchKeys(splitWords(name)).flatMap((key) => [
    ...index.names.findExact(key),
    ...index.alternateNames.findExact(key),
  ]);
  if (sameNameTowns.some((town) => town.region === region)) return;

  const population = MIN_POPULATION;
  addTown(index, { name, lat, lon, region, countyCode, population, isNeighborhood: false });
}

/** Indexes GeoNames' cities of 500 or more people, plus smaller U.S. towns with a ZIP code. */
export async function loadPlaceIndex(): Promise<PlaceIndex> {
  const index: SearchIndex = {
    towns: [],
    regions: new RegionIndex(),
    names: new PrefixIndex(),
    alternateNames: new PrefixIndex(),
    spellings: new FuzzyIndex(),
  };
  for (const row of await readCityRows()) addCity(index, row);
  for (const postalTown of await loadPostalTowns()) addPostalTown(index, postalTown);

  const spatialIndex = new KDBush(index.towns.length);
  for (const { lon, lat } of index.towns) spatialIndex.add(lon, lat);
  return { ...index, spatialIndex: spatialIndex.finish() };
}
