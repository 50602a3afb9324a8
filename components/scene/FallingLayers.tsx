import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import type { Drawing, Fall, Layer, SceneNumbers } from "@/scenes/drawing";
import { getLayerState } from "@/scenes/layerState";
import { getFallPlayback } from "@/scenes/playback";
import { CroppedLayers } from "./CroppedLayers";
import { MotionView } from "./MotionView";

interface FallingLayersProps {
  layers: Layer[];
  fall: Fall;
  drawing: Drawing;
  numbers: SceneNumbers;
  isPlaying: boolean;
}

/** Rain or snow. The slant is drawn in, because a rotated view costs twice as much to composite. */
export function FallingLayers({ layers, fall, drawing, numbers, isPlaying }: FallingLayersProps) {
  const slantDeg = layers[0] ? getLayerState(layers[0], numbers).rotationDeg : 0;
  const { motion, bounds } = useMemo(
    () => getFallPlayback(fall, slantDeg, drawing),
    [fall, slantDeg, drawing],
  );
  if (layers.every((layer) => getLayerState(layer, numbers).opacity === 0)) return null;

  return (
    <View style={StyleSheet.absoluteFill}>
      <MotionView motion={motion} isPlaying={isPlaying}>
        <CroppedLayers layers={layers} bounds={bounds} numbers={numbers} />
      </MotionView>
    </View>
  );
}
