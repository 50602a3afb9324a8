import type { Slot } from "./drawing";

export const SHARED_SLOT_NAMES = [
  "skyTop",
  "skyUpper",
  "skyUpperMiddle",
  "skyMiddle",
  "skyLower",
  "skyHorizon",
  "haze",
  "water",
  "waterMiddle",
  "waterFar",
  "cloudLit",
  "cloudShade",
  "cloudHigh",
  "sun",
  "glow",
  "glitter",
  "scrim",
  "shadow",
  "foam",
  "precipitation",
  "moon",
  "star",
  "lamp",
  "lampCore",
] as const;

export type SharedSlotName = (typeof SHARED_SLOT_NAMES)[number];

/** The slots at the start of every landscape's palette. */
export const SLOTS = Object.fromEntries(
  SHARED_SLOT_NAMES.map((name, index) => [name, index]),
) as Record<SharedSlotName, Slot>;

export interface MaterialDefinition {
  /** "#rrggbb" under white light. */
  color: string;
  /** How far the color is mixed toward the haze: 0 in the foreground, about 0.75 on a far ridge. */
  depth: number;
  /** Keeps `color` in every light, as an aurora or a neon sign does. */
  isEmissive?: boolean;
  /** Whitens while snow falls, as turf and roofs do. */
  collectsSnow?: boolean;
}

/** `left` and `right` equal `lit` on the sun's side and `shade` on the other. */
export const FACES = ["lit", "mid", "shade", "left", "right"] as const;

export type Face = (typeof FACES)[number];
export type Material = MaterialDefinition & Record<Face, Slot>;

/** Assigns a palette slot to each face of each material. Call it once per landscape. */
export function defineMaterials<Name extends string>(
  definitions: Record<Name, MaterialDefinition>,
): Record<Name, Material> {
  const entries = Object.entries<MaterialDefinition>(definitions).map(
    ([name, definition], index) => {
      const firstSlot = SHARED_SLOT_NAMES.length + index * FACES.length;
      const slots = FACES.map((face, faceIndex) => [face, firstSlot + faceIndex]);
      return [name, { ...definition, ...Object.fromEntries(slots) }];
    },
  );
  return Object.fromEntries(entries) as Record<Name, Material>;
}
