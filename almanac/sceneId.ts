export const SCENE_IDS = [
  "beach",
  "coastal",
  "desert",
  "forest",
  "lake",
  "winter",
  "city",
] as const;

export type SceneId = (typeof SCENE_IDS)[number];

export const SCENE_NAMES: Record<SceneId, string> = {
  beach: "Beach",
  coastal: "Coastal",
  desert: "Desert",
  forest: "Forest",
  lake: "Lake",
  winter: "Winter",
  city: "City",
};
