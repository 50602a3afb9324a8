import * as v from "valibot";
import { glanceDocumentSchema, type GlanceDocument } from "../document";

const documentJsonSchema = v.pipe(v.string(), v.parseJson(), glanceDocumentSchema);

/** Returns null when `json` is damaged or has an unknown version. */
export function parseDocument(json: string): GlanceDocument | null {
  const result = v.safeParse(documentJsonSchema, json);
  return result.success ? result.output : null;
}

/** Returns the document in `json` if it may replace `stored`, otherwise null. */
export function acceptDocument(json: string, stored: GlanceDocument | null): GlanceDocument | null {
  const received = parseDocument(json);
  if (!received || !stored) return received;
  const isNewer = received.installId !== stored.installId || received.counter > stored.counter;
  return isNewer ? received : null;
}
