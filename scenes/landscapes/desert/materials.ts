import { defineMaterials } from "@/scenes/materials";

export const HORIZON_Y = 672;

export const MATERIALS = defineMaterials({
  farMesa: { color: "#96708c", depth: 0.62 },
  mesa: { color: "#c87058", depth: 0.4 },
  sandstone: { color: "#e66f3e", depth: 0.06 },
  talus: { color: "#dc7444", depth: 0.1, collectsSnow: true },
  plain: { color: "#e08c54", depth: 0.12, collectsSnow: true },
  farScrub: { color: "#74784a", depth: 0.24 },
  farDune: { color: "#f9c58e", depth: 0.1, collectsSnow: true },
  dune: { color: "#ffcf94", depth: 0.03, collectsSnow: true },
  slipFace: { color: "#f09468", depth: 0.06, collectsSnow: true },
  gravel: { color: "#e8985a", depth: 0, collectsSnow: true },
  boulder: { color: "#b85f43", depth: 0.01 },
  cactus: { color: "#5f9655", depth: 0.01 },
  sage: { color: "#7f9f78", depth: 0.02, collectsSnow: true },
  blossom: { color: "#e0312f", depth: 0 },
  yellowBlossom: { color: "#ffd23f", depth: 0, collectsSnow: true },
  whitePaint: { color: "#fffaf2", depth: 0.01 },
  turquoisePaint: { color: "#25b0b0", depth: 0.01 },
  darkFeathers: { color: "#54392f", depth: 0.02 },
  paleFeathers: { color: "#fbeed6", depth: 0 },
  ledge: { color: "#452630", depth: 0 },
  nightWash: { color: "#263482", depth: 0, isEmissive: true },
  galaxyArm: { color: "#7f8cf0", depth: 0, isEmissive: true },
  galaxyCore: { color: "#f0c4dc", depth: 0, isEmissive: true },
});
