// `npm run check:recorded -- DIRECTORY`. The data belongs to its providers, so it is not committed.
import { existsSync } from "node:fs";
import path from "node:path";
import { reportMeasurements } from "../support/benchmark";
import { checkResponses } from "./responses";
import { checkSky } from "./sky";

const SUBDIRECTORIES = ["weatherkit", "noaa", "usno"];

const directory = process.argv[2];
if (!directory || !SUBDIRECTORIES.every((name) => existsSync(path.join(directory, name)))) {
  console.error("Usage: npm run check:recorded -- DIRECTORY");
  console.error(`DIRECTORY must contain ${SUBDIRECTORIES.join("/, ")}/.`);
  process.exit(1);
}

reportMeasurements("Recorded provider responses", checkResponses(directory));
reportMeasurements("U.S. Naval Observatory tables", checkSky(directory));
