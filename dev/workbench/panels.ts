import { lazy } from "react";

/** The URL's fragment selects a panel by title; the default is the first. */
export const PANELS = [
  { title: "Stand-ins", Panel: lazy(() => import("./StandInsPanel")) },
  { title: "Purchase and photos", Panel: lazy(() => import("./PhoneControlsPanel")) },
  { title: "Scenes", Panel: lazy(() => import("./gallery/Gallery")) },
  { title: "Watch", Panel: lazy(() => import("./watch/WatchPanel")) },
] as const;
