import { memo } from "react";
import type { Drawing, SceneNumbers } from "@/scenes/drawing";
import { getVisibleBounds, listNumberNames, type LayerGroup } from "@/scenes/playback";
import { CroppedLayers } from "./CroppedLayers";
import { FallingLayers } from "./FallingLayers";
import { MovingLayer } from "./MovingLayer";

interface LayerGroupViewProps {
  group: LayerGroup;
  drawing: Drawing;
  numbers: SceneNumbers;
  isPlaying: boolean;
}

/** New numbers re-render only the groups that depend on one that changed. */
function arePropsEqual(previous: LayerGroupViewProps, next: LayerGroupViewProps): boolean {
  return (
    previous.group === next.group &&
    previous.drawing === next.drawing &&
    previous.isPlaying === next.isPlaying &&
    listNumberNames(next.group).every((name) => previous.numbers[name] === next.numbers[name])
  );
}

export const LayerGroupView = memo(function LayerGroupView(props: LayerGroupViewProps) {
  const { group, drawing, numbers, isPlaying } = props;
  if (group.type === "moving") {
    return <MovingLayer layer={group.layer} numbers={numbers} isPlaying={isPlaying} />;
  }
  const { layers } = group;
  if (group.type === "falling") {
    return (
      <FallingLayers
        layers={layers}
        fall={group.fall}
        drawing={drawing}
        numbers={numbers}
        isPlaying={isPlaying}
      />
    );
  }
  const bounds = getVisibleBounds(layers, numbers, drawing);
  return bounds && <CroppedLayers layers={layers} bounds={bounds} numbers={numbers} />;
}, arePropsEqual);
