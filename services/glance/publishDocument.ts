import hashText from "@emotion/hash";
import { nanoid } from "nanoid/non-secure";
import * as v from "valibot";
import { buildWidget } from "@/glance/builder/buildWidget";
import { GLANCE_VERSION, type GlanceContent, type GlanceDocument } from "@/glance/document";
import type { KeyValueStorage } from "../keyValueStorage";
import { CACHE_KEY_PREFIX, decodeRecord, encodeRecord } from "../store/records";
import { selectActivePlace } from "../store/selectors";
import type { StoredState } from "../store/state";
import type { GlanceLink } from "./glanceLink";
import { getBuiltPlace, type BuiltPlace } from "./placeCache";

const PUBLICATION_KEY = `${CACHE_KEY_PREFIX}glance-publication`;

const publicationSchema = v.object({
  installId: v.string(),
  counter: v.pipe(v.number(), v.integer()),
  /** Of the last delivered content. Null while a delivery is pending or after one failed. */
  contentHash: v.nullable(v.string()),
});

type Publication = v.InferOutput<typeof publicationSchema>;

/** A missing or corrupt record yields a new `installId`, which readers accept at any `counter`. */
async function readPublication(storage: KeyValueStorage): Promise<Publication> {
  const { data } = decodeRecord(await storage.getItem(PUBLICATION_KEY), publicationSchema);
  return data ?? { installId: nanoid(), counter: 0, contentHash: null };
}

export async function buildContent(state: StoredState, now: number) {
  const builtPlaces: BuiltPlace[] = [];
  for (const place of state.places) builtPlaces.push(await getBuiltPlace(state, place, now));

  const content: GlanceContent = {
    version: GLANCE_VERSION,
    isPurchased: state.preferences.purchased,
    activePlaceId: selectActivePlace(state)?.id ?? null,
    widgets: state.widgetConfigs.map((config) => buildWidget(config, state.places)),
    places: builtPlaces.map(({ place }) => place),
  };
  const placeHashes = builtPlaces.map(({ hash }) => hash);
  return { content, contentHash: hashText(JSON.stringify({ ...content, places: placeHashes })) };
}

/** Delivers the document for `state`, unless its content is that of the last delivery. */
export async function publishDocument(
  state: StoredState,
  storage: KeyValueStorage,
  link: GlanceLink,
): Promise<void> {
  const { content, contentHash } = await buildContent(state, Date.now());
  const previous = await readPublication(storage);
  if (contentHash === previous.contentHash) return;

  const order = { installId: previous.installId, counter: previous.counter + 1 };
  const document: GlanceDocument = { ...order, ...content };
  // Saved first: readers would reject a `counter` that is reused after a crash.
  await storage.setItem(PUBLICATION_KEY, encodeRecord({ ...order, contentHash: null }));
  await link.publishDocument(JSON.stringify(document));
  await storage.setItem(PUBLICATION_KEY, encodeRecord({ ...order, contentHash }));
}
