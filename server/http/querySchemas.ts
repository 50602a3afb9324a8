import * as v from "valibot";
import { latitudeSchema, longitudeSchema } from "@/almanac/fields";
import { searchQuerySchema } from "@/almanac/places/search";
import { roundCoordinates } from "@/utils/coordinates";

const MISSING_PARAMETER_MESSAGE = "Required parameter is missing.";

function createDegreesSchema(rangeSchema: v.GenericSchema<number>, message: string) {
  return v.message(
    v.pipe(v.string(), v.trim(), v.decimal(), v.transform(Number), rangeSchema),
    message,
  );
}

/** `?lat=&lon=`, rounded to two decimals. */
export const coordinatesQuerySchema = v.pipe(
  v.object(
    {
      lat: createDegreesSchema(latitudeSchema, "Expected one decimal number from -90 to 90."),
      lon: createDegreesSchema(longitudeSchema, "Expected one decimal number from -180 to 180."),
    },
    MISSING_PARAMETER_MESSAGE,
  ),
  v.transform(roundCoordinates),
);

/** `?q=` */
export const placesQuerySchema = v.object({ q: searchQuerySchema }, MISSING_PARAMETER_MESSAGE);
