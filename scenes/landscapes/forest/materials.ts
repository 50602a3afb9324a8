import { defineMaterials } from "@/scenes/materials";

export const HORIZON_Y = 612;

export const MATERIALS = defineMaterials({
  mist: { color: "#ffffff", depth: 0.8 },
  farRange: { color: "#4f7ca4", depth: 0.72 },
  farWoods: { color: "#2f6c88", depth: 0.56 },
  middleWoods: { color: "#226874", depth: 0.41 },
  woods: { color: "#1c6260", depth: 0.27 },
  nearWoods: { color: "#1a5850", depth: 0.14 },
  cliff: { color: "#8e9096", depth: 0.14 },
  wetRock: { color: "#3e5464", depth: 0.12 },
  moss: { color: "#5c9450", depth: 0.1 },
  whitewater: { color: "#dcf6ff", depth: 0.1 },
  fir: { color: "#2f7450", depth: 0.05 },
  meadow: { color: "#b0c85c", depth: 0.05 },
  grass: { color: "#4c8848", depth: 0.03 },
  tent: { color: "#ff9a3c", depth: 0.02 },
  bark: { color: "#5a3e34", depth: 0.02 },
  hide: { color: "#a85e32", depth: 0.02 },
  ivory: { color: "#fff4dc", depth: 0.02 },
  flame: { color: "#ff8a34", depth: 0, isEmissive: true },
  nearFir: { color: "#1c4a40", depth: 0 },
  floor: { color: "#14302c", depth: 0 },
});
