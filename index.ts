import { createCommonServices } from "@/services/adapters/commonServices";
import { nativeGlanceLink } from "@/services/adapters/nativeGlanceLink";
import { createPhoneServices } from "@/services/adapters/phoneServices";
import { startApp } from "./start";

startApp({ ...createCommonServices(), ...createPhoneServices(), glanceLink: nativeGlanceLink });
