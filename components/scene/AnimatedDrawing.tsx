import { useMemo } from "react";
import type { Drawing, Palette, SceneNumbers } from "@/scenes/drawing";
import { groupStillLayers } from "@/scenes/playback";
import { MovingLayer } from "./MovingLayer";
import { PaletteContext } from "./PaletteContext";
import { StillLayers } from "./StillLayers";

interface AnimatedDrawingProps {
  drawing: Drawing;
  palette: Palette;
  numbers: SceneNumbers;
  isPlaying: boolean;
}

export default function AnimatedDrawing({
  drawing,
  palette,
  numbers,
  isPlaying,
}: AnimatedDrawingProps) {
  const groups = useMemo(() => groupStillLayers(drawing.layers), [drawing]);
  return (
    <PaletteContext value={palette}>
      {groups.map((group, index) =>
        Array.isArray(group) ? (
          <StillLayers
            key={index}
            layers={group}
            drawing={drawing}
            palette={palette}
            numbers={numbers}
          />
        ) : (
          <MovingLayer key={index} layer={group} numbers={numbers} isPlaying={isPlaying} />
        ),
      )}
    </PaletteContext>
  );
}
