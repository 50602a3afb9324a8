import { useMemo } from "react";
import type { Drawing, Palette, SceneNumbers } from "@/scenes/drawing";
import { groupLayers } from "@/scenes/playback";
import { LayerGroupView } from "./LayerGroupView";
import { PaletteContext } from "./PaletteContext";

interface AnimatedDrawingProps {
  drawing: Drawing;
  palette: Palette;
  numbers: SceneNumbers;
  isPlaying: boolean;
}

export function AnimatedDrawing({ drawing, palette, ...groupProps }: AnimatedDrawingProps) {
  const groups = useMemo(() => groupLayers(drawing.layers), [drawing]);
  return (
    <PaletteContext value={palette}>
      {groups.map((group, index) => (
        <LayerGroupView key={index} group={group} drawing={drawing} {...groupProps} />
      ))}
    </PaletteContext>
  );
}
