import { memo, use } from "react";
import { StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import type { Layer, Rect, SceneNumbers } from "@/scenes/drawing";
import { getLayerState } from "@/scenes/layerState";
import { getWindPlaybackRate } from "@/scenes/playback";
import { MotionView } from "./MotionView";
import { PaletteContext } from "./PaletteContext";
import { getPoseStyle } from "./poseStyle";
import { ShapeView } from "./ShapeView";

interface AnimatedShapesProps {
  layer: Layer;
  windPlaybackRate: number;
  isPlaying: boolean;
}

interface MovingLayerProps {
  layer: Layer;
  numbers: SceneNumbers;
  isPlaying: boolean;
}

/** Returns the layer's origin within a view that covers `bounds`. */
function getTransformOrigin(bounds: Rect): number[] {
  return [-bounds.x, -bounds.y, 0];
}

function LayerShapes({ layer }: { layer: Layer }) {
  const palette = use(PaletteContext);
  const { x, y, width, height } = layer.bounds;
  return (
    <Svg width={width} height={height} viewBox={`${x} ${y} ${width} ${height}`}>
      {layer.shapes.map((shape, index) => (
        <ShapeView key={index} shape={shape} palette={palette} opacity={1} />
      ))}
    </Svg>
  );
}

const AnimatedShapes = memo(function AnimatedShapes(props: AnimatedShapesProps) {
  const { layer, windPlaybackRate, isPlaying } = props;
  return (layer.motions ?? []).reduceRight(
    (children, motion) => (
      <MotionView
        motion={motion}
        playbackRate={motion.isWindDriven ? windPlaybackRate : 1}
        isPlaying={isPlaying}
        transformOrigin={getTransformOrigin(layer.bounds)}
      >
        {children}
      </MotionView>
    ),
    <LayerShapes layer={layer} />,
  );
});

/** A layer in a view of its own size, which the compositor moves without redrawing it. */
export function MovingLayer({ layer, numbers, isPlaying }: MovingLayerProps) {
  const state = getLayerState(layer, numbers);
  if (state.opacity === 0) return null;

  const { bounds } = layer;
  const placement = {
    left: bounds.x,
    top: bounds.y,
    width: bounds.width,
    height: bounds.height,
    transformOrigin: getTransformOrigin(bounds),
    ...getPoseStyle(state),
  };
  return (
    <View style={[styles.layer, placement]}>
      <AnimatedShapes
        layer={layer}
        windPlaybackRate={getWindPlaybackRate(numbers.windSlant)}
        isPlaying={isPlaying}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: "absolute" },
});
