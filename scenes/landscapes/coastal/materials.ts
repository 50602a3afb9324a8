import { defineMaterials } from "@/scenes/materials";

export const HORIZON_Y = 630;

export const MATERIALS = defineMaterials({
  farCape: { color: "#56789c", depth: 0.62 },
  nearCape: { color: "#3f6c78", depth: 0.46 },
  farChalk: { color: "#e6d8c4", depth: 0.34 },
  farFir: { color: "#2f6657", depth: 0.26 },
  chalk: { color: "#f8ead0", depth: 0.05 },
  ochre: { color: "#b98758", depth: 0.05 },
  wetRock: { color: "#6b6672", depth: 0.05 },
  wrack: { color: "#46553a", depth: 0.06 },
  turf: { color: "#7db64e", depth: 0.05, collectsSnow: true },
  shrub: { color: "#3f8450", depth: 0.05 },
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
