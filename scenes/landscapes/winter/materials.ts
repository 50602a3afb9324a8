import { defineMaterials } from "@/scenes/materials";

export const HORIZON_Y = 630;

export const MATERIALS = defineMaterials({
  auroraGreen: { color: "#4cf0b0", depth: 0, isEmissive: true },
  auroraViolet: { color: "#7a78f0", depth: 0, isEmissive: true },
  skylight: { color: "#8cb4ff", depth: 0, isEmissive: true },
  farRange: { color: "#7890c4", depth: 0.62 },
  farSnow: { color: "#f8faff", depth: 0.14 },
  farRock: { color: "#7488cc", depth: 0.26 },
  farWoods: { color: "#5070b0", depth: 0.46 },
  woods: { color: "#28507c", depth: 0.26 },
  snow: { color: "#ffffff", depth: 0.05 },
  ice: { color: "#7cc8e4", depth: 0.05 },
  plaster: { color: "#f6dfbc", depth: 0.06 },
  slate: { color: "#3c5468", depth: 0.08 },
  timber: { color: "#b0744a", depth: 0.06 },
  darkTimber: { color: "#43323a", depth: 0.04 },
  redPaint: { color: "#cc4438", depth: 0.04 },
  ochrePaint: { color: "#e6a648", depth: 0.04 },
  spruce: { color: "#2c5c5c", depth: 0.08 },
  fur: { color: "#ea7a30", depth: 0.01 },
  nearSpruce: { color: "#1f4448", depth: 0 },
  nearSnow: { color: "#e2e6fa", depth: 0 },
  shadedSnow: { color: "#6c80ac", depth: 0 },
});
