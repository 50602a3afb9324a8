import { StyleSheet, View } from "react-native";
import { WALLPAPER_ASPECTS } from "@/almanac/wallpaper";
import { usePlaces } from "@/contexts/usePlaces";
import { getPlaceOptions, SCENE_OPTIONS } from "../forms/options";
import { SelectField } from "../forms/SelectField";
import { SwitchField } from "../forms/SwitchField";
import { SPACING } from "../theme";
import type { WallpaperChoices, WallpaperDesign } from "./useWallpaperDesign";
import { ASPECT_NAMES } from "./wallpaperText";

const ASPECT_OPTIONS = WALLPAPER_ASPECTS.map((value) => ({ value, label: ASPECT_NAMES[value] }));

interface WallpaperOptionsProps {
  design: WallpaperDesign;
  onChange: (changes: Partial<WallpaperChoices>) => void;
}

export function WallpaperOptions({ design, onChange }: WallpaperOptionsProps) {
  const places = usePlaces();
  return (
    <View style={styles.options}>
      <SelectField
        label="Place"
        options={getPlaceOptions(places)}
        value={design.place.id}
        onChange={(placeId) => onChange({ placeId })}
      />
      <SelectField
        label="Scene"
        options={SCENE_OPTIONS}
        value={design.sceneId}
        onChange={(sceneId) => onChange({ sceneId })}
      />
      <SelectField
        label="Aspect"
        options={ASPECT_OPTIONS}
        value={design.aspect}
        onChange={(aspect) => onChange({ aspect })}
      />
      <SwitchField
        label="Include the date"
        value={design.hasDate}
        onChange={(hasDate) => onChange({ hasDate })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  options: { gap: SPACING.md },
});
