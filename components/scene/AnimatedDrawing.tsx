import { useMemo } from "react";
import type { Drawing, Palette, SceneNumbers } from "@/scenes/drawing";
import { getVisibleBounds, groupLayers, type LayerGroup } from "@/scenes/playback";
import { CroppedLayers } from "./CroppedLayers";
import { FallingLayers } from "./FallingLayers";
import { MovingLayer } from "./MovingLayer";
import { PaletteContext } from "./PaletteContext";

interface AnimatedDrawingProps {
  drawing: Drawing;
  palette: Palette;
  numbers: SceneNumbers;
  isPlaying: boolean;
}

export function AnimatedDrawing({ drawing, palette, numbers, isPlaying }: AnimatedDrawingProps) {
  const groups = useMemo(() => groupLayers(drawing.layers), [drawing]);

  function renderGroup(group: LayerGroup, index: number) {
    if (group.type === "moving") {
      return (
        <MovingLayer key={index} layer={group.layer} numbers={numbers} isPlaying={isPlaying} />
      );
    }
    const { layers } = group;
    if (group.type === "falling") {
      return (
        <FallingLayers
          key={index}
          layers={layers}
          fall={group.fall}
          drawing={drawing}
          numbers={numbers}
          isPlaying={isPlaying}
        />
      );
    }
    const bounds = getVisibleBounds(layers, numbers, drawing);
    return (
      bounds && <CroppedLayers key={index} layers={layers} bounds={bounds} numbers={numbers} />
    );
  }

  return <PaletteContext value={palette}>{groups.map(renderGroup)}</PaletteContext>;
}
