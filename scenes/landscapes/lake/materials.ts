import { defineMaterials } from "@/scenes/materials";

export const HORIZON_Y = 614;

// The water line of each shore.
export const FAR_SHORE_Y = 712;
export const ISLET_Y = 764;
export const POINT_Y = 796;
export const JETTY_Y = 801;

export const MATERIALS = defineMaterials({
  farRange: { color: "#6682b0", depth: 0.68 },
  farSnow: { color: "#ffffff", depth: 0.4 },
  farRock: { color: "#4c608c", depth: 0.42 },
  snow: { color: "#ffffff", depth: 0.08 },
  rock: { color: "#3c4678", depth: 0.14 },
  farWoods: { color: "#2c6488", depth: 0.42 },
  woods: { color: "#1e5c64", depth: 0.24 },
  backFir: { color: "#2a6454", depth: 0.15 },
  fir: { color: "#3a7a50", depth: 0.05 },
  turf: { color: "#7ca858", depth: 0.06, collectsSnow: true },
  stone: { color: "#9c9794", depth: 0.06 },
  logs: { color: "#cf7540", depth: 0.03 },
  planks: { color: "#f0d2a0", depth: 0.03 },
  roof: { color: "#4d4652", depth: 0.03, collectsSnow: true },
  darkWood: { color: "#4d4652", depth: 0.03 },
  redPaint: { color: "#dc4a34", depth: 0.02 },
  jacket: { color: "#f7c244", depth: 0.02 },
  feathers: { color: "#f2e8da", depth: 0.02 },
  henFeathers: { color: "#b88c5c", depth: 0.02 },
  nearStone: { color: "#4c5660", depth: 0 },
  nearFir: { color: "#1f4c42", depth: 0 },
  bank: { color: "#16342f", depth: 0 },
});
