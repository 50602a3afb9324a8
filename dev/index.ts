import { registerRootComponent } from "expo";
import { lazy } from "react";
import { Platform } from "react-native";
import { createCommonServices } from "@/services/adapters/commonServices";
import { nativeGlanceLink } from "@/services/adapters/nativeGlanceLink";
import { createPhoneServices } from "@/services/adapters/phoneServices";
import { startApp } from "@/start";
import { standInBilling } from "./standIns/billing";
import { createStandInGlanceLink } from "./standIns/glanceLink";
import { standInWallpapers } from "./standIns/wallpapers";
import { receivePreferenceChanges } from "./workbench/watch/preferenceChannel";

if (Platform.OS === "web" && window.location.pathname.startsWith("/workbench")) {
  registerRootComponent(lazy(() => import("./workbench/Workbench")));
} else {
  const commonServices = createCommonServices();
  const { store } = startApp({
    ...commonServices,
    glanceLink: nativeGlanceLink ?? createStandInGlanceLink(commonServices.storage),
    billing: standInBilling,
    wallpapers: createPhoneServices().wallpapers ?? standInWallpapers,
  });
  if (Platform.OS === "web") receivePreferenceChanges(store);
}
