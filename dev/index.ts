import { registerRootComponent } from "expo";
import { lazy } from "react";
import { Platform } from "react-native";
import { createCommonServices } from "@/services/adapters/commonServices";
import { createPhoneServices } from "@/services/adapters/phoneServices";
import { startApp } from "@/start";
import { standInBilling } from "./standIns/billing";
import { standInWallpapers } from "./standIns/wallpapers";

if (Platform.OS === "web" && window.location.pathname.startsWith("/workbench")) {
  registerRootComponent(lazy(() => import("./workbench/Workbench")));
} else {
  startApp({
    ...createCommonServices(),
    billing: standInBilling,
    wallpapers: createPhoneServices().wallpapers ?? standInWallpapers,
  });
}
