import type { Shore } from "@/scenes/kit/tidalSea";
import { defineMaterials } from "@/scenes/materials";

export const HORIZON_Y = 648;

export const MATERIALS = defineMaterials({
  farIsland: { color: "#56789c", depth: 0.64 },
  island: { color: "#4f8f88", depth: 0.46 },
  jungle: { color: "#3d8a5e", depth: 0.24 },
  shallows: { color: "#4fe6d0", depth: 0.02 },
  wetSand: { color: "#e2bd8e", depth: 0.02 },
  sand: { color: "#fdeabf", depth: 0.02, collectsSnow: true },
  rock: { color: "#7d6c6a", depth: 0.05 },
  weed: { color: "#4f7538", depth: 0.03 },
  timber: { color: "#96694c", depth: 0.05 },
  planks: { color: "#dcb88c", depth: 0.05, collectsSnow: true },
  whitePaint: { color: "#fffaf2", depth: 0.02 },
  coralPaint: { color: "#f26a55", depth: 0.02 },
  yellowPaint: { color: "#ffc94a", depth: 0.02 },
  roof: { color: "#2a8f9c", depth: 0.03, collectsSnow: true },
  iron: { color: "#2c3d58", depth: 0.03 },
  fronds: { color: "#4c9150", depth: 0.02 },
  trunk: { color: "#a8805c", depth: 0.02 },
  marram: { color: "#96b468", depth: 0.03, collectsSnow: true },
  dune: { color: "#1d4640", depth: 0 },
});

export const SHORE: Shore = {
  horizonY: HORIZON_Y,
  lowWaterLine: "M0 722 200 728 380 750 600 764 900 772 1100 780 1300 784 1600 770 2000 760",
  highWaterScale: 1.72,
  deepWaterY: 756,
  shallows: MATERIALS.shallows,
};
