import { View } from "react-native";
import { DrawingView } from "@/components/scene/DrawingView";
import type { Size } from "@/components/useLayoutSize";
import { getGlanceDrawing, getGlancePalette, type ArtId } from "@/glance/art";
import type { DrawingNode } from "@/glance/layout";

interface ArtViewProps extends Size {
  node: DrawingNode & { numbers: Record<string, number> };
}

export function ArtView({ node, width, height }: ArtViewProps) {
  const artId = node.artId as ArtId;
  const palette = getGlancePalette(artId, node.paletteKey);
  return (
    <View testID={`${artId}:${node.paletteKey}`}>
      <DrawingView
        drawing={getGlanceDrawing(artId, node.crop)}
        palette={palette.colors}
        numbers={{ ...node.numbers, ...palette.numbers }}
        width={width}
        height={height}
      />
    </View>
  );
}
