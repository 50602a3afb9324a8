import { defineMaterials } from "@/scenes/materials";

export const HORIZON_Y = 672;

export const MATERIALS = defineMaterials({
  farCape: { color: "#56789c", depth: 0.62 },
  nearCape: { color: "#3f6c78", depth: 0.46 },
  farRock: { color: "#c09874", depth: 0.13 },
  farFir: { color: "#2f6657", depth: 0.26 },
  rock: { color: "#cba17c", depth: 0.07 },
  wetRock: { color: "#77696a", depth: 0.05 },
  wrack: { color: "#5c5c40", depth: 0.06 },
  turf: { color: "#86b050", depth: 0.07, collectsSnow: true },
  fir: { color: "#2c664c", depth: 0.08 },
  whitewash: { color: "#fffaf2", depth: 0.04 },
  redPaint: { color: "#d9483b", depth: 0.04 },
  roof: { color: "#c9503f", depth: 0.05, collectsSnow: true },
  iron: { color: "#34405a", depth: 0.04 },
  shallows: { color: "#4fd0c8", depth: 0.04 },
  sand: { color: "#f6dfae", depth: 0.02, collectsSnow: true },
  wetSand: { color: "#d9b083", depth: 0.02 },
  weed: { color: "#6f8f38", depth: 0.02 },
  dune: { color: "#1f4440", depth: 0 },
  thrift: { color: "#f59ab8", depth: 0, collectsSnow: true },
});
