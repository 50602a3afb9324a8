import * as v from "valibot";
import { finiteNumberSchema } from "../fields";

const tideExtremeSchema = v.object({
  /** Epoch milliseconds. */
  time: finiteNumberSchema,
  heightM: finiteNumberSchema,
  type: v.picklist(["H", "L"]),
});

/** `heightsM[index]` is the height at `startTime + index * stepMs`. */
const tideCurveSchema = v.object({
  startTime: finiteNumberSchema,
  stepMs: v.pipe(v.number(), v.minValue(1)),
  heightsM: v.array(v.number()),
});

/** One station's predictions, in meters above mean lower low water (MLLW). */
export const tideReportSchema = v.object({
  /** Chronological. Highs and lows do not always alternate. */
  extremes: v.pipe(v.array(tideExtremeSchema), v.nonEmpty()),
  /** Null for a subordinate station, and when the curve request failed. */
  curve: v.nullable(tideCurveSchema),
});

export type TideExtreme = v.InferOutput<typeof tideExtremeSchema>;
export type TideCurve = v.InferOutput<typeof tideCurveSchema>;
export type TideReport = v.InferOutput<typeof tideReportSchema>;
