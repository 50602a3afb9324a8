import { requireOptionalNativeModule } from "expo";
import type { GlanceLink } from "../glance/glanceLink";

/** Implemented by modules/glance-link. Null on Android and the web, which have no such module. */
export const nativeGlanceLink = requireOptionalNativeModule<GlanceLink>("GlanceLink");
