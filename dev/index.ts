import { registerRootComponent } from "expo";
import { lazy } from "react";
import { Platform } from "react-native";
import { createCommonServices } from "@/services/adapters/commonServices";
import { startApp } from "@/start";

if (Platform.OS === "web" && window.location.pathname.startsWith("/workbench")) {
  registerRootComponent(lazy(() => import("./workbench/Workbench")));
} else {
  startApp({ ...createCommonServices() });
}
