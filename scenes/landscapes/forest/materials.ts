import { defineMaterials } from "@/scenes/materials";

export const HORIZON_Y = 612;

export const MATERIALS = defineMaterials({
  mist: { color: "#ffffff", depth: 0.8 },
  farRange: { color: "#4f7ca4", depth: 0.72 },
  farWoods: { color: "#3068a0", depth: 0.56 },
  middleWoods: { color: "#206688", depth: 0.41 },
  woods: { color: "#18626c", depth: 0.26 },
  nearWoods: { color: "#165854", depth: 0.12 },
  cliff: { color: "#a0a0a4", depth: 0.18 },
  wetRock: { color: "#566a74", depth: 0.1 },
  boulder: { color: "#808c90", depth: 0.04 },
  moss: { color: "#437f50", depth: 0.12, collectsSnow: true },
  whitewater: { color: "#dcecff", depth: 0.1 },
  fir: { color: "#256648", depth: 0.04 },
  meadow: { color: "#96c470", depth: 0.06, collectsSnow: true },
  grass: { color: "#4a8454", depth: 0.04, collectsSnow: true },
  tent: { color: "#ff9a3c", depth: 0.02 },
  bark: { color: "#5a3e34", depth: 0.02 },
  hide: { color: "#96603c", depth: 0.02 },
  ivory: { color: "#f2e2c0", depth: 0.02 },
  flame: { color: "#ff8a34", depth: 0, isEmissive: true },
  nearFir: { color: "#1c4a40", depth: 0 },
  floor: { color: "#14302c", depth: 0 },
});
