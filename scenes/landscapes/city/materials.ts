import { defineMaterials } from "@/scenes/materials";

export const HORIZON_Y = 676;
/** Where the far bank meets the river. */
export const QUAY_Y = 764;
export const DECK_Y = 796;
export const BRIDGE_WATER_Y = 842;

export const MATERIALS = defineMaterials({
  farTowers: { color: "#5f7cab", depth: 0.66 },
  middleTowers: { color: "#6f7cb8", depth: 0.42 },
  limestone: { color: "#fbe6c4", depth: 0.07 },
  glass: { color: "#4f8fdc", depth: 0.08 },
  terracotta: { color: "#d98560", depth: 0.08 },
  copper: { color: "#3fa898", depth: 0.07, collectsSnow: true },
  farTrees: { color: "#3f8f55", depth: 0.12, collectsSnow: true },
  masonry: { color: "#e2c39c", depth: 0.05 },
  steel: { color: "#d9483b", depth: 0.03 },
  brick: { color: "#bf7458", depth: 0.08 },
  slate: { color: "#4f5f7c", depth: 0.04, collectsSnow: true },
  trees: { color: "#4f9450", depth: 0.04, collectsSnow: true },
  whitePaint: { color: "#fffaf2", depth: 0.02 },
  yellowPaint: { color: "#ffc23f", depth: 0.02 },
  iron: { color: "#27405a", depth: 0.02 },
  skyglow: { color: "#d888a8", depth: 0, isEmissive: true },
  floodlight: { color: "#ffa245", depth: 0, isEmissive: true },
  stucco: { color: "#8fb8b4", depth: 0.08 },
  promenade: { color: "#1b3340", depth: 0 },
});
